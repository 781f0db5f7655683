import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves a fake on loopback for as long as the test file runs, and gives its address. */
export async function serveOnLoopback(handler) {
  const server = createServer(handler).on('connection', (socket) => socket.unref());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.unref().address().port}`;
}
