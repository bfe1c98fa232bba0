import { useTranslation } from 'react-i18next';
import { ByVolume } from '../ByVolume';
import { Section } from '../Section';
import { Legend, SERIES } from './charts';
import { FigureRow } from './FigureRow';

export function Units({ record, units }) {
  const { t } = useTranslation('parent');
  const row = (unit) => (
    <FigureRow
      key={unit.id}
      testID={`units-${unit.id}`}
      name={t('common:unit', unit)}
      detail={unit.mastered > 0 && t('units.mastered', unit)}
      figure={t('units.learned', unit)}
      fills={SERIES.map(({ name, color }) => ({ share: unit[name] / unit.total, color }))}
    />
  );
  return (
    <Section title={t('units.title')} note={t('units.note')}>
      <ByVolume record={record} items={units}>
        {(shown) => shown.map(row)}
      </ByVolume>
      <Legend />
    </Section>
  );
}
