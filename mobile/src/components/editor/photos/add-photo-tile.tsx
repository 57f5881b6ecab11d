import type { PhotoSlot } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDraft } from '../../../context/draft-scope';
import { useStackNavigation } from '../../../hooks/common/use-stack-navigation';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { SlotOutline } from '../../artwork/slot-outline';
import { Flex, Row } from '../../common/layout/row';
import { AppText } from '../../common/ui/app-text';
import { Icon } from '../../common/ui/icon';
import { Touchable } from '../../common/ui/touchable';
import { PHOTO_TILE_STYLE } from '../../photos/photo-grid';

interface AddPhotoTileProps {
  slot: PhotoSlot;
  caption: string;
  label: string;
  isInvalid?: boolean;
  /** Shows which photo is missing without being a button. */
  isDisabled?: boolean;
}

export function AddPhotoTile({
  slot,
  caption,
  label,
  isInvalid,
  isDisabled,
}: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const draftId = useDraft((draft) => draft.id);

  const content = (
    <>
      {slot !== 'defect' && slot !== 'other' && (
        <Flex>
          <SlotOutline slot={slot} opacity={0.55} />
        </Flex>
      )}
      <Row style={styles.caption}>
        {!isDisabled && <Icon name="camera" size={18} color="primaryText" />}
        <AppText variant="label" color={isDisabled ? 'secondaryText' : 'primaryText'} isFitted>
          {caption}
        </AppText>
      </Row>
    </>
  );

  if (isDisabled) return <View style={[PHOTO_TILE_STYLE, styles.tile, styles.disabled]}>{content}</View>;

  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Camera', { draftId, slot })}
      style={[PHOTO_TILE_STYLE, styles.tile, isInvalid && styles.invalid]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    justifyContent: 'center',
    gap: SPACING.tiny,
    padding: SPACING.gap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.danger },
  disabled: { borderColor: colors.inputBorder, backgroundColor: colors.background },
  caption: { justifyContent: 'center', gap: 6 },
}));
