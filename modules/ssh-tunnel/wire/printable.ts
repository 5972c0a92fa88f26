const ESCAPE = '\u001b';
const TERMINAL_CODES = new RegExp(`${ESCAPE}\\[[0-9;?]*[A-Za-z]`, 'g');
/** Everything but tab, line feed and what prints. */
const CONTROL_CHARACTERS = /[^\t\n -~\u00a0-\uffff]/g;

/** A server writes for a terminal, and may send colours and other control codes (RFC 4251 section 9.2). */
export function printable(text: string): string {
  return text.replace(TERMINAL_CODES, '').replace(CONTROL_CHARACTERS, '');
}
