import { describeBrowsing } from '@test/rows/browsingContract';
import { describeChoices } from '@test/rows/choicesContract';
import { describeEditing } from '@test/rows/editingContract';
import { describeValues } from '@test/rows/valuesContract';
import { itExceptOn } from './support/itExceptOn';
import { setUpScratchTables } from './support/scratchTables';

const tables = setUpScratchTables('Old Sales');

describeBrowsing(tables);
describeChoices(tables);
describeEditing(tables, itExceptOn);
describeValues(tables, itExceptOn);
