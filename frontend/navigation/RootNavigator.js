import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ErrorBoundary } from '../components/errors/ErrorBoundary';
import { renderScreenLayout } from '../components/errors/PageErrorBoundary';
import { ToastHost } from '../components/toast';
import { useDeviceValue } from '../context/DeviceValuesContext';
import { ReceivedInvitesProvider } from '../context/ReceivedInvitesContext';
import { useLocalValue, useUser } from '../context/RecordsContext';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { buildNavigationTheme, buildPaperTheme } from '../styles/libraryThemes';
import { AppEffects } from './effects/AppEffects';
import { COMMON_SCREENS, SCREENS_BY_STAGE, SIGN_IN_SCREENS } from './screens';

const Stack = createStackNavigator();

/** Returns the key of SCREENS_BY_STAGE that applies, or 'loading'. */
function useStage() {
  const { status } = useSession();
  const { onboardingCompleted } = useUser();
  const pendingInvite = useDeviceValue('pendingInvite');
  const isContact = useLocalValue('isContact');
  if (status !== 'signedIn') return status;
  if (onboardingCompleted) return 'member';
  return isContact || pendingInvite ? 'contact' : 'onboarding';
}

export function RootNavigator({ onReady }) {
  const theme = useTheme();
  const { session } = useSession();
  const stage = useStage();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  if (stage === 'loading') return null;

  const canSignIn = stage === 'signedOut' || session?.isExpired;
  const screens = { ...SCREENS_BY_STAGE[stage], ...(canSignIn && SIGN_IN_SCREENS), ...COMMON_SCREENS };
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    animation: theme.reduceMotion ? 'none' : 'default',
  };

  const navigator = (
    <NavigationContainer theme={navigationTheme} onReady={onReady}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        {/* A new navigationKey closes every page of the previous stage or account. */}
        <Stack.Group navigationKey={`${stage}:${session?.userId}`}>
          {Object.entries(screens).map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <AppEffects />
    </NavigationContainer>
  );

  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {/* Support does not need the provider, so the pages outlast its failure. */}
      <ErrorBoundary renderFallback={() => navigator}>
        <ReceivedInvitesProvider>{navigator}</ReceivedInvitesProvider>
      </ErrorBoundary>
      <ToastHost />
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
