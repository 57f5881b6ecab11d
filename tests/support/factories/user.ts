export function buildUser(overrides = {}) {
  return {
    id: 'agent-1',
    googleSub: null,
    email: 'sam.rivera@example.com',
    name: 'Sam Rivera',
    role: 'saleAgent',
    branchId: 'branch-1',
    branchName: 'North',
    active: true,
    notificationsEnabled: true,
    pushTokens: [],
    createdAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}
