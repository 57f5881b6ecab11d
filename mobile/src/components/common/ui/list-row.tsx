import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';
import { SPACING } from '../../../theme';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Truncates the title and subtitle. By default they wrap. */
  numberOfLines?: number;
}

export function ListRow(props: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

/** A row that opens something. */
export function LinkRow({ onPress, ...content }: ListRowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

/** A row in a single-choice list. */
export function RadioRow({
  isSelected,
  onPress,
  ...content
}: ListRowProps & { isSelected: boolean; onPress: () => void }): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={content.title}
      accessibilityHint={content.subtitle ?? undefined}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primaryText' : 'placeholderText'}
      />
    </Touchable>
  );
}

function RowContent({ title, subtitle, leading, trailing, numberOfLines }: ListRowProps): ReactElement {
  return (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle ? <Caption numberOfLines={numberOfLines}>{subtitle}</Caption> : null}
      </View>
      {trailing}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: 52,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 11,
  },
  text: { flex: 1, minWidth: '30%', gap: 1 },
});
