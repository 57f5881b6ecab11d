import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { DraftManager } from '../lib/sync/draft-manager';

export const DraftManagerContext = createContext<DraftManager | null>(null);

export function useDraftManager(): DraftManager {
  return useRequiredContext(DraftManagerContext, 'DraftManagerContext');
}
