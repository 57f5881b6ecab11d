import type { InspectionInput } from '@lotmark/domain';
import { useState, type ReactElement } from 'react';

import { listCaptionedPhotos } from '../../lib/inspection/photo-captions';
import { SectionTitle } from '../common/layout/section-title';
import { Card } from '../common/ui/card';
import { TextButton } from '../common/ui/text-button';
import { PHOTO_TILE_STYLE, PhotoGrid } from '../photos/photo-grid';
import { ThumbnailButton } from '../photos/thumbnail';

const COLLAPSED_PHOTO_COUNT = 24;

interface PhotosCardProps {
  inspection: Pick<InspectionInput, 'photos' | 'defects'>;
  onPhotoPress: (photoKey: string) => void;
}

export function PhotosCard({ inspection, onPhotoPress }: PhotosCardProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const photos = listCaptionedPhotos(inspection);
  const visiblePhotos = isExpanded ? photos : photos.slice(0, COLLAPSED_PHOTO_COUNT);
  if (photos.length === 0) return null;

  return (
    <Card>
      <SectionTitle title="Photos" detail={String(photos.length)} />
      <PhotoGrid columnCount={3}>
        {visiblePhotos.map(({ key, title }) => (
          <ThumbnailButton
            key={key}
            photoKey={key}
            label={`${title} photo`}
            onPress={() => onPhotoPress(key)}
            style={PHOTO_TILE_STYLE}
          />
        ))}
      </PhotoGrid>
      {visiblePhotos.length < photos.length && (
        <TextButton label={`Show all ${photos.length} photos`} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
