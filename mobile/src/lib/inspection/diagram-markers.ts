import { SEVERITIES, type Defect, type DefectLocation, type Severity } from '@lotmark/domain';

import { DIAGRAM_VIEWS, type DiagramPanel } from './diagram-geometry';
import type { Colors } from '../../theme/colors';

export interface DiagramMarker {
  location: DefectLocation;
  x: number;
  y: number;
  radius: number;
  /** The number of the panel's first defect, with "+" if it has more. */
  label: string;
  worstSeverity: Severity;
}

export function listDiagramMarkers(defects: Defect[]): DiagramMarker[] {
  return DIAGRAM_VIEWS.flatMap((view) => view.panels).flatMap(({ location, marker }) => {
    const severities = defects
      .filter((defect) => defect.location === location)
      .map((defect) => defect.severity);
    const worstSeverity = SEVERITIES.findLast((severity) => severities.includes(severity));
    if (!worstSeverity) return [];

    const firstNumber = defects.findIndex((defect) => defect.location === location) + 1;
    const label = severities.length > 1 ? `${firstNumber}+` : `${firstNumber}`;
    return { location, ...marker, radius: 12 + 2 * label.length, label, worstSeverity };
  });
}

export function getPanelFill(
  { location, isGlass }: DiagramPanel,
  markers: DiagramMarker[],
  colors: Colors,
): string {
  const marker = markers.find((candidate) => candidate.location === location);
  if (marker) return colors[`${marker.worstSeverity}Panel`];
  return isGlass ? colors.diagramGlass : colors.surface;
}
