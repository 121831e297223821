import {connect, createServer, type Socket} from 'node:net';
import {listenOnFreePort} from './listen';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Forwards HTTP and WebSocket traffic to `targetUrl` until a test interrupts it. */
export async function startTcpProxy(targetUrl: string) {
  const {hostname, port} = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let mode: 'forwarding' | 'disconnected' | 'dropping-responses' = 'forwarding';

  const server = createServer(client => {
    if (mode === 'disconnected') {
      client.destroy();
      return;
    }
    const upstream = connect(Number(port), hostname);
    client.pipe(upstream);
    upstream.on('data', chunk => {
      if (mode === 'forwarding') {
        client.write(chunk);
      }
    });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        peer.end();
      });
    }
  });
  const proxyPort = await listenOnFreePort(server);

  function destroySockets() {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${proxyPort}`,
    /** Closes every connection and refuses new ones. */
    disconnect() {
      mode = 'disconnected';
      destroySockets();
    },
    /** Still delivers requests and frames to the server, but discards its replies. */
    dropResponses() {
      mode = 'dropping-responses';
    },
    /** Resumes forwarding, on new connections. */
    reconnect() {
      destroySockets();
      mode = 'forwarding';
    },
    stop() {
      destroySockets();
      server.close();
    },
  };
}
