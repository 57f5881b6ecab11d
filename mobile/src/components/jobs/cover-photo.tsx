import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { SlotOutline } from '../artwork/slot-outline';
import { PhotoImage } from '../photos/photo-image';
import { Thumbnail } from '../photos/thumbnail';

interface CoverPhotoProps {
  photoKey: string | null | undefined;
  /** Draws the full-size photo over the thumbnail, which would look blurred at screen width. */
  isLarge?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The cover photo, or the outline of a car until there is one. */
export function CoverPhoto({ photoKey, isLarge, style }: CoverPhotoProps): ReactElement {
  const styles = useStyles();
  const outline = <SlotOutline slot="left" opacity={0.75} />;

  if (photoKey) {
    return (
      <Thumbnail photoKey={photoKey} fallback={outline} style={style}>
        {isLarge && <PhotoImage photoKey={photoKey} size="full" />}
      </Thumbnail>
    );
  }

  return <View style={[styles.placeholder, style]}>{outline}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { padding: SPACING.tiny, borderRadius: RADIUS.input, backgroundColor: colors.primaryTint },
}));
