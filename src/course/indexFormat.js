// The index ships in the JavaScript bundle, so it holds rows without their field names.
const FIELDS = {
  characters: ['glyph', 'pinyin', 'stage', 'themeTag', 'gradeUnit', 'lessonId', 'picture', 'write', 'readings'],
  lessons: [
    'id',
    'number',
    'ordinal',
    'mode',
    'stage',
    'premium',
    'volume',
    'unit',
    'textbook',
    'topic',
    'title',
    'characterIds',
    'segmentIds',
  ],
  topics: ['id', 'name', 'picture'],
};

const mapTables = (tables, convert) =>
  Object.fromEntries(
    Object.entries(FIELDS).map(([table, fields]) => [table, tables[table].map((entry) => convert(entry, fields))]),
  );

export const packIndex = (tables) => mapTables(tables, (record, fields) => fields.map((field) => record[field]));

export const unpackIndex = (index) =>
  mapTables(index, (row, fields) => Object.fromEntries(fields.map((field, column) => [field, row[column]])));
