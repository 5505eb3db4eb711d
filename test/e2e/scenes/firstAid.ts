import type { AppDriver } from '../support/appDriver';
import type { Scenes } from '../support/scenes';

async function searchTopics(app: AppDriver, query: string) {
  await app.pressButton('First aid');
  await app.fillField('Search first aid', query);
  await app.waitForText('Clear search');
}

async function openTopic(app: AppDriver, title: RegExp) {
  await app.pressButton('First aid');
  await app.pressButton(title);
  await app.waitForText('Signs');
}

export const scenes: Scenes = {
  'first-aid-list': (app) => app.pressButton('First aid'),
  'first-aid-search': (app) => searchTopics(app, 'can’t breathe'),
  'first-aid-no-match': (app) => searchTopics(app, 'toothache'),
  'first-aid-topic': (app) => openTopic(app, /^Hypothermia/),
  'first-aid-topic-links': async (app) => {
    await openTopic(app, /^Anaphylaxis/);
    await app.scrollToText('Don’t');
  },
  'first-aid-topic-denied': async (app) => {
    await app.runDevAction('Location access', 'Denied');
    await openTopic(app, /^Unresponsive/);
  },
  'first-aid-topic-abroad': async (app) => {
    await app.runDevAction('Position', 'Paris');
    await openTopic(app, /^CPR/);
    await app.waitForText('Call 112');
  },
};
