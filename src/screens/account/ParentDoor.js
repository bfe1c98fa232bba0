import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { RoundButton } from '../../components/RoundButton';
import { askGate, hasJustSignedIn } from '../../stores/gate';
import { useDataTrouble } from '../../stores/trouble';

/** The only way to a parent's screen. */
export function useThroughGate() {
  const navigation = useNavigation();
  return async (route, params) => {
    const settingUp = route === 'ChildForm' && hasJustSignedIn();
    if (settingUp || (await askGate())) navigation.navigate(route, params);
  };
}

export function ParentDoor() {
  const { t } = useTranslation('account');
  const throughGate = useThroughGate();
  const trouble = useDataTrouble();
  return (
    <RoundButton
      testID="parent-door"
      picture="locked"
      label={t('children.parentArea')}
      onPress={() => throughGate('Parent')}
    >
      {trouble && trouble !== 'unreachable' && <Badge text="!" />}
    </RoundButton>
  );
}
