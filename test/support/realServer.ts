import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTestDatabase } from '@/server/test/support/database';
import { test as base } from './app';

/** The app against the real server, with a PostgreSQL database of the test's own. */
export const test = base.extend({
  // Chromium logs each refusal by the server as an error.
  expectedErrors: /status of 4\d\d/,

  serverSettings: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
  async database({}, run) {
    const database = await createTestDatabase();
    await run(database);
    await database.drop();
  },

  async serverUrl({ database, serverSettings }, run) {
    const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
      env: { ...process.env, ...serverSettings, DATABASE_URL: database.url, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [firstLine] = await once(createInterface(server.stdout), 'line');
    await run(/http\S+/.exec(firstLine)[0]);
    server.kill('SIGKILL');
    await once(server, 'exit');
  },
});
