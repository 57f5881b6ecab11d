import { PHOTO_SLOT_LABELS, REQUIRED_PHOTO_SLOTS, type PhotoSlot } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useDraft } from '../../context/draft-scope';
import { FIXED_COLORS, RADIUS, SPACING } from '../../theme';
import { SlotOutline } from '../artwork/slot-outline';
import { Row } from '../common/layout/row';
import { Touchable } from '../common/ui/touchable';
import { Thumbnail } from '../photos/thumbnail';

const CELL_HEIGHT = 52;

interface SlotStripProps {
  currentSlot: PhotoSlot;
  onSelect: (slot: PhotoSlot) => void;
}

export function SlotStrip({ currentSlot, onSelect }: SlotStripProps): ReactElement {
  const photos = useDraft((draft) => draft.inspection.photos);

  return (
    <Row role="tablist" gap="tiny" style={styles.strip}>
      {REQUIRED_PHOTO_SLOTS.map((slot) => {
        const photo = photos.findLast((candidate) => candidate.slot === slot);
        return (
          <Touchable
            key={slot}
            role="tab"
            aria-label={`${PHOTO_SLOT_LABELS[slot]}, ${photo ? 'taken' : 'not taken'}`}
            aria-selected={slot === currentSlot}
            onPress={() => onSelect(slot)}
            style={[styles.cell, slot === currentSlot && styles.currentCell]}
          >
            {photo ? (
              <Thumbnail photoKey={photo.key} style={styles.thumbnail} />
            ) : (
              <SlotOutline slot={slot} color={FIXED_COLORS.white} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The latest photos of a slot that has no walk-around. */
export function CaptureStrip({ photoKeys }: { photoKeys: string[] }): ReactElement {
  return (
    <Row gap="tiny" style={styles.strip}>
      {photoKeys.slice(-REQUIRED_PHOTO_SLOTS.length).map((photoKey) => (
        <Thumbnail key={photoKey} photoKey={photoKey} style={styles.cell} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', height: CELL_HEIGHT, marginTop: SPACING.gutter, paddingHorizontal: 6 },
  cell: {
    flex: 1,
    maxWidth: 58,
    height: CELL_HEIGHT,
    borderWidth: 2,
    borderColor: FIXED_COLORS.viewerSurface,
    borderRadius: RADIUS.input,
    backgroundColor: FIXED_COLORS.viewerSurface,
  },
  currentCell: { borderColor: FIXED_COLORS.viewerAccent },
  thumbnail: { flex: 1, borderRadius: RADIUS.chip },
});
