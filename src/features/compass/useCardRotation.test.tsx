import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { advanceTime } from '../../../test/support/screens/renderApp';
import { ServicesContext } from '../../hooks/useServices';
import { createServices } from '../../services/createServices';
import { useCardRotation } from './useCardRotation';

const ANIMATION_TIMEOUT_MS = 200;

async function applyHeadings(headingsDeg: number[]) {
  const services = createServices(createFakePlatform());
  const useRotationSpy = jest.fn(useCardRotation);
  const { result } = renderHook(useRotationSpy, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  for (const headingDeg of headingsDeg) {
    services.compass.store.setState({ reading: { headingDeg, northReference: 'grid', quality: 'reliable' } });
    await advanceTime(ANIMATION_TIMEOUT_MS);
  }
  return { rotationDeg: result.current.get(), renderCount: useRotationSpy.mock.calls.length };
}

test('keeps its direction of rotation across north', async () => {
  const { rotationDeg } = await applyHeadings([120, 240, 350, 10]);

  expect(rotationDeg).toBeCloseTo(-370);
});

test('follows the heading without rendering', async () => {
  const { renderCount } = await applyHeadings([10, 20, 30]);

  expect(renderCount).toBe(1);
});
