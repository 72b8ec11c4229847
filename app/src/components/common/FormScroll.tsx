import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const RevealContext = createContext<((field: View) => void) | undefined>(undefined);

const MARGIN = 16;
// Errors from one tap on Save arrive together, top first. Only that first one is scrolled to.
const SAME_SUBMIT_MS = 200;

/** Scrolls its content, and brings a field into view when it gets an error. */
export function FormScroll({ className, children }: { className: string; children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealedAt = useRef(0);

  const reveal = useCallback((field: View) => {
    if (!content.current || Date.now() - revealedAt.current < SAME_SUBMIT_MS) return;
    revealedAt.current = Date.now();
    field.measureLayout(content.current, (_, top) =>
      scroll.current?.scrollTo({ y: top - MARGIN, animated: false }),
    );
  }, []);

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <View ref={content} collapsable={false} className={className}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

export function useRevealedOnError(error: string | undefined) {
  const field = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (error && field.current) reveal?.(field.current);
  }, [error, reveal]);
  return field;
}
