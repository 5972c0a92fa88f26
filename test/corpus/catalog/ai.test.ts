import { LIST_OBJECTS } from '@core/services/catalog/listObjects';
import { itNamesRealColumns } from './itNamesRealColumns';

const oneTable = [
  { kind: 'columns', columns: ['schema_name', 'name', 'type'].map((name) => ({ name, type: { name: 'nvarchar' } })) },
  { kind: 'rows', rows: [['dbo', 'Orders', 'U']] },
];

itNamesRealColumns(
  'reading names for the assistant',
  async ({ ai }, id) => {
    await ai.save({ provider: 'selfHosted', serverUrl: 'http://models.test', model: 'small', key: '' });
    await ai.suggest('orders', id);
  },
  (request) => (request === LIST_OBJECTS ? oneTable : []),
);
