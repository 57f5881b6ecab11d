import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { BlockedDraftStatus } from './blocked-draft-status';
import { useDraft, useDraftEditor } from '../../context/draft-scope';
import { useDraftManager } from '../../context/drafts-context';
import { useIsOnline } from '../../hooks/common/use-is-online';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { describeSyncFailure } from '../../lib/inspection/upload-status';
import { Banner } from '../common/feedback/banner';
import { ErrorBanner } from '../common/feedback/error-banner';
import { Button } from '../common/ui/button';

/** The sync state of the draft in scope, and what the agent can do about it. */
export function UploadStatus(): ReactElement {
  const editor = useDraftEditor();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { syncEngine } = useDraftManager();
  const { draftId, queue } = useDraft((draft) => ({ draftId: draft.id, queue: draft.queue }));
  const failure = useStore(syncEngine.failures, (failures) =>
    Object.values(failures).find(({ task }) => task.draftId === draftId),
  );
  const visibleFailure = isOnline || failure?.reason === 'deviceStorage' ? failure : undefined;

  if (queue.state === 'blocked') return <BlockedDraftStatus reason={queue.reason} />;

  function editDraft(): void {
    editor.dequeue();
    navigation.navigate('Editor', { draftId });
  }

  return (
    <>
      {visibleFailure && (
        <>
          <ErrorBanner {...describeSyncFailure(visibleFailure)} />
          <Button label="Retry" icon="refresh" onPress={syncEngine.retry} />
        </>
      )}
      {!visibleFailure && queue.state !== 'editing' && <QueuedBanner isOnline={isOnline} />}
      {queue.state === 'queued' && (
        <Button label="Edit" icon="create-outline" variant="secondary" onPress={editDraft} />
      )}
    </>
  );
}

function QueuedBanner({ isOnline }: { isOnline: boolean }): ReactElement {
  if (isOnline)
    return (
      <Banner
        tone="info"
        icon="cloud-upload"
        title="Sending"
        message="Keep Lotmark open until it has finished."
      />
    );
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="Waiting for a connection"
      message="It's safe on this phone. Open Lotmark when you have a signal."
    />
  );
}
