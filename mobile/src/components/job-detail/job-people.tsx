import { ROLE_LABELS, type Job, type Role } from '@lotmark/domain';
import type { ReactElement } from 'react';

import { Flex, Row } from '../common/layout/row';
import { SectionTitle } from '../common/layout/section-title';
import { AppText, Caption } from '../common/ui/app-text';
import { Avatar } from '../common/ui/avatar';
import { Card } from '../common/ui/card';

export function JobPeople({ job }: { job: Job }): ReactElement {
  return (
    <Card>
      <SectionTitle title="People" />
      <Person name={job.customerName} userRole="customer" />
      <Person name={job.agentName} userRole="saleAgent" />
      <Person name={job.localManagerName} userRole="localManager" />
    </Card>
  );
}

function Person({ name, userRole }: { name: string | null; userRole: Role }): ReactElement | null {
  if (name === null) return null;

  return (
    <Row accessible gap="gap">
      <Avatar name={name} userRole={userRole} />
      <Flex>
        <AppText variant="bodyStrong">{name}</AppText>
        <Caption>{ROLE_LABELS[userRole]}</Caption>
      </Flex>
    </Row>
  );
}
