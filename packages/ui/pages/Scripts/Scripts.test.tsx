import { renderApp } from '@test/support/renderApp';
import { saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { fill, openTab, press } from '@test/support/user';
import { screen } from '@testing-library/react-native';

async function openScriptsOffline() {
  const ports = createTestPorts();
  ports.networkId.set(null);
  await renderApp({
    ports,
    arrange: async (services) => {
      const { id } = await saveConnection(services);
      await services.scripts.create({ name: 'Tidy up', code: 'log(1)', connectionId: id });
    },
  });
  await openTab('Scripts');
  return ports;
}

it('keeps a new script that was typed offline', async () => {
  await openScriptsOffline();
  await press('New script');
  await fill('Name', 'Nightly');
  await press('Save');
  await fill('JavaScript', 'log(2)');
  await press('Back');

  await press(/^Nightly/);
  expect(await screen.findByLabelText('JavaScript')).toHaveDisplayValue('log(2)');
});

it('says that a script cannot run offline', async () => {
  await openScriptsOffline();
  await press(/^Tidy up/);
  await press('Run');
  expect(await screen.findByText(/No network/)).toBeOnTheScreen();
});

it('asks before leaving code that the phone could not save', async () => {
  const { storage } = await openScriptsOffline();
  await press(/^Tidy up/);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('full'));
  await fill('JavaScript', 'log(2)');
  await screen.findByText('The phone could not save this.');
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes a script after asking', async () => {
  await openScriptsOffline();
  await press('More for Tidy up');
  await press('Delete');
  await screen.findByText('Delete “Tidy up”?');
  await press('Delete');
  expect(await screen.findByText('No scripts yet')).toBeOnTheScreen();
});
