import { DEFECT_LOCATION_LABELS, SEVERITIES, SEVERITY_LABELS, type Defect } from '@lotmark/domain';

import { html, type Html } from './html';
import { COLOR_SCHEMES, SOLID_COLORS } from '../../../theme/colors';
import { SEVERITY_TONES } from '../../../theme/tones';
import {
  DIAGRAM_HEIGHT,
  DIAGRAM_VIEWS,
  DIAGRAM_WIDTH,
  LOCATIONS_WITHOUT_PANEL,
  type DiagramView,
} from '../../inspection/diagram-geometry';
import { getPanelFill, listDiagramMarkers, type DiagramMarker } from '../../inspection/diagram-markers';

const colors = COLOR_SCHEMES.light;

export function renderDiagram(defects: Defect[]): Html {
  const markers = listDiagramMarkers(defects);
  const legend = SEVERITIES.map(
    (severity) => html`<span class="chip ${SEVERITY_TONES[severity]}">${SEVERITY_LABELS[severity]}</span> `,
  );

  return html`<svg class="diagram" viewBox="0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}">
      ${DIAGRAM_VIEWS.map((view) => renderView(view, markers))} ${markers.map(renderMarker)}
    </svg>
    <p class="legend">${markers.length > 0 && legend}</p>
    <p class="legend muted">${describeOtherLocations(defects)}</p>`;
}

function describeOtherLocations(defects: Defect[]): string | null {
  const labels = LOCATIONS_WITHOUT_PANEL.filter((location) =>
    defects.some((defect) => defect.location === location),
  ).map((location) => DEFECT_LOCATION_LABELS[location].toLowerCase());
  return labels.length > 0 ? `Also damaged: ${labels.join(', ')}` : null;
}

function renderView(view: DiagramView, markers: DiagramMarker[]): Html {
  const panels = view.panels.map(
    (panel) => html`<path d="${panel.path}" fill="${getPanelFill(panel, markers, colors)}" />`,
  );

  return html`<g
    transform="${view.transform}"
    stroke="${colors.diagramLine}"
    stroke-width="1.4"
    stroke-linejoin="round"
  >
    <path d="${view.bodyPath}" fill="${colors.neutralFill}" />
    ${panels}
    <path d="${view.glassPath}" fill="${colors.diagramGlass}" />
    <path d="${view.detailPath}" fill="none" />
  </g>`;
}

function renderMarker({ x, y, radius, label, worstSeverity }: DiagramMarker): Html {
  const fill = SOLID_COLORS[SEVERITY_TONES[worstSeverity]];

  return html`<circle
      cx="${x}"
      cy="${y}"
      r="${radius}"
      fill="${fill}"
      stroke="${colors.onSolid}"
      stroke-width="2"
    />
    <text
      x="${x}"
      y="${y + 5.5}"
      fill="${colors.onSolid}"
      font-size="15"
      font-weight="bold"
      text-anchor="middle"
      >${label}</text
    >`;
}
