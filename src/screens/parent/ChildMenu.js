import { useTranslation } from 'react-i18next';
import { currentLessonOf } from '../../stores/learner';
import { useControls } from '../../stores/limits';
import { colors } from '../../theme';
import { lessonName } from './lessonName';
import { Menu, MenuRow } from './Menu';

export function ChildMenu({ record, open }) {
  const { t } = useTranslation('parent');
  const { dailyMinutes, pace, pending } = useControls(record.child.id);
  const settings = [
    t(dailyMinutes ? 'controls.limit' : 'controls.noLimit', { count: dailyMinutes }),
    t('controls.paceDetail', { count: pace }),
    ...(pending ? [t('controls.pendingShort')] : []),
  ];
  return (
    <Menu>
      <MenuRow
        testID="open-controls"
        icon="clock"
        title={t('controls.open')}
        detail={settings.join(' · ')}
        onPress={() => open('ParentControls')}
      />
      <MenuRow
        testID="open-sheets"
        icon="printer"
        color={colors.peach}
        title={t('sheets.open')}
        detail={t('sheets.openDetail')}
        onPress={() => open('ParentSheets')}
      />
      <MenuRow
        testID="open-start"
        icon="flag"
        color={colors.grass}
        title={t('start.open')}
        detail={
          record.child.placement ? t('start.now', { lesson: lessonName(currentLessonOf(record)) }) : t('start.untested')
        }
        onPress={() => open('ParentStart')}
      />
      <MenuRow
        testID="open-profile"
        icon="edit-2"
        color={colors.lavender}
        title={t('account:child.editTitle')}
        onPress={() => open('ChildForm')}
      />
    </Menu>
  );
}
