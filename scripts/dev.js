// Starts the development server and Expo, and stops both when either exits.
// The API listens on the port below Expo's, so that the app derives its address from Expo's.
import { spawn } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import qrcode from 'qrcode-terminal';
import testLogins from '../backend/dev/test-logins.json';
import { loadDemoAccount } from '../dev/demo/loadDemoAccount';
import { buildDevServer, startDevServer } from './devServer';

const expoArguments = process.argv.slice(2);
const expoPort = Number(process.env.EXPO_PORT ?? 8081);
const apiPort = expoPort - 1;
const dataDirectory = path.resolve(process.env.DATA_DIRECTORY ?? '.data');
const lanAddress = expoArguments.includes('--localhost') ? undefined : findLanAddress();

function findLanAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function startExpo() {
  const cliArguments = [require.resolve('expo/bin/cli'), 'start', '--port', expoPort, ...expoArguments];
  // These three variables keep Expo from contacting any other host.
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(process.execPath, cliArguments, { cwd: 'dev', env, stdio: ['ignore', 'inherit', 'inherit'] });
}

function printInstructions() {
  console.log(`\nBrowser preview:  http://localhost:${expoPort}`);
  if (lanAddress) {
    console.log(`Phone on this network:  open exp://${lanAddress}:${expoPort} in Expo Go, or scan`);
    qrcode.generate(`exp://${lanAddress}:${expoPort}`, { small: true });
  }
  console.log(`Test logins, with code ${testLogins.code}:`);
  console.log(`  ${testLogins.newAccountEmail}  a new account`);
  console.log(`  ${testLogins.demoAccountEmail}  eight weeks of history`);
  console.log('Codes for other addresses print here. Ctrl-C stops both servers.\n');
}

async function startDevelopment() {
  const databasePath = path.join(dataDirectory, 'evenkeel.db');
  const isNewDatabase = !fs.existsSync(databasePath);
  fs.mkdirSync(dataDirectory, { recursive: true });
  buildDevServer();
  const server = await startDevServer({
    host: lanAddress ? '0.0.0.0' : '127.0.0.1',
    port: apiPort,
    environment: {
      DATABASE_PATH: databasePath,
      PUBLIC_URL: `http://${lanAddress ?? '127.0.0.1'}:${apiPort}`,
    },
    stdout: 'inherit',
  });
  process.on('exit', () => server.child.kill());
  if (isNewDatabase) await loadDemoAccount(server.url);

  const expo = startExpo();
  process.on('exit', () => expo.kill());
  for (const child of [server.child, expo]) child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  printInstructions();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));
startDevelopment().catch((error) => {
  console.error(error);
  process.exit(1);
});
