import { DEFECT_LOCATION_LABELS, type Defect, type DefectLocation } from '@lotmark/domain';
import { Fragment, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Circle, G, Path, Svg, Text } from 'react-native-svg';

import { DIAGRAM_HEIGHT, DIAGRAM_VIEWS, DIAGRAM_WIDTH } from '../../lib/inspection/diagram-geometry';
import { getPanelFill, listDiagramMarkers } from '../../lib/inspection/diagram-markers';
import { DIAGRAM_TOUCH_TARGETS } from '../../lib/inspection/diagram-touch-targets';
import {
  createThemedStyles,
  FONT_FAMILIES,
  RADIUS,
  SEVERITY_TONES,
  SOLID_COLORS,
  useColors,
} from '../../theme';

interface DamageDiagramProps {
  defects: Defect[];
  onPanelPress?: (location: DefectLocation) => void;
}

export function DamageDiagram({ defects, onPanelPress }: DamageDiagramProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const markers = listDiagramMarkers(defects);

  return (
    <View style={[styles.container, !onPanelPress && styles.readOnlyContainer]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
          {DIAGRAM_VIEWS.map((view) => (
            <G
              key={view.transform}
              transform={view.transform}
              stroke={colors.diagramLine}
              strokeWidth={1.4}
              strokeLinejoin="round"
              strokeLinecap="round"
            >
              {view.bodyPath ? <Path d={view.bodyPath} fill={colors.neutralFill} /> : null}
              {view.panels.map((panel) => (
                <Path key={panel.location} d={panel.path} fill={getPanelFill(panel, markers, colors)} />
              ))}
              <Path d={view.glassPath} fill={colors.diagramGlass} />
              <Path d={view.detailPath} fill="none" />
            </G>
          ))}
          {markers.map(({ location, x, y, radius, label, worstSeverity }) => (
            <Fragment key={location}>
              <Circle
                cx={x}
                cy={y}
                r={radius}
                fill={SOLID_COLORS[SEVERITY_TONES[worstSeverity]]}
                stroke={colors.onSolid}
                strokeWidth={2}
              />
              <Text
                x={x}
                y={y + 5.5}
                fill={colors.onSolid}
                fontFamily={FONT_FAMILIES.bold}
                fontSize={15}
                textAnchor="middle"
              >
                {label}
              </Text>
            </Fragment>
          ))}
        </Svg>
      </View>
      {onPanelPress &&
        DIAGRAM_TOUCH_TARGETS.map(({ location, frame }) => (
          <Pressable
            key={location}
            role="button"
            aria-label={DEFECT_LOCATION_LABELS[location]}
            onPress={() => onPanelPress(location)}
            style={({ pressed }) => [styles.target, frame, pressed && styles.pressedTarget]}
          />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: DIAGRAM_WIDTH },
  readOnlyContainer: { maxWidth: 280 },
  drawing: { aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT },
  target: { position: 'absolute', borderRadius: RADIUS.chip },
  pressedTarget: { backgroundColor: colors.primary, opacity: 0.25 },
}));
