import { inspectionSchema, jobEventSchema, jobSchema } from '@lotmark/domain';

import { listDocuments, listEvents, readJob } from '../support/emulator/documents';
import { performAction } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { resetWithTeam } from '../support/emulator/team';

const ACTIONS = [
  'schedule',
  'assign',
  'startInspection',
  'submitInspection',
  'returnInspection',
  'submitInspection',
  'acceptInspection',
  'approvePurchase',
  'recordPurchase',
  'recordPayment',
];

describe('a job taken from request to payment', () => {
  let job;

  beforeAll(async () => {
    const team = await resetWithTeam();
    job = await createJobInStatus(team, 'requested');
    for (const action of ACTIONS) job = await performAction(team, job, action);
  });

  it('ends Closed, with one version per action', () => {
    expect(job).toMatchObject({ status: 'closed', version: 11 });
  });

  it('has an event with the actor for each change of status', async () => {
    const events = await listEvents(job);

    expect(events.map((event) => [event.type, event.fromStatus, event.toStatus, event.actorName])).toEqual([
      ['requested', null, 'requested', 'Chris Wong'],
      ['scheduled', 'requested', 'scheduled', 'Olivia Grant'],
      ['assigned', 'scheduled', 'assigned', 'Olivia Grant'],
      ['inspectionStarted', 'assigned', 'inspecting', 'Sam Rivera'],
      ['inspectionSubmitted', 'inspecting', 'submitted', 'Sam Rivera'],
      ['inspectionReturned', 'submitted', 'inspecting', 'Leo Marsh'],
      ['inspectionSubmitted', 'inspecting', 'submitted', 'Sam Rivera'],
      ['inspectionAccepted', 'submitted', 'reviewed', 'Leo Marsh'],
      ['approved', 'reviewed', 'approved', 'Priya Nair'],
      ['purchased', 'approved', 'purchased', 'Bea Okafor'],
      ['paid', 'purchased', 'closed', 'Anders Holm'],
    ]);
  });

  it('keeps both revisions of its inspection', async () => {
    expect(await listDocuments(`jobs/${job.id}/inspections`)).toMatchObject([
      { revision: 1 },
      { revision: 2 },
    ]);
  });

  it('is stored exactly as the last callable returned it', async () => {
    expect(await readJob(job)).toEqual(jobSchema.parse(job));
  });

  it.each([
    ['events', jobEventSchema],
    ['inspections', inspectionSchema],
  ])('stores its %s in the shape of the domain schema', async (collectionName, schema) => {
    const documents = await listDocuments(`jobs/${job.id}/${collectionName}`);

    expect(schema.array().min(1).parse(documents)).toEqual(documents);
  });
});
