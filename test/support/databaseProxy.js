import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a TCP proxy on loopback to the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let isAvailable = true;

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer(client => {
    if (!isAvailable) {
      return client.destroy();
    }
    const upstream = connect(target);
    forwardSocket(client, upstream);
    forwardSocket(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  /** Closes every connection, and each new one until `endOutage`. */
  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: url.href,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    /** Stops forwarding on the open connections without closing them. */
    stallConnections: () => sockets.forEach(socket => socket.unpipe()),
    stop() {
      startOutage();
      server.close();
    },
  };
}
