import { fetchReply } from '@core/results/fetchReply';
import type { Settings } from '@core/services/settings/settings';
import { valueText } from '@core/values/valueText';
import { fireEvent, screen } from '@testing-library/react-native';
import type { NativeViews } from '@ui/nativeViews';
import type { setUpDemoServer } from './demoServer';
import { renderApp } from './renderApp';
import { press } from './user';

interface Options {
  type: string;
  bytes: Uint8Array;
  settings?: Partial<Settings>;
  views?: NativeViews;
}

/** Stores the bytes in the column Body of a table with one row, and taps that cell in the app. */
export async function openCell(
  demo: ReturnType<typeof setUpDemoServer>,
  { type, bytes, settings = {}, views }: Options,
) {
  const { ports } = await renderApp({
    ports: demo.createPorts(),
    views,
    async arrange(services) {
      const { id } = await demo.saveConnection(services);
      const session = await services.links.open(id);
      await fetchReply(session, 'DROP TABLE IF EXISTS dbo.Assets');
      await fetchReply(session, `CREATE TABLE dbo.Assets (Id int PRIMARY KEY, Body ${type})`);
      await fetchReply(session, `INSERT INTO dbo.Assets VALUES (1, ${valueText(bytes)})`);
      await services.settings.change(settings);
    },
  });
  await press(/^Shop/);
  fireEvent.press(await screen.findByText('Assets'));
  fireEvent.press(await screen.findByLabelText(/^Body: /));
  return ports;
}
