import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '../../../components/Label';
import { getLesson } from '../../../course';
import { timeName } from '../dates';
import { lessonName } from '../lessonName';
import { Note, Section } from '../Section';
import { FirstFew } from './FirstFew';

export function Sessions({ report: { sessions, today } }) {
  const { t } = useTranslation('parent');

  function summaryOf({ lessonIds, reviewed, asked, right }) {
    if (asked === 0) return t('sessions.noAnswers');
    const lessons = lessonIds.flatMap((id) => getLesson(id) ?? []).map(lessonName);
    return [...lessons, ...(reviewed ? [t('sessions.review')] : []), t('report.rightOf', { right, asked })].join(' · ');
  }

  return (
    <Section title={t('sessions.title')}>
      <FirstFew>
        {sessions.map((session) => (
          <View accessible key={session.id} testID="session">
            <View style={styles.when}>
              <Label size={17}>{timeName(session.startedAt, today)}</Label>
              <Label size={17}>{t('home:minutes', { count: session.minutes })}</Label>
            </View>
            <Note>{summaryOf(session)}</Note>
          </View>
        ))}
      </FirstFew>
    </Section>
  );
}

const styles = StyleSheet.create({ when: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' } });
