import { readView } from '@core/services/catalog/readView';
import { itNamesRealColumns } from './itNamesRealColumns';
import { systemViews } from './releases';

const orders = { schema: 'dbo', name: 'Orders' };

itNamesRealColumns('listing the objects', ({ catalog }, id) => catalog.listObjects(id));
itNamesRealColumns('describing a table', ({ catalog }, id) => catalog.describe(id, orders));
itNamesRealColumns('dropping a column', ({ structure }, id) => structure.dropColumn(id, orders, 'Total'));

it('reads only columns that the browse metadata has', () => {
  const { columns } = systemViews['sys.dm_exec_describe_first_result_set'];
  const browseMetadata = { columns, rows: [columns.map(() => null)], truncated: false };
  expect(readView([], browseMetadata)).toMatchObject({ readOnly: 'viewWithoutBaseTable' });
});
