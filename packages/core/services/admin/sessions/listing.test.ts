import { fakeAdmin, refusal, resultSets } from '@test/support/admin/fakeAdmin';
import { MONITOR_ID, sessionRow, sessionsReply, waitRow } from '@test/support/admin/sessionRows';
import { range } from 'd3-array';
import { MAX_SQL_LENGTH } from './statements';

const sessionRows = (...ids) => ids.map((id) => sessionRow(id));
const list = (activity, options?) => fakeAdmin(sessionsReply(activity), options).admin.listSessions('shop');

/** Each blocking session as a dot for each level of depth, its id and its role. */
async function chainsOf(activity) {
  const { blocking } = await list({ sessions: sessionRows(61, 62, 63, 64, 65), ...activity });
  return blocking.map(({ session, depth, role = '' }) => `${'.'.repeat(depth)}${session.id} ${role}`.trim());
}

describe('blocking', () => {
  it('is headed by a session that sleeps in an open transaction', async () => {
    const { blocking } = await list({
      sessions: sessionRows(55, 61, 62, 63),
      requests: [waitRow(62, 61), waitRow(63, 62)],
      transactions: [{ session_id: 61, age_seconds: 2520 }],
    });
    expect(blocking).toMatchObject([
      { role: 'head', depth: 0, session: { id: 61, status: 'sleeping', transactionSeconds: 2520 } },
      { role: undefined, depth: 1, session: { id: 62, status: 'suspended', blockedBy: [61] } },
      { role: undefined, depth: 2, session: { id: 63, status: 'suspended', blockedBy: [62] } },
    ]);
  });

  it.each([
    ['puts each waiter right below its blocker', '62>61 63>61 64>62', ['61 head', '.62', '..64', '.63']],
    ['puts the longest chain first', '62>61 63>65 64>65', ['65 head', '.63', '.64', '61 head', '.62']],
    ['has no head in a cycle', '61>62 62>61', ['61 cycle', '.62 cycle']],
    ['keeps a waiter on a cycle out of it', '61>63 62>63 63>62', ['63 cycle', '.61', '.62 cycle']],
    ['has no head when an orphaned transaction holds the lock', '61>-2 62>61', ['61', '.62']],
    ['shows a wait for a deferred recovery', '61>-3', ['61']],
    ['leaves out a latch without a known owner', '61>-4 62>-5', []],
    ['is headed by a blocker that only waits for a latch', '61>-5 62>61', ['61 head', '.62']],
    ['has no head when the blocker is out of sight', '61>99 62>61', ['61', '.62']],
    ['leaves out a session that waits for itself', '61>61', []],
    ['lists a MARS session once, and marks both its blockers', '63>61 63>62', ['61 head', '.63', '62 head']],
  ])('%s', async (_, waiterOnBlocker, expected) => {
    const pairs = waiterOnBlocker.split(' ').map((pair) => pair.split('>').map(Number));
    expect(await chainsOf({ requests: pairs.map(([id, blocker]) => waitRow(id, blocker)) })).toEqual(expected);
  });

  it('holds a queue that is 20,000 deep', async () => {
    const ids = range(100, 20_100);
    const requests = ids.slice(1).map((id) => waitRow(id, id - 1));
    const { blocking } = await list({ sessions: ids.map((id) => sessionRow(id)), requests });
    expect(blocking.at(-1)).toMatchObject({ depth: 19_999 });
  });

  it('is the only place for a system session', async () => {
    const sessions = [sessionRow(7, { is_user_process: 0 }), sessionRow(8, { is_user_process: 0 }), sessionRow(61)];
    expect(await list({ sessions, requests: [waitRow(61, 8)] })).toMatchObject({
      blocking: [{ session: { id: 8, isSystem: true } }, { session: { id: 61 } }],
      others: [],
    });
  });
});

describe('a parallel request', () => {
  const parallel = { requests: [waitRow(62, 0, { wait_type: 'CXPACKET' })], tasks: [waitRow(62, 61), waitRow(62, 61)] };

  it('is blocked by what its workers wait for', async () => {
    expect(await chainsOf(parallel)).toEqual(['61 head', '.62']);
  });

  it('lists the wait that its workers share once', async () => {
    const { blocking } = await list({ sessions: sessionRows(61, 62), ...parallel });
    expect(blocking[1].session.waits).toMatchObject([{ type: 'CXPACKET' }, { type: 'LCK_M_U', blocker: 61 }]);
  });
});

it('adds up the commands and the CPU of a session’s MARS requests', async () => {
  const requests = [waitRow(61, 0), waitRow(61, 0, { command: 'SELECT' })];
  const { others } = await list({ sessions: sessionRows(61), requests });
  expect(others).toMatchObject([{ status: 'suspended', command: 'UPDATE, SELECT', cpuMilliseconds: 140 }]);
});

it('lists busy sessions before sleeping ones', async () => {
  const { others } = await list({ sessions: sessionRows(61, 62, 63), requests: [waitRow(62, 0)] });
  expect(others.map(({ id }) => id)).toEqual([62, 61, 63]);
});

it.each([
  ['one that this phone opened', 52, 'Culvert', true],
  ['another phone’s', 53, 'Culvert', false],
  ['another program’s, under an id that was ours', 52, 'Checkout', false],
])('knows whether a session is its own: %s', async (_, id, program_name, isOwn) => {
  const { others } = await list({ sessions: [sessionRow(id, { program_name })] }, { ownIds: [52] });
  expect(others).toMatchObject([{ isOwn }]);
});

it.each([
  ['noViewServerState', '11.0.7001', false, [MONITOR_ID]],
  ['noViewServerPerformanceState', '16.0.1000', false, [MONITOR_ID]],
  ['noViewDatabaseState', '12.0.2000', true, [MONITOR_ID]],
  ['noSessionDetailsOnAzure', '12.0.2000', true, [MONITOR_ID, 61]],
  ['noSessionDetails', '16.0.1000', false, [MONITOR_ID, 61]],
])('explains a refusal as %s, and lists what it can', async (gap, version, isAzure, ids) => {
  // The refused statement sends its columns, and then fails.
  const brokenOff = sessionsReply({ sessions: sessionRows(...ids), isAzure }).slice(0, -3);
  const { admin } = fakeAdmin([...brokenOff, refusal('No permission.')], { version });
  expect(await admin.listSessions('shop')).toMatchObject({ gap, others: ids.map((id) => ({ id })) });
});

it.each([
  [MAX_SQL_LENGTH, false],
  [MAX_SQL_LENGTH + 1, true],
])('says whether a last SQL of %i characters is cut', async (length, isCut) => {
  const { admin } = fakeAdmin(resultSets([{ sql_text: 'x'.repeat(length) }]));
  expect(await admin.lastSql('shop', { id: 61, loginTime: '' })).toEqual({ sql: 'x'.repeat(MAX_SQL_LENGTH), isCut });
});
