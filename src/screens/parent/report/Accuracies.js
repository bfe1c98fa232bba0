import { useTranslation } from 'react-i18next';
import { FIRM_ACCURACY } from '../../../../functions/core/report/verdict';
import { colors } from '../../../theme';
import { Section } from '../Section';
import { FigureRow } from './FigureRow';

/** The steps or the abilities. What was never assessed says so, and has no bar. */
export function Accuracies({ name, figures }) {
  const { t } = useTranslation('parent');
  const measured = ({ accuracy, right, asked }) => ({
    detail: t('report.rightOf', { right, asked }),
    figure: `${accuracy}%`,
    fills: [{ share: accuracy / 100, color: accuracy >= FIRM_ACCURACY ? colors.teal : colors.peach }],
  });
  return (
    <Section title={t(`${name}.title`)} note={t(`${name}.note`)}>
      {Object.entries(figures).map(([id, tally]) => (
        <FigureRow
          key={id}
          testID={`${name}-${id}`}
          name={t(`${name}.${id}`)}
          {...(tally.accuracy === null ? { figure: t('report.notAssessed'), fills: [] } : measured(tally))}
        />
      ))}
    </Section>
  );
}
