import { MemoryHomeScreen } from '@dev/standIns/MemoryHomeScreen';
import { setUpChartPhone } from '@test/support/chartPhone';
import { renderApp } from '@test/support/renderApp';
import { openTab, press } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';

async function openPinSheet({ homeScreen = new MemoryHomeScreen(), pinnedBefore = '' } = {}) {
  const { ports, charts, widgets, addChart } = await setUpChartPhone();
  await charts.refresh((await addChart('SELECT 1', 'Sales')).id);
  for (const title of pinnedBefore) await widgets.pin((await addChart('SELECT 1', title)).id);
  await renderApp({ ports: { ...ports, homeScreen } });
  await openTab('Charts');
  await press('Pin Sales');
  return homeScreen.shown;
}

it('previews the widget before the chart is pinned', async () => {
  await openPinSheet();
  expect(await screen.findByRole('img', { name: /^Sales\. Fetched / })).toBeOnTheScreen();
});

it.each([
  ['slots', /Swipe to Chart 2/],
  ['picked', /Choose this chart/],
])('explains how to add the widget where widgets are %s', async (arrangement, step) => {
  await openPinSheet({ homeScreen: new MemoryHomeScreen(arrangement), pinnedBefore: 'A' });
  await press('Pin chart');
  expect(await screen.findByText(step)).toBeOnTheScreen();
});

it('asks which chart to replace when every slot is taken', async () => {
  await openPinSheet({ homeScreen: new MemoryHomeScreen('slots', [1, 2]), pinnedBefore: 'AB' });
  await press(/Chart 2/);
  expect(await screen.findByRole('heading', { name: 'Pinned as Chart 2' })).toBeOnTheScreen();
});

it('clears the widget on Unpin', async () => {
  const shown = await openPinSheet();
  await press('Pin chart');
  await press('Unpin');
  await waitFor(() => expect(shown.current()[1]).toEqual({ kind: 'nothingPinned' }));
});
