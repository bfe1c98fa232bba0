import { useTranslation } from 'react-i18next';
import { RoundButton } from '../../components/RoundButton';
import { colors } from '../../theme';

export function ReciteButton(props) {
  const { t } = useTranslation('library');
  return (
    <RoundButton testID="recite" picture="see-no-evil-monkey" label={t('recite')} color={colors.meadow} {...props} />
  );
}
