import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Box, FormScroll, IconButton, PinnedFooter, Text } from '../components/common';
import { useSteadyUnderSheets } from '../hooks/openSheets';
import { useIsCramped } from '../hooks/useIsCramped';
import { PageFrame } from './PageFrame';

interface DetailPageProps {
  title: string;
  /** Opposite the back button. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place for the page's main button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page with a back button. Its content scrolls by itself, in a List or a PageScroll. */
export function DetailPage({ title, action, footer, children }: DetailPageProps) {
  const navigation = useNavigation();
  const isCramped = useSteadyUnderSheets(useIsCramped());
  return (
    <PageFrame>
      <Box className={isCramped ? 'hidden' : 'flex-row items-center gap-2 px-4 py-3'}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <Text variant="section" heading={1} numberOfLines={2} className="flex-1 text-center">
          {title}
        </Text>
        <Box className="min-w-[48px] items-end">{action}</Box>
      </Box>
      <Box className="flex-1">{children}</Box>
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </PageFrame>
  );
}

export function PageFooter({ children }: { children: ReactNode }) {
  return (
    <Box className="border-t border-line">
      <PinnedFooter className="w-full max-w-2xl gap-2 self-center px-4 py-3">
        {children}
      </PinnedFooter>
    </Box>
  );
}

/** Scrolling content, held to a readable width unless `full`. */
export function PageScroll({ full, children }: { full?: boolean; children: ReactNode }) {
  return (
    <FormScroll
      className={clsx('w-full grow gap-5 self-center px-4 pb-8 pt-2', !full && 'max-w-2xl')}
    >
      {children}
    </FormScroll>
  );
}
