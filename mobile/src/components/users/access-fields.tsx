import { requiresBranch, ROLE_LABELS, ROLES, type Role } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { BranchField } from './branch-field';
import { USER_FIELD_LABELS } from './identity-fields';
import { ROLE_DESCRIPTIONS } from '../../lib/format/role-descriptions';
import { ChoiceField } from '../common/forms/choice-field';
import { SectionTitle } from '../common/layout/section-title';
import { Card } from '../common/ui/card';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

export function AccessFields(): ReactElement {
  const role = useWatch<{ role: Role }, 'role'>({ name: 'role' });

  return (
    <Card>
      <SectionTitle title="Access" />
      <ChoiceField
        name="role"
        label={USER_FIELD_LABELS.role}
        options={ROLE_OPTIONS}
        hint={ROLE_DESCRIPTIONS[role]}
      />
      {requiresBranch(role) && <BranchField />}
    </Card>
  );
}
