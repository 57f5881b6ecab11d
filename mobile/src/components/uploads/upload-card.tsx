import { findCoverPhoto, formatCount, getJobTitle } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UploadStatus } from './upload-status';
import { useDraft } from '../../context/draft-scope';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { countPendingPhotos } from '../../lib/drafts/draft-photos';
import { formatJobSubtitle } from '../../lib/format/format-job';
import { joinDetails } from '../../lib/format/format-text';
import { Caption } from '../common/ui/app-text';
import { CardSection, ListCard } from '../common/ui/card';
import { LinkRow } from '../common/ui/list-row';
import { ProgressBar } from '../common/ui/progress-bar';
import { CoverPhoto } from '../jobs/cover-photo';

export function UploadCard(): ReactElement {
  const navigation = useStackNavigation();
  const draft = useDraft((current) => current);
  const photoCount = draft.inspection.photos.length;
  const uploadedCount = photoCount - countPendingPhotos(draft);

  return (
    <ListCard>
      <LinkRow
        title={getJobTitle(draft.job)}
        subtitle={formatJobSubtitle(draft.job)}
        leading={
          <CoverPhoto photoKey={findCoverPhoto(draft.inspection.photos)?.key} style={styles.picture} />
        }
        onPress={() => navigation.navigate('Editor', { draftId: draft.id })}
      />
      <CardSection>
        <Caption isTabular>
          {joinDetails(
            draft.queue.state === 'editing' && 'Not submitted yet',
            photoCount === 0
              ? 'No photos'
              : `${uploadedCount} of ${formatCount(photoCount, 'photo')} uploaded`,
          )}
        </Caption>
        {photoCount > 0 && (
          <ProgressBar
            fraction={uploadedCount / photoCount}
            tone={uploadedCount === photoCount ? 'success' : 'info'}
          />
        )}
        <UploadStatus />
      </CardSection>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 50 },
});
