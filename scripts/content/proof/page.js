import html from 'html-template-tag';
import { pictureKey } from '../../../src/course/keys.js';
import { colors } from '../../../src/theme/index.js';
import { hanOf, syllablesOf } from '../han.js';
import { GENERATED, MEDIA } from '../paths.js';

const STYLE = `
  @font-face { font-family: Kai; src: url(../../${GENERATED}/fonts/ZiyaKai.ttf) }
  body { max-width: 70rem; margin: auto; padding: 1rem; font: 20px/1.9 Kai; background: ${colors.paper}; color: ${colors.ink} }
  article { margin: 1rem 0; padding: 0 1rem; border: 3px solid; border-radius: 18px; background: ${colors.white}; content-visibility: auto; contain-intrinsic-size: auto 30rem }
  h3 { margin: 0; font-size: 3rem; font-weight: normal }
  dl { display: grid; grid-template-columns: max-content 1fr; gap: 0 1rem; align-items: baseline; margin-top: 0 }
  dt, rt, small { color: ${colors.muted} }
  dd { margin: 0 }
  svg { max-width: 100% }
  img { vertical-align: middle }`;

export const mediaUrl = (key) => `../../${MEDIA}/${key}`;
export const pictureUrl = (name) => mediaUrl(pictureKey(name));
export const picture = (name, size) =>
  name ? html`<img src="$${pictureUrl(name)}" alt="${name}" width="${size}" />` : '';

export function ruby({ text, pinyin }) {
  const syllables = syllablesOf(pinyin);
  return [...text]
    .map((glyph) => (hanOf(glyph).length ? html`<ruby>${glyph}<rt>${syllables.shift()}</rt></ruby>` : html`${glyph}`))
    .join('');
}

/** Named pieces of HTML as a two-column list, without the empty ones. */
export const facts = (rows) =>
  html`<dl>
    ${Object.entries(rows).flatMap(([name, value]) =>
      value
        ? html`<dt>${name}</dt>
            <dd>$${value}</dd>`
        : [],
    )}
  </dl>`;

export const page = ({ title, body }) =>
  html`<!doctype html>
    <html lang="zh-CN">
      <meta charset="utf-8" /><title>${title}</title
      >$${`<style>${STYLE}</style>`}<a href="index.html">目录</a>
      <h1>${title}</h1>
      $${body}
    </html>`;
