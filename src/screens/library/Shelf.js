import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Grid } from '../../components/Grid';
import { IdleHand } from '../../components/IdleHand';
import { Ledge } from '../../components/Ledge';
import { PromptBar } from '../../components/PromptBar';
import { RoundButton } from '../../components/RoundButton';
import { tellChild } from '../../components/tellChild';
import { useAfterPause } from '../../components/useAfterPause';
import { useBox } from '../../components/useBox';
import { useOnline } from '../../context/online';
import { library } from '../../course';
import { useMembership } from '../../stores/family';
import { downloadItems, useDownloads } from '../../stores/library';
import { useThroughGate } from '../account/ParentDoor';
import { ShelfItem } from './ShelfItem';
import { useReadableBooks } from './useReadableBooks';

const CELL_WIDTH = 190;
const SHOWN_COVERS_FIRST_MS = 2000;

export function Shelf({ kind, items }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const throughGate = useThroughGate();
  const online = useOnline();
  const member = useMembership();
  const downloads = useDownloads();
  const readable = useReadableBooks(items);
  const [box, onLayout] = useBox();

  // Covers are kept so that the shelf looks whole offline. Any that fail are tried at the next visit.
  useAfterPause(online, SHOWN_COVERS_FIRST_MS, () => library.downloadCovers(items).catch(() => {}));

  function markOf({ id, premium }) {
    if (!online && downloads[id] !== 'downloaded') return 'unavailable';
    return premium && !member ? 'premium' : (downloads[id] ?? 'absent');
  }

  function open(itemId, mark) {
    if (mark === 'premium') return throughGate('Paywall', { itemId });
    if (mark !== 'unavailable') return navigation.navigate('Reader', { itemId });
    tellChild(t('say.unavailable'));
  }

  const missing = items.filter((item) => ['absent', 'failed'].includes(markOf(item))).map(({ id }) => id);
  const offersDownload = missing.length > 0 && !Object.values(downloads).includes('downloading');
  async function downloadShelf() {
    if (!(await downloadItems(missing))) tellChild(t('say.downloadFailed'));
  }

  const columns = box && Math.max(2, Math.floor(box.width / CELL_WIDTH));
  const renderItem = ({ item }) => (
    <ShelfItem
      item={item}
      width={box.width / columns}
      mark={markOf(item)}
      readable={readable.has(item.id)}
      onOpen={open}
    />
  );

  return (
    <>
      <View testID={`shelf-${kind}`} onLayout={onLayout} style={styles.shelf}>
        {box && <Grid data={items} numColumns={columns} renderItem={renderItem} keyExtractor={({ id }) => id} />}
        {box && <IdleHand x={box.width / columns / 2} y={box.width / columns / 2} />}
      </View>
      <Ledge>
        <PromptBar
          text={t(readable.size > 0 ? 'say.readable' : `say.shelf.${kind}`)}
          action={
            offersDownload && (
              <RoundButton testID="download-shelf" icon="download" label={t('downloadShelf')} onPress={downloadShelf} />
            )
          }
        />
      </Ledge>
    </>
  );
}

const styles = StyleSheet.create({ shelf: { flex: 1, marginHorizontal: 9 } });
