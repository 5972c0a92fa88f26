import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '@ui/theme/typography';
import { ROOT } from './support/build';
import { startApp } from './support/startApp';

let ran: Awaited<ReturnType<typeof startApp>>;

beforeAll(async () => {
  ran = await startApp('Add connection');
});

it.each(['@react-navigation', 'react-native-reanimated', 'react-native-svg', 'i18next'])(
  'wakes in the background without loading %s',
  (library) => {
    expect(ran.withoutScreen.filter((file) => file.includes(`/${library}/`))).toEqual([]);
  },
);

it('loads no page but the first and the widget’s own root', () => {
  const pages = ran.withFirstScreen.flatMap((file) => file.match(/ui\/pages\/(\w+)/)?.[1] ?? []);

  expect(new Set(pages)).toEqual(new Set(['Connections', 'WidgetSetup']));
});

it.each([
  'sql-driver',
  'ssh-tunnel/transport',
  '@dagrejs',
  '@noble/curves',
  'chardet',
  'fast-xml-parser',
  'fflate',
  'iconv-lite',
  'mdb-reader',
  'react-native-chart-kit',
])('draws the first screen without loading %s', (library) => {
  expect(ran.withFirstScreen.filter((file) => file.includes(`/${library}/`))).toEqual([]);
});

it.each(['calt', 'liga'])('loads a mono font without %s ligatures, which a phone cannot turn off', (feature) => {
  const font = ran.withFirstScreen.find((file) => file.endsWith(`${fonts.mono}.ttf`));

  expect(readFileSync(path.join(ROOT, font)).includes(feature)).toBe(false);
});
