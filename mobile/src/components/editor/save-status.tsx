import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDraft } from '../../context/draft-scope';
import { useDraftManager } from '../../context/drafts-context';
import type { SaveStatus } from '../../lib/drafts/draft-autosave';
import { ErrorBanner } from '../common/feedback/error-banner';
import { Chip, type ChipProps } from '../common/ui/chip';

const STATUS_CHIPS: Record<SaveStatus, ChipProps> = {
  saved: { label: 'Saved', tone: 'success', icon: 'checkmark-circle' },
  // The same tone, so that the chip does not flash at each keystroke.
  saving: { label: 'Saving', tone: 'success', icon: 'ellipsis-horizontal-circle' },
  failed: { label: 'Not saved', tone: 'danger', icon: 'alert-circle' },
};

export function SaveStatusChip(): ReactElement {
  const draftId = useDraft((draft) => draft.id);
  const status = useStore(useDraftManager().autosave.statuses, (statuses) => statuses[draftId] ?? 'saved');

  return (
    <View style={styles.chip}>
      <Chip {...STATUS_CHIPS[status]} />
    </View>
  );
}

export function SaveFailureBanner(): ReactElement | null {
  const draftId = useDraft((draft) => draft.id);
  const hasFailed = useStore(
    useDraftManager().autosave.statuses,
    (statuses) => statuses[draftId] === 'failed',
  );
  if (!hasFailed) return null;

  return (
    <ErrorBanner
      title="Couldn't save on this phone"
      message="Keep Lotmark open and free up some storage. It tries again every 5 seconds."
    />
  );
}

const styles = StyleSheet.create({
  chip: { marginRight: 10 },
});
