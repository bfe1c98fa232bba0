import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/showToast';
import { voice } from '../../services/voice';
import { lessonAccess } from '../../stores/learner';
import { startLesson } from '../../stores/learnerActions';
import { showMessage } from '../../stores/message';
import { useThroughGate } from '../account/ParentDoor';

/** Opens a lesson, or one of its games, or tells the child why not. */
export function useOpenLesson() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const throughGate = useThroughGate();

  async function offerReview() {
    const question = {
      title: t('pace.title'),
      body: t('pace.body'),
      speech: t('say.pace'),
      confirm: t('pace.review'),
      cancel: t('common:close'),
    };
    if (await showMessage(question)) navigation.popTo('Home', { screen: 'Review' });
  }

  return (lessonId, segmentId) => {
    switch (lessonAccess(lessonId)) {
      case 'membership':
        return throughGate('Paywall', { lessonId });
      case 'pace':
        return offerReview();
      case 'sequence':
        showToast(t('say.sequence'), { id: 'sequence' });
        return voice.say(t('say.sequence'));
      case 'open':
        if (segmentId) return navigation.navigate('GameReplay', { lessonId, segmentId });
        startLesson(lessonId);
        return navigation.navigate('Lesson', { lessonId });
    }
  };
}
