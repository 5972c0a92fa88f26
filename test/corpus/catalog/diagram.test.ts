import { itNamesRealColumns } from './itNamesRealColumns';

itNamesRealColumns('loading the ER diagram', ({ diagrams }, id) =>
  diagrams.load(id, [{ schema: 'dbo', name: 'Orders' }]),
);
