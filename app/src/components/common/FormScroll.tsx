import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';

const RevealContext = createContext<((field: View) => void) | undefined>(undefined);

const MARGIN = 16;

/** Scrolls its content, and brings a field into view when it gets an error or the keyboard. */
export function FormScroll({ className, children }: { className: string; children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const isRevealing = useRef(false);
  const scrolledTo = useRef(0);

  // Errors from one tap on Save arrive together, top first. Only that first one is scrolled to.
  const reveal = useCallback((field: View) => {
    if (!content.current || isRevealing.current) return;
    isRevealing.current = true;
    queueMicrotask(() => (isRevealing.current = false));
    field.measureLayout(content.current, (_, top) =>
      scroll.current?.scrollTo({ y: top - MARGIN, animated: false }),
    );
  }, []);

  // The keyboard shortens this view. Android and browsers then keep the field in sight themselves.
  function keepTypingInView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = top + height + MARGIN - layout.height;
        if (y > scrolledTo.current) scroll.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={Platform.OS === 'ios' ? keepTypingInView : undefined}
      onScroll={({ nativeEvent }) => void (scrolledTo.current = nativeEvent.contentOffset.y)}
    >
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
