import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/data/directories';

/** Stops the Expo CLI from contacting its servers or downloading its desktop debugger. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI with dev/ as its project root. */
export function spawnExpo(args: string[], environment: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(PROJECT_DIRECTORY, 'dev'),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
}
