import html from 'html-template-tag';
import { READINGS_KEY } from '../../../src/course/keys.js';
import { soundKey } from '../../../src/utils/pinyin.js';
import { filmStrip } from '../evolution/filmStrip.js';
import { hanRunsOf } from '../han.js';
import { facts, mediaUrl, picture, pictureUrl, ruby } from './page.js';

const ROLES = { meaning: '表意', sound: '表音', both: '表意兼表音', mark: '记号' };

function characterProof(card, story, { chars, phrases }) {
  const readRun = (run) => phrases[run] ?? [...run].map((glyph) => chars[glyph]);
  const asSpoken = (text) => ruby({ text, pinyin: hanRunsOf(text).flatMap(readRun).join(' ') });
  return html`<article id="${card.glyph}">
    <h3>
      ${card.glyph} <a href="$${mediaUrl(soundKey(card.pinyin))}">${card.pinyin}</a> $${picture(card.picture, 64)}
    </h3>
    $${facts({
      意思: asSpoken(card.meaning),
      词语: card.words.map((word) => ruby(word) + picture(word.picture, 32)).join('、'),
      笔顺: html`${card.strokes.map(({ name }) => name).join('、')}${card.write ? '（写字表）' : ''}`,
      部件: html`${card.parts.map(({ name, role }) => `${name}（${ROLES[role]}）`)}`,
      形近字: html`${card.alike.map(({ glyph }) => glyph).join(' ')}`,
      字源: asSpoken(card.origin),
    })}
    $${filmStrip(story, card, { pictureUrl, frameSize: 64 })}
  </article>`;
}

export async function lessonProof(course, lessonId) {
  const { lesson, cards, sentence, readingWords } = await course.loadLessonPack(lessonId);
  const readings = await course.readJson(READINGS_KEY);
  const stories = await Promise.all(lesson.characterIds.map(course.loadEvolution));
  return html`<h2>第 ${lesson.ordinal} 课 ${lesson.textbook ?? lesson.title} <small>${lesson.id}</small></h2>
    $${facts({
      句子: ruby(sentence),
      别的语序: html`${sentence.orders.slice(1).map((words) => words.join(''))}`,
      还没学的字: html`${sentence.untaught}`,
      多音字: readingWords.map(ruby).join('、'),
    })}
    ${cards.map((card, index) => characterProof(card, stories[index], readings))}`;
}
