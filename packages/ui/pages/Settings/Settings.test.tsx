import { renderApp } from '@test/support/renderApp';
import { fill, openTab, press } from '@test/support/user';
import { screen, waitFor } from '@testing-library/react-native';
import { Appearance, BackHandler } from 'react-native';

async function typeRowLimit(text: string) {
  await openTab('Settings');
  await press(/Default row limit/);
  await fill('Rows', text);
}

async function saveRowLimit(text: string) {
  await typeRowLimit(text);
  await press('Save');
}

it('shows a new row limit once it is saved', async () => {
  await renderApp();
  await saveRowLimit('25000');
  expect(await screen.findByText('25,000')).toBeOnTheScreen();
});

it.each(['0', '100001', '1.5', 'many'])('refuses %s as a row limit', async (text) => {
  await renderApp();
  await saveRowLimit(text);
  expect(await screen.findByText('Enter a whole number from 1 to 100,000.')).toBeOnTheScreen();
});

it('keeps the typing when the phone cannot save it', async () => {
  const { ports } = await renderApp();
  ports.storage.isFull = true;
  await saveRowLimit('500');
  await screen.findByRole('alert', { name: 'The phone could not save this. Free some storage and try again.' });
  expect(screen.getByLabelText('Rows')).toHaveDisplayValue('500');
});

it('saves the chosen appearance', async () => {
  const { services } = await renderApp();
  await openTab('Settings');
  await press('Dark', 'radio');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect((await services.settings.get()).appearance).toBe('dark');
});

it('has the phone draw its own views in the chosen appearance', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  await openTab('Settings');
  await press('Dark', 'radio');
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
});

it('keeps a sheet’s typing when the user thinks better of closing it', async () => {
  await renderApp();
  await typeRowLimit('500');
  await press('Close');
  await press('Keep editing');
  expect(await screen.findByLabelText('Rows')).toHaveDisplayValue('500');
});

it('asks before Android’s back button discards a sheet’s typing', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await typeRowLimit('500');
  const [, pressBack] = listen.mock.lastCall;
  pressBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('states the privacy promise under About', async () => {
  await renderApp();
  await openTab('Settings');
  await press('About Culvert');
  expect(await screen.findByText(/Nothing leaves this phone except/)).toBeOnTheScreen();
});
