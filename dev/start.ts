// `npm run dev`: the server, Metro for phones, and Metro for the browser preview.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const PYTHON = '.venv/bin/python';
const PREVIEW_PORT = 8082;

if (!existsSync(`server/${PYTHON}`)) {
  console.error('server/.venv is missing. Install the server’s packages first (see README.md).');
  process.exit(1);
}

const [mode, ...serverArguments] = process.argv.slice(2);
const usesStub = mode === 'stub';
if (!usesStub) {
  // Before Metro fills the terminal, so that a database error is the only line printed.
  const { status } = spawnSync(PYTHON, ['-m', 'dev.server', 'prepare', ...serverArguments], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

// Offline mode skips Expo's account and version checks, so that no network is needed.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const { result } = concurrently(
  [
    {
      command: usesStub
        ? `${PYTHON} -m dev.stub_api ${serverArguments.join(' ')}`
        : `${PYTHON} -m dev.server develop`,
      cwd: 'server',
    },
    {
      // With no terminal attached, this process leaves the keyboard and the QR code to the next.
      command: `expo start --web --port ${PREVIEW_PORT} </dev/null >/dev/null`,
      cwd: 'dev/preview',
      env: { ...env, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    },
    { command: 'expo start --dev-client', env },
  ],
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
result.catch(() => process.exit(1));
