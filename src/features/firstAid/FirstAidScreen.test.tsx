import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../../../test/support/screens/renderApp';

const searchTopics = (query: string) => fillField('Search first aid', query);

beforeEach(async () => {
  await renderApp();
  await pressButton('First aid');
});

test('lists the topics under their groups', () => {
  expect(screen.getByRole('heading', { name: 'Bites and stings' })).toBeVisible();
  expect(screen.getByText('Adder bite')).toBeVisible();
});

test('lists only the matches while searching', async () => {
  await searchTopics('snak');

  expect(screen.getByText('1 match')).toBeVisible();
  expect(screen.getByText('Adder bite')).toBeVisible();
});

test('restores the list when the search is cleared', async () => {
  await searchTopics('snake');

  await pressButton('Clear search');

  expect(screen.getByText('Hypothermia')).toBeVisible();
});

describe('with no match', () => {
  beforeEach(() => searchTopics('toothache'));

  test('offers 999', () => {
    expect(screen.getByRole('button', { name: 'Call 999' })).toBeVisible();
  });

  test('lists the topics of the chosen group', async () => {
    await pressButton('Injuries');

    expect(screen.getByText('Head injury')).toBeVisible();
    expect(screen.queryByText('Hypothermia')).toBeNull();
  });

  test('returns from a group to every topic', async () => {
    await pressButton('Injuries');

    await pressButton('Show all');

    expect(screen.getByText('Hypothermia')).toBeVisible();
  });
});
