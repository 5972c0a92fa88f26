import { numbers, serverError } from '@test/fakes/replyEvents';
import { createFakeServer, type Replies } from '@test/support/fakeServer';
import { saveConnection } from '@test/support/saveConnection';
import { planReply } from '@test/support/showplan';
import { createServices } from '../createServices';
import { LIVENESS_QUERY } from '../links/Session';
import { HARMLESS_SELECT, SHOWPLAN_OFF, SHOWPLAN_ON } from './ShowplanMode';

const DELETE = 'DELETE t';

async function openEditor(replies: Replies = {}) {
  const server = createFakeServer({ [HARMLESS_SELECT]: planReply, [DELETE]: planReply, ...replies });
  const services = createServices(server.ports);
  const editor = services.editor.openSession((await saveConnection(services, { database: 'shop' })).id);
  return { editor, ports: server.ports, sent: () => server.sent().filter((sql) => sql !== LIVENESS_QUERY) };
}

it('plans each batch once, between turning SHOWPLAN on and off', async () => {
  const { editor, sent } = await openEditor();
  expect(await editor.plan(`${DELETE}\nGO 5\n${DELETE}`)).toHaveLength(2);
  expect(sent()).toEqual([SHOWPLAN_ON, HARMLESS_SELECT, DELETE, DELETE, SHOWPLAN_OFF]);
});

it('never sends the statement to a server that ignores SHOWPLAN', async () => {
  const { editor, sent } = await openEditor({ [HARMLESS_SELECT]: numbers(1) });
  await expect(editor.plan(DELETE)).rejects.toThrow('does not give estimated plans');
  expect(sent()).toEqual([SHOWPLAN_ON, HARMLESS_SELECT, SHOWPLAN_OFF]);
});

it('still runs queries on a server that refuses SHOWPLAN', async () => {
  const { editor, sent } = await openEditor({ [SHOWPLAN_ON]: [serverError({ text: 'Unknown option' })] });
  await expect(editor.plan(DELETE)).rejects.toThrow('Unknown option');
  await editor.run('PRINT 1');
  expect(sent()).toEqual([SHOWPLAN_ON, 'PRINT 1']);
});

it.each(['set showplan_xml off', 'SET NOCOUNT, /**/ SHOWPLAN_ALL OFF'])(
  'sends nothing of a text with %s',
  async (sql) => {
    const { editor, sent } = await openEditor();
    await expect(editor.plan(`${sql}\nGO\n${DELETE}`)).rejects.toThrow('sets SHOWPLAN itself');
    expect(sent()).toEqual([]);
  },
);

it('turns SHOWPLAN off after an error', async () => {
  const { editor, sent } = await openEditor({ [DELETE]: [serverError()] });
  await editor.plan(DELETE);
  expect(sent().at(-1)).toBe(SHOWPLAN_OFF);
});

it('gives an error with its line, and no plan', async () => {
  const { editor } = await openEditor({ bad: [serverError()] });
  expect(await editor.plan(`${DELETE}\nGO\nbad`)).toBeUndefined();
  expect(editor.state.current().run).toMatchObject({ resultSets: [], messages: [{ kind: 'error', line: 3 }] });
});

it('turns SHOWPLAN off after a cancel', async () => {
  const { editor, sent } = await openEditor({ [DELETE]: () => editor.cancel() });
  await expect(editor.plan(`${DELETE}\nGO\n${DELETE}`)).rejects.toMatchObject({ code: 'cancelled' });
  expect(sent()).toEqual([SHOWPLAN_ON, HARMLESS_SELECT, DELETE, SHOWPLAN_OFF]);
});

it('turns SHOWPLAN off before the next run, if the network was gone at the time', async () => {
  const { editor, ports, sent } = await openEditor({
    [DELETE]: () => {
      ports.networkId.set(null);
      return planReply;
    },
  });
  await editor.plan(DELETE);
  expect(sent()).not.toContain(SHOWPLAN_OFF);
  ports.networkId.set('wifi');
  await editor.run('PRINT 1');
  expect(sent().slice(-2)).toEqual([SHOWPLAN_OFF, 'PRINT 1']);
});

it('returns to its database after a planned USE', async () => {
  const { editor, sent } = await openEditor({
    'USE other': (client) => {
      client.database = 'other';
      return planReply;
    },
  });
  await editor.plan('USE other');
  expect(sent().at(-1)).toBe('USE [shop]');
});
