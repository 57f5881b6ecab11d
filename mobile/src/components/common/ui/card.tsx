import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SHADOWS, SPACING } from '../../../theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card without padding that draws a divider between its children. */
export function ListCard({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.card, styles.clipped, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** A padded block inside a `ListCard`. */
export function CardSection({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.padded, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.gutter, gap: SPACING.gap },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
