import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { AppText, Caption } from '../ui/app-text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  /** Shown beneath the control unless there is an error. */
  hint?: string | null;
  error?: string | null;
}

/** A field bound to the entry `name` of the enclosing react-hook-form `FormProvider`. */
export interface FormFieldProps extends Omit<FieldProps, 'error'> {
  name: string;
}

/** The label above a control and the hint or error beneath it. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <AppText variant="label" color={error ? 'danger' : 'text'}>
        {label}
        {isOptional && <Caption> optional</Caption>}
      </AppText>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

export function FieldMessage({ hint, error }: Pick<FieldProps, 'hint' | 'error'>): ReactElement | null {
  if (error) return <Caption color="danger">{error}</Caption>;
  return hint ? <Caption>{hint}</Caption> : null;
}

/** A field made of several controls, which are outlined together when it is invalid. */
export function GroupField({ children, ...fieldProps }: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <Field {...fieldProps}>
      <View
        role="group"
        aria-label={fieldProps.label}
        style={[styles.group, Boolean(fieldProps.error) && styles.invalidGroup]}
      >
        {children}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  invalidGroup: {
    padding: SPACING.tiny,
    borderWidth: 2,
    borderColor: colors.danger,
    borderRadius: RADIUS.card,
  },
}));
