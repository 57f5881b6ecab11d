import type { ReactElement } from 'react';
import { useFormContext, type FieldErrors } from 'react-hook-form';

import { ErrorBanner } from '../feedback/error-banner';

interface InvalidFieldsBannerProps {
  errors: FieldErrors;
  /** The label of each field by its name, in the order of the form. */
  fieldLabels: Record<string, string>;
}

export function InvalidFieldsBanner({ errors, fieldLabels }: InvalidFieldsBannerProps): ReactElement | null {
  const { getValues } = useFormContext<Record<string, string | string[] | null>>();
  const invalidNames = Object.keys(fieldLabels).filter((name) => errors[name]);
  if (invalidNames.length === 0) return null;

  const areAllEmpty = invalidNames.every((name) => !getValues(name)?.length);
  const labels = invalidNames.map((name) => fieldLabels[name]).join(', ');
  return <ErrorBanner title={`${areAllEmpty ? 'Still needed' : 'Please check'}: ${labels}`} />;
}
