import { createServices } from '@core/services/createServices';
import { MemoryHomeScreen } from '@dev/standIns/MemoryHomeScreen';
import { setUpChartPhone } from '@test/support/chartPhone';
import { press } from '@test/support/user';
import { render, screen } from '@testing-library/react-native';
import { createWidgetSetup } from '.';

/** Resolves `outcome` with the screen's result, and what the home screen showed at that moment. */
async function addWidget(titles: string[]) {
  const { ports, addChart } = await setUpChartPhone();
  for (const title of titles) await addChart('SELECT 1', title);
  const homeScreen = new MemoryHomeScreen('picked', [41]);
  const Setup = createWidgetSetup(createServices({ ...ports, homeScreen }));
  const outcome = new Promise((resolve) => {
    render(<Setup widgetId={41} onDone={(result) => resolve({ result, shown: homeScreen.shown.current() })} />);
  });
  return { outcome };
}

it('draws the chosen chart before it hands back to the launcher', async () => {
  const { outcome } = await addWidget(['Sales', 'Costs']);
  await press('Costs');
  expect(await outcome).toMatchObject({ result: 'ok', shown: { 41: { title: 'Costs' } } });
});

it('says what to do when there are no charts', async () => {
  await addWidget([]);
  expect(await screen.findByText(/Make a chart/)).toBeOnTheScreen();
});
