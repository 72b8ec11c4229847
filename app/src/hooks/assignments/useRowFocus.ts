import { useEffect, useMemo, useRef, type KeyboardEvent } from 'react';
import { Platform, type View } from 'react-native';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** In a browser, the arrow keys move from row to row, and a closed detail hands focus back. */
export function useRowFocus(items: { id: string }[] = [], openId?: string) {
  const listed = useRef(items);
  useEffect(() => void (listed.current = items));

  const { register, returnTo } = useMemo(() => {
    const buttons = new Map<string, View>();
    const focus = (id = '') => buttons.get(id)?.focus();

    /** The props of the button that stands for a row. */
    const register = (id: string) =>
      Platform.OS === 'web' && {
        ref: (button: View | null) => void (button ? buttons.set(id, button) : buttons.delete(id)),
        onKeyDown(event: KeyboardEvent) {
          const step = STEPS[event.key];
          if (!step) return;
          event.preventDefault();
          focus(listed.current[listed.current.findIndex((item) => item.id === id) + step]?.id);
        },
      };

    /** If its row has scrolled away, to one in the middle of the screen. */
    function returnTo(id: string) {
      const drawn = listed.current.filter((item) => buttons.has(item.id));
      focus(buttons.has(id) ? id : drawn[Math.floor(drawn.length / 2)]?.id);
    }
    return { register, returnTo };
  }, []);

  const lastOpenId = useRef(openId);
  useEffect(() => {
    if (lastOpenId.current && !openId) returnTo(lastOpenId.current);
    lastOpenId.current = openId;
  }, [openId, returnTo]);
  return { register };
}

export type RowFocus = ReturnType<typeof useRowFocus>;
