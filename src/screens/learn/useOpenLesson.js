import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { tellChild } from '../../components/tellChild';
import { lessonAccess } from '../../stores/learner';
import { startLesson } from '../../stores/learnerActions';
import { showMessage } from '../../stores/message';
import { colors } from '../../theme';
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
      confirm: { title: t('pace.review'), picture: 'watering-can', color: colors.sky },
      cancel: { title: t('pace.stay'), picture: 'world-map' },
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
        return tellChild(t('say.sequence'));
      case 'open':
        if (segmentId) return navigation.navigate('GameReplay', { lessonId, segmentId });
        startLesson(lessonId);
        return navigation.navigate('Lesson', { lessonId });
    }
  };
}
