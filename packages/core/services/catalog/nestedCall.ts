import type { SqlParameter } from '@core/ports/sqlClient';
import { formatSqlType } from '@core/ports/sqlType';
import { textParameter } from './parameters';

export interface Statement {
  sql: string;
  parameters: SqlParameter[];
}

/** Runs a statement inside another batch, which is given what to write after EXEC. The server compiles it only then. */
export function nestedCall({ sql, parameters }: Statement, batchWith: (call: string) => string): Statement {
  const direction = ({ output }: SqlParameter) => (output ? ' OUTPUT' : '');
  const declarations = parameters.map((each) => `${each.name} ${formatSqlType(each.type)}${direction(each)}`);
  const all = [
    textParameter('@statement', sql),
    textParameter('@declarations', declarations.join(', ')),
    ...parameters,
  ];
  const passedOn = all.map((each) => `${each.name}${direction(each)}`);
  return { sql: batchWith(`sys.sp_executesql ${passedOn.join(', ')}`), parameters: all };
}
