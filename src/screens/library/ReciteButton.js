import { useTranslation } from 'react-i18next';
import { Picture } from '../../components/Picture';
import { Tap } from '../../components/Tap';
import { colors, sizes } from '../../theme';

export function ReciteButton({ size = sizes.childTarget, onPress }) {
  const { t } = useTranslation('library');
  return (
    <Tap
      round
      testID="recite"
      label={t('recite')}
      color={colors.meadow}
      onPress={onPress}
      style={{ width: size, height: size }}
    >
      <Picture name="see-no-evil-monkey" size={size * 0.64} />
    </Tap>
  );
}
