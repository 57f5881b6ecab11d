import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Flex, Row } from './row';
import { createThemedStyles, SPACING } from '../../../theme';
import { AppText, Caption } from '../ui/app-text';
import { IconButton } from '../ui/icon-button';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Close in place of Back. */
  isForm?: boolean;
  headerTrailing?: ReactNode;
  headerBottom?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isForm,
  headerTrailing,
  headerBottom,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="tiny" style={styles.bar}>
        <IconButton
          icon={isForm ? 'close' : 'arrow-back'}
          label={isForm ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
        <Flex style={!headerTrailing && styles.titleGutter}>
          <AppText role="heading" variant="screenTitle" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
        </Flex>
        {headerTrailing}
      </Row>
      {headerBottom}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { backgroundColor: colors.header },
  titleGutter: { marginRight: 10 },
  bar: { minHeight: 62, paddingHorizontal: SPACING.tiny },
}));
