import { Deferred } from '@core/ports/deferred';
import { MAX_WAITING, Outbox } from './outbox';

/** An outbox whose first write, of the byte 1, goes on until it is released. */
async function busyOutbox() {
  const release = new Deferred();
  const writes: number[][] = [];
  const outbox = new Outbox({ write: (bytes) => release.promise.then(() => void writes.push([...bytes])) });
  await outbox.send([Uint8Array.of(1)]);
  return { outbox, writes, release: release.resolve };
}

it('joins what is sent during a write into the next, and leaves that write’s bytes alone', async () => {
  const { outbox, writes, release } = await busyOutbox();

  await outbox.send([Uint8Array.of(2)]);
  await outbox.send([Uint8Array.of(3), Uint8Array.of(4)]);
  release();
  await outbox.written;

  expect(writes).toEqual([[1], [2, 3, 4]]);
});

it('holds a sender up once too much is waiting', async () => {
  const { outbox, writes, release } = await busyOutbox();
  setImmediate(release);

  await outbox.send([new Uint8Array(MAX_WAITING + 1)]);

  expect(writes).toHaveLength(2);
});
