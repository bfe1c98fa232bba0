import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PromptBar } from '../../components/PromptBar';
import { RoundButton } from '../../components/RoundButton';
import { RECITE_ROUNDS } from '../../learning/verse';
import { feedback } from '../../services/feedback';
import { bookmarks, setBookmark } from '../../stores/library';
import { spacing } from '../../theme';
import { NextButton } from '../lesson/NextButton';
import { Ending } from './Ending';
import { Page } from './Page';
import { PageDots } from './PageDots';
import { ReciteButton } from './ReciteButton';
import { Swipeable } from './Swipeable';

const aloud = ({ text, spoken = text, pinyin, audioKey }) => ({ text: spoken, pinyin, audioKey });

function pageSpeech({ kind, title, byline, pages }, turn, t) {
  const isPoem = kind === 'poem';
  const heading = turn === 0 ? [title, ...(isPoem ? byline : [])].map(aloud) : [];
  return [heading, isPoem && turn === 1 && t('say.meaning'), aloud(pages[turn])];
}

function recitingSpeech(turn, t) {
  if (turn === 0) return [t('say.recite'), t('say.peek')];
  return t(turn < RECITE_ROUNDS.length - 1 ? 'say.reciteMore' : 'say.reciteAll');
}

/** Goes through an item's pages, or a poem's rounds of reciting: `turn` counts either. */
export function Reader({ item, showPinyin, onClose }) {
  const { t } = useTranslation('library');
  const { id, kind, pages } = item;
  const [{ reciting, turn }, setPlace] = useState(() => ({
    reciting: false,
    turn: Math.min(bookmarks.get()[id] ?? 0, pages.length - 1),
  }));
  const count = reciting ? RECITE_ROUNDS.length : pages.length;

  function read(page) {
    setPlace({ reciting: false, turn: page });
    setBookmark(id, page < pages.length ? page : 0);
  }
  const recite = (round) => (round < 0 ? read(0) : setPlace({ reciting: true, turn: round }));
  const turnTo = reciting ? recite : read;
  const onRecite = kind === 'poem' ? () => recite(0) : null;

  if (turn === count)
    return <Ending recited={reciting} onAgain={() => read(0)} onRecite={onRecite} onClose={onClose} />;

  const page = pages[reciting ? 0 : turn];
  const atStart = !reciting && turn === 0;

  function swipe(by) {
    if (atStart && by < 0) return;
    feedback('flip');
    turnTo(turn + by);
  }

  return (
    <>
      <PageDots turn={turn} count={count} />
      <Swipeable onTurn={swipe}>
        <Page
          turn={`${reciting}-${turn}`}
          page={page}
          verse={kind === 'poem' && page === pages[0]}
          showPinyin={showPinyin}
          shownOf={reciting ? RECITE_ROUNDS[turn] : null}
        />
      </Swipeable>
      <View style={styles.foot}>
        {!atStart && (
          <RoundButton
            testID="previous-page"
            icon="arrow-left"
            label={t('previous')}
            onPress={() => turnTo(turn - 1)}
            style={styles.previous}
          />
        )}
        <PromptBar
          key={turn}
          text={t(reciting ? 'recite' : 'listen')}
          speech={reciting ? recitingSpeech(turn, t) : pageSpeech(item, turn, t)}
          hideHost={!atStart}
          style={styles.prompt}
          action={
            <>
              {atStart && onRecite && <ReciteButton onPress={onRecite} />}
              <NextButton testID="next-page" label={t('next')} onPress={() => turnTo(turn + 1)} />
            </>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center' },
  previous: { marginLeft: spacing.lg, marginBottom: spacing.sm },
  prompt: { flex: 1 },
});
