import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Box, IconButton, Text } from '../components/common';
import { useAttentionCount } from '../hooks/attention/useAttentionCount';
import { useIsWide } from '../hooks/useIsWide';
import { useWindowRoom } from '../platform/useWindowRoom';
import { PageFrame } from './PageFrame';

const WIDTH_FOR_FULL_TITLE = 360;

function Bell() {
  const navigation = useNavigation();
  const count = useAttentionCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? `Needs attention, ${count}` : 'Needs attention'}
      count={count}
      countIsUrgent
      onPress={() => navigation.navigate('NeedsAttention')}
    />
  );
}

interface TabHeaderProps {
  /** The muted line above the title. */
  lead: string;
  title: string;
  /** Before the bell. */
  actions?: ReactNode;
}

export const TabHeader = memo(function TabHeader({ lead, title, actions }: TabHeaderProps) {
  const isNarrow = useWindowRoom(({ width }) => width < WIDTH_FOR_FULL_TITLE);
  return (
    <Box className="flex-row items-center gap-2 px-4 pb-3 pt-4">
      {/* These are large already, so they grow only a little with the text size. */}
      <Box className="flex-1">
        <Text variant="lead" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {lead}
        </Text>
        <Text variant={isNarrow ? 'name' : 'page'} heading={1} maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
      </Box>
      {actions}
      <Bell />
    </Box>
  );
});

/** A tab's page. Its content scrolls by itself, in a List or a PageScroll. */
export function TabPage({ children, ...header }: TabHeaderProps & { children: ReactNode }) {
  return (
    <PageFrame aboveTabBar={!useIsWide()}>
      <TabHeader {...header} />
      <Box className="flex-1">{children}</Box>
    </PageFrame>
  );
}
