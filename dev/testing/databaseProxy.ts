/** A loopback TCP proxy in front of a test database, for simulating an outage. */
import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

export interface DatabaseProxy {
  url: string;
  /** `refusing` closes every connection; `unresponsive` keeps them open and drops their traffic. */
  setState: (state: 'forwarding' | 'refusing' | 'unresponsive') => void;
  stop: () => void;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<net.Socket>();
  let currentState = 'forwarding';

  function forwardTraffic(source: net.Socket, destination: net.Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => currentState === 'forwarding' && destination.write(chunk));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function closeConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  const server = net.createServer((client) => {
    if (currentState === 'refusing') {
      client.destroy();
      return;
    }
    const database = net.connect(target);
    forwardTraffic(client, database);
    forwardTraffic(database, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as net.AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    setState: (state) => {
      currentState = state;
      if (state === 'refusing') closeConnections();
    },
    stop: () => {
      closeConnections();
      server.close();
    },
  };
}
