const integerFormat = new Intl.NumberFormat('en');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats a count with a noun that takes a regular plural: "1 photo", "1,200 photos". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${count === 1 ? noun : `${noun}s`}`;
}
