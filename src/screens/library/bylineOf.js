/** `唐 · 李白`, or `上古 · 大禹 · 传说`. A picture book has none. */
export const bylineOf = ({ byline, legend }, t) =>
  [...byline.map(({ text }) => text), ...(legend ? [t('library:legend')] : [])].join(' · ');
