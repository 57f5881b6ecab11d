import { formatCount } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/feedback/empty-state';
import { ErrorBanner } from '../../components/common/feedback/error-banner';
import { StackScreen } from '../../components/common/layout/stack-screen';
import { UploadCard } from '../../components/uploads/upload-card';
import { DraftScope } from '../../context/draft-scope';
import { useDraftManager } from '../../context/drafts-context';
import { useDrafts } from '../../hooks/drafts/use-drafts';
import { sortByPriority } from '../../lib/sync/sync-tasks';

export function UploadsScreen(): ReactElement {
  const { unreadableDraftCount } = useDraftManager();
  const draftIds = useDrafts((drafts) => sortByPriority(Object.values(drafts)).map((draft) => draft.id));

  return (
    <StackScreen
      title="Uploads"
      subtitle={
        draftIds.length > 0 ? `${formatCount(draftIds.length, 'inspection')} on this phone` : undefined
      }
    >
      {unreadableDraftCount > 0 && (
        <ErrorBanner
          title={`${formatCount(unreadableDraftCount, 'draft')} couldn't be opened`}
          message="The data and photos are kept on this phone. Update Lotmark, or tell your organizer."
        />
      )}
      {draftIds.length + unreadableDraftCount === 0 && (
        <EmptyState
          icon="cloud-done"
          tone="success"
          title="All sent"
          message="No inspection or photo is waiting on this phone."
        />
      )}
      {draftIds.map((draftId) => (
        <DraftScope key={draftId} draftId={draftId}>
          <UploadCard />
        </DraftScope>
      ))}
    </StackScreen>
  );
}
