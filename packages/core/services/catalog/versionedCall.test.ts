import { nameParameter } from './parameters';
import { callByVersion, SINCE_2016 } from './versionedCall';

const texts = { range: SINCE_2016, newer: 'newer', older: 'older' };
const callFor = (version: string) =>
  callByVersion({ product: 'Microsoft SQL Server', version, sessionId: 51 }, texts, [nameParameter('@name', 'Orders')]);

it.each([
  ['11.0.7001', 'older'],
  ['13.0.1601', 'newer'],
  ['17.0.1000', 'newer'],
])('sends version %s the %s text', (version, sql) => {
  expect(callFor(version)).toMatchObject({ sql });
});

it('leaves the choice to a server of version 12, which may be Azure', () => {
  expect(callFor('12.0.2000').parameters).toMatchObject([
    { name: '@sql', value: 'older' },
    { name: '@azureSql', value: 'newer' },
    { name: '@name', value: 'Orders' },
  ]);
});
