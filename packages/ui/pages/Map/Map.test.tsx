import { setUpDemoServer } from '@test/support/demoServer';
import { openCell } from '@test/support/openCell';
import { SHAPE, simple, spatialBytes } from '@test/support/spatialBytes';
import { press } from '@test/support/user';
import { screen } from '@testing-library/react-native';

const demo = setUpDemoServer();
const AGREED = { allowsMapTiles: true };

async function openPoint({ srid, ...options }) {
  const bytes = spatialBytes({ ...simple(SHAPE.point, '10 60'), srid });
  await openCell(demo, { type: 'geometry', bytes, ...options });
  await screen.findByText(`POINT · 1 point · SRID ${srid}`);
}

it('mounts no map before the user has agreed', async () => {
  await openPoint({ srid: 4326 });

  expect(screen.queryByText('Map tiles')).toBeNull();
});

it('shows the map once the user agrees', async () => {
  await openPoint({ srid: 4326 });

  await press('Use maps');

  expect(await screen.findByText('Map tiles')).toBeOnTheScreen();
});

it('keeps a shape with no SRID on plain axes', async () => {
  await openPoint({ srid: 0, settings: AGREED });

  expect(screen.getByLabelText('The shape on plain axes')).toBeOnTheScreen();
});

it('says why a build without a maps key has no map', async () => {
  await openPoint({ srid: 4326, settings: AGREED, views: {} });

  expect(screen.getByText(/has no maps key/)).toBeOnTheScreen();
});
