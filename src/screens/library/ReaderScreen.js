import { useEffect } from 'react';
import { LoadFailed } from '../../components/LoadFailed';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { useLoaded } from '../../components/useLoaded';
import { useOnline } from '../../context/online';
import { library } from '../../course';
import { useMembership } from '../../stores/family';
import { useLearner } from '../../stores/learner';
import { downloadItems, pinyinChoice } from '../../stores/library';
import { colors, wideColumn } from '../../theme';
import { Reader } from './Reader';
import { ReaderHeader } from './ReaderHeader';

/** Opens at once, and downloads the item while it is being read. */
export function ReaderScreen({ route, navigation }) {
  const { itemId } = route.params;
  const { value: item, failed, retry } = useLoaded(() => library.loadItem(itemId), itemId);
  const learner = useLearner();
  const showPinyin = pinyinChoice.useValue() ?? Boolean(learner?.showPinyin);
  const online = useOnline();
  const lapsed = !useMembership() && item?.premium;
  const close = () => navigation.goBack();

  useEffect(() => {
    if (item && online) downloadItems([item.id]);
  }, [item, online]);

  useEffect(() => {
    if (lapsed) navigation.goBack();
  }, [lapsed, navigation]);

  return (
    <Screen testID="reader" color={colors.cream} style={wideColumn}>
      <ReaderHeader item={item} showPinyin={showPinyin} onClose={close} />
      {item && !lapsed && <Reader item={item} showPinyin={showPinyin} onClose={close} />}
      {!item && (failed ? <LoadFailed onRetry={retry} /> : <Loading />)}
    </Screen>
  );
}
