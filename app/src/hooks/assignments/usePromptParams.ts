import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';

/**
 * A page's parameters, with each change showing at once. Setting them redraws every navigator,
 * so that is left until the page itself has been drawn.
 */
export function usePromptParams<Params extends object>(
  params: Params | undefined,
  setParams: (changes: Partial<Params>) => void,
) {
  const [unsaved, setUnsaved] = useState<Partial<Params>>();
  const drawn = useDeferredValue(unsaved);
  useEffect(() => {
    if (!drawn) return;
    setParams(drawn);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the navigator holds them now
    setUnsaved((latest) => (latest === drawn ? undefined : latest));
  }, [drawn, setParams]);

  return [
    useMemo((): Partial<Params> => ({ ...params, ...unsaved }), [params, unsaved]),
    useCallback((changes: Partial<Params>) => setUnsaved((last) => ({ ...last, ...changes })), []),
  ] as const;
}
