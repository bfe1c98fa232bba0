import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

const STAR = 'M12 2.2l3 6.2 6.8 1-4.9 4.7 1.2 6.7L12 17.6 5.9 20.8l1.2-6.7L2.2 9.4l6.8-1z';
const MOST = 3;

export function Stars({ count, size = 40, style }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('stars', { count })} style={style}>
      <Svg width={size * MOST} height={size} viewBox={`0 0 ${24 * MOST} 24`}>
        {Array.from({ length: MOST }, (_, index) => (
          <Path
            key={index}
            d={STAR}
            transform={`translate(${24 * index} 0)`}
            fill={index < count ? colors.mustard : colors.white}
            stroke={colors.ink}
            strokeOpacity={index < count ? 1 : 0.3}
            strokeWidth={1.6}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
