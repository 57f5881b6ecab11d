import { listStatusesAwaitingRole, ROLES } from '@lotmark/domain';

import { getJobCriteria, selectJobs } from './job-filter';
import { indexes } from '../../../../firestore.indexes.json';
import { buildJob } from '../../../../tests/support/factories/job';
import { buildUser } from '../../../../tests/support/factories/user';

describe('firestore.indexes.json', () => {
  const FILTERS = [
    { kind: 'all' },
    { kind: 'assignedToMe' },
    { kind: 'status', status: 'closed' },
    { kind: 'search', token: '214' },
  ];

  function listIndexFields({ visibility, statuses, searchToken, order }) {
    return [
      visibility && { fieldPath: visibility.field, order: 'ASCENDING' },
      statuses && { fieldPath: 'status', order: 'ASCENDING' },
      searchToken && { fieldPath: 'searchTokens', arrayConfig: 'CONTAINS' },
      { fieldPath: order.field, order: order.direction === 'asc' ? 'ASCENDING' : 'DESCENDING' },
    ].filter(Boolean);
  }

  function listQueryShapes(role) {
    const hasAssignedToMe = listStatusesAwaitingRole(role).length > 0;
    return FILTERS.filter(({ kind }) => kind !== 'assignedToMe' || hasAssignedToMe).map((filter) => ({
      role,
      kind: filter.kind,
      fields: listIndexFields(getJobCriteria(buildUser({ role }), filter)),
    }));
  }

  // Firestore indexes a single field by itself.
  const compositeShapes = ROLES.flatMap(listQueryShapes).filter(({ fields }) => fields.length > 1);

  it.each(compositeShapes)('has the index of the $kind filter for a $role', ({ fields }) => {
    expect(indexes).toContainEqual({ collectionGroup: 'jobs', queryScope: 'COLLECTION', fields });
  });

  it('has no index that no query uses', () => {
    const usedFields = compositeShapes.map(({ fields }) => fields);

    expect(usedFields).toEqual(expect.arrayContaining(indexes.map(({ fields }) => fields)));
  });
});

describe('selectJobs', () => {
  const jobs = [
    buildJob({
      id: 'dueFirst',
      scheduledAt: '2027-01-08T09:00:00.000Z',
      updatedAt: '2027-01-01T09:00:00.000Z',
    }),
    buildJob({
      id: 'dueLast',
      scheduledAt: '2027-01-09T09:00:00.000Z',
      updatedAt: '2027-01-03T09:00:00.000Z',
    }),
    buildJob({ id: 'closed', status: 'closed', updatedAt: '2027-01-02T09:00:00.000Z', searchTokens: ['77'] }),
  ];

  function selectJobIds(filter) {
    return selectJobs(jobs, getJobCriteria(buildUser(), filter)).map((job) => job.id);
  }

  it('puts the most recently updated job first', () => {
    expect(selectJobIds({ kind: 'all' })).toEqual(['dueLast', 'closed', 'dueFirst']);
  });

  it('sorts "Assigned to me" by due date', () => {
    expect(selectJobIds({ kind: 'assignedToMe' })).toEqual(['dueFirst', 'dueLast']);
  });

  it('selects by status', () => {
    expect(selectJobIds({ kind: 'status', status: 'closed' })).toEqual(['closed']);
  });

  it('selects by search token', () => {
    expect(selectJobIds({ kind: 'search', token: '77' })).toEqual(['closed']);
  });
});
