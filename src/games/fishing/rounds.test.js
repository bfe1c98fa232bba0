import { course } from '../../learning/testing/course.js';
import { dealRounds } from '../testing/players.js';
import { fishing } from './rounds.js';

test('a character missed earlier swims back, and a neutral tone is asked in its word', async () => {
  const revisit = await course.loadCards(['吗']);
  const rounds = dealRounds(fishing, await course.loadLessonPack('1a-01'), { revisit });
  const { line, cue } = fishing.prompt(rounds.find(({ target }) => target.glyph === '吗'));
  expect([line, cue.text]).toEqual(['askInWord', revisit[0].words[0].text]);
});
