import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useOnScreen } from '../../components/useOnScreen';
import { speechService } from '../../services/speech';
import { showMessage } from '../../stores/message';
import { colors } from '../../theme';

/** The way out for the close button and Android's Back. In the middle of a task it asks first. */
export function useAskToLeave(navigation, midTask) {
  const { t } = useTranslation('lesson');
  const onScreen = useOnScreen();

  const leave = useCallback(async () => {
    speechService.stop();
    const question = {
      title: t('leave.title'),
      body: t('leave.body'),
      confirm: { title: t('leave.confirm'), picture: 'house-with-garden' },
      cancel: { title: t('leave.cancel'), picture: 'play-triangle', color: colors.coral },
      speech: t('say.leave'),
    };
    if (!midTask || (await showMessage(question))) navigation.goBack();
  }, [midTask, navigation, t]);

  useEffect(() => {
    if (!onScreen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      leave();
      return true;
    });
    return () => subscription.remove();
  }, [leave, onScreen]);

  return leave;
}
