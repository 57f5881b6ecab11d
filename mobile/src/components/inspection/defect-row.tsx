import {
  DEFECT_LOCATION_LABELS,
  DEFECT_TYPE_LABELS,
  formatMoney,
  SEVERITY_LABELS,
  type Defect,
} from '@lotmark/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_TONES, SPACING } from '../../theme';
import { Flex, Row } from '../common/layout/row';
import { AppText, Caption } from '../common/ui/app-text';
import { Chip } from '../common/ui/chip';
import { Touchable } from '../common/ui/touchable';
import { Thumbnail } from '../photos/thumbnail';

interface DefectRowProps {
  defect: Defect;
  index: number;
  currency: string;
  hasDescription?: boolean;
  onPress: () => void;
}

export function DefectRow({
  defect,
  index,
  currency,
  hasDescription,
  onPress,
}: DefectRowProps): ReactElement {
  const [photoKey] = defect.photoKeys;

  return (
    <Touchable onPress={onPress} style={styles.container}>
      <Row gap="gap">
        {photoKey ? <Thumbnail photoKey={photoKey} style={styles.thumbnail} /> : null}
        <Flex>
          <AppText variant="bodyStrong">{`${index + 1}. ${DEFECT_TYPE_LABELS[defect.type]}`}</AppText>
          <Caption>{DEFECT_LOCATION_LABELS[defect.location]}</Caption>
        </Flex>
        <View style={styles.trailing}>
          <Chip label={SEVERITY_LABELS[defect.severity]} tone={SEVERITY_TONES[defect.severity]} />
          {defect.estimatedCostCents !== null && (
            <AppText variant="captionStrong" isTabular>
              {formatMoney(defect.estimatedCostCents, currency)}
            </AppText>
          )}
        </View>
      </Row>
      {hasDescription && <AppText>{defect.description}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingVertical: 11 },
  thumbnail: { width: 62, height: 52 },
  trailing: { alignItems: 'flex-end', gap: SPACING.tiny },
});
