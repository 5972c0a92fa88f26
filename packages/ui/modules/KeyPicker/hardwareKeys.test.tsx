import { pulledAway } from '@core/ports/nfcReader';
import { createHardware } from '@test/support/hardwareKeys';
import { renderApp } from '@test/support/renderApp';
import { choose, press, toggle } from '@test/support/user';
import { screen } from '@testing-library/react-native';

async function openPickerFor(method: string) {
  const hardware = createHardware();
  await renderApp({ ports: hardware.ports });
  await press('Add connection');
  await toggle('Use an SSH tunnel');
  await choose('Sign in with', method);
  await press('SSH key', 'combobox');
  return hardware;
}

async function startEnrolling() {
  await press(/^Enrol a security key/);
  await press('Enrol');
}

it('drops a secure-chip key from the form when the method changes to another kind', async () => {
  await openPickerFor('Secure chip');
  await press(/^Make a secure-chip key/);
  await press('Make key');
  await screen.findByText(/^ecdsa-sha2-nistp256 /);
  await press('Close');
  await screen.findByText('My secure chip');

  await choose('Sign in with', 'NFC key');

  expect(await screen.findByText('Choose a key')).toBeOnTheScreen();
});

it('enrols a security key on the second try, after it was pulled away', async () => {
  const { nfc } = await openPickerFor('NFC key');
  jest.spyOn(nfc, 'waitForTap').mockRejectedValueOnce(pulledAway());
  await startEnrolling();
  await screen.findByText('The security key was taken away too soon.');

  await press('Try again');

  expect(await screen.findByText(/^sk-ecdsa-sha2-nistp256@openssh\.com /)).toBeOnTheScreen();
});

it('stops the reader on Cancel', async () => {
  const { nfc } = await openPickerFor('NFC key');
  const withCard = jest.spyOn(nfc, 'withCard').mockReturnValue(new Promise(() => undefined));
  await startEnrolling();

  await press('Cancel');

  expect(withCard.mock.lastCall[1].aborted).toBe(true);
});
