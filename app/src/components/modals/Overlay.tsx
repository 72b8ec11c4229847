import clsx from 'clsx';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useCountAsOpenSheet } from '../../hooks/openSheets';
import { isStrayTap } from '../../platform/doubleTap';
import { GestureRoot } from '../../platform/GestureRoot';
import { ModalLayer } from '../../platform/ModalLayer';
import { IsPinned, ToastHost } from '../common';

// In a browser even a `tabIndex` of -1 would make the scrim the first thing to take focus.
const NEVER_FOCUSED = Platform.select<object>({
  web: { tabIndex: null },
  default: { accessible: false, focusable: false },
});

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

type LayerProps = OverlayProps & { className: string };

function Layer({ title, onClose, className, children }: LayerProps) {
  useCountAsOpenSheet(onClose);
  const paddingTop = Math.max(24, useSafeAreaInsets().top);
  return (
    <ModalLayer
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureRoot style={{ flex: 1 }}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className={clsx('flex-1 items-center', className)}
            style={{ paddingTop }}
            onAccessibilityEscape={onClose}
          >
            <Pressable
              {...NEVER_FOCUSED}
              onPress={(press) => isStrayTap(press) || onClose()}
              className="absolute inset-0 web:cursor-default web:outline-none"
            />
            {/* Even when a footer's button opened it. */}
            <IsPinned value={false}>{children}</IsPinned>
          </View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureRoot>
    </ModalLayer>
  );
}

export const IsPageOnTop = createContext(true);

/** What sheets and dialogs share. It traps focus, and closes on Escape and Back. */
export function Overlay(props: LayerProps) {
  // A covered page is frozen, so its sheet would stay over the next page and never close.
  return use(IsPageOnTop) && <Layer {...props} />;
}
