import { availableParallelism } from 'node:os';
import Tinypool from 'tinypool';

const pool = new Tinypool({ minThreads: 0, maxThreads: availableParallelism() });

/** Calls a module's default export on another core, for the slow parts of a first build. */
export const inWorker = (moduleUrl, input) => pool.run(input, { filename: String(moduleUrl) });
