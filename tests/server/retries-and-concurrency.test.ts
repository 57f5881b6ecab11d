import { expectJobUnchanged, expectRefusal, listOutcomes } from '../support/emulator/call-outcomes';
import { listEvents, listNotifications, updateDocument } from '../support/emulator/documents';
import { buildActionCall, performAction } from '../support/emulator/job-actions';
import { buildCreateJobRequest, createJobInStatus } from '../support/emulator/jobs';
import { uploadInspection } from '../support/emulator/photos';
import { createUserSession, resetWithTeam } from '../support/emulator/team';

let team;

beforeAll(async () => {
  team = await resetWithTeam();
});

describe('a repeated requestId', () => {
  it('returns the first result and writes no second event or notification', async () => {
    const job = await createJobInStatus(team, 'scheduled');
    const assignCall = buildActionCall(team, job, 'assign');
    const firstResponse = await team.organizer.call(...assignCall);

    const secondResponse = await team.organizer.call(...assignCall);

    expect(secondResponse).toEqual(firstResponse);
    expect(await listEvents(job)).toHaveLength(2);
    expect(await listNotifications(team.saleAgent.user, job)).toHaveLength(1);
  });

  it('confirms a submit whose response was lost, even after the job has been returned', async () => {
    const job = await createJobInStatus(team, 'inspecting');
    const inspection = await uploadInspection(team.saleAgent, job);
    const submitCall = buildActionCall(team, job, 'submitInspection', { inspection });
    const firstResponse = await team.saleAgent.call(...submitCall);
    const returnedJob = await performAction(team, firstResponse.job, 'returnInspection');

    const secondResponse = await team.saleAgent.call(...submitCall);

    expect(secondResponse).toEqual(firstResponse);
    await expectJobUnchanged(returnedJob);
  });

  it('ignores the order of the keys in its payload', async () => {
    const job = await createJobInStatus(team, 'inspecting');
    const inspection = await uploadInspection(team.saleAgent, job);
    const [callableName, request] = buildActionCall(team, job, 'submitInspection', { inspection });
    const firstResponse = await team.saleAgent.call(callableName, request);
    const checklist = Object.fromEntries(Object.entries(inspection.checklist).reverse());

    const secondResponse = await team.saleAgent.call(callableName, {
      ...request,
      inspection: { ...inspection, checklist },
    });

    expect(secondResponse).toEqual(firstResponse);
  });

  it('creates one job when it arrives twice at the same time', async () => {
    const request = buildCreateJobRequest();

    const [firstResponse, secondResponse] = await Promise.all([
      team.customer.call('createJob', request),
      team.customer.call('createJob', request),
    ]);

    expect(secondResponse.job.id).toBe(firstResponse.job.id);
  });

  it('is refused with another payload', async () => {
    const request = buildCreateJobRequest();
    await team.customer.call('createJob', request);

    const call = team.customer.call('createJob', { ...request, model: 'CX-5' });

    const error = await expectRefusal(call, 'requestIdReused');
    expect(error.code).toBe('functions/already-exists');
  });

  it('can be used again after a refusal', async () => {
    const job = await createJobInStatus(team, 'scheduled');
    const [callableName, request] = buildActionCall(team, job, 'assign');
    await expectRefusal(
      team.organizer.call(callableName, { ...request, agentId: 'missing' }),
      'invalidSelection',
    );

    const response = await team.organizer.call(callableName, request);

    expect(response.job.status).toBe('assigned');
  });

  it("does not return another user's result", async () => {
    const request = buildCreateJobRequest();
    const otherCustomer = await createUserSession('customer');
    await team.customer.call('createJob', request);

    const { job } = await otherCustomer.call('createJob', request);

    expect(job.customerId).toBe(otherCustomer.user.id);
  });

  it('is refused once its caller is deactivated', async () => {
    const request = buildCreateJobRequest();
    const customer = await createUserSession('customer');
    await customer.call('createJob', request);
    await updateDocument(`users/${customer.user.id}`, { active: false });

    await expectRefusal(customer.call('createJob', request), 'deactivated');
  });
});

describe('10 simultaneous requests with the same version', () => {
  it('yield one success, nine conflicts and one event', async () => {
    const job = await createJobInStatus(team, 'scheduled');

    const outcomes = await listOutcomes(Array.from({ length: 10 }, () => performAction(team, job, 'assign')));

    expect(outcomes).toEqual(['success', ...Array(9).fill('versionConflict')]);
    expect(await listEvents(job)).toMatchObject([{ type: 'scheduled' }, { type: 'assigned' }]);
  });
});
