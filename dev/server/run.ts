import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onShutdown, runCommand } from '@/server/command';
import { DEV_ROUTES } from '../backend/devRoutes';
import { TEST_LOGINS, TEST_PASSWORD, TEST_PROMO_CODES } from '../backend/seeds';
import { startDevServer } from './start';

runCommand(async () => {
  const server = process.env.DATABASE_URL ? await startDevServer(process.env) : undefined;
  console.log(
    server
      ? `Using the server at ${server.url}. Its mail is at ${server.url}${DEV_ROUTES.mail}`
      : 'Using the in-memory backend. Set DATABASE_URL to start the real server too.'
  );
  console.log(`Test logins: ${TEST_LOGINS.free.email} and ${TEST_LOGINS.pro.email}, password ${TEST_PASSWORD}`);
  console.log(`Promo code: ${TEST_PROMO_CODES.valid}`);

  const command = [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--offline', ...process.argv.slice(2)];
  const expo = spawn(process.execPath, command, {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_URL: server?.url ?? '' },
    stdio: 'inherit',
  });
  onShutdown(() => expo.kill('SIGINT'));

  const [exitCode] = await once(expo, 'exit');
  await server?.stop();
  process.exitCode = exitCode ?? 0;
});
