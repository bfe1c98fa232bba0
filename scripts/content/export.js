import { exportCourse } from './exportCourse.js';
import { openCourse } from './openCourse.js';

console.log(JSON.stringify(await exportCourse(openCourse())));
