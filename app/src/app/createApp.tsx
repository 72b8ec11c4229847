import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/common';
import { useAppliedAppearance } from '../hooks/useAppearance';
import '../platform/browserStyles.css';
import { GestureRoot } from '../platform/GestureRoot';
import type { watchForReleases } from '../platform/releases';
import { useIsDark } from '../theme';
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

// "auto" draws white on white when the system reports its theme as "unspecified".
const ThemedStatusBar = () => <StatusBar style={useIsDark() ? 'light' : 'dark'} />;

export function createApp({ serverUrl, notifierFor, watchForReleases }: AppParts) {
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    const ready = fontsLoaded || fontError !== null;
    useAppliedAppearance();
    useEffect(() => {
      if (ready) SplashScreen.hide();
    }, [ready]);

    return (
      <GestureRoot style={{ flex: 1 }}>
        <SafeAreaProvider>
          <View className="flex-1 bg-page">
            {watchForReleases && <ReleaseBanner watch={watchForReleases} />}
            <ServerGate builtIn={serverUrl}>
              {(url) => (
                <ClientProvider serverUrl={url}>
                  {ready && <Session notifierFor={notifierFor} />}
                </ClientProvider>
              )}
            </ServerGate>
          </View>
          <ToastHost />
          <ThemedStatusBar />
        </SafeAreaProvider>
      </GestureRoot>
    );
  };
}
