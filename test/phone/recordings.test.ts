import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describeOnHermes, runOnHermes } from './support/runOnHermes';
import { replayRecording } from './vectors/replayRecording';

const files = readdirSync(path.join(__dirname, '../recordings')).filter((file) => file.startsWith('type-'));

describeOnHermes('the driver on Hermes', () => {
  let replays: Record<string, Awaited<ReturnType<typeof replayRecording>>>;

  beforeAll(() => {
    replays = runOnHermes('recordings');
  });

  describe.each(files)('with %s', (file) => {
    const recording = require(`../recordings/${file}`);

    it('reads the recorded values', () => {
      expect(replays[`./${file}`].rows).toEqual(recording.expected.events[0].rows);
    });

    it('sends those values as it does on Node', async () => {
      expect(replays[`./${file}`].sentBack).toBe((await replayRecording(recording)).sentBack);
    });
  });
});
