import { readBytes } from '@test/network/peers';
import { Msg } from '../wire/messages';
import { SshReader } from '../wire/sshReader';
import { SshWriter } from '../wire/sshWriter';
import { Channel, MAX_DATA_SIZE, WINDOW_SIZE } from './channel';

function channelWithFullWindow() {
  const grants: number[] = [];
  const send = async (adjust: SshWriter) => void grants.push(new SshReader(adjust.parts.at(-1)).uint32());
  const channel = new Channel(send, { id: 0, window: 0, maxDataSize: 1 }, () => {});
  const receive = (length: number) =>
    channel.handle({
      type: Msg.CHANNEL_DATA,
      body: new SshReader(new SshWriter().string(new Uint8Array(length)).finish()),
    });
  for (let received = 0; received < WINDOW_SIZE; received += MAX_DATA_SIZE) receive(MAX_DATA_SIZE);
  return { channel, receive, granted: () => grants.reduce((sum, grant) => sum + grant, 0) };
}

it('gives the server no more room while nothing is read', () => {
  expect(channelWithFullWindow().granted()).toBe(0);
});

it('gives back as much room as has been read', async () => {
  const { channel, granted } = channelWithFullWindow();
  await readBytes(channel, WINDOW_SIZE);
  expect(granted()).toBe(WINDOW_SIZE);
});

it('refuses data beyond the room that it gave', () => {
  expect(() => channelWithFullWindow().receive(1)).toThrow('more data came than there was room for');
});

it('keeps a server’s error output out of the stream', async () => {
  const channel = new Channel(
    async () => {},
    { id: 0, window: 0, maxDataSize: 1 },
    () => {},
  );
  const errorOutput = new SshWriter().uint32(1).text('warning').finish();

  channel.handle({ type: Msg.CHANNEL_EXTENDED_DATA, body: new SshReader(errorOutput) });
  channel.handle({ type: Msg.CHANNEL_EOF });

  expect(await channel.read()).toBeNull();
});
