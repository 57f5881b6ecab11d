import { renderReport } from './render-report';
import {
  buildChecklist,
  buildDefect,
  buildSubmittedInspection,
  VIN_WITH_FAILED_CHECK_DIGIT,
} from '../../../../../tests/support/factories/inspection';
import { buildJob } from '../../../../../tests/support/factories/job';

const MARKUP = '<img src=x>';

function renderWith({ job, inspection }) {
  return renderReport({
    job: buildJob(job),
    inspection: buildSubmittedInspection(inspection),
    imageUris: new Map(),
  });
}

it.each([
  ['a description', { inspection: { defects: [buildDefect({ description: MARKUP })] } }],
  [
    'a checklist note',
    { inspection: { checklist: buildChecklist({ paint: 'attention' }), checklistNotes: { paint: MARKUP } } },
  ],
  ['the colour', { inspection: { colour: MARKUP } }],
  ['the make', { job: { make: MARKUP } }],
  ['the source', { job: { sourceName: MARKUP } }],
  ['the location', { job: { location: MARKUP } }],
  ['the reason for a return', { job: { revision: 2, returnReason: MARKUP } }],
])('shows markup in %s as text', (_field, overrides) => {
  const document = renderWith(overrides);

  expect(document).toContain('&lt;img src=x&gt;');
  expect(document).not.toContain(MARKUP);
});

it('shows emoji as typed, in a UTF-8 document', () => {
  const description = 'Hail damage 🌨️👨‍🔧';

  const document = renderWith({ inspection: { defects: [buildDefect({ description })] } });

  expect(document).toContain(description);
  expect(document).toContain('<meta charset="utf-8"');
});

it('lets right-to-left text set the direction of its paragraph', () => {
  const description = 'خدش عميق في الباب';

  const document = renderWith({ inspection: { defects: [buildDefect({ description })] } });

  expect(document).toContain(`dir="auto">${description}</p>`);
});

it('states that the check digit was overridden', () => {
  const vin = VIN_WITH_FAILED_CHECK_DIGIT;

  expect(renderWith({ inspection: { vin, overriddenVin: vin } })).toContain('VIN confirmed by the agent');
});
