import { buildSavedMap } from '../../../test/support/fixtures/savedMaps';
import { selectPlanMap } from './savedMap';

test('prefers a complete map to a newer incomplete one', () => {
  const maps = [buildSavedMap({ id: 'newer', isComplete: false }), buildSavedMap({ id: 'older' })];

  expect(selectPlanMap(maps, 'plan-1')?.id).toBe('older');
});

test('ignores the maps of other plans', () => {
  expect(selectPlanMap([buildSavedMap({ planId: 'plan-2' })], 'plan-1')).toBeUndefined();
});
