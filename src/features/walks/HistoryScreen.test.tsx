import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { pressButton, renderApp } from '../../../test/support/screens/renderApp';
import { storeWalk } from '../../../test/support/services/walks';
import { simulateLevelWalk } from '../../../test/support/simulator/uniformWalks';

/** Launches with a 500 m walk on each of `dates`, titled "Walk <date>". */
async function launchWithHistory(dates: string[]) {
  const platform = createFakePlatform();
  for (const date of dates) {
    const fixes = simulateLevelWalk(500, { timestampMs: Date.parse(`${date}T09:00:00Z`) });
    await storeWalk(platform, { title: `Walk ${date}`, fixes });
  }
  return renderApp(platform);
}

async function openHistory(dates: string[]) {
  await launchWithHistory(dates);
  await pressButton('History');
}

test('shows the empty state when there are no walks', async () => {
  await openHistory([]);

  expect(screen.getByText('Your walks will appear here.')).toBeOnTheScreen();
});

test('starts a recording from the empty state', async () => {
  await openHistory([]);

  await pressButton('Record your first walk');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('links the empty state to a walk in progress', async () => {
  await openHistory([]);
  await pressButton('Record your first walk');

  await pressButton('Minimise');

  expect(screen.getByRole('button', { name: 'Back to walk' })).toBeOnTheScreen();
});

test('lists walks newest first under their months', async () => {
  await openHistory(['2026-12-05', '2027-01-02', '2026-12-20']);

  expect(screen.getAllByText(/^\w+ 202\d/).map(({ props }) => props.children)).toEqual([
    'January 2027',
    'Walk 2027-01-02',
    'December 2026',
    'Walk 2026-12-20',
    'Walk 2026-12-05',
  ]);
});

test('shows the day, distance and ascent of a walk', async () => {
  await openHistory(['2027-01-02']);

  expect(screen.getByText('Sat 2 · 0.50 km · ↑0 m')).toBeOnTheScreen();
});

test('totals only the last twelve months', async () => {
  await openHistory(['2025-06-01', '2026-12-20', '2027-01-02']);

  expect(screen.getByLabelText('Walks: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 1.0 km')).toBeOnTheScreen();
});

test('omits the totals when every walk is older than twelve months', async () => {
  await openHistory(['2025-06-01']);

  expect(screen.queryByText('Last 12 months')).toBeNull();
});

test('renders only the first rows of a long history', async () => {
  await openHistory(Array.from({ length: 20 }, (_, index) => `2026-12-${10 + index}`));

  expect(screen.getAllByText(/^Walk 2026/).length).toBeLessThan(20);
});

test('opens a walk', async () => {
  await openHistory(['2026-12-20', '2027-01-02']);

  await pressButton(/^Walk 2026-12-20/);

  expect(screen.getByRole('heading', { name: 'Walk 2026-12-20' })).toBeOnTheScreen();
});

test('shows progress while the walks are being read', async () => {
  const { platform } = await launchWithHistory(['2027-01-02']);
  platform.storage.getAllKeys = () => new Promise(() => undefined);

  await pressButton('History');

  expect(screen.getByText('Loading your walks…')).toBeOnTheScreen();
});

describe('when the walks cannot be read', () => {
  async function openUnreadableHistory() {
    const { platform } = await launchWithHistory(['2027-01-02']);
    platform.storage.failures.isReadFailing = true;
    await pressButton('History');
    return platform;
  }

  test('shows the failure and not the empty state', async () => {
    await openUnreadableHistory();

    expect(screen.getByText('Your walks couldn’t be loaded')).toBeOnTheScreen();
    expect(screen.queryByText('Your walks will appear here.')).toBeNull();
  });

  test('lists them after a retry', async () => {
    const platform = await openUnreadableHistory();
    platform.storage.failures.isReadFailing = false;

    await pressButton('Try again');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });
});
