import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `listener` on a free loopback port. */
export async function startLoopbackServer(listener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
