import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import pg from 'pg';

/** A TCP proxy in front of `databaseUrl` that can simulate a database outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
  const sockets = new Set<Socket>();
  let isOffline = false;

  const proxy = createServer(downstream => {
    if (isOffline) {
      downstream.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    sockets.add(downstream).add(upstream);
    pipeline(downstream, upstream, downstream, () => {
      downstream.destroy();
      upstream.destroy();
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** Destroys all open connections and resets new ones until `endOutage` is called. */
  function startOutage(): void {
    isOffline = true;
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }

  const address = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), {host: address, search: ''}).href,
    startOutage,
    /** Stops forwarding on the open connections without closing them. */
    freezeConnections() {
      sockets.forEach(socket => socket.pause());
    },
    endOutage() {
      isOffline = false;
    },
    close() {
      startOutage();
      proxy.close();
    },
  };
}
export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;
