// `npm run dev`. Its arguments go to `expo start`; --localhost also keeps the API off the network.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';

import concurrently from 'concurrently';

import {
  createEnvironment,
  DEV_DIRECTORY,
  PYTHON_PATH,
  readSettings,
  SERVER_DIRECTORY,
} from './settings';

const settings = readSettings();
const environment = createEnvironment(settings);
const expoArguments = process.argv.slice(2);
const apiHost = expoArguments.includes('--localhost') ? '127.0.0.1' : '0.0.0.0';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function checkServerEnvironment(): void {
  if (fs.existsSync(path.join(SERVER_DIRECTORY, path.dirname(PYTHON_PATH), 'uvicorn'))) return;
  exitWithError(
    "The server's packages are missing. Run: python3 -m venv server/.venv && " +
      'server/.venv/bin/pip install -r server/requirements-dev.txt'
  );
}

function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = net.connect(port, 'localhost');
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.end();
      resolve(true);
    });
  });
}

async function checkPorts(): Promise<void> {
  for (const name of ['API_PORT', 'EXPO_PORT', 'SMTP_PORT'] as const) {
    const port = Number(settings[name]);
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
      exitWithError(`${name} is "${settings[name]}". Set it to a number from 1 to 65535.`);
    }
    if (await isPortInUse(port)) {
      exitWithError(`Port ${port} is in use. Stop its process, or set ${name} to another port.`);
    }
  }
}

/** Runs a server module, and exits if it fails; the module prints the reason. */
function runPythonModule(...moduleArguments: string[]): void {
  const { status } = spawnSync(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

async function startProcesses(): Promise<void> {
  console.log(`API: http://localhost:${settings.API_PORT}. Sign-in codes are printed below.`);
  const commands = [
    { cwd: DEV_DIRECTORY, command: 'tsx scripts/smtpSink.ts' },
    {
      cwd: SERVER_DIRECTORY,
      // Request logs would scroll the QR code away, and they contain search terms.
      command:
        `${PYTHON_PATH} -m uvicorn dev.main:app --host ${apiHost} --port ${settings.API_PORT} ` +
        '--reload --reload-dir dulang --reload-dir dev --log-level warning',
    },
    {
      cwd: DEV_DIRECTORY,
      command: `expo start --go --port ${settings.EXPO_PORT} ${expoArguments.join(' ')}`,
    },
  ];
  const { result } = concurrently(
    commands.map((command) => ({ ...command, env: environment })),
    // Expo draws its QR code only on a terminal, which `raw` passes through.
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' }
  );
  await result.catch(() => process.exit(1));
}

async function startDevelopment(): Promise<void> {
  checkServerEnvironment();
  await checkPorts();
  runPythonModule('dev.database', 'create');
  runPythonModule('dev.seed');
  await startProcesses();
}

void startDevelopment();
