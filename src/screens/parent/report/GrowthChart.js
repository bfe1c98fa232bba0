import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { dayName } from '../dates';
import { Section } from '../Section';
import { Chart, ChartText, Legend, SERIES } from './charts';

const [LEFT, RIGHT, TOP, BASE] = [38, 8, 10, 146];
const HALFWAY_MARKS = [5, 10, 20, 30, 50, 75, 100, 150, 200, 300, 400, 500, 600, 750];

export function GrowthChart({ report: { growth, today, learned, mastered } }) {
  const { t } = useTranslation('parent', { keyPrefix: 'growth' });
  const halfway = HALFWAY_MARKS.find((mark) => 2 * mark >= Math.max(learned, mastered));
  const y = (count) => BASE - ((BASE - TOP) * count) / (2 * halfway);
  const since = growth[0].day;

  function draw(width) {
    const end = width - RIGHT;
    const x = (index) => LEFT + ((end - LEFT) * index) / (growth.length - 1);
    const lineOf = (name) => `M${growth.map((point, index) => `${x(index)} ${y(point[name])}`).join('L')}`;
    return (
      <>
        {[halfway, 2 * halfway].map((count) => (
          <G key={count}>
            <Line x1={LEFT} x2={end} y1={y(count)} y2={y(count)} stroke={colors.faint} strokeWidth={1.5} />
            <ChartText x={LEFT - 6} y={y(count) + 4} textAnchor="end">
              {count}
            </ChartText>
          </G>
        ))}
        {SERIES.map(({ name, color }) => (
          <G key={name}>
            <Path d={`${lineOf(name)}V${BASE}H${LEFT}Z`} fill={color} fillOpacity={0.3} />
            <Path
              d={lineOf(name)}
              fill="none"
              stroke={color}
              strokeWidth={3.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle cx={end} cy={y(growth.at(-1)[name])} r={5} fill={color} stroke={colors.ink} strokeWidth={2} />
          </G>
        ))}
      </>
    );
  }

  return (
    <Section testID="growth" title={t('title')} note={t('note')}>
      <Legend />
      <Chart
        label={t('label', { since: dayName(since, today), learned, mastered })}
        base={BASE}
        since={since}
        today={today}
      >
        {draw}
      </Chart>
    </Section>
  );
}
