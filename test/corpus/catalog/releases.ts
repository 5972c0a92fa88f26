import { readCorpusJson } from '@test/support/corpus';

export interface Release {
  name: string;
  /** As the login reply gives it. */
  version: string;
  year: number;
}

interface ListedColumn {
  name: string;
  minVersion?: number;
  onlyOn?: string[];
  absentFrom2018Docs?: boolean;
}

export const AZURE: Release = { name: 'Azure SQL Database', version: '12.0.2000', year: Number.POSITIVE_INFINITY };

export const RELEASES: Release[] = [
  { name: 'SQL Server 2012', version: '11.0.7001', year: 2012 },
  { name: 'SQL Server 2014', version: '12.0.2000', year: 2014 },
  { name: 'SQL Server 2016', version: '13.0.1601', year: 2016 },
  { name: 'SQL Server 2017', version: '14.0.1000', year: 2017 },
  { name: 'SQL Server 2022', version: '16.0.1000', year: 2022 },
  AZURE,
];

export const systemViews: Record<string, { azureSqlDatabase: boolean; columns: ListedColumn[] }> = readCorpusJson(
  'catalog',
  'columns.json',
);

// The corpus lacks this view. Its page in Microsoft's docs gives it the columns of sys.types, and this one.
systemViews['sys.table_types'] = {
  azureSqlDatabase: true,
  columns: [...systemViews['sys.types'].columns, { name: 'type_table_object_id' }],
};

/** Names are compared with their case, as a server with a case-sensitive collation would. */
export function hasView(release: Release, view: string): boolean {
  return view in systemViews && (release !== AZURE || systemViews[view].azureSqlDatabase);
}

export function hasColumn({ name, year }: Release, view: string, column: string): boolean {
  const listed = systemViews[view]?.columns.find((other) => other.name === column);
  if (!listed) return false;
  if (listed.onlyOn) return listed.onlyOn.includes(name);
  return year >= (listed.minVersion ?? (listed.absentFrom2018Docs ? 2019 : 0));
}
