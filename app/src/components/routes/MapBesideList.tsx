import { sharedPoint, type Route } from '@porchlight/domain';
import clsx from 'clsx';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box, IconButton } from '../common';
import { RouteMap } from '../map/RouteMap';

// Fifty pins take a while to draw, and a tap elsewhere should not wait for them.
const SteadyMap = memo(RouteMap);

interface MapBesideListProps {
  route: Route;
  selectedId: string | null;
  onSelect: (assignmentId: string) => void;
  children: ReactNode;
}

/** The map stays in view while the list scrolls: above it, or beside it on a screen held sideways. */
export function MapBesideList({ children, ...map }: MapBesideListProps) {
  const { width, height } = useWindowDimensions();
  const isBeside = width > height;
  const drawn = useDeferredValue(map.route);
  const [enlarged, setEnlarged] = useState(false);
  const phoneHeight = enlarged
    ? 'h-[70%]'
    : map.route.state === 'in_progress'
      ? 'h-[26%]'
      : 'h-[34%]';
  return (
    <Box className={clsx('flex-1', isBeside && 'flex-row-reverse')}>
      {(isBeside || sharedPoint(drawn.stops)) && (
        <Box className={isBeside ? 'flex-1 pb-4 pr-4 pt-3' : `relative px-4 pb-1 ${phoneHeight}`}>
          <SteadyMap {...map} route={drawn} className="flex-1" />
          {!isBeside && (
            <Box className="absolute left-6 top-2 rounded-full border border-line bg-card">
              <IconButton
                bare
                icon={enlarged ? 'contract' : 'expand'}
                label={enlarged ? 'Smaller map' : 'Larger map'}
                onPress={() => setEnlarged(!enlarged)}
              />
            </Box>
          )}
        </Box>
      )}
      <Box className={isBeside ? 'w-2/5 min-w-[360px]' : 'flex-1'}>{children}</Box>
    </Box>
  );
}
