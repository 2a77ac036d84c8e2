import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

const PROXIED_SERVERS = ['auth', 'firestore', 'functions'];
// Longer than every timeout in the app.
const STALL_DURATION_MS = 120_000;

/**
 * `refuse` closes the connection before the server sees the request. `dropReply` closes it after the
 * server has handled the request. `stall` lets the server handle it and never answers.
 */
export const FAULTS = ['refuse', 'dropReply', 'stall'];

function handleRequest(request, response, { host, port, fault }) {
  if (fault === 'refuse') {
    request.socket.destroy();
    return;
  }
  const { method, url: path, headers } = request;
  const upstreamRequest = sendRequest(
    { host, port, method, path, headers, agent: false },
    (reply) => {
      if (!fault) {
        reply.pipe(response.writeHead(reply.statusCode, { ...reply.headers, connection: 'close' }));
        return;
      }
      reply.resume().on('end', () => {
        if (fault === 'stall') jest.advanceTimersByTime(STALL_DURATION_MS);
        else request.socket.destroy();
      });
    },
  );
  request.pipe(upstreamRequest.on('error', () => request.socket.destroy()));
}

/**
 * Starts a loopback proxy in front of the emulators of `targetStack`. A client that connects to the
 * returned `stack` passes through it.
 */
export async function startFaultProxy(targetStack) {
  const { host } = targetStack;
  const ports = { ...targetStack.ports };
  const servers = [];
  let getFault = () => null;

  for (const serverName of PROXIED_SERVERS) {
    const port = targetStack.ports[serverName];
    const server = createServer((request, response) =>
      handleRequest(request, response, { host, port, fault: getFault() }),
    );
    await once(server.listen(0, host), 'listening');
    ports[serverName] = server.address().port;
    servers.push(server);
  }

  /**
   * Runs `action` with `fault` applied to its requests from `firstRequestIndex` on, and resolves to
   * the number of requests. A stall advances fake timers, so that a timeout takes no real time.
   */
  async function runWithFault({ fault, firstRequestIndex = 0 }, action) {
    let requestCount = 0;
    getFault = () => {
      requestCount += 1;
      return requestCount > firstRequestIndex ? fault : null;
    };
    if (fault === 'stall') {
      jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
    }
    try {
      await action();
      return requestCount;
    } finally {
      jest.useRealTimers();
      getFault = () => null;
    }
  }

  return {
    stack: { ...targetStack, ports },
    runWithFault,
    countRequests: (action) => runWithFault({ fault: null }, action),
    close: () => servers.forEach((server) => server.close().closeAllConnections()),
  };
}
