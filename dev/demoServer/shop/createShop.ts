import { fullName } from '../catalog';
import { create } from '../commands/definitions';
import { type ServerState, Session } from '../session';
import { reseedIdentity, storedColumns, storedName } from '../storage/tables';
import { newScope } from '../translate/newScope';
import { eventLogRows } from './eventLog';
import { Random, type ShopRows } from './generator';
import { productRows } from './products';
import { salesRows } from './sales';
import { SHOP_SCHEMA } from './schema';
import { storeRows } from './stores';
import { TYPE_SAMPLES_TABLE, typeSampleRows } from './typeSamples';

const SEED = 1433;

/** Fills a new server's catalog and tables. */
export function createShop(server: ServerState): void {
  const session = new Session(server, { user: 'sa', host: '', program: '' }, () => {});
  session.sqlite.run('BEGIN');
  for (const statement of [...SHOP_SCHEMA, TYPE_SAMPLES_TABLE]) {
    const scope = newScope({ session, variables: [] }, statement);
    scope.cursor.expect('CREATE');
    create(scope);
  }

  const random = new Random(SEED);
  const rows: ShopRows = {
    ...productRows(server.catalog),
    ...storeRows(random),
    ...eventLogRows(random),
    ...salesRows(random),
    ...typeSampleRows(),
  };
  for (const table of server.catalog.tables) {
    const places = storedColumns(table).map(() => '?');
    session.sqlite.runForEach(`INSERT INTO ${storedName(table)} VALUES (${places.join(', ')})`, rows[fullName(table)]);
    reseedIdentity(session, table);
  }
  session.sqlite.run('COMMIT');
  session.dispose();
}
