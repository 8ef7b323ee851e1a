import { spawn, spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline';

import { createEmulatorBackend } from './emulatorBackend';
import { PROJECT_ID, TEST_LOGIN } from './settings';

// Always exits with code 0: the app keeps running without the emulators.

function reportUnavailable(cause: string): void {
  console.log(`Sync is unavailable: ${cause}. Everything else in the app works.`);
}

function isInstalled(command: string, versionFlag: string): boolean {
  return spawnSync(command, [versionFlag], { stdio: 'ignore' }).status === 0;
}

async function seedTestLogin(): Promise<void> {
  const { email, password } = TEST_LOGIN;
  await createEmulatorBackend('seed').createAccount(email, password);
  console.log(`Sync is ready. Test login: ${email} / ${password}`);
}

function startEmulators(): void {
  const cliProcess = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore', '--project', PROJECT_ID],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );

  createInterface({ input: cliProcess.stdout }).on('line', (line) => {
    // Ctrl-C reaches the CLI through several parent processes, which it reports as a forced exit.
    if (cliProcess.killed) return;
    console.log(line);
    if (!line.includes('All emulators ready')) return;
    seedTestLogin().catch((error) => console.error('seedTestLogin failed', error));
  });

  // Stays alive until the CLI has stopped the Java process.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => cliProcess.killed || cliProcess.kill(signal));
  }
  cliProcess.on('close', (exitCode) => {
    if (!cliProcess.killed) reportUnavailable(`the emulators exited with code ${exitCode}`);
  });
}

if (!isInstalled('java', '-version')) reportUnavailable('Java is not installed');
else if (!isInstalled('firebase', '--version'))
  reportUnavailable('the Firebase CLI is not installed');
else startEmulators();
