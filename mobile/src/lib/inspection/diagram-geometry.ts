import type { DefectLocation } from '@lotmark/domain';

export const DIAGRAM_WIDTH = 420;
export const DIAGRAM_HEIGHT = 404;

export interface DiagramPanel {
  location: DefectLocation;
  path: string;
  isGlass?: boolean;
  /** In the coordinates of the whole diagram. */
  marker: { x: number; y: number };
}

/** One view of the car. Its paths are drawn in the order of these fields. */
export interface DiagramView {
  transform: string;
  bodyPath?: string;
  panels: DiagramPanel[];
  glassPath: string;
  detailPath: string;
}

/** Drawn as a side view with the front to the left; `x` and `y` locate the marker in that drawing. */
const SIDE_PANELS = [
  {
    name: 'FrontWing',
    x: 32,
    y: 82,
    path: 'M16 104 Q7 100 6 88 Q4 69 20 63 Q62 51 124 47 Q119 72 124 92 L117.5 92 A34 34 0 0 0 50 98 L50 104Z',
  },
  {
    name: 'FrontDoor',
    x: 166,
    y: 71,
    path: 'M124 47 Q146 27 170 15 Q190 8 216 8 L208 92 L124 92 Q119 72 124 47Z',
  },
  {
    name: 'RearDoor',
    x: 243,
    y: 71,
    path: 'M216 8 Q252 7 280 13 L298 45 Q298 58 289 69.8 A34 34 0 0 0 274.5 92 L208 92Z',
  },
  {
    name: 'RearQuarter',
    x: 366,
    y: 78,
    path: 'M280 13 Q312 22 342 42 L382 47 Q392 50 392 64 Q397 80 393 94 Q390 104 378 104 L342 104 L342 98 A34 34 0 0 0 289 69.8 Q298 58 298 45Z',
  },
  { name: 'Sill', x: 200, y: 104, path: 'M117.5 92 L274.5 92 L274 108 L118 108Z' },
  { name: 'FrontWheel', x: 84, y: 98, path: 'M56 98 a28 28 0 1 0 56 0 a28 28 0 1 0 -56 0Z' },
  { name: 'RearWheel', x: 308, y: 98, path: 'M280 98 a28 28 0 1 0 56 0 a28 28 0 1 0 -56 0Z' },
  {
    name: 'Mirror',
    x: 134,
    y: 34,
    path: 'M128 36 Q128 28 136 28 L144 28 Q148 28 148 33 L148 46 Q148 50 144 50 L136 50 Q128 50 128 44Z',
  },
] as const;

const SIDE_DECORATION = {
  glassPath:
    'M141 47 Q157 30 175 21 Q190 16 209 15.5 L206.5 46Z M221 15.5 Q250 15 274 20 L287 44 L218 46Z M284 22 Q302 29 320 42 L296 44Z',
  detailPath:
    'M186 57h13 M264 55h13 M11 73 Q26 72 44 62 M390 60 L366 58 M84 98l0.0 -17.0 M84 98l16.2 -5.3 M84 98l10.0 13.8 M84 98l-10.0 13.8 M84 98l-16.2 -5.3 M308 98l0.0 -17.0 M308 98l16.2 -5.3 M308 98l10.0 13.8 M308 98l-10.0 13.8 M308 98l-16.2 -5.3 M67 98 a17 17 0 1 0 34 0 a17 17 0 1 0 -34 0Z M291 98 a17 17 0 1 0 34 0 a17 17 0 1 0 -34 0Z',
};

const LEFT_VIEW: DiagramView = {
  ...SIDE_DECORATION,
  transform: 'matrix(0 1 -1 0 130 2)',
  panels: SIDE_PANELS.map(({ name, x, y, path }) => ({
    location: `left${name}`,
    path,
    marker: { x: 130 - y, y: x + 2 },
  })),
};

const RIGHT_VIEW: DiagramView = {
  ...SIDE_DECORATION,
  transform: 'matrix(0 1 1 0 290 2)',
  panels: SIDE_PANELS.map(({ name, x, y, path }) => ({
    location: `right${name}`,
    path,
    marker: { x: 290 + y, y: x + 2 },
  })),
};

const TOP_VIEW: DiagramView = {
  transform: 'translate(210 2)',
  bodyPath: 'M-70 52 Q-76 110 -74 200 Q-76 300 -70 362 L70 362 Q76 300 74 200 Q76 110 70 52Z',
  panels: [
    {
      location: 'frontBumper',
      marker: { x: 210, y: 22 },
      path: 'M-70 54 Q-70 18 -42 9 Q0 0 42 9 Q70 18 70 54 L58 50 Q0 24 -58 50Z',
    },
    {
      location: 'bonnet',
      marker: { x: 210, y: 80 },
      path: 'M-58 50 Q0 24 58 50 Q65 90 64 130 Q0 104 -64 130 Q-65 90 -58 50Z',
    },
    {
      location: 'windscreen',
      marker: { x: 210, y: 145 },
      isGlass: true,
      path: 'M-64 130 Q0 104 64 130 L52 176 Q0 164 -52 176Z',
    },
    {
      location: 'roof',
      marker: { x: 210, y: 228 },
      path: 'M-52 176 Q0 164 52 176 Q49 228 51 278 Q0 286 -51 278 Q-49 228 -52 176Z',
    },
    {
      location: 'rearWindow',
      marker: { x: 210, y: 305 },
      isGlass: true,
      path: 'M-51 278 Q0 286 51 278 L60 316 Q0 334 -60 316Z',
    },
    { location: 'boot', marker: { x: 210, y: 348 }, path: 'M-60 316 Q0 334 60 316 L58 360 Q0 376 -58 360Z' },
    {
      location: 'rearBumper',
      marker: { x: 210, y: 386 },
      path: 'M-70.5 356 L-58 360 Q0 376 58 360 L70.5 356 Q70 386 46 393 Q0 401 -46 393 Q-70 386 -70.5 356Z',
    },
  ],
  glassPath:
    'M-69 146 L-58 180 Q-55 228 -57 276 L-67 302 Q-70 220 -69 146Z M69 146 L58 180 Q55 228 57 276 L67 302 Q70 220 69 146Z',
  detailPath:
    'M-62 38 Q-56 22 -36 18 M62 38 Q56 22 36 18 M-26 48 Q-34 80 -35 110 M26 48 Q34 80 35 110 M-62 372 Q-56 383 -40 385 M62 372 Q56 383 40 385',
};

export const DIAGRAM_VIEWS = [LEFT_VIEW, TOP_VIEW, RIGHT_VIEW];

export const LOCATIONS_WITHOUT_PANEL: DefectLocation[] = ['interior', 'engineBay', 'underbody'];
