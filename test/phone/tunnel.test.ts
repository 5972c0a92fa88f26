import { describeOnHermes, runOnHermes } from './support/runOnHermes';
import { runSession, SESSIONS } from './vectors/tunnelSession';

describeOnHermes('the tunnel on Hermes', () => {
  let results: Record<string, Awaited<ReturnType<typeof runSession>>>;

  beforeAll(() => {
    results = runOnHermes('tunnel');
  });

  it.each(SESSIONS)('runs a session by $kex and $cipher with the same bytes as on Node', async (session) => {
    const { wire } = await runSession(session);
    expect(results[session.kex]).toEqual({ banners: ['Grüße'], isEchoed: true, wire });
  });
});
