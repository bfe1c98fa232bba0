import { Toasts } from '@backpackapp-io/react-native-toast';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/AppFrame';
import { CrashGuard } from './src/components/CrashGuard';
import { MessageDialog } from './src/components/MessageDialog';
import './src/locales';
import { Root } from './src/navigation/Root';
import { startVoice } from './src/services/voice';
import { fonts, sizes, spacing } from './src/theme';
import { paperTheme } from './src/theme/paper';

export function App() {
  const [fontsLoaded, fontError] = useFonts({
    [fonts.text]: require('./generated/fonts/ZiyaKai.ttf'),
    [fonts.pinyin]: require('./generated/fonts/ZiyaPinyin.ttf'),
    ...Feather.font,
  });
  useEffect(startVoice, []);
  if (!fontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <AppFrame>
            <CrashGuard>
              <Root />
              <MessageDialog />
            </CrashGuard>
          </AppFrame>
          <Toasts extraInsets={{ top: sizes.childTarget + spacing.sm }} />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
