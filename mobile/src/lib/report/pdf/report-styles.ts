import type { Html } from './html';
import { COLOR_SCHEMES, type Tone } from '../../../theme/colors';

const colors = COLOR_SCHEMES.light;
const TONES: Tone[] = ['info', 'success', 'warning', 'danger'];

export const REPORT_STYLES: Html = {
  markup: `<style>
    @page { size: A4; margin: 14mm; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
    h1 { font-size: 24pt; line-height: 1.15; letter-spacing: -0.5pt; }
    h2 { margin: 7mm 0 3mm; padding-left: 2.5mm; border-left: 1mm solid ${colors.primary}; font-size: 13pt; line-height: 1.1; break-after: avoid; }
    img { display: block; width: 100%; border-radius: 2mm; object-fit: cover; }
    table { width: 100%; border-collapse: collapse; }
    tr, figure { break-inside: avoid; }
    td { padding: 1.8mm 0; border-bottom: 0.2mm solid ${colors.border}; vertical-align: top; }
    td + td { padding-left: 3mm; }
    .muted { color: ${colors.secondaryText}; }
    .end { text-align: right; }
    .nowrap { white-space: nowrap; }
    .typed { white-space: pre-wrap; }
    .row { display: flex; align-items: center; justify-content: space-between; gap: 6mm; }
    .masthead { margin-bottom: 6mm; padding-bottom: 3mm; border-bottom: 0.6mm solid ${colors.primary}; }
    .brand { display: flex; align-items: center; gap: 2.5mm; font-size: 15pt; }
    .brand svg { width: 9mm; height: 9mm; }
    .grade { flex: none; min-width: 24mm; padding: 2mm 4mm; border-radius: 3mm; text-align: center; font-weight: bold; }
    .grade b { display: block; font-size: 26pt; line-height: 1.1; }
    .gallery { display: grid; grid-template: 38mm 38mm / 2fr 1fr; gap: 2mm; margin: 5mm 0 3mm; }
    .gallery img { height: 100%; }
    .gallery img:first-child { grid-row: span 2; }
    .stats { display: flex; gap: 2mm; }
    .stats div { flex: auto; padding: 2.5mm 4mm; border-radius: 2mm; background: ${colors.background}; }
    .stats b { display: block; font-size: 13pt; }
    .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 10mm; }
    .diagram { display: block; width: 100%; height: 72mm; }
    .legend { margin-top: 2mm; text-align: center; }
    .notice { margin-top: 3mm; padding: 2.5mm 4mm; border-radius: 2mm; }
    .chip { display: inline-block; padding: 0.5mm 2.2mm; border-radius: 1.5mm; font-size: 9pt; font-weight: bold; white-space: nowrap; }
    .defect-photo { width: 28mm; }
    .defect-photo img { height: 21mm; }
    .label-column { width: 52mm; }
    figure { display: inline-block; width: 33.3%; padding: 0 1mm 3mm; vertical-align: top; font-size: 9pt; }
    figure img { height: 43mm; margin-bottom: 1mm; object-fit: contain; background: ${colors.background}; }
    ${TONES.map((tone) => `.${tone} { color: ${colors[tone]}; background: ${colors[`${tone}Fill`]}; }`).join('\n')}
  </style>`,
};
