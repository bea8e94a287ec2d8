export function buildLabelPayload(overrides = {}) {
  return {
    testId: 'test-1',
    status: 'pass',
    applianceId: 'AB0142',
    testedAt: '2027-01-09T12:00:00.000Z',
    dueDate: '2028-01-09',
    businessName: null,
    dpi: 203,
    ...overrides,
  };
}
