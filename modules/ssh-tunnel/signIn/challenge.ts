import type { Challenge } from '@core/ports/tunnelClient';
import { printable } from '../wire/printable';
import { MalformedError, type SshReader } from '../wire/sshReader';

/** As in OpenSSH's server. */
const MAX_PROMPTS = 100;

/** RFC 4256 section 3.2. */
export function readChallenge(body: SshReader): Challenge {
  const name = printable(body.text());
  const instruction = printable(body.text());
  body.string(); // the language
  const length = body.uint32();
  if (length > MAX_PROMPTS) throw new MalformedError(`it asked more than ${MAX_PROMPTS} questions at once`);
  const prompts = Array.from({ length }, () => ({ text: printable(body.text()), echo: body.boolean() }));
  return { name, instruction, prompts };
}

// Only wordings known to mean the account's password get the saved one. Any other prompt goes to the user.
const PLAIN_LABELS = [
  /^(please )?(enter )?(your )?((account|active directory|ad|domain|kerberos|ldap|login|ssh|unix|user) )?password$/,
  /^(first factor|passwort|kennwort|mot de passe|contraseña|senha|wachtwoord|пароль|パスワード|密码)$/,
];
const LABELS_WITH_USER = [/^(?:enter )?password for (?:user )?(\S+)$/, /^(\S+)'s password$/];
/** Words around a prompt which show that its "Password:" means something else. */
const ANOTHER_SECRET =
  /one[- ]?time|\b[th]?otp\b|s\/key|token|passcode|\bcode\b|second factor|expired|new password|chang(e|ing)\b/i;

function isPasswordLabel(label: string, user: string): boolean {
  if (PLAIN_LABELS.some((pattern) => pattern.test(label))) return true;
  const named = LABELS_WITH_USER.map((pattern) => pattern.exec(label)?.[1]);
  return named.some((name) => name === user || name?.startsWith(`${user}@`));
}

/** The position of the prompt that asks for the account's present password, or -1. */
export function findPasswordPrompt({ name, instruction, prompts }: Challenge, user: string): number {
  return prompts.findIndex(({ text, echo }) => {
    if (echo || ANOTHER_SECRET.test(`${name} ${instruction}`)) return false;
    // OpenSSH puts PAM's notices on the lines before the label.
    const lines = text.trim().toLowerCase().split('\n');
    const label = lines[lines.length - 1].replace(/[:：]$/, '').trim();
    return !ANOTHER_SECRET.test(lines.slice(0, -1).join(' ')) && isPasswordLabel(label, user.toLowerCase());
  });
}
