import { formatMoney, getCurrencySymbol, moneyInputSchema } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { FormFieldProps } from './field';
import { TextField } from './text-field';
import { TEXT_VARIANTS } from '../../../theme';
import { AppText } from '../ui/app-text';

interface MoneyFieldProps extends FormFieldProps {
  currency: string;
  /** For the one amount that a screen is about. */
  isLarge?: boolean;
}

export function MoneyField({ currency, isLarge, hint, ...fieldProps }: MoneyFieldProps): ReactElement {
  const amountCents = moneyInputSchema.safeParse(useWatch({ name: fieldProps.name })).data;

  return (
    <TextField
      {...fieldProps}
      hint={amountCents === undefined ? hint : `Read as ${formatMoney(amountCents, currency)}`}
      inputMode="decimal"
      leading={
        <AppText variant={isLarge ? 'pageTitle' : 'input'} color="secondaryText">
          {getCurrencySymbol(currency)}
        </AppText>
      }
      style={[styles.amount, isLarge && styles.large]}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
  large: {
    minHeight: 56,
    fontFamily: TEXT_VARIANTS.pageTitle.fontFamily,
    fontSize: TEXT_VARIANTS.pageTitle.fontSize,
  },
});
