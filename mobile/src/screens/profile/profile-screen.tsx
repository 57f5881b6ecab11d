import { formatCount, ROLE_LABELS } from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabScreen } from '../../components/common/layout/tab-screen';
import { TabScrollView } from '../../components/common/layout/tab-scroll-view';
import { AppText, Caption } from '../../components/common/ui/app-text';
import { Avatar } from '../../components/common/ui/avatar';
import { CardSection, ListCard } from '../../components/common/ui/card';
import { IconBadge } from '../../components/common/ui/icon-badge';
import { LinkRow, ListRow } from '../../components/common/ui/list-row';
import { PushSettingsCard } from '../../components/profile/push-settings-card';
import { SignOutButton } from '../../components/profile/sign-out-button';
import { useCurrentUser } from '../../context/auth-context';
import { useStackNavigation } from '../../hooks/common/use-stack-navigation';
import { useDrafts } from '../../hooks/drafts/use-drafts';
import { APP_VERSION } from '../../lib/device/app-version';
import { ROLE_DESCRIPTIONS } from '../../lib/format/role-descriptions';
import { SPACING } from '../../theme';

export function ProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const navigation = useStackNavigation();
  const draftCount = useDrafts((drafts) => Object.keys(drafts).length);

  return (
    <TabScreen title="Profile">
      <TabScrollView>
        <ListCard>
          <CardSection style={styles.identity}>
            <Avatar name={user.name} userRole={user.role} size={80} />
            <View style={styles.names}>
              <AppText variant="screenTitle" isCentered>
                {user.name}
              </AppText>
              <AppText color="secondaryText" isCentered>
                {user.email}
              </AppText>
            </View>
          </CardSection>
          <ListRow
            title={ROLE_LABELS[user.role]}
            subtitle={ROLE_DESCRIPTIONS[user.role]}
            leading={<IconBadge icon="id-card" tone="info" />}
          />
          {user.branchName !== null && (
            <ListRow
              title={user.branchName}
              subtitle="Your branch"
              leading={<IconBadge icon="business" tone="info" />}
            />
          )}
        </ListCard>
        <PushSettingsCard />
        {(user.role === 'saleAgent' || draftCount > 0) && (
          <ListCard>
            <LinkRow
              title="Uploads"
              subtitle={
                draftCount > 0
                  ? `${formatCount(draftCount, 'inspection')} on this phone`
                  : 'Nothing is waiting'
              }
              leading={<IconBadge icon="cloud-upload" tone="info" />}
              onPress={() => navigation.navigate('Uploads')}
            />
          </ListCard>
        )}
        <SignOutButton draftCount={draftCount} />
        <Caption isCentered>Lotmark {APP_VERSION}</Caption>
      </TabScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.large },
  names: { alignSelf: 'stretch' },
});
