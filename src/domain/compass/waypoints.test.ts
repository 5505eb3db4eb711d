import { buildPlan } from '../../../test/support/buildPlan';
import { HELVELLYN } from '../../../test/support/buildSavedMap';
import type { Mark } from '../walks/walk';
import { listWaypoints, redactWaypoint } from './waypoints';

function buildNote(id: string, timestampMs: number): Mark {
  return { ...HELVELLYN, id, timestampMs, walkId: 'walk-1', type: 'note', text: 'Tent is here', altM: null };
}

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
