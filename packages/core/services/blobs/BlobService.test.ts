import { fetchReply } from '@core/results/fetchReply';
import { setUpDemoServer } from '@test/support/demoServer';
import { createServices } from '../createServices';
import { MAX_VALUE_BYTES } from '../rows/columnValue';
import { canReplace } from './cellAddress';

const demo = setUpDemoServer();
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0);
const EVERY_BYTE = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);
const agree = async () => true;
let tableCount = 0;

/** The Body cell of a new table's only row, which holds a JPEG. */
async function setUp(columns = 'Id int PRIMARY KEY, Body varbinary(max)') {
  const ports = demo.createPorts();
  const services = createServices(ports);
  const { id } = await demo.saveConnection(services);
  const session = await services.links.client(id, 'browse');
  const name = `Scans${++tableCount}`;
  await fetchReply(session, `CREATE TABLE dbo.${name} (${columns}); INSERT INTO dbo.${name} VALUES (1, 0xFFD8FF00)`);

  const table = { ...(await services.catalog.describe(id, { schema: 'dbo', name })), connectionId: id };
  const { rows } = await services.rows.readPage(table);
  return { ...ports, blobs: services.blobs, cell: { table, ref: rows[0].ref, column: table.columns[1] } };
}

it('exports the bytes as a file of their format', async () => {
  const { blobs, files, cell } = await setUp();

  await blobs.exportToFiles(cell, await blobs.read(cell));

  expect(files.shared).toEqual([{ name: `${cell.table.name}-Body.jpg`, mimeType: 'image/jpeg', bytes: JPEG }]);
});

it('saves an image to the photo library', async () => {
  const { blobs, photos, cell } = await setUp();

  await blobs.saveToPhotos(cell, await blobs.read(cell));

  expect(photos.saved).toEqual([{ name: `${cell.table.name}-Body.jpg`, bytes: JPEG }]);
});

it.each(['files', 'photos'])('stores what is picked from %s byte for byte', async (source) => {
  const { blobs, files, photos, cell } = await setUp();
  const picker = source === 'files' ? files : photos.picker;
  picker.offer('scan', EVERY_BYTE);

  await blobs.replace(cell, source, agree);

  expect(await blobs.read(cell)).toEqual(EVERY_BYTE);
});

it('keeps the value when the user does not confirm', async () => {
  const { blobs, files, cell } = await setUp();
  files.offer('scan', EVERY_BYTE);

  await blobs.replace(cell, 'files', async () => false);

  expect(await blobs.read(cell)).toEqual(JPEG);
});

it('refuses a file over 50 MB without reading or keeping it', async () => {
  const { blobs, files, cell } = await setUp();
  files.offer('film.mov', new Uint8Array(MAX_VALUE_BYTES + 1));

  await expect(blobs.replace(cell, 'files', agree)).rejects.toThrow('film.mov is over the limit of 50 MB.');
  expect(files).toMatchObject({ readNames: [], leftOver: 0 });
});

it.each([
  ['cut', 'varbinary(4)', 'abcde'],
  ['padded', 'binary(4)', 'abc'],
])('refuses a file that would be %s in %s', async (_, type, content) => {
  const { blobs, files, cell } = await setUp(`Id int PRIMARY KEY, Body ${type}`);
  files.offer('scan', content);

  await expect(blobs.replace(cell, 'files', agree)).rejects.toMatchObject({ code: 'invalid' });
});

it('finds the row again after its key was replaced', async () => {
  const { blobs, files, cell } = await setUp('Id int, Body varbinary(8) PRIMARY KEY');
  files.offer('key', Uint8Array.of(7));

  const replaced = await blobs.replace(cell, 'files', agree);

  expect(await blobs.read(replaced)).toEqual(Uint8Array.of(7));
});

it('offers no replacing in a table without a key', async () => {
  const { cell } = await setUp('Id int, Body varbinary(max)');

  expect(canReplace(cell)).toBe(false);
});
