import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/screens/renderApp';

async function createPlanForTomorrow(): Promise<void> {
  await renderApp();
  await pressButton('Plan a walk');
  await fillField('Where', 'Catbells');
  await fillField('Who you’ll tell', 'Sam');
  await fillField('Their phone', '07700 900123');
  await pressButton('Save plan');
}

describe('acceptance check 9: plan lifecycle', () => {
  test('a plan for tomorrow appears on the Dashboard', async () => {
    await createPlanForTomorrow();

    expect(
      screen.getByRole('button', { name: 'Catbells, Sunday 10 January, 09:00 · Moderate · Told Sam' }),
    ).toBeOnTheScreen();
  });

  test('after deletion the Dashboard shows the empty state again', async () => {
    await createPlanForTomorrow();

    await pressButton(/^Catbells/);
    await pressButton('Delete plan');
    await pressButton('Delete plan');

    expect(screen.getByText('No walks yet — start one or plan one.')).toBeOnTheScreen();
    expect(screen.queryByText(/Catbells|Planned/)).toBeNull();
  });
});
