import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

interface SidePaneProps {
  width?: number;
  className: string;
  onClose: () => void;
  children: ReactNode;
}

/** Beside the table. In a browser it takes the focus, or Tab would have to cross every row. */
export function SidePane({ width, className, onClose, children }: SidePaneProps) {
  const pane = useRef<View>(null);
  useEffect(() => pane.current?.focus(), []);

  function onKeyDown({ key, target, currentTarget }: KeyboardEvent) {
    // A sheet that was opened from here is outside it in the document, and has its own Escape.
    if (key === 'Escape' && currentTarget.contains(target as Node)) onClose();
  }
  return (
    <View
      role="group"
      aria-label="Open assignment"
      style={{ width }}
      className={`overflow-hidden border-line ${className}`}
      {...(Platform.OS === 'web' && { ref: pane, tabIndex: -1 as const, onKeyDown })}
    >
      {children}
    </View>
  );
}
