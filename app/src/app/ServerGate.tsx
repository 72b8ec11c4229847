import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { ChosenServerContext, useServerAddress } from '../hooks/account/useServerAddress';
import { WelcomeScreen } from '../screens/public/WelcomeScreen';
import { FONTS } from '../theme/fonts';

export interface ServerGateProps {
  /** The address that the app was built with, if any. */
  builtIn: string | undefined;
  children: (serverUrl: string) => ReactNode;
}

function AskForServer({ children }: Pick<ServerGateProps, 'children'>) {
  const { address, choose } = useServerAddress();
  const [changing, setChanging] = useState(false);
  const [fontsLoaded, fontError] = useFonts(FONTS);

  if (address && !changing) {
    return (
      <ChosenServerContext value={{ address, change: () => setChanging(true) }}>
        {children(address)}
      </ChosenServerContext>
    );
  }
  if (address === undefined || !(fontsLoaded || fontError)) return null;
  return (
    <WelcomeScreen
      address={address ?? ''}
      onConnect={(chosen) => choose(chosen).then(() => setChanging(false))}
      onCancel={changing ? () => setChanging(false) : undefined}
    />
  );
}

export function ServerGate({ builtIn, children }: ServerGateProps) {
  return builtIn ? children(builtIn) : <AskForServer>{children}</AskForServer>;
}
