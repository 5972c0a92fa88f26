import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { fill, press } from '@test/support/user';
import { fireEventAsync, screen } from '@testing-library/react-native';

const demo = setUpDemoServer();

beforeEach(async () => {
  const { services } = await renderApp({ ports: demo.createPorts() });
  await demo.saveConnection(services, { database: 'master' });
  await press(/^Shop/);
  await press('Query editor');
  await fill('SQL', 'USE shop');
  await press('Run');
  await screen.findByText(/Changed database context/);
});

it('completes the names of the database that USE chose', async () => {
  const sql = 'SELECT * FROM Refu';
  const selection = { start: sql.length, end: sql.length };

  await fireEventAsync(screen.getByLabelText('SQL'), 'focus');
  await fill('SQL', sql);
  await fireEventAsync(screen.getByLabelText('SQL'), 'selectionChange', { nativeEvent: { selection } });

  expect(await screen.findByLabelText(/^Insert .*Refunds/)).toBeOnTheScreen();
});

it('shows the structure of the database that USE chose', async () => {
  await press('Browse the structure');
  expect(await screen.findByText('Refunds')).toBeOnTheScreen();
});
