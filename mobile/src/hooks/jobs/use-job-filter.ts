import { getSearchToken, MAX_SHORT_TEXT_LENGTH } from '@lotmark/domain';
import { useEffect, useMemo, useState } from 'react';

import type { JobFilter } from '../../lib/queries/job-filter';

const SEARCH_DEBOUNCE_MS = 250;

export const ALL_JOBS_FILTER: JobFilter = { kind: 'all' };

interface JobFilterState {
  /** The search while there is one, otherwise the selected chip. */
  filter: JobFilter;
  searchText: string;
  setSearchText: (text: string) => void;
  setChipFilter: (filter: JobFilter) => void;
}

export function useJobFilter(): JobFilterState {
  const [chipFilter, setChipFilter] = useState(ALL_JOBS_FILTER);
  const [searchText, setSearchText] = useState('');
  const [token, setToken] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => setToken(getSearchToken(searchText).slice(0, MAX_SHORT_TEXT_LENGTH)),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [searchText]);

  const filter = useMemo(
    (): JobFilter => (token === '' ? chipFilter : { kind: 'search', token }),
    [chipFilter, token],
  );
  return { filter, searchText, setSearchText, setChipFilter };
}
