import { FakeSqlClient } from '@test/fakes/FakeSqlClient';
import { serverError } from '@test/fakes/replyEvents';
import { fakeAdmin } from '@test/support/admin/fakeAdmin';
import { killSession } from './killSession';

const loginTime = '2026-03-08 02:30:00.003';

it.each([-2, 0, 1.5, Number.NaN, '61; SHUTDOWN'])('sends nothing for the id %p', async (id) => {
  const { admin, client } = fakeAdmin([]);
  await expect(admin.kill('shop', { id, loginTime })).rejects.toMatchObject({ code: 'invalid' });
  expect(client.requests).toEqual([]);
});

it('names the right that a refused kill takes', async () => {
  const { admin } = fakeAdmin([serverError({ number: 6102 })]);
  await expect(admin.kill('shop', { id: 61, loginTime })).rejects.toMatchObject({
    code: 'forbidden',
    hint: expect.stringContaining('ALTER ANY CONNECTION'),
  });
});

it('says that the outcome is unknown when the link is lost meanwhile', async () => {
  const client = new FakeSqlClient(() => {
    client.loseLink();
    return [];
  });
  client.isOpen = true;
  await expect(killSession(client, { id: 61, loginTime })).rejects.toThrow('may or may not have been killed');
});
