import {
  formatCount,
  estimateRepairs,
  GRADE_LABELS,
  PHOTO_SLOT_LABELS,
  type Inspection,
} from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../hooks/common/use-screen-size';
import { formatKm } from '../../lib/format/format-job';
import { formatRepairTotal } from '../../lib/format/format-repairs';
import { listGalleryPhotos } from '../../lib/report/gallery-photos';
import { SPACING } from '../../theme';
import { Row } from '../common/layout/row';
import { ListCard } from '../common/ui/card';
import { StatRow } from '../common/ui/stat-row';
import { GradeBadge } from '../inspection/grade-badge';
import { ThumbnailButton } from '../photos/thumbnail';

interface ReportHeroProps {
  inspection: Inspection;
  currency: string;
  onPhotoPress: (photoKey: string) => void;
}

export function ReportHero({ inspection, currency, onPhotoPress }: ReportHeroProps): ReactElement {
  const { isNarrow } = useScreenSize();
  const { grade } = inspection;
  const [coverPhoto, ...sidePhotos] = listGalleryPhotos(inspection);

  return (
    <ListCard>
      <View style={styles.gallery}>
        {coverPhoto && (
          <ThumbnailButton
            photoKey={coverPhoto.key}
            label="Open the photos"
            caption={formatCount(inspection.photos.length, 'photo')}
            onPress={() => onPhotoPress(coverPhoto.key)}
            style={styles.coverPhoto}
          />
        )}
        <View style={styles.sideColumn}>
          {sidePhotos.map(({ key, slot }) => (
            <ThumbnailButton
              key={key}
              photoKey={key}
              label={`Open photo: ${PHOTO_SLOT_LABELS[slot]}`}
              onPress={() => onPhotoPress(key)}
              style={styles.sidePhoto}
            />
          ))}
        </View>
      </View>
      <Row gap="gap" style={styles.summary}>
        {!isNarrow && <GradeBadge grade={grade} />}
        <StatRow
          stats={[
            { label: 'Grade', value: isNarrow ? grade : GRADE_LABELS[grade] },
            { label: 'Odometer', value: formatKm(inspection.odometerKm) },
            { label: 'Repairs', value: formatRepairTotal(estimateRepairs(inspection.defects), currency) },
          ]}
        />
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', gap: 2, aspectRatio: 2.2 },
  coverPhoto: { flex: 2, borderRadius: 0 },
  sideColumn: { flex: 1, gap: 2 },
  sidePhoto: { flex: 1, borderRadius: 0 },
  summary: { padding: SPACING.gap },
});
