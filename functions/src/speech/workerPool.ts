import {availableParallelism} from 'node:os';
import path from 'node:path';

import {Piscina} from 'piscina';

import type * as worker from './worker';

type Tasks = typeof worker;

export interface WorkerPool {
  threadCount: number;
  runTask<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
}

export const WORKER_FILE_NAME = 'worker.cjs';
/** Bounds memory on hosts with many cores. */
const MAX_THREAD_COUNT = 4;
const IDLE_TIMEOUT_MS = 10_000;

/** Threads start on demand and end when idle. Idle threads do not keep the process alive. */
export function createWorkerPool(runtimeDirectory: string): WorkerPool {
  const threadCount = Math.min(MAX_THREAD_COUNT, availableParallelism());
  const piscina = new Piscina({
    filename: path.resolve(runtimeDirectory, WORKER_FILE_NAME),
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {threadCount, runTask: (name, input) => piscina.run(input, {name})};
}
