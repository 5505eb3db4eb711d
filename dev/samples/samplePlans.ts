import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { Plan } from '../../src/domain/plans/plan';
import { HELVELLYN, SCAFELL_PIKE } from '../../test/support/fixtures/coordinates';
import { buildPlan } from '../../test/support/fixtures/plans';

const buildTimes = (start: Date, durationMin: number) => ({
  startAtMs: start.getTime(),
  dueBackAtMs: addMinutes(start, durationMin).getTime(),
});

/** Builders of sample plans, dated relative to `nowMs`, by their label in the dev menu. */
export const SAMPLE_PLAN_BUILDERS: Record<string, (nowMs: number) => Plan[]> = {
  Today: (nowMs) => [
    buildPlan({
      id: 'sample-scafell',
      destination: 'Scafell Pike from Wasdale',
      destinationCoordinate: SCAFELL_PIKE,
      ...buildTimes(startOfHour(nowMs), 450),
    }),
  ],
  'Long names': (nowMs) => [
    buildPlan({
      id: 'sample-long-names',
      destination: 'Carnedd Llewelyn, Carnedd Dafydd and Pen yr Ole Wen from Ogwen, with a wild camp',
      contactName: 'Gwenllian Fairweather-Llewellyn',
      contactPhone: '+44 (0)7700 900789',
      difficulty: 'severe',
      ...buildTimes(startOfHour(nowMs), 1800),
    }),
  ],
  Overdue: (nowMs) => [
    buildPlan({
      id: 'sample-overdue',
      destination: 'Loughrigg Fell',
      difficulty: 'easy',
      ...buildTimes(addMinutes(startOfHour(nowMs), -180), 150),
    }),
  ],
  'Three upcoming': (nowMs) => {
    const getStart = (dayCount: number, hour: number) =>
      setHours(addDays(startOfHour(nowMs), dayCount), hour);
    return [
      buildPlan({
        id: 'sample-helvellyn',
        destination: 'Helvellyn by Striding Edge',
        destinationCoordinate: HELVELLYN,
        ...buildTimes(getStart(7, 8), 540),
      }),
      buildPlan({
        id: 'sample-catbells',
        destination: 'Catbells',
        difficulty: 'easy',
        contactName: 'Mum',
        contactPhone: '07700 900456',
        ...buildTimes(getStart(15, 10), 180),
      }),
      buildPlan({
        id: 'sample-blencathra',
        destination: 'Blencathra',
        difficulty: 'moderate',
        contactName: '',
        contactPhone: '',
        ...buildTimes(getStart(28, 9), 330),
      }),
    ];
  },
};
