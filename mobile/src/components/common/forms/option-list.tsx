import { useState, type ReactElement, type ReactNode } from 'react';

import { SearchBox } from './search-box';
import { useDeferredItems } from '../../../hooks/common/use-deferred-items';
import { includesText } from '../../../lib/format/format-text';
import { Caption } from '../ui/app-text';
import { ListCard } from '../ui/card';
import { RadioRow } from '../ui/list-row';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_OPTIONS = 30;

export interface SelectOption {
  value: string;
  label: string;
  detail?: string | null;
  leading?: ReactNode;
}

interface OptionListProps {
  options: SelectOption[];
  value: string | null;
  onSelect: (value: string) => void;
}

/** A single-choice list, with a search box when it is long. */
export function OptionList({ options, value, onSelect }: OptionListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label, detail }) => includesText(`${label} ${detail ?? ''}`, searchText));
  const visibleOptions = useDeferredItems(matches.slice(0, MAX_VISIBLE_OPTIONS));

  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchBox placeholder="Search" value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length > 0 && (
        <ListCard>
          {visibleOptions.map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              numberOfLines={1}
              subtitle={option.detail}
              leading={option.leading}
              isSelected={option.value === value}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </ListCard>
      )}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Caption isCentered>Search to find the other {matches.length - MAX_VISIBLE_OPTIONS}.</Caption>
      )}
      {matches.length === 0 && options.length > 0 && (
        <Caption isCentered>Nothing matches “{searchText}”.</Caption>
      )}
    </>
  );
}
