import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MODES } from '../../../../functions/core/progress';
import { Label } from '../../../components/Label';
import { Switcher } from '../../../components/Switcher';
import { lessonsOf } from '../../../course';
import { currentLessonOf } from '../../../stores/learner';
import { colors } from '../../../theme';
import { ByVolume } from '../ByVolume';
import { childScreen } from '../childScreen';
import { lessonName } from '../lessonName';
import { Menu, MenuRow } from '../Menu';
import { useDeviceReport } from '../report/useReport';
import { printHardCharacters, printLesson } from './printSheet';

function Sheets({ record }) {
  const { t } = useTranslation('parent');
  const { child } = record;
  const { hard } = useDeviceReport(record);
  const current = currentLessonOf(record);
  const [mode, setMode] = useState(child.mode);

  const printing = (lesson) => ({
    detail: lesson.characterIds.join(' '),
    endIcon: 'printer',
    onPress: () => printLesson(child, lesson),
  });
  const listOf = (lessons) => (
    <Menu>
      {lessons.map((lesson) => (
        <MenuRow
          key={lesson.id}
          title={`${t('common:lesson', { ordinal: lesson.ordinal })} · ${lesson.title}`}
          {...printing(lesson)}
        />
      ))}
    </Menu>
  );

  return (
    <>
      <Menu>
        <MenuRow
          testID="print-current"
          icon="book-open"
          title={t('start.now', { lesson: lessonName(current) })}
          {...printing(current)}
        />
        {hard.length > 0 && (
          <MenuRow
            icon="target"
            color={colors.blush}
            title={t('sheets.hard')}
            detail={hard.map(({ characterId }) => characterId).join(' ')}
            endIcon="printer"
            onPress={() => printHardCharacters(child, hard)}
          />
        )}
      </Menu>
      <Label role="heading" size={20}>
        {t('sheets.anyLesson')}
      </Label>
      <Switcher choices={MODES.map((id) => ({ id, title: t(`common:mode.${id}`) }))} chosen={mode} onChoose={setMode} />
      {mode === 'themed' ? (
        listOf(lessonsOf(mode))
      ) : (
        <ByVolume record={record} items={lessonsOf(mode)}>
          {listOf}
        </ByVolume>
      )}
    </>
  );
}

export const SheetsScreen = childScreen('sheets', Sheets);
