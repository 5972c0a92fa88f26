import { renderApp } from '@test/support/renderApp';
import { choose, fill, press, toggle } from '@test/support/user';
import { screen } from '@testing-library/react-native';

it('chooses a key generated from the connection editor, whose form stays as it was', async () => {
  await renderApp();
  await press('Add connection');
  await toggle('Use an SSH tunnel');
  await fill('SSH host', 'bastion.example.test');
  await choose('Sign in with', 'Private key');
  await press('SSH key', 'combobox');
  await press(/^Generate a key/);
  await press('Generate');
  await screen.findByText(/^ssh-ed25519 /);
  await press('Close');
  expect(await screen.findByRole('combobox', { name: 'SSH key' })).toHaveTextContent(/^My phone/);
  expect(screen.getByLabelText('SSH host')).toHaveDisplayValue('bastion.example.test');
});
