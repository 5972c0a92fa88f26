import { itNamesRealColumns } from './itNamesRealColumns';

itNamesRealColumns('describing a routine', ({ routines }, id) => routines.describe(id, { schema: 'dbo', name: 'Pay' }));
