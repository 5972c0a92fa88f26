import { SqlError, unsupported } from '../errors';
import type { Request } from '../request';
import { evaluate, readArguments, readExpression } from '../translate/expression';
import type { Scope } from '../translate/scope';
import { converted } from '../translate/typed';
import { isText, NVARCHAR } from '../values/types';
import { HIGHEST_INFO_SEVERITY } from '../wire/reply';

const AD_HOC_ERROR = 50000;

export function print({ reply, procedure }: Request, scope: Scope): void {
  const [{ line }] = scope.cursor.tokens;
  const text = evaluate(scope, converted(readExpression(scope), NVARCHAR));
  scope.cursor.expectEnd();
  reply.message({ number: 0, severity: 0, message: String(text ?? ''), line, procedure });
}

/** Outside TRY it ends nothing, even with XACT_ABORT on. */
export function raiseError({ reply, procedure, isTrying }: Request, scope: Scope): void {
  const { cursor } = scope;
  const inputs = readArguments(scope);
  if (inputs.length < 3) throw cursor.error();
  if (!isText(inputs[0].type)) throw unsupported('RAISERROR with a message number');
  const options = cursor.accept('WITH') ? cursor.list(() => cursor.next().key) : [];
  cursor.expectEnd();

  const [format, level, , ...values] = inputs.map((input) => evaluate(scope, input));
  const message = String(format).replace(/%(%|I64d|[disu])/g, (field) =>
    field === '%%' ? '%' : String(values.shift() ?? '(null)'),
  );
  const severity = Number(level) === HIGHEST_INFO_SEVERITY ? 0 : Number(level);
  if (isTrying && severity > HIGHEST_INFO_SEVERITY) throw new SqlError(AD_HOC_ERROR, message, severity);
  reply.message({ number: AD_HOC_ERROR, severity, message, line: cursor.tokens[0].line, procedure });
  if (options.includes('NOWAIT')) reply.flush();
}

export function throwError({ caught }: Request, scope: Scope): never {
  const { cursor } = scope;
  const [number, message] =
    cursor.atEnd && caught
      ? [caught.number, caught.message]
      : cursor.list(() => evaluate(scope, readExpression(scope)));
  cursor.expectEnd();
  const error = new SqlError(Number(number), String(message));
  error.endsBatch = true;
  throw error;
}
