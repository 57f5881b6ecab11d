import { z } from 'zod';

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as EUR');

/** Formats integer cents, with decimals only when the amount has them: "€12,500", "€12,500.50". */
export function formatMoney(amountCents: number, currency: string): string {
  const fractionDigits = amountCents % 100 === 0 ? 0 : 2;
  return (amountCents / 100).toLocaleString('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** The text that prefills a money field; `moneyInputSchema` parses it back to `amountCents`. */
export function formatMoneyInput(amountCents: number): string {
  return (amountCents / 100).toLocaleString('en', { minimumFractionDigits: amountCents % 100 === 0 ? 0 : 2 });
}

export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace('0', '').trim();
}
