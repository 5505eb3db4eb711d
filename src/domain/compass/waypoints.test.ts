import { HELVELLYN } from '../../../test/support/fixtures/coordinates';
import { buildMark } from '../../../test/support/fixtures/marks';
import { buildPlan } from '../../../test/support/fixtures/plans';
import { listWaypoints, redactWaypoint } from './waypoints';

const buildNote = (id: string, timestampMs: number) =>
  buildMark({ ...HELVELLYN, id, timestampMs, type: 'note', text: 'Tent is here' });

const walk = { id: 'walk-1', start: HELVELLYN, marks: [buildNote('older', 1), buildNote('newer', 2)] };
const plans = [buildPlan({ destinationCoordinate: HELVELLYN })];

const listIds = (context: Parameters<typeof listWaypoints>[0]) => listWaypoints(context).map(({ id }) => id);

test('lists the start, the pin, then the marks from the newest', () => {
  expect(listIds({ walk, plans })).toEqual(['walk-1', 'plan-1', 'newer', 'older']);
});

test('omits the start of a walk that has no point yet', () => {
  expect(listIds({ walk: { ...walk, start: undefined }, plans })).not.toContain('walk-1');
});

test('omits a plan that has no pin', () => {
  expect(listIds({ walk: null, plans: [buildPlan()] })).toEqual([]);
});

test('redacts everything about a mark but its position', () => {
  expect(redactWaypoint(buildNote('mark-1', 1))).toEqual({ ...HELVELLYN, id: 'mark-1', type: 'redacted' });
});
