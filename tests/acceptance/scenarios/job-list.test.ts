import { createSearchTokens } from '@lotmark/domain';
import { waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { fillField, pressControl } from '../../support/app/controls';
import { launchAs } from '../../support/app/pages/account';
import { launchIntoEditor, returnToJobs } from '../../support/app/pages/editor';
import { findJobCard, queryJobCard, scrollJobsPast, searchJobs } from '../../support/app/pages/jobs';
import { setUpPhoneAndTeam } from '../../support/app/set-up-phone';
import { writeDocuments } from '../../support/emulator/documents';
import { createJobInStatus } from '../../support/emulator/jobs';
import { VALID_VIN } from '../../support/factories/inspection';
import { buildJob } from '../../support/factories/job';

const { phone, team } = setUpPhoneAndTeam();

const VOLVO = { make: 'Volvo', model: 'V60', schedule: { lotOrStock: '77' } };

/** Stores one job more than the first page holds. */
async function storeTwoPagesOfJobs() {
  const jobs = Array.from({ length: 21 }, (_, index) =>
    buildJob({
      id: `job-${index}`,
      model: `CX-${index}`,
      updatedAt: subMinutes(new Date(), index).toISOString(),
      searchTokens: createSearchTokens({ vin: '', plate: `KX ${100 + index} TD`, lotOrStock: null }),
    }),
  );
  await writeDocuments(Object.fromEntries(jobs.map((job) => [`jobs/${job.id}`, job])));
  return { firstJob: jobs[0], lastJob: jobs.at(-1) };
}

async function expectOnlyJob(job, hiddenJob) {
  await waitFor(() => {
    expect(queryJobCard(job)).toBeOnTheScreen();
    expect(queryJobCard(hiddenJob)).not.toBeOnTheScreen();
  });
}

describe('search', () => {
  it('finds a job beyond the loaded page by the end of its plate', async () => {
    const { firstJob, lastJob } = await storeTwoPagesOfJobs();
    await launchAs(phone, team.organizer);
    await findJobCard(firstJob);

    await searchJobs('120-td');

    await expectOnlyJob(lastJob, firstJob);
  });

  it('runs over the stored jobs offline', async () => {
    const mazdaJob = await createJobInStatus(team, 'scheduled');
    const volvoJob = await createJobInStatus(team, 'scheduled', VOLVO);
    await launchAs(phone, team.organizer);
    await findJobCard(mazdaJob);
    await phone.network.setState('offline');

    await searchJobs('77');

    await expectOnlyJob(volvoJob, mazdaJob);
  });

  it('finds a job by a VIN that only its draft holds', async () => {
    const volvoJob = await createJobInStatus(team, 'assigned', VOLVO);
    const mazdaJob = await launchIntoEditor(phone, team);
    await fillField('VIN', VALID_VIN);
    await returnToJobs();

    await searchJobs(VALID_VIN.slice(-6));

    await expectOnlyJob(mazdaJob, volvoJob);
  });
});

describe('the filter chips', () => {
  async function launchWithTwoStatuses() {
    const scheduledJob = await createJobInStatus(team, 'scheduled');
    const assignedJob = await createJobInStatus(team, 'assigned', VOLVO);
    await launchAs(phone, team.organizer);
    await findJobCard(assignedJob);
    return { scheduledJob, assignedJob };
  }

  it('select one status', async () => {
    const { scheduledJob, assignedJob } = await launchWithTwoStatuses();

    await pressControl('Assigned', 'checkbox');

    await expectOnlyJob(assignedJob, scheduledJob);
  });

  it('select the jobs whose next action is mine', async () => {
    const { scheduledJob, assignedJob } = await launchWithTwoStatuses();

    await pressControl('Assigned to me', 'checkbox');

    await expectOnlyJob(scheduledJob, assignedJob);
  });

  it('are suspended during a search', async () => {
    const { scheduledJob, assignedJob } = await launchWithTwoStatuses();
    await pressControl('Scheduled', 'checkbox');

    await searchJobs('77');

    await expectOnlyJob(assignedJob, scheduledJob);
  });
});

it('loads the next page at the end of the list', async () => {
  const { firstJob, lastJob } = await storeTwoPagesOfJobs();
  await launchAs(phone, team.organizer);

  await scrollJobsPast(firstJob, 15);

  expect(await findJobCard(lastJob)).toBeOnTheScreen();
});
