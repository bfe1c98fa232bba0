import { buildArchives } from './build/archives.js';
import { readCharacters } from './course/characters.js';
import { checkCounts } from './course/counts.js';
import { readLessons } from './course/lessons.js';
import { buildPacks } from './course/packs.js';
import { planGames } from './course/segments.js';
import { addWordFacts } from './course/wordFacts.js';
import { buildEvolution } from './evolution/buildEvolution.js';
import { buildFonts } from './fonts/buildFonts.js';
import { readInterface } from './interface.js';
import { buildLicences } from './licences.js';
import { buildLibrary } from './library/buildLibrary.js';
import { buildScenes } from './scenes/buildScenes.js';
import { buildSounds } from './sounds/buildSounds.js';
import { writeSoundTable } from './soundTable.js';

// In order: a step may use the characters and lessons, and add to their mediaKeys, until the packs are written.
export const steps = [
  ['Characters', readCharacters],
  ['Lessons', readLessons],
  ['Counts', checkCounts],
  ['Word facts', addWordFacts],
  ['Games', planGames],
  ['Scenes', buildScenes],
  ['Form evolution', buildEvolution],
  ['Library', buildLibrary],
  ['Interface', readInterface],
  ['Sounds', buildSounds],
  ['Sound table', writeSoundTable],
  ['Lesson packs', buildPacks],
  ['Fonts', buildFonts],
  ['Licences', buildLicences],
  ['Phone archives', buildArchives],
];
