import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';
import { colors } from '../../../theme';
import { dayName } from '../dates';
import { Section } from '../Section';
import { Chart, ChartText } from './charts';

const [TOP, BASE] = [18, 106];
const LOWEST_SCALE_MINUTES = 20;

export function MinutesChart({ report: { days, today } }) {
  const { t } = useTranslation('parent', { keyPrefix: 'minutes' });
  const used = days.map((entry, index) => ({ ...entry, index })).filter(({ minutes }) => minutes > 0);
  if (used.length === 0) return <Section title={t('title')} note={t('none')} />;

  const most = Math.max(LOWEST_SCALE_MINUTES, ...used.map(({ minutes }) => minutes));
  const label = used.map(({ day, minutes }) => t('day', { day: dayName(day, today), minutes })).join('，');

  function draw(width) {
    const slot = width / days.length;
    return used.map(({ day, minutes, index }) => {
      const height = ((BASE - TOP) * minutes) / most;
      return (
        <G key={day}>
          <Rect
            x={(index + 0.16) * slot}
            y={BASE - height}
            width={0.68 * slot}
            height={height}
            rx={3}
            fill={day === today ? colors.mustard : colors.water}
            stroke={colors.ink}
            strokeWidth={1.5}
          />
          <ChartText x={(index + 0.5) * slot} y={BASE - height - 5} fontSize={minutes < 100 ? 12 : 9}>
            {minutes}
          </ChartText>
        </G>
      );
    });
  }

  return (
    <Section testID="minutes" title={t('title')} note={t('note')}>
      <Chart label={label} base={BASE} since={days[0].day} today={today}>
        {draw}
      </Chart>
    </Section>
  );
}
