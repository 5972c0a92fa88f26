import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './support/build';

function linkedModules(platform: 'apple' | 'android') {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT, encoding: 'utf8' }));
  return Object.fromEntries(modules.map((linked) => [linked.packageName, linked]));
}

const apple = linkedModules('apple');
const android = linkedModules('android');

it('links device-net’s Swift class', () => {
  const { pods, modules } = apple['device-net'];
  const name = modules[0].class;

  expect(readFileSync(path.join(pods[0].podspecDir, `${name}.swift`), 'utf8')).toContain(`class ${name}: Module`);
});

it('links device-net’s Kotlin class', () => {
  const [{ sourceDir, modules }] = android['device-net'].projects;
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
