export const READINGS_KEY = 'voice/readings.json';
// Lists what every lesson needs: effects, spoken instructions and the pictures named in code.
export const SHARED_MEDIA_KEY = 'lessons/shared.json';
export const SHELVES_KEY = 'shelves.json';
export const LICENCES_KEY = 'about/licences.json';

export const glyphKey = (folder, glyph) => `${folder}/${glyph.codePointAt(0).toString(16)}.json`;
export const cardKey = (characterId) => glyphKey('cards', characterId);
export const isCardKey = (key) => key.startsWith('cards/');
export const packKey = (lessonId) => `packs/${lessonId}.json`;
export const libraryKey = (name) => `library/${name}.json`;
export const pictureKey = (name) => `pictures/${name}.svg`;
export const meshKey = (picture) => `meshes/${picture}.json`;
