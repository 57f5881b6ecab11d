import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '../../context/auth-context';
import { useDraft, useDraftEditor } from '../../context/draft-scope';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useJob } from '../../hooks/jobs/use-job';
import type { BlockReason } from '../../lib/drafts/draft';
import { describeBlockedDraft } from '../../lib/inspection/upload-status';
import { ConfirmationSheet } from '../common/feedback/confirmation-sheet';
import { ErrorBanner } from '../common/feedback/error-banner';
import { Row } from '../common/layout/row';
import { Button } from '../common/ui/button';

export function BlockedDraftStatus({ reason }: { reason: BlockReason }): ReactElement {
  const editor = useDraftEditor();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const { draftId, jobId } = useDraft((draft) => ({ draftId: draft.id, jobId: draft.job.id }));
  const job = useJob(jobId).data;
  const status = describeBlockedDraft(draftId, reason, job, user.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function editDraft(): void {
    if (job) editor.unblock(job);
    navigation.navigate('Editor', { draftId });
  }

  function sendAgain(): void {
    if (job) editor.unblock(job);
    // A draft that was blocked while still incomplete opens in the editor instead.
    if (!editor.submit()) navigation.navigate('Editor', { draftId });
  }

  return (
    <>
      <ErrorBanner title={status.title} message={status.message} />
      <Row align="stretch">
        {status.canEdit && <Button label="Edit" variant="secondary" isFlexible onPress={editDraft} />}
        {status.canSendAgain && <Button label="Send again" isFlexible onPress={sendAgain} />}
        {status.canDiscard && (
          <Button
            label="Discard draft"
            icon="trash-outline"
            variant="outline"
            isFlexible
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
      </Row>
      {isConfirmingDiscard && (
        <ConfirmationSheet
          icon="trash"
          tone="danger"
          title="Discard this draft?"
          message="The inspection and its photos are deleted from this phone for good."
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={editor.discard}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
