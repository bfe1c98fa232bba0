import { i18n } from '../../locales';

export const lessonName = ({ mode, ordinal }) => i18n.t(`mode.${mode}`) + i18n.t('lesson', { ordinal });
