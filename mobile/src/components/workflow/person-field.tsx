import type { User } from '@lotmark/domain';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { joinDetails } from '../../lib/format/format-text';
import { GroupField, type FormFieldProps } from '../common/forms/field';
import { OptionList } from '../common/forms/option-list';
import { Flex } from '../common/layout/row';
import { Avatar } from '../common/ui/avatar';

interface PersonFieldProps extends FormFieldProps {
  people: User[];
  /** Shown while there is nobody to pick. */
  emptyContent: ReactNode;
}

export function PersonField({ name, people, emptyContent, ...fieldProps }: PersonFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  const options = people.map((person) => ({
    value: person.id,
    label: person.name,
    detail: joinDetails(person.branchName, person.googleSub === null && 'Invited'),
    leading: <Avatar name={person.name} userRole={person.role} />,
  }));

  function handleSelect(userId: string): void {
    field.onChange(fieldProps.isOptional && userId === field.value ? null : userId);
  }

  return (
    <GroupField {...fieldProps} error={fieldState.error?.message}>
      <Flex gap="small">
        {people.length > 0 ? (
          <OptionList options={options} value={field.value} onSelect={handleSelect} />
        ) : (
          emptyContent
        )}
      </Flex>
    </GroupField>
  );
}
