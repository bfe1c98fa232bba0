import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoadFailed } from '../../components/LoadFailed';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { Switcher } from '../../components/Switcher';
import { useLoaded } from '../../components/useLoaded';
import { loadShelf } from '../../stores/library';
import { colors, spacing } from '../../theme';
import { Shelf } from './Shelf';

const SHELVES = { book: 'open-book', story: 'scroll', poem: 'ink-brush' };

export function LibraryScreen() {
  const { t } = useTranslation('library');
  const [kind, setKind] = useState('book');
  const { value: items, failed, retry } = useLoaded(() => loadShelf(kind), kind);
  return (
    <Screen inTabs testID="library">
      <Switcher
        choices={Object.entries(SHELVES).map(([id, picture]) => ({ id, picture, title: t(`shelf.${id}`) }))}
        chosen={kind}
        onChoose={setKind}
        color={colors.sky}
        style={styles.switcher}
      />
      {items ? <Shelf kind={kind} items={items} /> : failed ? <LoadFailed onRetry={retry} /> : <Loading />}
    </Screen>
  );
}

const styles = StyleSheet.create({ switcher: { padding: spacing.lg, paddingBottom: spacing.sm } });
