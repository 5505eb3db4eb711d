/** The wall-clock time at which every app test and browser test starts: a Saturday morning, GMT. */
export const TEST_START_MS = Date.parse('2027-01-09T09:00:00Z');
