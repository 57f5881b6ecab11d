import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const HALF_GAP = 5;
const CELL_WIDTHS = { 2: '50%', 3: '33.33%' } as const;

export const PHOTO_TILE_STYLE = { aspectRatio: 4 / 3 };

/** Lays its children out in equal columns. */
export function PhotoGrid({
  columnCount,
  children,
}: {
  columnCount: 2 | 3;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width: CELL_WIDTHS[columnCount] }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
