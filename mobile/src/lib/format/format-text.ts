/** Joins the parts that are present: "Lot 214 · Northgate Auctions". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Accepts a name, or the e-mail address that stands in for one. */
export function getInitials(name: string): string {
  const words = name
    .replace(/@.*/, '')
    .split(/[\s._]+/)
    .filter(Boolean);
  const [first = '', ...otherInitials] = words.map((word) => [...word][0]);
  return (first + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function formatGreeting(name: string, now: Date): string {
  const [firstName] = name.split(/[\s@]/);
  const hour = now.getHours();

  if (hour < 12) return `Good morning, ${firstName}`;
  if (hour < 18) return `Good afternoon, ${firstName}`;
  return `Good evening, ${firstName}`;
}

/** True if `text` contains every word of `searchText`, ignoring case and accents. */
export function includesText(text: string, searchText: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Makes a line break fall before or after `text`, not inside it. */
export function keepOnOneLine(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
