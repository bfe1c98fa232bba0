import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import html from 'html-template-tag';
import { mirror } from './build/files.js';
import { STAGES } from './course/plan.js';
import { openCourse } from './openCourse.js';
import { lessonProof } from './proof/lesson.js';
import { shelfProof } from './proof/library.js';
import { page } from './proof/page.js';

const FOLDER = 'dist/proof';
const VOLUME_NAMES = { '1a': '一年级上', '1b': '一年级下', '2a': '二年级上', '2b': '二年级下' };
const SHELF_NAMES = { book: '绘本', story: '名人故事', poem: '古诗' };

const course = openCourse();
const lessonsProof = async (ids) => (await Promise.all(ids.map((id) => lessonProof(course, id)))).join('');

async function stageChapter(stage) {
  const lessons = course.lessonsOf('themed').filter((lesson) => lesson.stage === stage);
  const title = `主题课 ${lessons[0].ordinal}–${lessons.at(-1).ordinal}`;
  return { name: `themed-${stage}`, title, body: await lessonsProof(lessons.map(({ id }) => id)) };
}

async function unitChapter({ id, volume, unit, lessonIds }) {
  return { name: id, title: `${VOLUME_NAMES[volume]} 第 ${unit} 单元`, body: await lessonsProof(lessonIds) };
}

const shelfChapter = async ([kind, title]) => ({ name: kind, title, body: await shelfProof(course.library, kind) });

const chapters = await Promise.all([
  ...STAGES.map(stageChapter),
  ...course.units.map(unitChapter),
  ...Object.entries(SHELF_NAMES).map(shelfChapter),
]);
const contents = html`<p>全部内容由模型编写，还没有经过教师审读。</p>
  ${chapters.map(({ name, title }) => html`<p><a href="$${name}.html">${title}</a></p>`)}`;

const pages = [{ name: 'index', title: '字芽识字 · 校样', body: contents }, ...chapters];
mirror(FOLDER, new Map(pages.map((chapter) => [`${chapter.name}.html`, Buffer.from(page(chapter))])));
console.log(`Open ${pathToFileURL(resolve(FOLDER, 'index.html'))}`);
