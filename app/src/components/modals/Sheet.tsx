import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useIsWide } from '../../hooks/useIsWide';
import { Box, FormScroll, IconButton, PinnedFooter, Text } from '../common';
import { Overlay, type OverlayProps } from './Overlay';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps extends OverlayProps {
  /** Stays in view below the scrolling content: the place for the submit button. */
  footer?: ReactNode;
  /** Disables Dismiss. */
  busy?: boolean;
}

/** Open while it is rendered, so its form starts afresh each time. On a tablet it is centred. */
export function Sheet({ title, onClose, footer, busy, children }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const { slide, dragHandlers } = useSheetMotion(!isWide, onClose);
  const isCramped = useIsCramped();

  return (
    <Overlay
      title={title}
      onClose={onClose}
      className={clsx('bg-black/40', isWide ? 'justify-center' : 'justify-end')}
    >
      <Animated.View
        style={[{ width: '100%', maxWidth: 560, maxHeight: isCramped ? '100%' : '90%' }, slide]}
      >
        <Box
          className={clsx(
            'relative shrink bg-page',
            isWide ? 'rounded-[32px] border border-line' : 'rounded-t-[32px]',
          )}
          style={{ paddingBottom: isWide ? 8 : bottom }}
        >
          <Box className={isCramped ? 'hidden' : 'flex-row items-end pr-4'}>
            <View
              {...dragHandlers}
              className="flex-1 pb-2 pl-6 pt-7 web:touch-none web:select-none"
            >
              <Text variant="dialog" heading={2} numberOfLines={3} maxFontSizeMultiplier={1.6}>
                {title}
              </Text>
            </View>

            <IconButton bare icon="close" label="Dismiss" disabled={busy} onPress={onClose} />
          </Box>
          {!isWide && !isCramped && (
            <View
              pointerEvents="none"
              className="absolute top-3 h-[6px] w-[48px] self-center rounded-full bg-line"
            />
          )}
          <FormScroll className="gap-4 px-6 pb-4 pt-2">{children}</FormScroll>
          {footer ? <PinnedFooter className="gap-2 px-6 pb-4 pt-2">{footer}</PinnedFooter> : null}
        </Box>
      </Animated.View>
    </Overlay>
  );
}
