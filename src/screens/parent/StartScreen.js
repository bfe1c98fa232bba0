import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { restLock } from '../../../functions/core/usage';
import { Button } from '../../components/Button';
import { Label } from '../../components/Label';
import { getLesson, lessonsOf, units } from '../../course';
import { PLACEMENT_LENGTH } from '../../learning/placement';
import { selectChild, useMembership } from '../../stores/family';
import { setJustSignedIn } from '../../stores/gate';
import { currentLessonOf, useToday } from '../../stores/learner';
import { startFrom } from '../../stores/learnerActions';
import { useUsageToday } from '../../stores/limits';
import { showMessage } from '../../stores/message';
import { colors } from '../../theme';
import { unitTitle } from '../learn/lessonTitle';
import { ByVolume } from './ByVolume';
import { childScreen } from './childScreen';
import { timeName } from './dates';
import { lessonName } from './lessonName';
import { Menu, MenuRow } from './Menu';
import { Note, Section } from './Section';

/** The child takes the device for the test, so the gate closes behind it. Its route exists once a child is chosen. */
function useHandOverForTest(child, navigation) {
  const [handedOver, setHandedOver] = useState(false);
  const ready = useNavigationState(({ routeNames }) => routeNames.includes('Placement')) && handedOver;
  const placed = child.placement !== null;
  useEffect(() => {
    // Home is itself the test until the child has been placed.
    if (ready) navigation.reset({ routes: [{ name: 'Home' }, ...(placed ? [{ name: 'Placement' }] : [])] });
  }, [ready, placed, navigation]);

  return () => {
    setJustSignedIn(false);
    selectChild(child.id);
    setHandedOver(true);
  };
}

function PlacementTest({ child, navigation, onSkip }) {
  const { t } = useTranslation('parent', { keyPrefix: 'start' });
  const today = useToday();
  const resting = restLock(child.controls, useUsageToday(child.id)) !== null;
  const handOver = useHandOverForTest(child, navigation);
  const { placement } = child;
  return (
    <Section title={t('test')} note={resting && t('resting')}>
      <Label size={16}>
        {placement
          ? t(placement.correctCount === null ? 'chosen' : 'tested', {
              time: timeName(placement.takenAt, today),
              right: placement.correctCount,
              total: PLACEMENT_LENGTH,
              lesson: lessonName(getLesson(placement.startLessonId)),
            })
          : t('untested')}
      </Label>
      <Button
        testID="take-placement"
        icon="play"
        title={t(placement ? 'repeat' : 'take')}
        color={colors.mustard}
        disabled={resting}
        onPress={handOver}
      />
      {!placement && <Button link title={t('skip')} onPress={onSkip} />}
    </Section>
  );
}

function Start({ record, navigation }) {
  const { t } = useTranslation('parent');
  const { child } = record;
  const member = useMembership();
  const currentId = currentLessonOf(record).id;

  function begin(lesson) {
    startFrom(child.id, lesson);
    navigation.goBack();
  }

  function unitRow(unit) {
    const lesson = getLesson(unit.lessonIds[0]);
    const locked = lesson.premium && !member;
    const question = {
      title: unitTitle(unit),
      body: t('start.jumpBody', { nickname: child.nickname }) + (locked ? t('start.jumpLocked') : ''),
      confirm: t('start.jumpConfirm'),
      cancel: t('common:cancel'),
    };
    const marks = [unit.lessonIds.includes(currentId) && t('start.current'), locked && t('home:premium')];
    return (
      <MenuRow
        key={unit.id}
        testID={`unit-${unit.id}`}
        title={[t('common:unit', { unit: unit.unit }), ...marks.filter(Boolean)].join(' · ')}
        detail={`${lesson.characterIds.join(' ')} …`}
        onPress={async () => (await showMessage(question)) && begin(lesson)}
      />
    );
  }

  return (
    <>
      <PlacementTest child={child} navigation={navigation} onSkip={() => begin(lessonsOf(child.mode)[0])} />
      <Label role="heading" size={20}>
        {t('start.jump')}
      </Label>
      <ByVolume record={record} items={units}>
        {(shown) => <Menu>{shown.map(unitRow)}</Menu>}
      </ByVolume>
      <Note>{t('start.note')}</Note>
    </>
  );
}

export const StartScreen = childScreen('start', Start);
