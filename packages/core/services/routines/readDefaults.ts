import { type Token, tokenize } from '@core/tsql/tokenize';

const AFTER_PARAMETERS = ['AS', 'WITH', 'FOR'];

/**
 * Each parameter's default as a CREATE statement writes it, by the parameter's name.
 * `sys.parameters` knows the defaults of CLR routines only.
 */
export function readDefaults(definition: string): Map<string, string> {
  const header = headerOf(definition);
  const defaults = new Map<string, string>();
  let name = '';
  for (const [at, token] of header.entries()) {
    if (token.kind === 'variable') name = token.text;
    if (token.text !== '=') continue;
    // A default is one constant, after any sign or currency symbol.
    const constant = header.slice(at + 1, at + 4).find(({ kind }) => kind !== 'symbol');
    if (constant) defaults.set(name, definition.slice(header[at + 1].start, constant.end));
  }
  return defaults;
}

function headerOf(definition: string): Token[] {
  const tokens = tokenize(definition).filter(({ kind }) => kind !== 'comment');
  const end = tokens.findIndex(({ text }, at) => {
    const before = tokens[at - 1];
    // AS may stand between a parameter and its type, and RETURNS is not reserved, so it can be a name.
    if (text.toUpperCase() === 'RETURNS') return before?.text === ')';
    return AFTER_PARAMETERS.includes(text.toUpperCase()) && before?.kind !== 'variable';
  });
  return tokens.slice(0, end);
}
