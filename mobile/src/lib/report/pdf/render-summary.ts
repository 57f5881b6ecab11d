import {
  CHECKLIST_ITEM_KEYS,
  getJobTitle,
  estimateRepairs,
  GRADE_LABELS,
  listItemsWithMark,
} from '@lotmark/domain';

import { html, type Html } from './html';
import { renderDiagram } from './render-diagram';
import type { ReportContent } from './report-content';
import { LOGO_SVG } from '../../../theme/logo-svg';
import { GRADE_TONES } from '../../../theme/tones';
import type { Detail } from '../../format/detail';
import { formatDate } from '../../format/format-date';
import { formatJobSubtitle, formatKm } from '../../format/format-job';
import { formatRepairTotal } from '../../format/format-repairs';
import { joinDetails } from '../../format/format-text';
import { listGalleryPhotos } from '../gallery-photos';
import { listVehicleDetails, VIN_OVERRIDE_NOTICE } from '../vehicle-details';

/** The first page: the car, its grade, its data and where it is damaged. */
export function renderSummary(content: ReportContent): Html {
  const { job, inspection, imageUris } = content;
  const { grade } = inspection;
  const details = listVehicleDetails(inspection).filter(({ value }) => value);

  return html`
    <div class="row masthead">
      <b class="brand">${{ markup: LOGO_SVG }} Lotmark</b>
      <span class="muted"
        >${joinDetails('Inspection report', `Revision ${inspection.revision}`, formatDate(inspection.submittedAt))}</span
      >
    </div>
    <div class="row">
      <div>
        <h1>${getJobTitle(job)}</h1>
        <p class="muted">${joinDetails(formatJobSubtitle(job), job.location)}</p>
      </div>
      <div class="grade ${GRADE_TONES[grade]}"><b>${grade}</b>${GRADE_LABELS[grade]}</div>
    </div>
    <div class="gallery">
      ${listGalleryPhotos(inspection).map(({ key }) => html`<img src="${imageUris.get(key)}" />`)}
    </div>
    <div class="stats">${listStats(content).map(renderStat)}</div>
    <div class="columns">
      <div>
        <h2>Vehicle</h2>
        <table>
          ${details.map(renderDetail)}
        </table>
        ${inspection.isVinOverridden && renderWarning(VIN_OVERRIDE_NOTICE.title, VIN_OVERRIDE_NOTICE.message)}
        ${job.revision > inspection.revision && renderWarning('This revision was returned to the agent', job.returnReason)}
      </div>
      <div>
        <h2>Damage diagram</h2>
        ${renderDiagram(inspection.defects)}
      </div>
    </div>
  `;
}

function listStats({ job, inspection }: ReportContent): Detail[] {
  const okCount = listItemsWithMark(inspection.checklist, 'ok').length;
  return [
    { label: 'Odometer', value: formatKm(inspection.odometerKm) },
    { label: 'Checklist', value: `${okCount} of ${CHECKLIST_ITEM_KEYS.length} OK` },
    { label: 'Apparent defects', value: String(inspection.defects.length) },
    {
      label: 'Estimated repairs',
      value: formatRepairTotal(estimateRepairs(inspection.defects), job.currency),
    },
  ];
}

function renderStat({ label, value }: Detail): Html {
  return html`<div><span class="muted">${label}</span><b>${value}</b></div>`;
}

function renderDetail({ label, value }: Detail): Html {
  return html`<tr>
    <td class="muted nowrap">${label}</td>
    <td class="end"><b>${value}</b></td>
  </tr>`;
}

function renderWarning(title: string, message: string | null): Html {
  return html`<p class="notice warning"><b>${title}.</b> ${message}</p>`;
}
