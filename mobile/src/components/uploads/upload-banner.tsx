import { formatCount } from '@lotmark/domain';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDraftManager } from '../../context/drafts-context';
import { useIsOnline } from '../../hooks/common/use-is-online';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useDrafts } from '../../hooks/drafts/use-drafts';
import { formatWaitingTitle, summarizeUploads } from '../../lib/inspection/upload-status';
import { Banner } from '../common/feedback/banner';

interface UploadBannerProps {
  /** Limits the banner to the drafts of one job. */
  jobId?: string;
  /** Shown while no draft is queued or blocked. */
  fallback: ReactNode;
}

export function UploadBanner({ jobId, fallback }: UploadBannerProps): ReactNode {
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { syncEngine, unreadableDraftCount } = useDraftManager();
  const summary = useDrafts((drafts) =>
    summarizeUploads(Object.values(drafts).filter((draft) => !jobId || draft.job.id === jobId)),
  );
  const hasFailure = useStore(syncEngine.failures, (failures) => Object.keys(failures).length > 0);
  const unsentCount = summary.blockedCount + (jobId ? 0 : unreadableDraftCount);
  const onlineMessage = hasFailure ? 'An upload failed. Tap to see why.' : 'Sending now. You can carry on.';

  function openUploads(): void {
    navigation.navigate('Uploads');
  }

  if (unsentCount + summary.queuedCount === 0) return fallback;

  return (
    <>
      {unsentCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={`${formatCount(unsentCount, 'inspection')} couldn't be sent`}
          message="Nothing was deleted. Tap to see why."
          onPress={openUploads}
        />
      )}
      {summary.queuedCount > 0 && (
        <Banner
          tone={isOnline && !hasFailure ? 'info' : 'warning'}
          icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
          title={formatWaitingTitle(summary)}
          message={isOnline ? onlineMessage : "Sends when you're back online"}
          onPress={openUploads}
        />
      )}
    </>
  );
}
