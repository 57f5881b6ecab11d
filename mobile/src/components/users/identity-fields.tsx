import type { ReactElement } from 'react';

import { TextField } from '../common/forms/text-field';

export const USER_FIELD_LABELS = { email: 'E-mail', name: 'Name', role: 'Role', branchId: 'Branch' };

export function IdentityFields(): ReactElement {
  return (
    <>
      <TextField
        name="email"
        label={USER_FIELD_LABELS.email}
        hint="The address of their Google account."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="name"
        label={USER_FIELD_LABELS.name}
        autoCapitalize="words"
        autoCorrect={false}
        isOptional
      />
    </>
  );
}
