import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ClockProvider } from './context/ClockContext';
import { DeviceValuesProvider } from './context/DeviceValuesContext';
import { ServicesContext } from './context/ServicesContext';
import { SessionProvider } from './context/SessionContext';
import { SocketProvider } from './context/SocketContext';
import { SyncProvider } from './context/SyncContext';
import { ThemeProvider } from './context/ThemeContext';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';

const FONT_FILES = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  ...MaterialCommunityIcons.font,
};

// Outermost first. Each may use the ones before it.
const PROVIDERS = [
  SafeAreaProvider,
  KeyboardProvider,
  DeviceValuesProvider,
  ThemeProvider,
  SessionProvider,
  SyncProvider,
  SocketProvider,
  ClockProvider,
];

SplashScreen.preventAutoHideAsync();

/** @param services the phone's services from index.js, or stand-ins from a development or test entry */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const navigator = (areFontsLoaded || fontError) && <RootNavigator onReady={SplashScreen.hide} />;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          {PROVIDERS.reduceRight(
            (children, Provider) => (
              <Provider>{children}</Provider>
            ),
            navigator,
          )}
        </ServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
