import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from './components/EmptyState';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OverlayBackground } from './components/Overlay';
import { darkTheme, lightTheme } from './constants/theme';
import { ServicesContext } from './contexts/ServicesContext';
import { ThemeContext, useTheme } from './contexts/useTheme';
import { HOSTS } from './navigation/features';
import { createNavigationTheme, createPaperTheme } from './navigation/libraryThemes';
import { RootNavigator } from './navigation/RootNavigator';
import { createProjectStore } from './store/createProjectStore';
import { getStore } from './store/getStore';
import { startSession } from './store/startSession';

const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...Ionicons.font };
const PAPER_SETTINGS = { icon: (props) => <Ionicons {...props} /> };

/** Returns 'loading', 'ready' or 'failed'. */
function useSessionStatus(services) {
  const [status, setStatus] = useState('loading');
  useEffect(() => {
    startSession(services).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
    const { flush } = getStore(services, createProjectStore).actions;
    const subscription = AppState.addEventListener('change', flush);
    return () => subscription.remove();
  }, [services]);
  return status;
}

function AppContent({ navigationRef }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <OverlayProvider>
        <ToastProvider>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <OverlayBackground>
              <RootNavigator />
            </OverlayBackground>
            {HOSTS.map((Host, index) => (
              <Host key={index} />
            ))}
          </PaperProvider>
        </ToastProvider>
      </OverlayProvider>
    </NavigationContainer>
  );
}

/** navigationRef is optional, and receives the navigation container. */
export function App({ services, navigationRef }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const status = useSessionStatus(services);
  const isStarting = status === 'loading' || !(areFontsLoaded || fontError);
  const { DocumentEngineHost, splashScreen } = services;

  useEffect(() => {
    if (!isStarting) splashScreen.hide();
  }, [isStarting, splashScreen]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <DocumentEngineHost />
      <ServicesContext value={services}>
        <ThemeContext value={theme}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ErrorBoundary>
                {!isStarting && status === 'ready' && <AppContent navigationRef={navigationRef} />}
                {!isStarting && status === 'failed' && (
                  <EmptyState
                    icon="alert-circle-outline"
                    title="Tallyrod can’t read its storage"
                    message="Nothing has been changed. Free some space on the phone, then close and reopen the app."
                  />
                )}
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </ThemeContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
