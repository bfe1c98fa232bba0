import { readFileSync } from 'node:fs';

// Lets a screen under test read the built media from disk, in place of a phone's files.
export function openMediaFiles() {
  const saved = new Set();
  return {
    isSaved: async (key) => saved.has(key),
    locate: async (key) => `file:///media/${key}`,
    readText: async (key) => readFileSync(`public/media/${key}`, 'utf8'),
    save: async (key) => void saved.add(key),
  };
}
