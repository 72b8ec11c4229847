import clsx from 'clsx';
import { Platform, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Icon, Logo, Text, Touchable, type IconName } from '../components/common';

export interface Destination {
  label: string;
  icon: IconName;
  current: boolean;
  onPress: () => void;
}

interface BarProps {
  destinations: Destination[];
}

// Below this a tablet needs the width for its table, so the labels go under the icons.
const DESKTOP_WIDTH = 1400;

// Five must fit across the smallest phone.
const SMALL_LABEL = Platform.select({
  web: { className: 'web:text-[clamp(10px,4vw,0.625rem)]' },
  default: { style: { fontSize: 10 } } as object,
});

function Tab({
  label,
  icon,
  current,
  onPress,
  className,
  inline,
  marked,
}: Destination & { className: string; inline?: boolean; marked?: boolean }) {
  const color = current ? 'accent' : 'muted';
  const variants = inline ? (['label', 'secondary'] as const) : (['badge', 'caption'] as const);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={current}
      onPress={onPress}
      className={clsx(
        'relative min-h-14 items-center',
        inline ? 'flex-row gap-3 px-4' : 'justify-center gap-1',
        className,
      )}
    >
      {marked && current && <Box className="absolute top-0 h-[2px] w-3/5 rounded-b-md bg-accent" />}
      <Icon name={icon} size={22} color={color} />
      <Text
        variant={variants[current ? 0 : 1]}
        color={color}
        numberOfLines={1}
        // On a phone the bars keep their size.
        maxFontSizeMultiplier={Platform.select({ native: 1.2 })}
        {...(marked && SMALL_LABEL)}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function BottomBar({ destinations }: BarProps) {
  return (
    <Box
      role="navigation"
      className="border-t border-line bg-page"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      <Box role="tablist" className="flex-row">
        {destinations.map((destination) => (
          <Tab
            key={destination.label}
            {...destination}
            marked
            className="flex-1 py-1 web:min-w-fit web:px-0.5"
          />
        ))}
      </Box>
    </Box>
  );
}

export function SideBar({ destinations }: BarProps) {
  const { top, left } = useSafeAreaInsets();
  const inline = useWindowDimensions().width >= DESKTOP_WIDTH;
  return (
    <Box
      role="navigation"
      className="border-r border-line bg-page"
      style={{ paddingTop: top, paddingLeft: left }}
    >
      <ScrollView contentContainerClassName={clsx('gap-4 px-2 py-5', inline ? 'w-56' : 'w-28')}>
        <Box className={clsx('flex-row items-center gap-3', inline ? 'px-3' : 'justify-center')}>
          <Logo size={40} />
          {inline && <Text variant="section">Porchlight</Text>}
        </Box>
        <Box role="tablist" aria-orientation="vertical" className="gap-1">
          {destinations.map((destination) => (
            <Tab
              key={destination.label}
              {...destination}
              inline={inline}
              className={clsx('rounded-xl py-2', destination.current && 'bg-accent-tint')}
            />
          ))}
        </Box>
      </ScrollView>
    </Box>
  );
}
