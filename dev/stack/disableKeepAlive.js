import { subscribe } from 'node:diagnostics_channel';

// In single-process mode the Functions emulator names the target function over IPC and then sends
// the request over HTTP. On a reused connection the request can be read first and reach the previous
// target. A new connection is always read after the IPC message.
subscribe('http.server.request.start', ({ response }) => response.setHeader('Connection', 'close'));
