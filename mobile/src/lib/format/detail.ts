/** A labelled value in a card or the PDF. It is omitted without a value. */
export interface Detail {
  label: string;
  value: string | null;
}
