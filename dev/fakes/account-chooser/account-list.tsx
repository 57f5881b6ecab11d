import { ROLE_LABELS, ROLES, type Role } from '@lotmark/domain';
import { Flex, Row } from '@lotmark/mobile/src/components/common/layout/row';
import { AppText, Caption } from '@lotmark/mobile/src/components/common/ui/app-text';
import { Avatar } from '@lotmark/mobile/src/components/common/ui/avatar';
import { Chip } from '@lotmark/mobile/src/components/common/ui/chip';
import { Touchable } from '@lotmark/mobile/src/components/common/ui/touchable';
import { SPACING } from '@lotmark/mobile/src/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TEST_LOGINS, UNREGISTERED_LOGIN, type GoogleAccount } from '../../test-logins';

interface AccountListProps {
  onChoose: (account: GoogleAccount) => void;
}

export function AccountList({ onChoose }: AccountListProps): ReactElement {
  return (
    <>
      {ROLES.map((role) => (
        <AccountRow key={role} account={TEST_LOGINS[role]} userRole={role} onChoose={onChoose} />
      ))}
      <AccountRow account={UNREGISTERED_LOGIN} userRole={null} onChoose={onChoose} />
    </>
  );
}

interface AccountRowProps extends AccountListProps {
  account: GoogleAccount;
  userRole: Role | null;
}

function AccountRow({ account, userRole, onChoose }: AccountRowProps): ReactElement {
  return (
    <Touchable aria-label={account.name} onPress={() => onChoose(account)}>
      <Row gap="gap" style={styles.row}>
        <Avatar name={account.name} userRole={userRole} />
        <Flex>
          <Row gap="tiny" isWrapping style={styles.nameLine}>
            <AppText variant="bodyStrong">{account.name}</AppText>
            {userRole ? (
              <Chip label={ROLE_LABELS[userRole]} tone="info" />
            ) : (
              <Chip label="Unregistered" tone="neutral" />
            )}
          </Row>
          <Caption>{account.email}</Caption>
        </Flex>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.small },
  nameLine: { justifyContent: 'space-between' },
});
