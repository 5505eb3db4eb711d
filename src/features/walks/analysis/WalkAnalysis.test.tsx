import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton, runAndFlush } from '../../../../test/support/screens/renderApp';
import { openWalkDetail } from '../../../../test/support/screens/walkDetail';
import {
  removeAltitudes,
  simulateFixes,
  simulateHillWalk,
  simulateLevelWalk,
} from '../../../../test/support/simulator/uniformWalks';
import { RouteMap } from '../../../components/shared/map/RouteMap';
import type { LocationFix } from '../../../domain/track';

/** 1 km at 20% from 100 m to 300 m in 40 min. Naismith's estimate is 12 min + 20 min. */
const CLIMB_FIXES = simulateFixes([{ lengthM: 1000, gradient: 0.2, speedMps: 1000 / 2400 }]);

const openAnalysis = (fixes: LocationFix[]) => openWalkDetail({ isSubscriber: true, fixes });

describe('the band table', () => {
  const getBarWeight = (band: string): number => screen.getByTestId(`band-bar-${band}`).props.style.flexGrow;

  test('shows the distance and time of a band', async () => {
    await openAnalysis(CLIMB_FIXES);

    expect(screen.getByRole('button', { name: 'Climbing, 1.0 km, 40 min' })).toBeOnTheScreen();
  });

  test.each([
    ['Distance', 1000 / 2000],
    ['Time', 2000 / 2000],
  ])('split by %s, the climbing bar is %d of the descending bar', async (measure, expectedRatio) => {
    await openAnalysis(simulateHillWalk());

    await pressButton(measure);

    expect(getBarWeight('climbing') / getBarWeight('descending')).toBeCloseTo(expectedRatio, 1);
  });

  test.each(['Of distance: 100%', 'Pace: 40 min/km', 'Mean gradient: 20%', 'Climb rate: 300 m/h'])(
    'a tapped band shows "%s"',
    async (expectedLabel) => {
      await openAnalysis(CLIMB_FIXES);

      await pressButton(/^Climbing/);

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('the level band has no climb rate', async () => {
    await openAnalysis(simulateHillWalk());

    await pressButton(/^Level/);

    expect(screen.getByLabelText(/^Pace/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/ rate: /)).toBeNull();
  });

  test('a tapped band is highlighted on the map', async () => {
    await openAnalysis(simulateHillWalk());

    await pressButton(/^Descending/);

    expect(screen.UNSAFE_getByType(RouteMap).props.highlightedBand).toBe('descending');
  });

  test('a second tap collapses the band', async () => {
    await openAnalysis(CLIMB_FIXES);

    await pressButton(/^Climbing/);
    await pressButton(/^Climbing/);

    expect(screen.getByRole('button', { name: /^Climbing/ })).toBeCollapsed();
  });

  test('a band with no distance is disabled', async () => {
    await openAnalysis(CLIMB_FIXES);

    expect(screen.getByRole('button', { name: /^Descending/ })).toBeDisabled();
  });
});

describe('the profile', () => {
  const dragToLeftEdge = () =>
    runAndFlush(() =>
      fireGestureHandler(getByGestureTestId('profile-pan'), [{ x: 200 }, { x: 100 }, { x: 0 }]),
    );

  test('has a summary for screen readers', async () => {
    await openAnalysis(CLIMB_FIXES);

    expect(screen.getByLabelText(/^Elevation profile/)).toHaveAccessibleName(
      'Elevation profile. Starts at 100 m, is highest at 300 m after 1.0 km, and ends at 300 m after 1.0 km.',
    );
  });

  test('shows the highest point until it is dragged', async () => {
    await openAnalysis(CLIMB_FIXES);

    expect(screen.getByText('300 m at 1.0 km')).toBeOnTheScreen();
  });

  test('a drag shows the height, distance and gradient', async () => {
    await openAnalysis(CLIMB_FIXES);

    await dragToLeftEdge();

    expect(screen.getByText('100 m at 0.00 km')).toBeOnTheScreen();
    expect(screen.getByText('Climbing 20%')).toBeOnTheScreen();
  });

  test('a drag shows a cursor on the map', async () => {
    await openAnalysis(CLIMB_FIXES);

    await dragToLeftEdge();

    expect(screen.getByLabelText('Point chosen on the profile')).toBeOnTheScreen();
  });

  test('a drag does not render the rest of the page', async () => {
    await openAnalysis(CLIMB_FIXES);
    const propsBeforeDrag = screen.getByLabelText('Distance: 1.0 km').props;

    await dragToLeftEdge();

    expect(screen.getByLabelText('Distance: 1.0 km').props).toBe(propsBeforeDrag);
  });
});

describe('the Naismith card', () => {
  test.each(['8 min slower', '+25%', '12 min for distance + 20 min for ascent'])(
    'shows "%s" for 40 min against 32 min',
    async (expectedText) => {
      await openAnalysis(CLIMB_FIXES);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test.each([
    [9, '3 min faster'],
    [12, 'Right on the estimate'],
  ])('a level kilometre in %d min is "%s"', async (durationMin, expectedText) => {
    await openAnalysis(simulateFixes([{ lengthM: 1000, gradient: 0, speedMps: 1000 / (durationMin * 60) }]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('shows the extent of the longest climb', async () => {
  await openAnalysis(
    simulateFixes([
      { lengthM: 1000, gradient: 0.06 },
      { lengthM: 500, gradient: 0.3 },
    ]),
  );

  expect(screen.getByText('From the start to 1.5 km')).toBeOnTheScreen();
});

test('shows the gradient of the steepest stretch', async () => {
  await openAnalysis(simulateHillWalk());

  expect(screen.getByText('20%')).toBeOnTheScreen();
});

test.each([
  ['a very short walk', 'A very short walk', simulateLevelWalk(40)],
  ['a flat walk', 'No climbs to speak of', simulateLevelWalk(500)],
  ['a walk with no altitudes', 'No heights were recorded', removeAltitudes(simulateLevelWalk(500))],
  [
    'a walk with some altitudes missing',
    '1.5 km of this walk had no height, and counts as level.',
    removeAltitudes(simulateLevelWalk(2000), 1500),
  ],
])('%s shows "%s"', async (_name, expectedText, fixes) => {
  await openAnalysis(fixes);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
