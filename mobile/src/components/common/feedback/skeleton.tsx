import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../../../theme';
import { Flex, Row } from '../layout/row';
import { Card } from '../ui/card';

export type SkeletonLayout = 'cards' | 'rows' | 'detail';

const PLACEHOLDER_OPACITIES = [1, 0.75, 0.5, 0.25];

export function Skeleton({ layout }: { layout: SkeletonLayout }): ReactElement {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {layout === 'detail' && (
        <Card>
          <View style={[styles.block, styles.hero]} />
          <View style={[styles.block, styles.line]} />
        </Card>
      )}
      {PLACEHOLDER_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap="gap">
            <View style={[styles.block, layout === 'cards' ? styles.picture : styles.avatar]} />
            <Flex gap="small">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.line]} />
            </Flex>
          </Row>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.gap },
  block: { borderRadius: RADIUS.chip, backgroundColor: colors.border },
  hero: { height: 160 },
  picture: { width: 96, height: 76 },
  avatar: { width: 40, height: 40, borderRadius: RADIUS.round },
  title: { width: '55%', height: 16 },
  line: { width: '85%', height: 12 },
}));
