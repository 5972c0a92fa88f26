import type { SqlRequest } from '@core/ports/sqlClient';
import { createServices, type Services } from '@core/services/createServices';
import { FakeSqlClient } from '@test/fakes/FakeSqlClient';
import { saveConnection } from '@test/support/saveConnection';
import { createTestPorts } from '@test/support/testPorts';
import { findProblems } from './findProblems';
import { AZURE, RELEASES, type Release } from './releases';

type Act = (services: Services, connectionId: string) => Promise<unknown>;
type Answer = ConstructorParameters<typeof FakeSqlClient>[0];

/**
 * Runs a service against a fake of each release, and checks the SQL that it sends. The fake's replies are empty, so a
 * service that sends more once it has read one needs an `answer`.
 */
export function itNamesRealColumns(action: string, act: Act, answer?: Answer): void {
  it.each(RELEASES)(`${action} names only columns that $name has`, async (release) => {
    const texts = await sentTexts(release, act, answer);
    expect(texts.join()).toMatch(/\b(sys|msdb)\./);
    expect(texts.flatMap((sql) => findProblems(sql, release))).toEqual([]);
  });
}

async function sentTexts(release: Release, act: Act, answer?: Answer): Promise<string[]> {
  class ClientOfRelease extends FakeSqlClient {
    async connect(options) {
      return { ...(await super.connect(options)), version: release.version };
    }
  }
  const client = new ClientOfRelease(answer);
  const services = createServices(createTestPorts({ createSqlClient: () => client }));
  const { id } = await saveConnection(services);
  await Promise.allSettled([act(services, id)]);
  return client.requests.flatMap((request) => textsOf(request, release));
}

/** Some calls carry statements as values: see versionedCall.ts and admin/calls.ts. */
function textsOf(request: SqlRequest, release: Release): string[] {
  if (typeof request === 'string') return [request];
  const chosenName = release === AZURE ? '@azureSql' : '@sql';
  return request.flatMap((call) => [
    ...('sql' in call ? [call.sql] : []),
    ...call.parameters
      .filter(({ name }) => name === chosenName || name === '@optionalSql')
      .map(({ value }) => String(value)),
  ]);
}
