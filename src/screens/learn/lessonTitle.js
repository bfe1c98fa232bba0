import { i18n } from '../../locales';

export const unitTitle = ({ volume, unit }) => `${i18n.t(`volume.${volume}`)} · ${i18n.t('unit', { unit })}`;

export const lessonSubtitle = (lesson) => (lesson.mode === 'themed' ? lesson.title : unitTitle(lesson));
