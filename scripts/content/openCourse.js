import { readFileSync } from 'node:fs';
import { createCourse } from '../../src/course/createCourse.js';
import { GENERATED, MEDIA } from './paths.js';

const parseFile = (path) => JSON.parse(readFileSync(path, 'utf8'));

// The app's course, for Node: the same code, reading the built files from disk.
export function openCourse() {
  const readJson = async (key) => parseFile(`${MEDIA}/${key}`);
  const media = { readJson, isDownloaded: async () => false };
  return { ...createCourse(parseFile(`${GENERATED}/course.json`), media), readJson };
}
