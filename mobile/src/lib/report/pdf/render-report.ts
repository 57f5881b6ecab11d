import {
  CHECKLIST_MARK_LABELS,
  formatMoney,
  getJobTitle,
  estimateRepairs,
  SEVERITY_LABELS,
  type Defect,
} from '@lotmark/domain';

import { html, type Html } from './html';
import { renderSummary } from './render-summary';
import type { ReportContent } from './report-content';
import { REPORT_STYLES } from './report-styles';
import { MARK_TONES, SEVERITY_TONES } from '../../../theme/tones';
import { formatMissingEstimates, formatRepairTotal } from '../../format/format-repairs';
import { joinDetails } from '../../format/format-text';
import { formatDefectTitle, listCaptionedPhotos } from '../../inspection/photo-captions';
import { listFindings, listOkItemsByGroup, type ChecklistFinding } from '../checklist-findings';

/** A self-contained A4 HTML document. */
export function renderReport(content: ReportContent): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${getJobTitle(content.job)} inspection report</title>
        ${REPORT_STYLES} ${renderPageFooter(content)}
      </head>
      <body>
        ${[renderSummary(content), renderDefects(content), renderChecklist(content), renderPhotos(content)]}
      </body>
    </html>`.markup;
}

/** A VIN holds only letters and digits, so it is safe in CSS. iOS ignores page margin boxes. */
function renderPageFooter({ inspection }: ReportContent): Html {
  return html`<style>
    @page {
      font: 8pt sans-serif;
      @bottom-left {
        content: 'Lotmark inspection report · ${inspection.vin}';
      }
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
      }
    }
  </style>`;
}

function renderDefects(content: ReportContent): Html {
  const { defects } = content.inspection;
  if (defects.length === 0)
    return html`<p class="notice success">
      <b>No apparent defects.</b> The agent recorded no damage on this car.
    </p>`;

  return html`<h2>Apparent defects</h2>
    <table>
      ${defects.map((defect, index) => renderDefect(defect, index, content))}
      <tr>
        <td><b>Repair total</b></td>
        <td class="muted">${formatMissingEstimates(estimateRepairs(defects))}</td>
        <td class="end nowrap">
          <b>${formatRepairTotal(estimateRepairs(defects), content.job.currency)}</b>
        </td>
      </tr>
    </table>`;
}

function renderDefect(defect: Defect, index: number, { job, imageUris }: ReportContent): Html {
  const { severity, estimatedCostCents } = defect;
  const [photoKey = ''] = defect.photoKeys;

  return html`<tr>
    <td class="defect-photo"><img src="${imageUris.get(photoKey)}" /></td>
    <td>
      <b>${index + 1}. ${formatDefectTitle(defect)}</b>
      <p class="typed" dir="auto">${defect.description}</p>
    </td>
    <td class="end nowrap">
      <span class="chip ${SEVERITY_TONES[severity]}">${SEVERITY_LABELS[severity]}</span>
      <p><b>${estimatedCostCents !== null && formatMoney(estimatedCostCents, job.currency)}</b></p>
    </td>
  </tr>`;
}

function renderChecklist({ inspection: { checklist, checklistNotes } }: ReportContent): Html {
  const okGroups = listOkItemsByGroup(checklist).map(({ label, itemLabels }): ChecklistFinding => ({
    label,
    mark: 'ok',
    note: joinDetails(...itemLabels),
  }));
  const rows = [...listFindings(checklist, checklistNotes), ...okGroups];

  return html`<h2>Checklist</h2>
    <table>
      ${rows.map(renderChecklistRow)}
    </table>`;
}

function renderChecklistRow({ label, mark, note }: ChecklistFinding): Html {
  return html`<tr>
    <td class="label-column"><b>${label}</b></td>
    <td class="muted" dir="auto">${note}</td>
    <td class="end"><span class="chip ${MARK_TONES[mark]}">${CHECKLIST_MARK_LABELS[mark]}</span></td>
  </tr>`;
}

/** Omits the first photo of each defect, which its row already shows. */
function renderPhotos({ inspection, imageUris }: ReportContent): Html {
  const shownKeys = new Set(inspection.defects.map(({ photoKeys }) => photoKeys[0]));
  const figures = listCaptionedPhotos(inspection)
    .filter(({ key }) => !shownKeys.has(key))
    .map(
      ({ key, title }) =>
        html`<figure>
          <img src="${imageUris.get(key)}" />
          <figcaption class="muted">${title}</figcaption>
        </figure>`,
    );

  return html`<h2>Photos</h2>
    <div>${figures}</div>`;
}
