import images from 'chinese-lexicon/etymology/etymologyImages.js';
import svgpath from 'svgpath';

export const hasTracing = (era, headword) => Boolean(images[era]?.[headword]);

// chinese-lexicon keeps each tracing as a CSS url() of a potrace SVG, whose y runs upward.
export function tracingOf(era, headword) {
  const paths = [...decodeURIComponent(images[era][headword]).matchAll(/ d="([^"]+)"/g)].map(([, path]) => path);
  return svgpath(paths.join(' ')).scale(1, -1).toString();
}
