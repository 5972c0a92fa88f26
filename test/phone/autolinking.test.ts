import { readFileSync } from 'node:fs';
import path from 'node:path';
import { autolinking } from './support/libraries';

function linkedModules(platform: 'apple' | 'android') {
  const { modules } = autolinking('resolve', platform);
  return Object.fromEntries(modules.map((linked) => [linked.packageName, linked]));
}

const apple = linkedModules('apple');
const android = linkedModules('android');

const LOCAL_MODULES = ['device-net', 'secure-chip'];

it.each(LOCAL_MODULES)('links %s’s Swift class', (local) => {
  const { pods, modules } = apple[local];
  const name = modules[0].class;

  expect(readFileSync(path.join(pods[0].podspecDir, `${name}.swift`), 'utf8')).toContain(`class ${name}: Module`);
});

it.each(LOCAL_MODULES)('links %s’s Kotlin class', (local) => {
  const [{ sourceDir, modules }] = android[local].projects;
  const parts = modules[0].classifier.split('.');
  const source = readFileSync(`${path.join(sourceDir, 'src/main/java', ...parts)}.kt`, 'utf8');

  expect(source).toContain(`class ${parts.at(-1)} : Module()`);
});

it('starts plain-punctuation with the app on iOS', () => {
  const { pods, appDelegateSubscribers } = apple['plain-punctuation'];
  const [name] = appDelegateSubscribers;
  const source = readFileSync(path.join(pods[0].podspecDir, `${name}.swift`), 'utf8');

  expect(source).toContain(`class ${name}: ExpoAppDelegateSubscriber`);
});
