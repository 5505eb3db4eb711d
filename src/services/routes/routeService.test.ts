import { buildPlan } from '../../../test/support/fixtures/plans';
import { buildRoute, SUMMIT_AND_BACK } from '../../../test/support/fixtures/routes';
import { launchServices } from '../../../test/support/services/lifecycle';
import { storePlanWithRoute } from '../../../test/support/services/routes';

const LOADED_ENTRY = { status: 'ready', route: buildRoute(SUMMIT_AND_BACK) };

test('a saved route persists across a restart', async () => {
  const { routes } = await launchServices(await storePlanWithRoute());

  expect(await routes.loadRoute('plan-1')).toEqual(LOADED_ENTRY);
});

test('a plan that is deleted and added again has no route', async () => {
  const { plans, routes } = await launchServices(await storePlanWithRoute());
  await routes.loadRoute('plan-1');

  await plans.deletePlan('plan-1');
  await plans.addPlan(buildPlan());

  expect(await routes.loadRoute('plan-1')).toEqual({ status: 'ready', route: null });
});

test('a damaged route is reported as failed, not as absent', async () => {
  const platform = await storePlanWithRoute();
  platform.storage.items.set('planContent/plan-1/route', '{');
  const { routes } = await launchServices(platform);

  expect(await routes.loadRoute('plan-1')).toEqual({ status: 'failed', route: null });
});

test('a removal that fails keeps the route', async () => {
  const platform = await storePlanWithRoute();
  const { routes } = await launchServices(platform);
  platform.storage.failures.isWriteFailing = true;

  await expect(routes.saveRoute('plan-1', null)).rejects.toThrow('disk is full');

  expect(await routes.loadRoute('plan-1')).toEqual(LOADED_ENTRY);
});
