import html from 'html-template-tag';
import { pictureUrl, ruby } from './page.js';

const layer = ([name, x, y, size, flip, turn]) =>
  `<image href="${pictureUrl(name)}" x="-.5" y="-.5" width="1" height="1" transform="translate(${x} ${y - size / 2}) rotate(${turn ?? 0}) scale(${flip ? -size : size} ${size})"/>`;

const pageProof = (page) =>
  html`<dt><svg viewBox="0 0 100 100" width="160">${page.layers.map(layer)}</svg></dt>
    <dd>$${ruby(page)}</dd>`;

export async function shelfProof(library, kind) {
  const shelf = (await library.loadShelves()).filter((item) => item.kind === kind);
  const items = await Promise.all(shelf.map(({ id }) => library.loadItem(id)));
  return items
    .map(
      ({ id, title, byline, pages }) =>
        html`<article>
          <h2>$${[title, ...byline].map(ruby).join(' · ')} <small>${id}</small></h2>
          <dl>${pages.map(pageProof)}</dl>
        </article>`,
    )
    .join('');
}
