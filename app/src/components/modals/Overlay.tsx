import clsx from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { GestureRoot } from '../../platform/GestureRoot';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** What sheets and dialogs share. The Modal traps focus, and closes on Escape and Android's Back. */
export function Overlay({
  title,
  onClose,
  className,
  children,
}: OverlayProps & { className: string }) {
  return (
    <Modal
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
          <View className={clsx('flex-1 items-center', className)} onAccessibilityEscape={onClose}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              className="absolute inset-0 web:cursor-default web:outline-none"
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}
