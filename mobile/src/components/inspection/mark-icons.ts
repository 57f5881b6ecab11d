import type { ChecklistMark } from '@lotmark/domain';

import type { IconName } from '../common/ui/icon';

export const MARK_ICONS: Record<ChecklistMark, IconName> = {
  ok: 'checkmark',
  attention: 'alert',
  fail: 'close',
};
