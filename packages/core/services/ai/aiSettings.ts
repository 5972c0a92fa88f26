import { z } from 'zod';
import { digestOf } from '../storage/digestOf';

export const AI_PROVIDERS = ['none', 'hosted', 'selfHosted'] as const;
export const HOSTED_MODEL = 'gpt-5-mini';

const HOSTED_URL = 'https://api.openai.com/v1/chat/completions';
const CHAT_PATH = '/chat/completions';

export const aiSettingsSchema = z.object({
  id: z.literal('app'),
  provider: z.enum(AI_PROVIDERS),
  serverUrl: z.string(),
  model: z.string(),
  /** Names the keychain item, if there is one. */
  keyRef: z.string().optional(),
});

export type AiSettings = z.infer<typeof aiSettingsSchema>;

export const AI_OFF: AiSettings = { id: 'app', provider: 'none', serverUrl: '', model: '' };

export const aiFormSchema = z
  .object({
    provider: z.enum(AI_PROVIDERS),
    serverUrl: z.string().trim(),
    model: z.string().trim(),
    /** Empty keeps the key that is saved for this address. */
    key: z
      .string()
      .trim()
      .regex(/^[!-~]*$/, 'A key has no spaces or accented letters. Paste it again.'),
  })
  .refine((form) => form.provider === 'none' || addressOf(form) !== undefined, {
    path: ['serverUrl'],
    error: 'Enter an address that starts with http:// or https://, with no password or “?” in it.',
  })
  .refine((form) => form.provider === 'none' || form.model !== '', {
    path: ['model'],
    error: 'Enter the model’s name.',
  });

export type AiForm = z.infer<typeof aiFormSchema>;

type Destination = Pick<AiSettings, 'provider' | 'serverUrl'>;

/** Where requests go. People enter their server's root, its API's base or the whole address. */
export function addressOf({ provider, serverUrl }: Destination): string | undefined {
  if (provider === 'hosted') return HOSTED_URL;
  if (provider === 'none' || !z.url({ protocol: /^https?$/ }).safeParse(serverUrl).success) return undefined;
  const { origin, pathname, username, password, search } = new URL(serverUrl.trim());
  if (username || password || search) return undefined;
  const path = pathname.replace(/\/+$/, '') || '/v1';
  return origin + (path.endsWith(CHAT_PATH) ? path : path + CHAT_PATH);
}

/** A key is filed under the address that it was entered for, so no other address can find it. */
export function keyRefOf(destination: Destination): string | undefined {
  const address = addressOf(destination);
  return address && digestOf(address);
}

export function hasKeyFor(destination: Destination, { keyRef }: AiSettings): boolean {
  return keyRef !== undefined && keyRef === keyRefOf(destination);
}

/** What the user must still give before the assistant can be asked. */
export function missingFrom(settings: AiSettings): 'provider' | 'key' | undefined {
  if (!addressOf(settings)) return 'provider';
  return settings.provider === 'hosted' && !hasKeyFor(settings, settings) ? 'key' : undefined;
}
