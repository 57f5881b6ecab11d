import type { Branch, User } from '@lotmark/domain';
import type { Firestore } from 'firebase/firestore';
import { useMemo } from 'react';

import { useFirestore } from '../../context/services-context';
import type { LiveQuery, Page } from '../../lib/queries/live-query';
import { createBranchListQuery, createUserListQuery } from '../../lib/queries/user-queries';
import { useLiveQuery, type QueryResult } from '../common/use-live-query';

const nameCollator = new Intl.Collator('en');

/** For organizers only. */
export function useUsers(): QueryResult<User[]> {
  return useListSortedByName(createUserListQuery);
}

export function useBranches(): QueryResult<Branch[]> {
  return useListSortedByName(createBranchListQuery);
}

function useListSortedByName<Item extends { name: string }>(
  createQuery: (firestore: Firestore) => LiveQuery<Page<Item>>,
): QueryResult<Item[]> {
  const firestore = useFirestore();
  const result = useLiveQuery(useMemo(() => createQuery(firestore), [createQuery, firestore]));
  const items = result.data?.items;
  const data = useMemo(
    () => items && [...items].sort((first, second) => nameCollator.compare(first.name, second.name)),
    [items],
  );

  return { ...result, data };
}
