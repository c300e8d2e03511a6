import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import nodePath from 'node:path';
import { parseArgs } from 'node:util';

import { format } from 'date-fns/format';

import { cloneSamplePhone } from './host/open-phone';
import { startPhoneServer } from './host/phone-server';
import { createSamplePhone } from './sample-phone/create-sample-phone';
import { createSimulatedPhone, type SimulatedPhoneOptions } from './stand-ins/simulated-phone';

const PHONES_DIRECTORY = nodePath.join(__dirname, '.phone');

/** Returns the directory of today's sample files, which it creates on the first run of each day. */
async function prepareSampleFiles(): Promise<string> {
  const sampleDirectory = nodePath.join(PHONES_DIRECTORY, `sample-${format(new Date(), 'yyyy-MM-dd')}`);
  if (fs.existsSync(sampleDirectory)) return sampleDirectory;
  console.log('Creating the sample phone…');
  fs.mkdirSync(PHONES_DIRECTORY, { recursive: true });
  for (const name of fs.readdirSync(PHONES_DIRECTORY).filter((other) => /^(sample|scenario)-/.test(other))) {
    fs.rmSync(nodePath.join(PHONES_DIRECTORY, name), { recursive: true });
  }
  await createSamplePhone(`${sampleDirectory}.partial`, new Date());
  fs.renameSync(`${sampleDirectory}.partial`, sampleDirectory);
  return sampleDirectory;
}

function getCustomPhone(storageDirectory: string): SimulatedPhoneOptions {
  if (!fs.statSync(storageDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--storage must be an existing directory, got "${storageDirectory}"`);
  }
  const internalDirectory = fs.realpathSync(storageDirectory);
  const phoneId = createHash('sha256').update(internalDirectory).digest('hex').slice(0, 12);
  return { internalDirectory, stateDirectory: nodePath.join(PHONES_DIRECTORY, `storage-${phoneId}`) };
}

async function startPreview(): Promise<void> {
  const { values } = parseArgs({ options: { storage: { type: 'string' }, port: { type: 'string', default: '8081' } } });
  const customPhone = values.storage ? getCustomPhone(values.storage) : undefined;
  const sampleDirectory = await prepareSampleFiles();
  const defaultPhone = customPhone ?? cloneSamplePhone(sampleDirectory, nodePath.join(PHONES_DIRECTORY, 'default'));
  const previewOrigin = `http://localhost:${values.port}`;
  const phoneServer = await startPhoneServer({
    previewOrigin,
    sampleDirectory,
    openDefaultPhone: (getHostFileUrl) => createSimulatedPhone({ ...defaultPhone, getHostFileUrl }),
  });

  const expoArguments = ['start', __dirname, '--web', '--localhost', '--port', values.port];
  const bundler = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_PHONE_PORT: String(phoneServer.port),
    },
  });
  bundler.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => bundler.kill(signal));
  console.log(`Almari preview: ${previewOrigin}`);
}

startPreview().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
