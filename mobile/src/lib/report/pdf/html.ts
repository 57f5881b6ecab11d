import escapeHtml from 'escape-html';

/** Markup built by `html`, which is inserted into other markup as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | null | undefined | false;

/** A template tag that escapes every string, so that a user's text always stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}

function toMarkup(value: HtmlValue): string {
  if (typeof value === 'string' || typeof value === 'number') return escapeHtml(String(value));
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value ? value.markup : '';
}
