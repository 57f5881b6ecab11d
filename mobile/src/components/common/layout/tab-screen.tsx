import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Flex, Row } from './row';
import { useScreenSize } from '../../../hooks/common/use-screen-size';
import { createThemedStyles, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../../theme';
import { AppText } from '../ui/app-text';

interface TabScreenProps {
  title: string;
  subtitle?: string | null;
  headerTrailing?: ReactNode;
  headerBottom?: ReactNode;
  /** Fills the space beneath the header, and scrolls itself. */
  children: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  headerTrailing,
  headerBottom,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isNarrow } = useScreenSize();

  return (
    <View style={styles.screen}>
      <LinearGradient
        colors={[colors.header, colors.background]}
        locations={[0.35, 1]}
        style={[styles.header, { paddingTop: insets.top + SPACING.gap }]}
      >
        <Row gap="gap" style={styles.titleRow}>
          <Flex>
            <AppText role="heading" variant={isNarrow ? 'screenTitle' : 'pageTitle'} numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? <AppText color="secondaryText">{subtitle}</AppText> : null}
          </Flex>
          {headerTrailing}
        </Row>
        {headerBottom}
      </LinearGradient>
      <Flex>{children}</Flex>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: 10, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
  titleRow: { minHeight: TOUCH_TARGET_SIZE + SPACING.tiny },
}));
