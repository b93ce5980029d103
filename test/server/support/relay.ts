import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import pg from 'pg';

/** Stands between a server and its database, so that a test can take the database away. */
export async function startDatabaseRelay(databaseUrl: string) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
  const sockets = new Set<Socket>();
  let isCut = false;

  const relay = createServer(near => {
    if (isCut) {
      near.resetAndDestroy();
      return;
    }
    const far = connect(target);
    sockets.add(near).add(far);
    pipeline(near, far, near, () => [near, far].forEach(socket => socket.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }

  const address = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    url: Object.assign(new URL(databaseUrl), {host: address, search: ''}).href,
    cut,
    mend: () => void (isCut = false),
    close() {
      cut();
      relay.close();
    },
  };
}
