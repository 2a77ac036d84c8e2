import { spawn } from 'node:child_process';
import { EventEmitter, on } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY } from './paths.js';

// The Firebase CLI waits up to 60 s for queued functions, and only then stops its Java process.
const STOP_TIMEOUT_MS = 90_000;
const RECENT_LINE_COUNT = 25;

function signalProcessGroup(child, signal) {
  try {
    process.kill(-child.pid, signal);
  } catch (error) {
    // The group has already exited. macOS reports EPERM when only zombies remain.
    if (error.code !== 'ESRCH' && error.code !== 'EPERM') throw error;
  }
}

async function stopChild({ child, exitPromise }) {
  if (child.pid === undefined) return;
  signalProcessGroup(child, 'SIGINT');
  const timer = setTimeout(() => signalProcessGroup(child, 'SIGKILL'), STOP_TIMEOUT_MS);
  await exitPromise;
  clearTimeout(timer);
  signalProcessGroup(child, 'SIGKILL');
}

/**
 * Owns child processes. Each runs in its own process group, so that Ctrl-C reaches only this
 * process and stopAll() reaches every descendant. Server output goes to logDirectory/<name>.log.
 */
export function createSupervisor(logDirectory) {
  const runningChildren = new Set();
  const failureController = new AbortController();
  let isForwardingOutput = false;
  mkdirSync(logDirectory, { recursive: true });

  function spawnChild({ command, args, env }, stdio) {
    failureController.signal.throwIfAborted();
    const child = spawn(command, args, {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...env },
      detached: true,
      stdio: ['ignore', stdio, stdio],
    });
    const exitPromise = new Promise((resolve) => {
      child.once('exit', (exitCode, signal) => resolve(exitCode ?? signal));
      child.once('error', (error) => resolve(error.message));
    });
    const runningChild = { child, exitPromise };
    runningChildren.add(runningChild);
    exitPromise.then(() => runningChildren.delete(runningChild));
    return runningChild;
  }

  return {
    /** Aborts when a server exits or stopAll() is called. */
    signal: failureController.signal,

    startServer(name, commandLine) {
      const { child, exitPromise } = spawnChild(commandLine, 'pipe');
      const logStream = createWriteStream(path.join(logDirectory, `${name}.log`));
      const output = new EventEmitter();
      let recentLines = [];
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => {
          logStream.write(`${line}\n`);
          recentLines = [...recentLines, line].slice(-RECENT_LINE_COUNT);
          if (isForwardingOutput) console.log(`[${name}] ${line}`);
          output.emit('line', line);
        });
      }
      exitPromise.then((exitStatus) => {
        const message = [`${name} exited with ${exitStatus}:`, ...recentLines].join('\n');
        failureController.abort(new Error(message));
      });
      return {
        async waitForLine(pattern) {
          for await (const [line] of on(output, 'line')) {
            if (pattern.test(line)) return;
          }
        },
      };
    },

    /** Runs a command with this process's output, and resolves to its exit code or signal. */
    runCommand(commandLine) {
      return spawnChild(commandLine, 'inherit').exitPromise;
    },

    forwardServerOutput() {
      isForwardingOutput = true;
    },

    async stopAll() {
      isForwardingOutput = false;
      failureController.abort(new Error('The stack was stopped.'));
      await Promise.all([...runningChildren].map(stopChild));
    },
  };
}
