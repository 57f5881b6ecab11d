import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { PhotoImage } from './photo-image';
import { createThemedStyles, FIXED_COLORS, RADIUS, SPACING } from '../../theme';
import { AppText } from '../common/ui/app-text';
import { Icon } from '../common/ui/icon';
import { Touchable } from '../common/ui/touchable';

interface ThumbnailProps {
  photoKey: string;
  /** Shown in the bottom left corner. */
  caption?: string;
  /** Shown if the photo cannot be loaded. */
  fallback?: ReactNode;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Thumbnail({ photoKey, caption, fallback, style, children }: ThumbnailProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style]}>
      <PhotoImage
        photoKey={photoKey}
        size="thumbnail"
        fallback={fallback ?? <Icon name="image-outline" size={24} color="placeholderText" />}
      />
      {caption ? (
        <View style={styles.caption}>
          <AppText variant="chip" color="onSolid" numberOfLines={1}>
            {caption}
          </AppText>
        </View>
      ) : null}
      {children}
    </View>
  );
}

interface ThumbnailButtonProps extends ThumbnailProps {
  label: string;
  onPress: () => void;
}

export function ThumbnailButton({
  label,
  onPress,
  style,
  ...thumbnailProps
}: ThumbnailButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <Thumbnail {...thumbnailProps} style={styles.buttonContent} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.neutralFill,
  },
  caption: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '90%',
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.photoOverlay,
  },
  button: { overflow: 'hidden', borderRadius: RADIUS.input },
  buttonContent: { flex: 1, borderRadius: 0 },
}));
