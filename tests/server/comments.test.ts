import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { expectRefusal } from '../support/emulator/call-outcomes';
import { listDocuments, readDocument, readJob, updateDocument } from '../support/emulator/documents';
import { postComment } from '../support/emulator/job-actions';
import { createJobInStatus } from '../support/emulator/jobs';
import { createUserSession, resetWithTeam } from '../support/emulator/team';

let team;
let job;

beforeAll(async () => {
  team = await resetWithTeam();
});

beforeEach(async () => {
  job = await createJobInStatus(team, 'assigned');
});

function buildChangeRequest(comment, overrides = {}) {
  return { requestId: randomUUID(), jobId: job.id, commentId: comment.id, text: 'Edited', ...overrides };
}

async function postBackdatedComment(ageMinutes) {
  const comment = await postComment(team.customer, job);
  const createdAt = subMinutes(comment.createdAt, ageMinutes).toISOString();
  await updateDocument(`jobs/${job.id}/comments/${comment.id}`, { createdAt });
  return comment;
}

describe('postComment', () => {
  it("stores the text as typed, with the author's name and role", async () => {
    const text = '<img src=x> 🚗 مرحبا';

    const comment = await postComment(team.customer, job, text);

    expect(comment).toMatchObject({ text, authorName: 'Chris Wong', authorRole: 'customer' });
    expect(await listDocuments(`jobs/${job.id}/comments`)).toEqual([comment]);
  });

  it("increments the job's comment count and leaves its version", async () => {
    await postComment(team.customer, job);

    expect(await readJob(job)).toMatchObject({ commentCount: 1, version: job.version });
  });

  it("counts only the author's own comments as read", async () => {
    await postComment(team.saleAgent, job);
    await postComment(team.customer, job);
    await postComment(team.customer, job);

    expect(await readDocument(`users/${team.customer.user.id}/readMarkers/${job.id}`)).toEqual({
      readCount: 2,
    });
  });

  it('posts once when the request is retried', async () => {
    const request = { requestId: randomUUID(), jobId: job.id, text: 'Any news?' };
    await team.customer.call('postComment', request);

    const { comment } = await team.customer.call('postComment', request);

    expect(await listDocuments(`jobs/${job.id}/comments`)).toEqual([comment]);
  });

  it('counts both of two simultaneous comments', async () => {
    await Promise.all([postComment(team.customer, job), postComment(team.saleAgent, job)]);

    expect(await readJob(job)).toMatchObject({ commentCount: 2 });
  });

  it('refuses a blank comment', async () => {
    await expectRefusal(postComment(team.customer, job, ' \n'), 'invalidRequest');
  });

  it("is forbidden on another customer's job", async () => {
    const otherCustomer = await createUserSession('customer');

    await expectRefusal(postComment(otherCustomer, job), 'forbidden');
  });
});

describe('editComment', () => {
  it('replaces the text of a 14-minute-old comment and marks it edited', async () => {
    const request = buildChangeRequest(await postBackdatedComment(14), { text: 'One key is enough' });

    const { comment } = await team.customer.call('editComment', request);

    expect(comment).toMatchObject({ text: 'One key is enough', editedAt: expect.any(String) });
  });
});

describe('deleteComment', () => {
  it('keeps the comment in the thread, marked deleted and without text', async () => {
    const comment = await postComment(team.customer, job);

    await team.customer.call('deleteComment', buildChangeRequest(comment));

    expect(await listDocuments(`jobs/${job.id}/comments`)).toEqual([{ ...comment, text: '', deleted: true }]);
  });

  it('leaves no copy of the text in request records or notifications', async () => {
    const comment = await postComment(team.customer, job, 'My door code is 1234');
    await team.customer.call('editComment', buildChangeRequest(comment, { text: 'My door code is 4321' }));

    await team.customer.call('deleteComment', buildChangeRequest(comment));

    const requestRecords = await listDocuments(`users/${team.customer.user.id}/requests`);
    const notifications = await listDocuments(`users/${team.saleAgent.user.id}/notifications`);
    expect(JSON.stringify([requestRecords, notifications])).not.toContain('door code');
  });
});

describe.each(['editComment', 'deleteComment'])('%s is refused', (callableName) => {
  it("after 15 minutes by the server's clock", async () => {
    const comment = await postBackdatedComment(15);

    await expectRefusal(team.customer.call(callableName, buildChangeRequest(comment)), 'commentLocked');
  });

  it("for another user's comment", async () => {
    const comment = await postComment(team.customer, job);

    await expectRefusal(team.organizer.call(callableName, buildChangeRequest(comment)), 'commentLocked');
  });

  it('for a deleted comment', async () => {
    const comment = await postComment(team.customer, job);
    await team.customer.call('deleteComment', buildChangeRequest(comment));

    await expectRefusal(team.customer.call(callableName, buildChangeRequest(comment)), 'commentLocked');
  });
});
