import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';
import { finishWalk, walkForTwoHours } from '../support/walkSteps';

async function openPlan(app: AppDriver, sampleLabel: string, name: RegExp) {
  await app.runDevAction('Sample plans', sampleLabel);
  await app.pressButton(name);
}

async function editSamplePlan(app: AppDriver) {
  await openPlan(app, 'Three upcoming', /^Helvellyn/);
  await app.pressButton('Edit plan');
}

async function openSafetyPanel(app: AppDriver, sampleLabel: string) {
  await app.runDevAction('Sample plans', sampleLabel);
  await app.pressButton('Where am I');
  await app.waitForText(/^You told/);
}

export const scenes: Scenes = {
  'plans-dashboard': async (app) => {
    await app.runDevAction('Sample history', 'Load one walk');
    await app.runDevAction('Sample plans', 'Three upcoming');
    await app.waitForText('Catbells');
  },
  'plans-dashboard-current': async (app) => {
    for (const label of ['Overdue', 'Today', 'Long names']) await app.runDevAction('Sample plans', label);
    await app.waitForText(/^Overdue/);
  },
  'plans-dashboard-closed': async (app) => {
    await openPlan(app, 'Today', /^Scafell/);
    await app.pressButton('Cancel plan');
    await app.waitForText('Keep plan');
    await app.pressButton('Cancel plan');
    await app.pressButton(/^Past and cancelled/);
    await app.waitForText(/Cancelled$/);
  },
  'plans-dashboard-choice': async (app) => {
    for (const label of ['Today', 'Long names']) await app.runDevAction('Sample plans', label);
    await app.pressButton('Start walk');
    await app.waitForText('Which walk is this?');
  },
  'plans-dashboard-load-failure': async (app) => {
    await app.page.evaluate(() => fellmarkDev.services.plans.store.setState({ status: 'failed' }));
    await app.waitForText('Your plans couldn’t be loaded');
  },
  'plans-editor': async (app) => {
    await editSamplePlan(app);
    await app.waitForText('Save plan');
  },
  'plans-editor-errors': async (app) => {
    await app.pressButton('Plan a walk');
    await app.fillField('Their phone', '07700 9001');
    await app.pressButton('Save plan');
    await app.waitForText('Say where you’re going.');
  },
  'plans-editor-free-limit': async (app) => {
    await app.runDevAction('Sample plans', 'Three upcoming');
    await app.pressButton('Plan a walk');
    await app.waitForText('See Plus');
  },
  'plans-editor-calendar': async (app) => {
    await editSamplePlan(app);
    await app.pressButton(/^Start:/);
    await app.waitForText('January 2027');
  },
  'plans-editor-map-pin': async (app) => {
    await editSamplePlan(app);
    await app.pressButton(/^Pinned at/);
    await app.waitForText('Use this pin');
  },
  'plans-editor-unsaved': async (app) => {
    await app.pressButton('Plan a walk');
    await app.fillField('Where', 'Skiddaw');
    await app.pressButton('Back');
    await app.waitForText('Discard your changes?');
  },
  'plans-detail-upcoming': async (app) => {
    await openPlan(app, 'Three upcoming', /^Helvellyn/);
    await app.waitForText('In 7 days');
  },
  'plans-detail-today': async (app) => {
    await openPlan(app, 'Today', /^Scafell/);
    await app.waitForText('Start this walk');
  },
  'plans-detail-long-names': async (app) => {
    await openPlan(app, 'Long names', /^Carnedd/);
    await app.waitForText('Start this walk');
  },
  'plans-detail-inexact-alarms': async (app) => {
    await app.runDevAction('Reminders', 'No exact alarms');
    await openPlan(app, 'Three upcoming', /^Blencathra/);
    await app.waitForText(/an hour late/);
  },
  'plans-panel': (app) => openSafetyPanel(app, 'Today'),
  'plans-panel-overdue': (app) => openSafetyPanel(app, 'Overdue'),
  'plans-panel-blocked': async (app) => {
    await app.runDevAction('Reminders', 'Blocked');
    await openSafetyPanel(app, 'Long names');
  },
  'plans-panel-running-late': async (app) => {
    await openSafetyPanel(app, 'Today');
    await app.pressButton('Running late');
    await app.waitForText('Now due back');
  },
  'plans-panel-safely-down': async (app) => {
    await openSafetyPanel(app, 'Today');
    await app.pressButton('Safely down');
    await app.waitForText('Not yet');
  },
  'plans-walk-finished': async (app) => {
    await app.runDevAction('Sample plans', 'Today');
    await walkForTwoHours(app);
    await finishWalk(app);
    await app.waitForText('Safely down?');
  },
};
