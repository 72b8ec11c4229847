// MapLibre draws only the streets and the line. The markers are ours, so they are real buttons and
// are there at once, also with no connection, no imported map or no WebGL.
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { Text, View } from 'react-native';
import { useIsDark, usePalette } from '../../theme';
import type { Camera } from './camera';
import { MapDrawing } from './MapDrawing';
import type { StreetLayer } from './streetLayer';
import type { StreetMapProps } from './types';
import { useCamera } from './useCamera';
import { useSize } from './useSize';

export const USES_OWN_TILES = true;

export function StreetMap(props: StreetMapProps) {
  const { label, markers, lines, tiles, onPick } = props;
  const { size, onLayout } = useSize();
  const { camera, moveTo } = useCamera(props, size);
  const palette = usePalette();
  const isDark = useIsDark();
  const container = useRef<HTMLDivElement>(null);
  const [streets, setStreets] = useState<StreetLayer>();
  const [isDrawing, setDrawing] = useState(false);
  const [isAiming, setAiming] = useState(false);
  const isPicking = Boolean(onPick);

  // In the same frame as the streets, or the markers would swim over them.
  const onMove = useEffectEvent((next: Camera) => flushSync(() => moveTo(next)));
  const onPress = useEffectEvent((point: Camera['center']) => onPick?.(point));

  useEffect(() => {
    let opened: StreetLayer | undefined;
    let isGone = false;
    import('./streetLayer')
      .then(({ openStreetLayer }) => {
        if (isGone || !container.current) return;
        const options = { label, isPicking, onMove, onPress, onDrawing: setDrawing };
        opened = openStreetLayer(container.current, options);
        setStreets(opened);
      })
      // Offline before its first download, or without WebGL: the drawing stands alone.
      .catch(() => {});
    return () => {
      isGone = true;
      opened?.close();
    };
  }, [label, isPicking]);

  useLayoutEffect(() => streets?.show(camera, size), [streets, camera, size]);
  useEffect(
    () => streets?.paint({ tiles, lines, palette, isDark }),
    [streets, tiles, lines, palette, isDark],
  );

  return (
    <View className="flex-1" onLayout={onLayout}>
      <div
        ref={container}
        onFocus={({ target }) => setAiming(isPicking && target.matches(':focus-visible'))}
        onBlur={() => setAiming(false)}
        style={{ position: 'absolute', touchAction: 'none', ...size }}
      />
      {isAiming && (
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
          <View className="h-10 w-10 items-center justify-center rounded-full border-2 border-accent">
            <View className="h-1 w-1 rounded-full bg-accent" />
          </View>
        </View>
      )}
      {tiles && isDrawing && (
        <Text className="absolute bottom-0 right-0 rounded-tl-lg bg-card py-0.5 pl-2 pr-3 font-normal text-[10px] text-muted">
          © OpenStreetMap contributors
        </Text>
      )}
      <MapDrawing camera={camera} size={size} markers={markers} lines={isDrawing ? [] : lines} />
    </View>
  );
}
