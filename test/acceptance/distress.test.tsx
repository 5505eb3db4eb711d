import { openDistress, runSignal } from '../support/screens/distress';
import { pressButton } from '../support/screens/renderApp';

describe('acceptance check 7: distress signal', () => {
  test('the torch flashes six times in 60 s', async () => {
    const { platform } = await openDistress();

    await runSignal(60_000);

    expect(platform.torch.flashes).toHaveLength(6);
  });

  test('Stop, pressed during a flash, ends that flash and all later ones', async () => {
    const { platform } = await openDistress();
    await runSignal(10_400);

    await pressButton('Stop');
    await runSignal(20_000);

    expect(platform.torch.flashes.map(({ durationMs }) => durationMs)).toEqual([1000, 400]);
    expect(platform.torch.isLit).toBe(false);
  });
});
