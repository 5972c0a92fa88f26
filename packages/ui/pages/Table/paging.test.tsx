import { fetchReply } from '@core/results/fetchReply';
import { manyValues } from '@test/rows/tables';
import { setUpDemoServer } from '@test/support/demoServer';
import { renderApp } from '@test/support/renderApp';
import { fill, press } from '@test/support/user';
import { fireEvent, screen } from '@testing-library/react-native';

const demo = setUpDemoServer();

async function deleteFirstOf205() {
  const { services } = await renderApp({ ports: demo.createPorts() });
  const { id } = await demo.saveConnection(services);
  const sql = `
    DROP TABLE IF EXISTS dbo.Pegs;
    CREATE TABLE dbo.Pegs (Id int PRIMARY KEY);
    INSERT dbo.Pegs VALUES ${manyValues(205, Number)}`;
  await fetchReply(await services.links.open(id), sql);
  await press(/^Shop/);
  await fill('Search the database', 'Pegs');
  await press('Pegs');
  fireEvent(await screen.findByLabelText('Id: 1'), 'longPress');
  await press('Delete');
  await screen.findByText(/The row with Id = 1/);
  const query = jest.spyOn(await services.links.client(id, 'browse'), 'query');
  await press('Delete');
  await screen.findByText('199 rows');
  return { query };
}

const turnPage = () => fireEvent.press(screen.getByLabelText('Next page'));

it('deletes a row in one round trip', async () => {
  const { query } = await deleteFirstOf205();
  expect(query).toHaveBeenCalledTimes(1);
});

it('shows the row that moved onto a page before it turns to the next', async () => {
  await deleteFirstOf205();

  turnPage();
  await screen.findByText('Your changes moved 1 more row onto this page.');
  await screen.findByText('200 rows');
  turnPage();

  expect(await screen.findByLabelText('Id: 202')).toBeOnTheScreen();
});
