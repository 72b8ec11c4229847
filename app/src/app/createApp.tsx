import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Box, ToastHost } from '../components/common';
import { useAppliedAppearance } from '../hooks/useAppearance';
import '../platform/browserStyles.css';
import { GestureRoot } from '../platform/GestureRoot';
import type { watchForReleases } from '../platform/releases';
import { IsDarkContext } from '../theme';
import { FONTS } from '../theme/fonts';
import { ClientProvider } from './ClientProvider';
import { ReleaseBanner } from './ReleaseBanner';
import { ServerGate } from './ServerGate';
import { Session, type SessionProps } from './Session';

export interface AppParts extends SessionProps {
  /** Without one, a browser uses the page's own server and a phone asks. */
  serverUrl?: string;
  watchForReleases?: typeof watchForReleases;
}

function Themed({ children }: { children: ReactNode }) {
  useAppliedAppearance();
  const isDark = useColorScheme().colorScheme === 'dark';
  return (
    <IsDarkContext value={isDark}>
      {children}
      {/* "auto" draws white on white when the system reports its theme as "unspecified". */}
      <StatusBar style={isDark ? 'light' : 'dark'} />
    </IsDarkContext>
  );
}

export function createApp({ serverUrl, notifierFor, watchForReleases }: AppParts) {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const ready = fontsLoaded || fontError !== null;
    useEffect(() => {
      if (ready) SplashScreen.hide();
    }, [ready]);

    return (
      <GestureRoot style={{ flex: 1 }}>
        <SafeAreaProvider>
          <Themed>
            <Box className="flex-1 bg-page">
              {watchForReleases && <ReleaseBanner watch={watchForReleases} />}
              <ServerGate builtIn={serverUrl}>
                {(url) => (
                  <ClientProvider serverUrl={url}>
                    {ready && <Session notifierFor={notifierFor} />}
                  </ClientProvider>
                )}
              </ServerGate>
            </Box>
            <ToastHost />
          </Themed>
        </SafeAreaProvider>
      </GestureRoot>
    );
  };
}
