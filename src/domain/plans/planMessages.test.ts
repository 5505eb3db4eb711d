import { SCAFELL_PIKE } from '../../../test/support/fixtures/coordinates';
import { buildSummitFix } from '../../../test/support/fixtures/fixes';
import { buildPlan } from '../../../test/support/fixtures/plans';
import { METRIC_UNITS } from '../../../test/support/fixtures/units';
import { assessFix } from '../position/position';
import { buildLateMessage, buildPlanMessage } from './planMessages';

const NOW_MS = Date.parse('2027-01-09T15:00Z');

describe('buildPlanMessage', () => {
  test('gives the plan, and when and how to raise the alarm', () => {
    const plan = buildPlan({
      destination: 'Scafell Pike',
      destinationCoordinate: SCAFELL_PIKE,
    });

    expect(buildPlanMessage(plan, METRIC_UNITS).split('\n')).toEqual([
      'My walk plan: Scafell Pike (NY 215 072). Difficulty: hard.',
      'Starting Sat 9 Jan at 09:30, due back 17:00.',
      "If you haven't heard from me by 18:00 and can't reach me, call 999, ask for Police, then Mountain Rescue, and read them this text.",
    ]);
  });

  test('dates an alarm time that falls after midnight', () => {
    const plan = buildPlan({ dueBackAtMs: Date.parse('2027-01-09T23:30Z') });

    expect(buildPlanMessage(plan, METRIC_UNITS)).toContain('by 00:30 on Sun 10 Jan');
  });

  test('gives degrees and 112 for a destination abroad', () => {
    const plan = buildPlan({ destinationCoordinate: { lat: 45.8326, lon: 6.8652 } });

    expect(buildPlanMessage(plan, METRIC_UNITS)).toMatch(/\(45\.83260, 6\.86520\).*call 112/s);
  });
});

describe('buildLateMessage', () => {
  test('gives the time and age of an old position', () => {
    const position = assessFix(buildSummitFix({ timestampMs: NOW_MS - 600_000 }), NOW_MS);

    expect(buildLateMessage(buildPlan(), position, NOW_MS, METRIC_UNITS)).toMatch(
      /My position at 14:50: Grid ref NY 215 072.*10 min ago/,
    );
  });

  test('uses only characters of the 7-bit SMS alphabet', () => {
    const position = assessFix(buildSummitFix({ timestampMs: NOW_MS }), NOW_MS);

    expect(buildLateMessage(buildPlan(), position, NOW_MS, METRIC_UNITS)).toMatch(/^[\w .,:'\n-]+$/);
  });

  test('says when there is no position', () => {
    expect(buildLateMessage(buildPlan(), null, NOW_MS, METRIC_UNITS)).toContain('I have no GPS position.');
  });
});
