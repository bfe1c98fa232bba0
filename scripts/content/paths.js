// Relative to the project's root, where npm and Jest run.
export const GENERATED = 'generated';
export const MEDIA = 'public/media';
export const CACHE = '.cache/content';

export const packageFile = (path) => `node_modules/${path}`;
