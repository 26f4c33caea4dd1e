import { spawn } from 'node:child_process';
import { PROJECT_DIRECTORY } from '../paths.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Starts a child process that ends with this process at the latest. */
export const startProcess = (command, args, options) => {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);

  const exitCode = new Promise((resolve, reject) => {
    child.once('exit', resolve);
    child.once('error', error =>
      reject(new Error(`cannot run ${command}: ${error.code}`)),
    );
  }).finally(() => process.off('exit', killChild));

  return {
    pid: child.pid,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    waitForExit: () => exitCode,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      const timer = setTimeout(killChild, SHUTDOWN_TIMEOUT_MS);
      await exitCode;
      clearTimeout(timer);
    },
  };
};

/** Runs a command to its end, and rejects unless it exits with code 0. */
export const runCommand = async (command, args, options) => {
  const exitCode = await startProcess(command, args, options).waitForExit();
  if (exitCode !== 0) {
    throw new Error(
      `${[command, ...args].join(' ')} exited with code ${exitCode}`,
    );
  }
};
