import type { DefectLocation } from '@lotmark/domain';

import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from './diagram-geometry';

// Rectangles that tile the diagram. They are larger than the drawn panels, so that a gloved tap beside a
// sill or a mirror still selects it, and a screen reader can reach each panel.

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface DiagramTouchTarget {
  location: DefectLocation;
  frame: Record<'left' | 'top' | 'width' | 'height', `${number}%`>;
}

/** For the left view; the right view mirrors it. A later rectangle covers an earlier one. */
const SIDE_BOUNDS = [
  { name: 'FrontWing', left: 0, right: 130, top: 0, bottom: 124 },
  { name: 'FrontDoor', left: 38, right: 130, top: 124, bottom: 213 },
  { name: 'RearDoor', left: 38, right: 130, top: 213, bottom: 292 },
  { name: 'RearQuarter', left: 0, right: 130, top: 292, bottom: 404 },
  { name: 'Sill', left: 0, right: 40, top: 118, bottom: 278 },
  { name: 'FrontWheel', left: 0, right: 60, top: 57, bottom: 118 },
  { name: 'RearWheel', left: 0, right: 60, top: 278, bottom: 339 },
  { name: 'Mirror', left: 82, right: 132, top: 98, bottom: 154 },
] as const;

const TOP_BOUNDS = [
  { location: 'frontBumper', top: 0, bottom: 48 },
  { location: 'bonnet', top: 48, bottom: 122 },
  { location: 'windscreen', top: 122, bottom: 176 },
  { location: 'roof', top: 176, bottom: 280 },
  { location: 'rearWindow', top: 280, bottom: 324 },
  { location: 'boot', top: 324, bottom: 366 },
  { location: 'rearBumper', top: 366, bottom: 410 },
] as const;

function createTarget(location: DefectLocation, { left, right, top, bottom }: Bounds): DiagramTouchTarget {
  return {
    location,
    frame: {
      left: `${(100 * left) / DIAGRAM_WIDTH}%`,
      top: `${(100 * top) / DIAGRAM_HEIGHT}%`,
      width: `${(100 * (right - left)) / DIAGRAM_WIDTH}%`,
      height: `${(100 * (bottom - top)) / DIAGRAM_HEIGHT}%`,
    },
  };
}

function mirrorBounds(bounds: Bounds): Bounds {
  return { ...bounds, left: DIAGRAM_WIDTH - bounds.right, right: DIAGRAM_WIDTH - bounds.left };
}

export const DIAGRAM_TOUCH_TARGETS = [
  ...SIDE_BOUNDS.map((bounds) => createTarget(`left${bounds.name}`, bounds)),
  ...TOP_BOUNDS.map((bounds) => createTarget(bounds.location, { ...bounds, left: 132, right: 288 })),
  ...SIDE_BOUNDS.map((bounds) => createTarget(`right${bounds.name}`, mirrorBounds(bounds))),
];
