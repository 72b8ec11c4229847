import type { ServerGateProps } from './ServerGate';

/** A page's server is the one that served it. */
export function ServerGate({ builtIn, children }: ServerGateProps) {
  return children(builtIn || window.location.origin);
}
