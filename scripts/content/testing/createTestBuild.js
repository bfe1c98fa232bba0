import { createBuild } from '../build/createBuild.js';

const made = new Map();

function cached(shelf, inputs, make) {
  const key = JSON.stringify([shelf, inputs]);
  if (!made.has(key)) made.set(key, JSON.stringify(make()));
  return JSON.parse(made.get(key));
}

/** A build of the content below `root` that writes nothing and leaves out the workers' slow jobs. */
export const createTestBuild = (root) =>
  createBuild({ root, cached, mapInWorkers: async (_moduleName, inputs) => inputs.map(() => '') });
