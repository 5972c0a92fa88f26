import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs, { type SqlJsStatic } from 'sql.js';

// The part of expo-sqlite that Culvert uses, over sql.js and a real file. A test awaits `engineLoaded`.

let engine: SqlJsStatic;
export const engineLoaded = initSqlJs().then((loaded) => {
  engine = loaded;
});

/** What the library's Swift or Kotlin makes of a bound value. */
function asBound(value: unknown) {
  if (typeof value === 'string') return value.split('\0')[0];
  if (typeof value === 'number') return Math.max(-(2 ** 63), Math.min(value, 2 ** 63));
  return value instanceof Uint8Array && value.length === 0 ? null : value;
}

export function openDatabaseSync(name: string, _options: object, directory: string) {
  const file = path.join(directory, name);
  const database = new engine.Database(readFileSync(file));
  return {
    execSync(sql: string) {
      database.run(sql);
      if (sql.startsWith('COMMIT')) writeFileSync(file, database.export());
    },
    prepareSync: (sql: string) => ({
      executeSync: (values) => database.run(sql, values.map(asBound)),
      executeForRawResultSync: (values) => ({
        getAllSync: () => database.exec(sql, values.map(asBound))[0]?.values ?? [],
      }),
      finalizeSync: () => undefined,
    }),
    closeSync: () => database.close(),
  };
}
