import { useEffect, useState } from 'react';
import { ReaderScreen } from '../../src/screens/library/ReaderScreen';
import { setBookmark } from '../../src/stores/library';
import { seedLearner } from '../support/seedLearner';

const navigation = { goBack() {} };

/** `?item=seesaw&page=2&age=4`. `window.openPage(item, page)` shows another without a reload. */
export default function ReaderStage({ item = 'seesaw', page = 1, age = 6 }) {
  const [params, setParams] = useState(null);
  useEffect(() => {
    seedLearner({ age, member: true });
    window.openPage = async (itemId, number) => {
      await setBookmark(itemId, number - 1);
      setParams({ itemId, number });
    };
    window.openPage(item, page);
  }, [age, item, page]);
  return params && <ReaderScreen key={JSON.stringify(params)} route={{ params }} navigation={navigation} />;
}
