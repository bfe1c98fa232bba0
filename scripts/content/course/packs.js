import { packIndex } from '../../../src/course/indexFormat.js';
import { cardKey, packKey, pictureKey, SHARED_MEDIA_KEY } from '../../../src/course/keys.js';
import { spareOf } from '../../../src/learning/distractors.js';

const distinct = (keys) => [...new Set(keys)].filter(Boolean);

export function buildPacks(build) {
  const characters = [...build.characters.values()];
  for (const card of characters) build.emit(cardKey(card.id), { ...card, mediaKeys: distinct(card.mediaKeys) });

  // A card is stored once, however many lessons teach it; the app puts the cards back into the pack.
  for (const { cards, lesson, ...pack } of build.packs) {
    const mediaKeys = distinct([...lesson.mediaKeys, ...cards.flatMap((card) => card.mediaKeys)]);
    build.emit(packKey(lesson.id), { segments: [], ...pack, lesson: { ...lesson, mediaKeys } });
  }

  // Any lesson may show these as wrong options, offline too.
  const sparePictures = spareOf(characters).map(({ picture }) => picture && pictureKey(picture));
  build.emit(SHARED_MEDIA_KEY, { mediaKeys: distinct([...build.sharedKeys, ...sparePictures]) });
  build.generate('course.json', packIndex({ characters, lessons: build.lessons, topics: build.topics }));
}
