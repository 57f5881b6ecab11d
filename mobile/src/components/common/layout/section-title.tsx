import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './row';
import { createThemedStyles, RADIUS } from '../../../theme';
import { AppText, Caption } from '../ui/app-text';

interface SectionTitleProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, detail, trailing }: SectionTitleProps): ReactElement {
  const styles = useStyles();

  return (
    <Row>
      <View style={styles.bar} />
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      {detail ? <Caption>{detail}</Caption> : null}
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { width: 3, height: 16, borderRadius: RADIUS.round, backgroundColor: colors.primary },
  title: { flexGrow: 1 },
}));
