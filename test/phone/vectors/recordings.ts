import '../support/hermesGlobals';

import { report } from '../support/report';
import { replayRecording } from './replayRecording';

const recordings = require.context('../../recordings', false, /type-.*\.json$/);

report(async () => {
  const replays = {};
  for (const file of recordings.keys()) replays[file] = await replayRecording(recordings(file));
  return replays;
});
