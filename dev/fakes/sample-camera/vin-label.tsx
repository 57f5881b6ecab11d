import { extractVin } from '@lotmark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Rect, Svg, Text } from 'react-native-svg';

const PAINT_COLOR = '#1B2F57';
const LABEL_COLOR = '#E9ECF1';
const FOREGROUND_COLOR = '#111827';

/** A manufacturer's label on a door pillar. Its bars are decorative and encode nothing. */
export function VinLabel({ barcode }: { barcode: string }): ReactNode {
  const barWidths = [...barcode].flatMap((character) => {
    const code = character.charCodeAt(0);
    return [1 + (code % 3), 1.5, 1.5, 1.5 + (code % 2) * 2];
  });

  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 200" style={styles.doorPillar}>
      <Rect x={47} y={45} width={296} height={110} rx={6} fill={LABEL_COLOR} />
      <Text x={63} y={64} fontFamily="monospace" fontSize={9} fill={FOREGROUND_COLOR}>
        VEHICLE IDENTIFICATION NUMBER
      </Text>
      <Line
        x1={63}
        x2={327}
        y1={97}
        y2={97}
        stroke={FOREGROUND_COLOR}
        strokeWidth={50}
        strokeDasharray={barWidths}
      />
      <Text
        x={195}
        y={143}
        textAnchor="middle"
        fontFamily="monospace"
        fontSize={17}
        letterSpacing={3}
        fill={FOREGROUND_COLOR}
      >
        {extractVin(barcode) ?? barcode}
      </Text>
    </Svg>
  );
}

const styles = StyleSheet.create({
  doorPillar: { backgroundColor: PAINT_COLOR },
});
