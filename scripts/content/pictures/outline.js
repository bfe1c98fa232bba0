const INK = '#2b2b2b';
const OUTLINE_WIDTH = 1.5;

// An ink copy of every shape, stroked and drawn underneath. It uses no filter or CSS, which the phones' decoders lack.
function inkCopy(body) {
  const shapes = body
    .replace(/ (?:fill|stroke)="(?!none)[^"]*"/g, (paint) => paint.replace(/".*"/, `"${INK}"`))
    .replace(/ (?:opacity|filter)="[^"]*"/g, '')
    .replace(/( id="|href="#|url\(#)/g, '$1ink-');
  return `<g fill="${INK}" stroke="${INK}" stroke-width="${OUTLINE_WIDTH}" stroke-linejoin="round" stroke-linecap="round">${shapes}</g>`;
}

export function outlinedSvg(body) {
  const markup = (inkCopy(body) + body).replaceAll(' href=', ' xlink:href=');
  return `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" width="272" height="272" viewBox="0 0 34 34"><g transform="translate(1 1)">${markup}</g></svg>`;
}
