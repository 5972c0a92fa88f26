import type { ObjectName } from '@core/services/catalog/databaseObject';
import type { TableColumn } from '@core/services/catalog/tableDescription';
import { type ImportPlan, mapByName, newColumn } from '@core/services/import/plan';
import type { Reading } from '@core/services/import/reading';
import { useTargetTable } from '@ui/service/import';
import { useState } from 'react';

export type Target = ReturnType<typeof useTarget>;

/** Where the rows go: the proposals, with the user's changes laid over them. */
export function useTarget(connectionId: string, sourceName: string, openedFrom: ObjectName | undefined) {
  const [kind, setKind] = useState<'new' | 'existing'>(openedFrom ? 'existing' : 'new');
  const [typedName, setTypedName] = useState<Partial<ObjectName>>({});
  const [existing, setExisting] = useState(openedFrom);
  const [changes, setChanges] = useState<Record<string, TableColumn | undefined>>({});
  const description = useTargetTable(connectionId, kind === 'existing' ? existing : undefined);
  const newName = { schema: 'dbo', name: sourceName, ...typedName };

  /** A change holds only between the two tables that it was made for. */
  const keyOf = (sourceColumn: string) => JSON.stringify([sourceName, sourceColumn, kind === 'existing' && existing]);

  function planFor(reading: Reading): ImportPlan | undefined {
    const table = description?.data;
    if (kind === 'existing' && !table) return undefined;
    const proposed = table ? mapByName(reading.columns, table) : reading.columns.map(newColumn);
    return {
      reading,
      target: table ?? { schema: newName.schema.trim(), name: newName.name.trim() },
      createsTable: !table,
      mapping: reading.columns.map(({ name }, at) => (keyOf(name) in changes ? changes[keyOf(name)] : proposed[at])),
    };
  }

  return {
    kind,
    setKind,
    newName,
    rename: (part: Partial<ObjectName>) => setTypedName({ ...typedName, ...part }),
    existing,
    setExisting,
    description,
    mapColumn: (sourceColumn: string, to: TableColumn | undefined) =>
      setChanges({ ...changes, [keyOf(sourceColumn)]: to }),
    planFor,
    hasChanges: Object.keys({ ...typedName, ...changes }).length > 0,
  };
}
