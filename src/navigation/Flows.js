import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLongAbsence } from '../components/useLongAbsence';
import { ChildFormScreen } from '../screens/account/ChildFormScreen';
import { ChildrenScreen } from '../screens/account/ChildrenScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { MapScreen } from '../screens/learn/MapScreen';
import { PlacementScreen } from '../screens/learn/PlacementScreen';
import { RestScreen } from '../screens/learn/RestScreen';
import { GameReplayScreen } from '../screens/lesson/GameReplayScreen';
import { LessonScreen } from '../screens/lesson/LessonScreen';
import { ReaderScreen } from '../screens/library/ReaderScreen';
import { CharacterCardScreen } from '../screens/me/CharacterCardScreen';
import { PaywallScreen } from '../screens/membership/PaywallScreen';
import { AboutScreen } from '../screens/parent/AboutScreen';
import { ControlsScreen } from '../screens/parent/ControlsScreen';
import { ParentScreen } from '../screens/parent/ParentScreen';
import { PrivacyScreen } from '../screens/parent/PrivacyScreen';
import { ReportScreen } from '../screens/parent/report/ReportScreen';
import { SheetsScreen } from '../screens/parent/sheets/SheetsScreen';
import { StartScreen } from '../screens/parent/StartScreen';
import { WechatScreen } from '../screens/parent/WechatScreen';
import { ReviewSittingScreen } from '../screens/review/ReviewSittingScreen';
import { voice } from '../services/voice';
import { useFamily } from '../stores/family';
import { setJustSignedIn, useGateAsked } from '../stores/gate';
import { useLearner } from '../stores/learner';
import { setCounting, useRestLock } from '../stores/limits';
import { answerMessage } from '../stores/message';
import { colors } from '../theme';
import { HomeTabs } from './HomeTabs';
import { useRestWarning } from './useRestWarning';

const Stack = createStackNavigator();

const CHILD_FLOWS = {
  Placement: PlacementScreen,
  Map: MapScreen,
  Lesson: LessonScreen,
  GameReplay: GameReplayScreen,
  ReviewSitting: ReviewSittingScreen,
  CharacterCard: CharacterCardScreen,
  Reader: ReaderScreen,
};
const GATED_FLOWS = {
  ChildForm: ChildFormScreen,
  Parent: ParentScreen,
  ParentReport: ReportScreen,
  ParentControls: ControlsScreen,
  ParentStart: StartScreen,
  ParentSheets: SheetsScreen,
  ParentWechat: WechatScreen,
  ParentPrivacy: PrivacyScreen,
  ParentAbout: AboutScreen,
  Paywall: PaywallScreen,
};

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } };
const screenOptions = { headerShown: false, gestureEnabled: false, cardStyle: { flex: 1 } };
const screensOf = (flows) =>
  Object.entries(flows).map(([name, component]) => <Stack.Screen key={name} name={name} component={component} />);

/** The bottom of the stack, which Back cannot leave. */
function HomeScreen({ navigation }) {
  const learner = useLearner();
  const lock = useRestLock();
  if (!learner) return <ChildrenScreen />;
  if (lock) return <RestScreen key={lock} learner={learner} lock={lock} />;
  if (!learner.placed) return <PlacementScreen key={learner.id} navigation={navigation} />;
  return <HomeTabs key={learner.id} learner={learner} />;
}

function useMayLearn() {
  const learner = useLearner();
  return !useRestLock() && Boolean(learner);
}

/** A screen that is taken away stays for its closing animation; its task ends at once. */
const WhileLearning = ({ children }) => useMayLearn() && children;
const childLayout = ({ children }) => <WhileLearning>{children}</WhileLearning>;

export function Flows() {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef();
  const signedIn = useFamily(({ parent }) => parent !== null);
  const resting = Boolean(useRestLock());
  const gateAsked = useGateAsked();
  const [pastGate, setPastGate] = useState(false);

  // While a lock holds, the child's flows do not exist, so nothing can navigate to them.
  const mayLearn = useMayLearn();
  const childIsLearning = mayLearn && !pastGate;

  useEffect(() => setCounting(childIsLearning && !gateAsked), [childIsLearning, gateAsked]);
  useRestWarning(childIsLearning);

  useEffect(() => {
    if (resting) answerMessage(false);
  }, [resting]);

  useEffect(() => {
    if (pastGate) voice.stop();
  }, [pastGate]);

  useLongAbsence(() => {
    setJustSignedIn(false);
    if (!pastGate) return;
    answerMessage(false);
    navigation.resetRoot({ routes: [{ name: 'Home' }] });
  });

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ formatter: () => t('appName') }}
      onStateChange={(state) => setPastGate(state.routes.some(({ name }) => name in GATED_FLOWS))}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {screensOf(signedIn ? { Home: HomeScreen, ...GATED_FLOWS } : { Welcome: WelcomeScreen })}
        {signedIn && mayLearn && <Stack.Group screenLayout={childLayout}>{screensOf(CHILD_FLOWS)}</Stack.Group>}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
