import index from '../../generated/course.json';
import { mediaStore } from '../services/media';
import { createCourse } from './createCourse.js';

export const {
  characters,
  lessons,
  topics,
  units,
  getCharacter,
  getLesson,
  lessonsOf,
  loadCards,
  loadLessonPack,
  loadEvolution,
  keepDownloaded,
  library,
} = createCourse(index, mediaStore);
