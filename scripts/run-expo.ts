import { spawn } from 'node:child_process';

/** Without these, the Expo CLI contacts Expo's servers, advertises over mDNS and probes the LAN. */
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, ...OFFLINE_ENVIRONMENT, EXPO_NO_TYPESCRIPT_SETUP: '1' },
});
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
