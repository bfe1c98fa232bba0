import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { enableScreens, screensEnabled } from 'react-native-screens';
import { Label } from '../components/Label';
import { Picture } from '../components/Picture';
import { Tap } from '../components/Tap';
import { useTabletScale } from '../components/useTabletScale';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { GardenScreen } from '../screens/review/GardenScreen';
import { colors, outline, spacing } from '../theme';

// Phones do this by default. It takes hidden tabs out of the page, and so out of a keyboard's reach.
if (!screensEnabled()) enableScreens();

const Tabs = createBottomTabNavigator();

function TabBar({ state, navigation, insets, avatarId }) {
  const { t } = useTranslation('home');
  const scale = useTabletScale();
  const pictures = { Learn: 'house-with-garden', Review: 'seedling', Library: 'books', Me: avatarId };
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + 6 }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tap
          key={key}
          testID={`tab-${name}`}
          label={t(`tabs.${name}`)}
          bare={index !== state.index}
          selected={index === state.index}
          onPress={() => navigation.navigate(name)}
          style={[styles.tab, { maxWidth: 130 * scale, height: 64 * scale }]}
        >
          <Picture name={pictures[name]} size={34 * scale} />
          <Label size={14 * scale} allowFontScaling={false}>
            {t(`tabs.${name}`)}
          </Label>
        </Tap>
      ))}
    </View>
  );
}

export function HomeTabs({ learner }) {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} avatarId={learner.avatarId} />}
    >
      <Tabs.Screen name="Learn" component={LearnScreen} />
      <Tabs.Screen name="Review" component={GardenScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: 6,
    paddingHorizontal: spacing.md,
    borderTopWidth: outline.borderWidth,
    borderColor: colors.ink,
    backgroundColor: colors.mustard,
  },
  tab: { flex: 1, boxShadow: 'none' },
});
