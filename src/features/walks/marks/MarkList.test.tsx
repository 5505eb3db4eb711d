import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/support/screens/renderApp';
import { openWalkDetail, pressWalk } from '../../../../test/support/screens/walkDetail';

const NOTE = { type: 'note', text: 'Boggy here' } as const;

async function editNote(rowName: RegExp, text: string) {
  await pressButton(rowName);
  await pressButton(/^(Add a|Edit) note$/);
  await fillField('Your note', text);
  await pressButton('Save');
}

async function deleteGate() {
  await pressButton(/^Gate, /);
  await pressButton('Delete mark');
  await pressButton('Delete mark');
}

test.each([
  [{ lat: 54.45412, lon: -3.21167, altM: 978 }, 'NY 215 072 · 978 m'],
  [{ lat: 48.8566, lon: 2.3522, altM: null }, '48.85660, 2.35220'],
])('formats the position %j as "%s"', async (position, expectedText) => {
  await openWalkDetail({ marks: [position] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an edited note persists when the walk is reopened', async () => {
  await openWalkDetail({ marks: [NOTE] });

  await editNote(/^Note, /, 'Keep left of the wall');
  await pressButton('Back');
  await pressWalk();

  expect(screen.getByText('Keep left of the wall')).toBeOnTheScreen();
});

test('adds a note to a mark', async () => {
  await openWalkDetail({ marks: [{ type: 'gate' }] });

  await editNote(/^Gate, /, 'Locked');

  expect(screen.getByRole('button', { name: /^Gate, .*, Locked$/ })).toBeOnTheScreen();
});

test('rejects a blank note', async () => {
  await openWalkDetail({ marks: [NOTE] });

  await editNote(/^Note, /, '');

  expect(screen.getByRole('alert')).toHaveTextContent('Write something, or delete the note instead.');
});

test('deleting a mark removes only its pin', async () => {
  await openWalkDetail({ marks: [{ type: 'gate' }, NOTE] });

  await deleteGate();

  expect(screen.getByLabelText(/ pin$/)).toHaveAccessibleName('Note pin');
});

test('a deleted mark is removed from storage', async () => {
  const { services, walk } = await openWalkDetail({ marks: [{ type: 'gate' }] });

  await deleteGate();

  expect((await services.walks.readWalkContent(walk.id)).marks).toEqual([]);
});

test('a failed deletion keeps the mark and shows an error', async () => {
  const { platform } = await openWalkDetail({ marks: [{ type: 'gate' }] });
  platform.storage.failures.isWriteFailing = true;

  await deleteGate();

  expect(screen.getByText('That mark couldn’t be deleted. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gate pin')).toBeOnTheScreen();
});
