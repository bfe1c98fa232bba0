import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IdleHand } from '../../components/IdleHand';
import { Label } from '../../components/Label';
import { Ledge } from '../../components/Ledge';
import { PromptBar } from '../../components/PromptBar';
import { Screen } from '../../components/Screen';
import { Switcher } from '../../components/Switcher';
import { useBox } from '../../components/useBox';
import { useTabletScale } from '../../components/useTabletScale';
import { characters, lessons } from '../../course';
import { useLearner, useProgress, useReviewItems } from '../../stores/learner';
import { colors, spacing } from '../../theme';
import { SwitchChild } from '../account/SwitchChild';
import { NothingYet } from '../review/NothingYet';
import { CharacterBook } from './CharacterBook';
import { StickerAlbum } from './StickerAlbum';

const SHELVES = { topic: 'national-park', unit: 'open-book', stickers: 'star' };
const CELL_WIDTH = 86;

export function MeScreen() {
  const { t } = useTranslation('me');
  const scale = useTabletScale();
  const learner = useLearner();
  const items = useReviewItems();
  const progress = useProgress();
  const [shelf, setShelf] = useState(learner.mode === 'themed' ? 'topic' : 'unit');
  const [box, onLayout] = useBox();

  const learned = useMemo(() => characters.filter(({ id }) => items[id]?.learnedOn), [items]);
  const completed = useMemo(() => lessons.filter(({ id }) => progress[id]?.state === 'complete'), [progress]);
  const stickers = shelf === 'stickers';
  const empty = (stickers ? completed : learned).length === 0;
  const prompt = t(stickers ? (empty ? 'say.noStickers' : 'say.stickers') : empty ? 'say.emptyBook' : 'say.book');
  const columns = box && Math.floor(box.width / CELL_WIDTH);

  return (
    <Screen inTabs testID="me">
      <View style={styles.header}>
        <SwitchChild learner={learner} />
        <View style={styles.fill}>
          <Label role="heading" size={22 * scale} numberOfLines={1}>
            {learner.nickname}
          </Label>
          <Label size={15 * scale} color={colors.muted}>
            {t('summary', { characters: learned.length, stickers: completed.length })}
          </Label>
        </View>
      </View>
      <Switcher
        choices={Object.entries(SHELVES).map(([id, picture]) => ({ id, picture, title: t(`shelf.${id}`) }))}
        chosen={shelf}
        onChoose={setShelf}
        color={colors.lavender}
        style={styles.switcher}
      />
      <View onLayout={onLayout} style={styles.shelf}>
        {empty && <NothingYet picture={stickers ? 'wrapped-gift' : 'open-book'} />}
        {!empty && box && stickers && <StickerAlbum lessons={completed} width={box.width} />}
        {!empty && box && !stickers && (
          <CharacterBook
            learned={learned}
            by={shelf}
            width={box.width}
            columns={columns}
            showPinyin={learner.showPinyin}
          />
        )}
        {!empty && <IdleHand x={CELL_WIDTH * 0.75} y={CELL_WIDTH * (stickers ? 0.7 : 1.3)} />}
      </View>
      <Ledge color={colors.lilac}>
        <PromptBar text={prompt} />
      </Ledge>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  fill: { flex: 1 },
  switcher: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  shelf: { flex: 1, marginHorizontal: 10 },
});
