import { renderApp } from '@test/support/renderApp';
import { fill, openTab, press } from '@test/support/user';
import { screen } from '@testing-library/react-native';

async function saveRowLimit(text: string) {
  await openTab('Settings');
  await press(/Default row limit/);
  await fill('Rows', text);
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
  await screen.findByRole('alert', { name: 'The phone could not save this.' });
  expect(screen.getByLabelText('Rows')).toHaveDisplayValue('500');
});

it('saves the chosen appearance', async () => {
  const { services } = await renderApp();
  await openTab('Settings');
  await press('Dark', 'radio');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect((await services.settings.get()).appearance).toBe('dark');
});

it('states the privacy promise under About', async () => {
  await renderApp();
  await openTab('Settings');
  await press('About Culvert');
  expect(await screen.findByText(/Nothing leaves this phone except/)).toBeOnTheScreen();
});
