import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDraft } from '../../../context/draft-scope';
import { useStackNavigation } from '../../../hooks/common/use-stack-navigation';
import type { PhotoState } from '../../../lib/drafts/draft';
import type { ChipProps } from '../../common/ui/chip';
import { IconBadge } from '../../common/ui/icon-badge';
import { PHOTO_TILE_STYLE } from '../../photos/photo-grid';
import { ThumbnailButton } from '../../photos/thumbnail';

interface DraftPhotoTileProps {
  photoKey: string;
  label: string;
  caption?: string;
}

export function DraftPhotoTile({ photoKey, label, caption }: DraftPhotoTileProps): ReactElement {
  const navigation = useStackNavigation();
  const draftId = useDraft((draft) => draft.id);
  const badge = useDraft((draft) => getStateBadge(draft.photoStates[photoKey]));

  return (
    <ThumbnailButton
      photoKey={photoKey}
      caption={caption}
      label={`${label}, ${badge.label}`}
      onPress={() => navigation.navigate('DraftPhotos', { draftId, photoKey })}
      style={PHOTO_TILE_STYLE}
    >
      <View style={styles.badge}>
        <IconBadge icon={badge.icon} tone={badge.tone} size={28} />
      </View>
    </ThumbnailButton>
  );
}

function getStateBadge(state: PhotoState | undefined): Required<ChipProps> {
  switch (state) {
    case 'uploaded':
    case 'inherited':
      return { label: 'uploaded', icon: 'cloud-done', tone: 'success' };
    case 'fileMissing':
      return { label: 'needs a retake', icon: 'alert-circle', tone: 'danger' };
    default:
      return { label: 'on this phone', icon: 'cloud-upload', tone: 'info' };
  }
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 6, right: 6 },
});
