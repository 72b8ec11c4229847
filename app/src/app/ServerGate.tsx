import type { ReactNode } from 'react';

interface ServerGateProps {
  /** The address that the app was built with, if any. */
  builtIn: string | undefined;
  children: (serverUrl: string) => ReactNode;
}

export function ServerGate({ builtIn = '', children }: ServerGateProps) {
  return children(builtIn);
}
