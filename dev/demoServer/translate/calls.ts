import { fullName, type Routine } from '../catalog';
import { SqlError, unsupported } from '../errors';
import { AGGREGATES, readAggregate } from './functions/aggregates';
import { readConversion } from './functions/conversions';
import { DATE_FUNCTIONS, DATE_PART_FUNCTIONS, readDatePart } from './functions/dates';
import { FORMAT } from './functions/format';
import { SCALAR_FUNCTIONS, type ScalarFunction } from './functions/scalars';
import { systemFunctions } from './functions/system';
import { emptyScope, type Scope } from './scope';
import { converted, type Typed } from './typed';

/** Translates a call whose name has been read. */
export function readCall(scope: Scope, parts: string[]): Typed {
  if (parts.length > 1) return readScalarRoutine(scope, parts);
  const { cursor, context } = scope;
  const name = parts[0].toUpperCase();
  if (/^(TRY_)?(CAST|CONVERT)$/.test(name)) return cursor.bracketed(() => readConversion(scope, name));
  if (name in AGGREGATES) return readAggregate(scope, name);
  if (name in DATE_PART_FUNCTIONS) {
    return cursor.bracketed(() => {
      const translate = DATE_PART_FUNCTIONS[name](readDatePart(cursor));
      cursor.expect(',');
      return apply(
        name,
        translate,
        cursor.list(() => scope.grammar.readExpression(scope)),
      );
    });
  }
  const functions: Record<string, ScalarFunction> = {
    ...SCALAR_FUNCTIONS,
    ...DATE_FUNCTIONS,
    FORMAT,
    ...systemFunctions(context),
  };
  if (!functions[name]) throw unsupported(`the function ${name}`).at(cursor.peek());
  return apply(name, functions[name], scope.grammar.readArguments(scope));
}

function apply(name: string, translate: ScalarFunction, inputs: Typed[]): Typed {
  if (inputs.length >= translate.length) return translate(...inputs);
  throw new SqlError(174, `The ${name.toLowerCase()} function requires ${translate.length} argument(s).`, 15);
}

/** Reads a function's arguments, and gives the scope in which its body is translated in place of the call. */
export function enterFunction(scope: Scope, routine: Routine): Scope {
  const inputs = scope.grammar.readArguments(scope);
  const name = fullName(routine);
  if (inputs.length > routine.parameters.length) throw tooManyArguments(name);
  if (inputs.length < routine.parameters.length) {
    throw new SqlError(313, `An insufficient number of arguments were supplied for the procedure or function ${name}.`);
  }
  const named = routine.parameters.map(({ name, type }, index) => ({ ...converted(inputs[index], type), name }));
  return { ...emptyScope(scope, routine.body), arguments: named };
}

export function tooManyArguments(routine: string): SqlError {
  return new SqlError(8144, `Procedure or function ${routine} has too many arguments specified.`);
}

function readScalarRoutine(scope: Scope, parts: string[]): Typed {
  const routine = scope.context.session.find(parts);
  if (routine?.kind === 'scalarFunction' && routine.returns) {
    return converted(scope.grammar.readExpression(enterFunction(scope, routine)), routine.returns);
  }
  if (scope.columns.some(({ name }) => name === parts.at(-2))) throw unsupported(`the method ${parts.at(-1)}`);
  throw new SqlError(
    4121,
    `Cannot find either column "${parts[0]}" or the user-defined function or aggregate "${parts.join('.')}", ` +
      'or the name is ambiguous.',
  );
}
