import { i18n } from '../../locales';
import { showMessage } from '../../stores/message';

export const showPrivacyNotice = () =>
  showMessage({
    title: i18n.t('account:privacy.title'),
    body: i18n.t('account:privacy.paragraphs', { joinArrays: '\n\n' }),
  });
