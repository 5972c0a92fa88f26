import { execFileSync } from 'node:child_process';
import { ROOT } from './build';

const RELEASE = { APP_ENV: 'prod', NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs Expo's command line as a release build would. */
export function expo(args: string[], project = ROOT): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    env: { ...process.env, ...RELEASE, JEST_WORKER_ID: undefined },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
