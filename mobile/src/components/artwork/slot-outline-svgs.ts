import type { RequiredPhotoSlot } from '@lotmark/domain';

const HALF_BODY = `<path d="M0 28 Q46 28 66 33 Q78 37 86 56 L101 92 Q120 104 122 132 L121 192 Q120 204 106 204 L0 204 M119 200 L119 224 Q119 232 111 232 L92 232 Q84 232 84 224 L84 204 M102 90 L108 80 Q130 76 135 84 Q137 96 126 97 L108 97"/>`;
const HALF_FRONT_DETAILS = `<path stroke-width="2.5" d="M0 39 Q44 39 62 43 Q70 46 76 60 L87 88 Q44 84 0 84 M112 120 Q84 124 62 134 Q66 146 80 145 L106 141 Q114 136 112 120Z M0 130 L42 131 Q52 132 50 142 Q48 156 36 156 L0 156 M0 170 L34 170 L34 188 L0 188 M106 170 L70 176 L66 190 L104 188Z M72 96 Q60 108 54 122"/>`;
const HALF_REAR_DETAILS = `<path stroke-width="2.5" d="M0 42 Q42 42 60 45 Q68 48 73 60 L82 84 Q44 88 0 88 M114 114 L58 118 Q56 134 70 135 L114 135Z M0 104 Q50 104 92 99 M0 128 L36 128 L36 148 L0 148 M0 164 L70 164 Q80 162 82 144 M0 186 L66 186 L74 198 M88 178 L110 176"/>`;

const SIDE = `
  <path d="M50 104 L16 104 Q7 100 6 88 Q4 69 20 63 Q62 51 124 47 Q146 27 170 15 Q190 8 216 8 Q252 7 280 13 Q312 22 342 42 L382 47 Q392 50 392 64 Q397 80 393 94 Q390 104 378 104 L342 104 L342 98 A34 34 0 0 0 274 98 L274 106 L118 106 L118 98 A34 34 0 0 0 50 98Z"/>
  <path d="M141 47 Q157 30 175 21 Q190 16 209 15.5 L206.5 46Z M221 15.5 Q250 15 274 20 L287 44 L218 46Z M284 22 Q302 29 320 42 L296 44Z M186 57h13 M264 55h13 M11 73 Q26 72 44 62 M390 60 L366 58 M211.5 52 L208 96 M128 54 Q125 74 129 96" stroke-width="2.5"/>
  <circle cx="84" cy="98" r="27"/>
  <circle cx="308" cy="98" r="27"/>
  <g stroke-width="2.5">
  <circle cx="84" cy="98" r="17"/>
  <circle cx="308" cy="98" r="17"/>
  <path d="M84 98l0.0 -17.0 M84 98l16.2 -5.3 M84 98l10.0 13.8 M84 98l-10.0 13.8 M84 98l-16.2 -5.3 M308 98l0.0 -17.0 M308 98l16.2 -5.3 M308 98l10.0 13.8 M308 98l-10.0 13.8 M308 98l-16.2 -5.3"/>
  </g>`;

const INTERIOR = `
  <path d="M22 104 L62 30 Q210 12 358 30 L398 104 Q300 88 176 91 M84 96 Q50 99 22 104 L26 176 L76 178 M398 104 L394 176 L268 180 L262 238 M196 238 L191 184"/>
  <circle cx="130" cy="146" r="56"/>
  <g stroke-width="2.5">
  <circle cx="130" cy="146" r="45"/>
  <circle cx="130" cy="148" r="16"/>
  <path d="M86 140 L114 144 M174 140 L146 144 M130 164 V191 M229 220 V200 M292 146 H370 M210 22 V34"/>
  <rect x="198" y="106" width="66" height="40" rx="6"/>
  <rect x="186" y="34" width="48" height="16" rx="7"/>
  <rect x="340" y="114" width="38" height="14" rx="5"/>
  <circle cx="212" cy="163" r="6"/>
  <circle cx="250" cy="163" r="6"/>
  <circle cx="229" cy="194" r="7"/>
  </g>`;

const ODOMETER = `
  <path d="M50 206 Q16 200 18 140 Q22 62 104 52 Q210 40 316 52 Q398 62 402 140 Q404 200 370 206Z"/>
  <circle cx="96" cy="130" r="57"/>
  <circle cx="324" cy="130" r="57"/>
  <rect x="165" y="134" width="90" height="36" rx="7"/>
  <g stroke-width="2.5">
  <path d="M54.4 154.0 L61.4 150.0 M48.0 130.0 L56.0 130.0 M54.4 106.0 L61.4 110.0 M72.0 88.4 L76.0 95.4 M96.0 82.0 L96.0 90.0 M120.0 88.4 L116.0 95.4 M137.6 106.0 L130.6 110.0 M144.0 130.0 L136.0 130.0 M137.6 154.0 L130.6 150.0 M282.4 154.0 L289.4 150.0 M276.0 130.0 L284.0 130.0 M282.4 106.0 L289.4 110.0 M300.0 88.4 L304.0 95.4 M324.0 82.0 L324.0 90.0 M348.0 88.4 L344.0 95.4 M365.6 106.0 L358.6 110.0 M372.0 130.0 L364.0 130.0 M365.6 154.0 L358.6 150.0 M96 130 L68 146 M324 130 L296 146 M180 145v14 M192 145v14 M204 145v14 M216 145v14 M228 145v14 M240 145v14 M192 92l-10 8 10 8 M228 92l10 8 -10 8"/>
  <circle cx="96" cy="130" r="5"/>
  <circle cx="324" cy="130" r="5"/>
  </g>`;

function createSvg(content: string): string {
  return `<svg viewBox="0 0 420 260" fill="none" stroke="currentColor" stroke-width="4" stroke-linejoin="round" stroke-linecap="round">${content}</svg>`;
}

function mirrorHalf(half: string): string {
  return `<g transform="translate(210 0)">${half}<g transform="scale(-1 1)">${half}</g></g>`;
}

export const SLOT_OUTLINE_SVGS: Record<RequiredPhotoSlot, string> = {
  front: createSvg(mirrorHalf(HALF_BODY + HALF_FRONT_DETAILS)),
  left: createSvg(`<g transform="translate(10 64)">${SIDE}</g>`),
  rear: createSvg(mirrorHalf(HALF_BODY + HALF_REAR_DETAILS)),
  right: createSvg(`<g transform="matrix(-1 0 0 1 410 64)">${SIDE}</g>`),
  interior: createSvg(INTERIOR),
  odometer: createSvg(ODOMETER),
};
