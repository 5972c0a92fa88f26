import { createServices, type Services } from '@core/services/createServices';
import { fakeViews } from '@test/fakes/fakeViews';
import { render, screen } from '@testing-library/react-native';
import { createApp } from '@ui/App';
import type { NativeViews } from '@ui/nativeViews';
import { createTestPorts, type TestPorts } from './testPorts';

interface Options {
  /** The same ports a second time are the same phone after a restart. */
  ports?: TestPorts;
  views?: NativeViews;
  /** Saves what the phone holds before the app opens. */
  arrange?(services: Services): Promise<unknown>;
}

/** Opens the whole app, as a user would find it. */
export async function renderApp({ ports = createTestPorts(), views = fakeViews, arrange }: Options = {}) {
  const services = createServices(ports);
  await arrange?.(services);
  const App = createApp(services, views);
  render(<App />);
  await screen.findAllByRole('heading');
  return { ports, services };
}
