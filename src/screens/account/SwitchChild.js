import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Tap } from '../../components/Tap';
import { useTabletScale } from '../../components/useTabletScale';
import { selectChild } from '../../stores/family';
import { askGate } from '../../stores/gate';
import { isGuarded } from '../../stores/limits';
import { sizes } from '../../theme';

/** A child with a limit or a lock cannot slip into a sibling's time. */
export function SwitchChild({ learner: { id, nickname, avatarId } }) {
  const { t } = useTranslation('home');
  const scale = useTabletScale();

  async function leave() {
    if (!isGuarded(id) || (await askGate())) selectChild(null);
  }

  return (
    <Tap bare testID="switch-child" label={t('switchChild', { nickname })} onPress={leave}>
      <Avatar avatarId={avatarId} size={sizes.childTarget * scale} />
    </Tap>
  );
}
