import { pbkdf } from 'bcrypt-pbkdf';
import { withBcrypt } from './bcrypt';

const passphrase = Uint8Array.of(1, 2, 3);
const salt = Uint8Array.of(4, 5, 6, 7);

it.each([
  [1, 28],
  [2, 32],
  [3, 48],
  [2, 64],
])('derives what the library’s own loop does in %i rounds for %i bytes', async (rounds, length) => {
  const expected = new Uint8Array(length);
  pbkdf(passphrase, passphrase.length, salt, salt.length, expected, length, rounds);
  expect(await withBcrypt({ salt, rounds })({ passphrase }, length)).toEqual(expected);
});

it('reports its progress round by round', async () => {
  const onProgress = jest.fn();
  await withBcrypt({ salt, rounds: 2 })({ passphrase, onProgress }, 48);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

it('lets a tap on Cancel through between two rounds', async () => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction > 0 && setTimeout(() => controller.abort());
  const deriving = withBcrypt({ salt, rounds: 100 })({ passphrase, onProgress, signal: controller.signal }, 48);
  await expect(deriving).rejects.toMatchObject({ code: 'cancelled' });
});
