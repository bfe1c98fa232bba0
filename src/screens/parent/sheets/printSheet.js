import { loadCards } from '../../../course';
import { i18n } from '../../../locales';
import { printPage } from '../../../services/print';
import { showMessage } from '../../../stores/message';
import { lessonName } from '../lessonName';
import { sheetHtml } from './sheetHtml';

const t = i18n.getFixedT(null, 'parent', 'sheets');

async function printSheet({ nickname }, subject, characterIds) {
  try {
    const cards = await loadCards(characterIds);
    await printPage(sheetHtml({ title: `${t('title', { nickname })} · ${subject}`, dateLine: t('dateLine'), cards }));
  } catch {
    showMessage({ tone: 'danger', title: t('failed'), body: t('failedBody') });
  }
}

export const printLesson = (child, lesson) => printSheet(child, lessonName(lesson), lesson.characterIds);

export const printHardCharacters = (child, hard) =>
  printSheet(
    child,
    t('hard'),
    hard.map(({ characterId }) => characterId),
  );
