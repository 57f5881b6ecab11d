import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInHero } from '../../components/auth/sign-in-hero';
import { ApiErrorBanner } from '../../components/common/feedback/error-banner';
import { AppText } from '../../components/common/ui/app-text';
import { Button } from '../../components/common/ui/button';
import { useAuthController } from '../../context/auth-context';
import type { ApiErrorReason } from '../../services/firebase/api-error';
import { createThemedStyles, FIXED_COLORS, RADIUS, SPACING } from '../../theme';

interface SignInScreenProps {
  isSigningIn?: boolean;
  errorReason?: ApiErrorReason | null;
}

export function SignInScreen({ isSigningIn = false, errorReason = null }: SignInScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { signIn } = useAuthController();

  return (
    <LinearGradient
      colors={[FIXED_COLORS.brandDark, FIXED_COLORS.brand]}
      locations={[0, 0.75]}
      style={styles.screen}
    >
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <SignInHero />
        <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.large }]}>
          <AppText role="heading" variant="screenTitle">
            Sign in
          </AppText>
          {errorReason ? (
            <ApiErrorBanner reason={errorReason} />
          ) : (
            <AppText color="secondaryText">Use the Google account that your organizer registered.</AppText>
          )}
          <Button
            label={errorReason === 'timeout' ? 'Retry with Google' : 'Continue with Google'}
            icon="logo-google"
            variant="outline"
            isBusy={isSigningIn}
            onPress={signIn}
          />
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    gap: SPACING.gutter,
    padding: 24,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
