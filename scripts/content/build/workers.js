import { availableParallelism } from 'node:os';
import Tinypool from 'tinypool';

/** For the slow parts of a first build: maps inputs through a module's default export, cached and on every core. */
export const createWorkers = (cached, progress) =>
  async function mapInWorkers(moduleName, inputs) {
    const filename = String(new URL(`../${moduleName}.js`, import.meta.url));
    const pool = new Tinypool({ filename, minThreads: 0, maxThreads: availableParallelism() });
    let done = 0;
    async function resultOf(input) {
      const result = await cached(moduleName, input, () => pool.run(input));
      progress(++done, inputs.length);
      return result;
    }
    return Promise.all(inputs.map(resultOf)).finally(() => pool.destroy());
  };
