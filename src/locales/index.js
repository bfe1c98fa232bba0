import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { pick } from '../utils/random';
import account from './zh/account.json';
import common from './zh/common.json';
import evolution from './zh/evolution.json';
import games from './zh/games.json';
import garden from './zh/garden.json';
import home from './zh/home.json';
import lesson from './zh/lesson.json';
import library from './zh/library.json';
import me from './zh/me.json';
import membership from './zh/membership.json';
import parent from './zh/parent.json';
import placement from './zh/placement.json';
import read from './zh/read.json';
import rest from './zh/rest.json';
import review from './zh/review.json';
import scene from './zh/scene.json';
import sync from './zh/sync.json';
import write from './zh/write.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'zh',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: {
    zh: {
      account,
      common,
      evolution,
      games,
      garden,
      home,
      lesson,
      library,
      me,
      membership,
      parent,
      placement,
      read,
      rest,
      review,
      scene,
      sync,
      write,
    },
  },
});

/** A spoken line; where the line has variants, one of them. */
export function line(key, values) {
  const found = i18n.t(key, { ...values, returnObjects: true });
  return Array.isArray(found) ? pick(found, Math.random) : found;
}
