import { openCourse } from '../../../scripts/content/openCourse.js';

export const course = openCourse();
export const loadPacks = () => Promise.all(course.lessons.map((lesson) => course.loadLessonPack(lesson.id)));
