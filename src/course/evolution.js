import { mediaStore } from '../services/media';
import { getCharacter } from './index.js';

export async function loadEvolution(id) {
  const stories = await mediaStore.readJson(`evolution/${getCharacter(id).lessonId}.json`);
  return stories[id];
}
