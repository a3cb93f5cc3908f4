import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handler` on 127.0.0.1. Port 0 takes any free port. */
export async function listenOnLoopback(handler, port = 0) {
  const server = createServer(handler).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
