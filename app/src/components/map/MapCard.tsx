import type { Point } from '@porchlight/domain';
import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { hasRoomForZoomButtons } from '../../platform/map/camera';
import { StreetMap } from '../../platform/map/StreetMap';
import type { MapHandle, StreetMapProps } from '../../platform/map/types';
import { useSize } from '../../platform/map/useSize';
import { Box, Icon, IconButton, Text } from '../common';

interface MapCardProps extends Omit<StreetMapProps, 'ref' | 'reducedMotion'> {
  /** Brought into view whenever it changes, and zoomed in on. */
  focus?: Point;
  /** Shown in place of the map while `frame` is empty. */
  emptyHint: string;
  className?: string;
}

export function MapCard({ focus, emptyHint, className, ...mapProps }: MapCardProps) {
  const map = useRef<MapHandle>(null);
  const reducedMotion = useReducedMotion();
  const { size, onLayout } = useSize();
  const { lat, lng } = focus ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) map.current?.reveal({ lat, lng });
  }, [lat, lng]);

  return (
    <View
      className={clsx('overflow-hidden rounded-2xl border border-line bg-fill', className)}
      onLayout={onLayout}
    >
      {mapProps.frame.length === 0 ? (
        <Box className="flex-1 items-center justify-center gap-2 p-6">
          <Icon name="map-outline" size={32} />
          <Text variant="secondary" color="muted" className="text-center">
            {emptyHint}
          </Text>
        </Box>
      ) : (
        <>
          <StreetMap ref={map} reducedMotion={reducedMotion} {...mapProps} />
          <Box className="absolute right-2 top-2 rounded-full border border-line bg-card">
            <IconButton
              bare
              icon="refresh-outline"
              label="Reset the view"
              onPress={() => map.current?.reset()}
            />
            {hasRoomForZoomButtons(size) && (
              <>
                <IconButton
                  bare
                  icon="add"
                  label="Zoom in"
                  onPress={() => map.current?.zoomBy(1, focus)}
                />
                <IconButton
                  bare
                  icon="remove"
                  label="Zoom out"
                  onPress={() => map.current?.zoomBy(-1)}
                />
              </>
            )}
          </Box>
        </>
      )}
    </View>
  );
}
