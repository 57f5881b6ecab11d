import { Flex, Row } from '@lotmark/mobile/src/components/common/layout/row';
import { AppText, Caption } from '@lotmark/mobile/src/components/common/ui/app-text';
import { IconButton } from '@lotmark/mobile/src/components/common/ui/icon-button';
import { createThemedStyles, RADIUS, SPACING } from '@lotmark/mobile/src/theme';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { useAccountChooserStore } from './account-chooser-store';
import { AccountList } from './account-list';
import { OtherAccountField } from './other-account-field';

/** Rendered beside `App`, so it cannot use the app's `Sheet`, which needs the app's providers. */
export function AccountChooserSheet(): ReactElement | null {
  const styles = useStyles();
  const resolveAccount = useAccountChooserStore((state) => state.resolveAccount);
  if (!resolveAccount) return null;

  const handleCancel = (): void => resolveAccount(null);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={handleCancel} style={styles.dismissArea} />
        <View style={styles.sheet}>
          <Row style={styles.header}>
            <Flex>
              <AppText role="heading" variant="screenTitle">
                Choose an account
              </AppText>
              <Caption>Test logins, in place of Google sign-in</Caption>
            </Flex>
            <IconButton icon="close" label="Close" onPress={handleCancel} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled">
            <AccountList onChoose={resolveAccount} />
            <OtherAccountField onChoose={resolveAccount} />
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: {
    flexGrow: 1,
    minHeight: (initialWindowMetrics?.insets.top ?? 0) + SPACING.large,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sheet: {
    flexShrink: 1,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: { padding: SPACING.large, paddingRight: SPACING.small, paddingBottom: SPACING.small },
}));
