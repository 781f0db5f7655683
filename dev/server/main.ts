import { onShutdown, runCommand } from '@/server/command';
import { startDevServer } from './start';

runCommand(async () => {
  const server = await startDevServer(process.env);
  onShutdown(server.stop);
  console.log(`The dev server is at ${server.url}`);
});
