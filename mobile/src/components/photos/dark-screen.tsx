import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS, SPACING, TOUCH_TARGET_SIZE } from '../../theme';
import { Flex, Row } from '../common/layout/row';
import { AppText } from '../common/ui/app-text';
import { Icon, type IconName } from '../common/ui/icon';
import { IconButton } from '../common/ui/icon-button';

interface DarkScreenProps {
  title: string;
  subtitle: string;
  headerTrailing?: ReactNode;
  children: ReactNode;
}

/** The frame of the camera and the photo viewer, which is dark in both themes. */
export function DarkScreen({ title, subtitle, headerTrailing, children }: DarkScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.header}>
        <IconButton icon="close" label="Close" color="onSolid" onPress={navigation.goBack} />
        <Flex>
          <AppText role="heading" variant="cardTitle" color="onSolid" isCentered numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSolid" isCentered style={styles.secondary}>
            {subtitle}
          </AppText>
        </Flex>
        <View style={styles.trailing}>{headerTrailing}</View>
      </Row>
      {children}
    </View>
  );
}

interface DarkMessageProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

export function DarkMessage({ icon, title, message, children }: DarkMessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <Icon name={icon} size={56} color="onSolid" />
      <AppText variant="screenTitle" color="onSolid" isCentered>
        {title}
      </AppText>
      <AppText color="onSolid" isCentered style={[styles.secondary, styles.messageText]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.viewerBackground },
  header: { minHeight: 64, paddingHorizontal: SPACING.tiny },
  trailing: { width: TOUCH_TARGET_SIZE },
  messageText: { marginBottom: SPACING.small },
  secondary: { opacity: 0.75 },
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: 32,
    pointerEvents: 'box-none',
    backgroundColor: FIXED_COLORS.viewerBackground,
  },
});
