import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { ErrorBanner } from '../feedback/error-banner';

interface InvalidFieldsBannerProps {
  errors: FieldErrors;
  /** The label of each field by its name, in the order of the form. */
  fieldLabels: Record<string, string>;
}

export function InvalidFieldsBanner({ errors, fieldLabels }: InvalidFieldsBannerProps): ReactElement | null {
  const invalidLabels = Object.entries(fieldLabels)
    .filter(([name]) => errors[name] && errors[name].type !== 'server')
    .map(([, label]) => label);

  return invalidLabels.length > 0 ? (
    <ErrorBanner title={`Still needed: ${invalidLabels.join(', ')}`} />
  ) : null;
}
