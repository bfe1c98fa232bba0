import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { askGate } from '../../stores/gate';
import { useDataTrouble } from '../../stores/trouble';

/** The only way to a parent's screen. */
export function useThroughGate() {
  const navigation = useNavigation();
  return async (route, params) => {
    if (await askGate()) navigation.navigate(route, params);
  };
}

export function ParentDoor() {
  const { t } = useTranslation('account');
  const throughGate = useThroughGate();
  const trouble = useDataTrouble();
  return (
    <Tap round testID="parent-door" label={t('children.parentArea')} onPress={() => throughGate('Parent')}>
      <Picture name="locked" size={28} />
      {trouble && trouble !== 'unreachable' && <Badge text="!" />}
    </Tap>
  );
}
