import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { SlotOutline } from '../artwork/slot-outline';
import { Thumbnail } from '../photos/thumbnail';

interface JobPictureProps {
  photoKey: string | null | undefined;
  style: StyleProp<ViewStyle>;
}

/** The cover photo, or the outline of a car until there is one. */
export function JobPicture({ photoKey, style }: JobPictureProps): ReactElement {
  const styles = useStyles();
  if (photoKey) return <Thumbnail photoKey={photoKey} style={style} />;

  return (
    <View style={[styles.placeholder, style]}>
      <SlotOutline slot="left" opacity={0.55} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { padding: SPACING.tiny, borderRadius: RADIUS.input, backgroundColor: colors.primaryTint },
}));
