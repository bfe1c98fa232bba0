import { toneOf } from '../utils/pinyin.js';
import { createLibrary } from './createLibrary.js';
import { downloadWhole } from './downloadWhole.js';
import { unpackIndex } from './indexFormat.js';
import { cardKey, glyphKey, packKey, SHARED_MEDIA_KEY } from './keys.js';
import { unpackStory } from './storyFormat.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

function unitsOf(curriculum) {
  const units = new Map();
  for (const { id: lessonId, volume, unit } of curriculum) {
    const id = `${volume}-${unit}`;
    if (!units.has(id)) units.set(id, { id, volume, unit, lessonIds: [] });
    units.get(id).lessonIds.push(lessonId);
  }
  return [...units.values()];
}

export function createCourse(index, media) {
  const { lessons, topics, characters: rows } = unpackIndex(index);
  const characters = rows.map((row) => ({ id: row.glyph, ...row, tone: toneOf(row.pinyin) }));
  const charactersById = byId(characters);
  const lessonsById = byId(lessons);
  const lessonsByMode = {
    themed: lessons.filter((lesson) => lesson.mode === 'themed'),
    curriculum: lessons.filter((lesson) => lesson.mode === 'curriculum'),
  };

  const loadCards = (ids) => Promise.all(ids.map((id) => media.readJson(cardKey(id))));

  async function loadLessonPack(lessonId) {
    const { characterIds } = lessonsById.get(lessonId);
    const [pack, cards] = await Promise.all([media.readJson(packKey(lessonId)), loadCards(characterIds)]);
    return { ...pack, cards };
  }

  async function keepDownloaded({ lessonIds = [], characterIds = [] }) {
    const listingKeys = [...lessonIds.map(packKey), SHARED_MEDIA_KEY, ...characterIds.map(cardKey)];
    for (const key of listingKeys) await downloadWhole(media, key);
  }

  return {
    characters,
    lessons,
    topics,
    units: unitsOf(lessonsByMode.curriculum),
    getCharacter: (id) => charactersById.get(id),
    getLesson: (id) => lessonsById.get(id),
    lessonsOf: (mode) => lessonsByMode[mode],
    loadCards,
    loadLessonPack,
    loadEvolution: (id) => media.readJson(glyphKey('evolution', id)).then(unpackStory),
    keepDownloaded,
    library: createLibrary(media),
  };
}
