import { screen, within } from '@testing-library/react-native';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { setFontScale } from '../../../../test/support/screens/fontScale';
import { pressButton } from '../../../../test/support/screens/renderApp';
import { renderTracking } from '../../../../test/support/screens/tracking';
import { simulateLevelWalk } from '../../../../test/support/simulator/uniformWalks';

const findAncestorScrollViews = (text: string) =>
  screen.UNSAFE_getAllByType(ScrollView).filter((scrollView) => within(scrollView).queryByText(text));

test('every ancestor scroll view passes a tap to a note’s Save while the keyboard is open', async () => {
  const { receiveFixes } = await renderTracking();
  await receiveFixes(simulateLevelWalk(10));

  await pressButton('Note');

  const tapModes = findAncestorScrollViews('Save').map(({ props }) => props.keyboardShouldPersistTaps);
  expect(new Set(tapModes)).toEqual(new Set(['handled']));
});

test('text that shrinks to fit has no fixed line height', async () => {
  await renderTracking();

  const lineHeights = screen
    .UNSAFE_getAllByType(Text)
    .filter(({ props }) => props.adjustsFontSizeToFit)
    .map(({ props }) => StyleSheet.flatten(props.style).lineHeight);
  expect(new Set(lineHeights)).toEqual(new Set([undefined]));
});

test('with large text, a notice renders inside the scroll view', async () => {
  setFontScale(2);
  await renderTracking();

  await pressButton('Pause');

  expect(findAncestorScrollViews('Nothing is recorded until you resume.')).toHaveLength(1);
});
