import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';
import type { Detail } from '../../../lib/format/detail';
import { Row } from '../layout/row';
import { SectionTitle } from '../layout/section-title';

interface DetailsCardProps {
  title: string;
  details: Detail[];
  children?: ReactNode;
}

/** Renders nothing if no detail has a value. */
export function DetailsCard({ title, details, children }: DetailsCardProps): ReactElement | null {
  const visibleDetails = details.filter(({ value }) => value);
  if (visibleDetails.length === 0) return null;

  return (
    <Card>
      <SectionTitle title={title} />
      {visibleDetails.map(({ label, value }) => (
        <Row key={label} accessible gap="gap" align="baseline">
          <AppText color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" selectable style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
