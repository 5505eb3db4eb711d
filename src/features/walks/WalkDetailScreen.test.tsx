import { screen } from '@testing-library/react-native';
import { enterPin, returnFromBackground } from '../../../test/support/screens/pin';
import { fillField, pressButton, runAndFlush } from '../../../test/support/screens/renderApp';
import { launchWithWalk, openWalkDetail, pressWalk } from '../../../test/support/screens/walkDetail';
import { launchServices } from '../../../test/support/services/lifecycle';

describe('loading', () => {
  test('shows the stats before the points have been read', async () => {
    const { platform } = await launchWithWalk();
    platform.storage.getAllKeys = () => new Promise(() => undefined);

    await pressWalk();

    expect(screen.getByText('Loading the route…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: 4.0 km')).toBeOnTheScreen();
  });

  test('loads the route on a retry after a failed read', async () => {
    const { platform } = await launchWithWalk({ marks: [{ type: 'gate' }] });
    platform.storage.failures.isReadFailing = true;
    await pressWalk();
    platform.storage.failures.isReadFailing = false;

    await pressButton('Try again');

    expect(screen.getByLabelText('Gate pin')).toBeOnTheScreen();
  });

  test('reports a corrupt chunk of points', async () => {
    const { platform } = await launchWithWalk();
    const chunkKey = [...platform.storage.items.keys()].find((key) => key.includes('/points/'))!;
    platform.storage.items.set(chunkKey, '{');

    await pressWalk();

    expect(screen.getByText('Part of this walk couldn’t be read')).toBeOnTheScreen();
  });

  test('shows the missing state after the walk is deleted', async () => {
    const { services, walk } = await openWalkDetail();

    await runAndFlush(() => services.walks.deleteWalk(walk.id));

    expect(screen.getByText('This walk isn’t on this phone')).toBeOnTheScreen();
  });
});

test('shows the stats in the chosen units', async () => {
  const { services } = await openWalkDetail();

  await runAndFlush(() => services.settings.updateSettings({ distanceUnit: 'mi' }));

  expect(screen.getByLabelText('Distance: 2.5 mi')).toBeOnTheScreen();
});

test('shows a free walker one upgrade card instead of the analysis', async () => {
  await openWalkDetail();

  expect(screen.getByRole('button', { name: 'See Fellmark Plus' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Elevation|Gradient|Against Naismith’s rule|Climbs)$/)).toBeNull();
});

describe('renaming', () => {
  async function renameWalk(title: string) {
    await pressButton('Rename walk');
    await fillField('Title', title);
    await pressButton('Save');
  }

  test('shows the new title', async () => {
    await openWalkDetail();

    await renameWalk('Loughrigg Fell');

    expect(screen.getByRole('heading', { name: 'Loughrigg Fell' })).toBeOnTheScreen();
  });

  test('keeps a half-typed title through the PIN lock', async () => {
    const { platform, services } = await openWalkDetail();
    await runAndFlush(() => services.pin.setPin('0427'));
    await pressButton('Rename walk');
    await fillField('Title', 'Loughr');

    await returnFromBackground(platform, 5 * 60_000);
    await enterPin('0427');
    await pressButton('Rename walk');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Loughr');
  });

  test('does not restore a discarded title', async () => {
    await openWalkDetail();
    await pressButton('Rename walk');
    await fillField('Title', 'Loughr');

    await pressButton('Discard changes');
    await pressButton('Rename walk');

    expect(screen.getByLabelText('Title')).not.toHaveDisplayValue('Loughr');
  });

  test('stores the title without surrounding spaces', async () => {
    const { platform } = await openWalkDetail();

    await renameWalk('  Loughrigg Fell ');

    const { walks } = await launchServices(platform);
    expect(await walks.listWalks()).toMatchObject([{ title: 'Loughrigg Fell' }]);
  });

  test('rejects a blank title', async () => {
    await openWalkDetail();

    await renameWalk('   ');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the walk a title.');
  });

  test('keeps the typed title beside an error when it cannot be stored', async () => {
    const { platform } = await openWalkDetail();
    platform.storage.failures.isWriteFailing = true;

    await renameWalk('Loughrigg Fell');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Loughrigg Fell');
  });
});

describe('deleting', () => {
  async function answerDeletePrompt(answer: 'Delete walk' | 'Keep walk') {
    await pressButton('More');
    await pressButton('Delete walk');
    await pressButton(answer);
  }

  test('leaves no record that refers to the walk', async () => {
    const { platform, walk } = await openWalkDetail({ marks: [{ type: 'gate' }] });

    await answerDeletePrompt('Delete walk');

    expect(JSON.stringify([...platform.storage.items])).not.toContain(walk.id);
  });

  test('returns to the previous screen', async () => {
    await openWalkDetail();

    await answerDeletePrompt('Delete walk');

    expect(screen.getByRole('button', { name: 'Start walk' })).toBeOnTheScreen();
  });

  test('keeps the walk when the prompt is declined', async () => {
    const { services } = await openWalkDetail();

    await answerDeletePrompt('Keep walk');

    expect(services.walks.store.getState().walks).toHaveLength(1);
  });

  test('reports a failure', async () => {
    const { platform } = await openWalkDetail();
    platform.storage.failures.isWriteFailing = true;

    await answerDeletePrompt('Delete walk');

    expect(screen.getByText('That walk couldn’t be deleted. Try again.')).toBeOnTheScreen();
  });
});
