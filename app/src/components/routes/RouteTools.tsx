import { formatMiles, MAX_STOPS, pendingStops, toMiles, type Route } from '@porchlight/domain';
import type { Optimization, Optimizer } from '../../hooks/routes/useOptimizer';
import { Banner, Box, Button } from '../common';

const NO_POSITION = {
  denied:
    'Location permission is denied, so the order starts from the first stop. Allow location in Settings to start from where you are.',
  unavailable:
    'Your location could not be found, so the order starts from the first stop. Check that location is on and try again.',
};

function describeResult({ reordered, savedMeters, approximate, noPosition }: Optimization): string {
  if (!reordered) return 'This is already the shortest order found.';
  if (savedMeters === 0) return 'Order updated. The drive is no longer than before.';
  const miles = toMiles(savedMeters);
  const saved = miles > 0 ? formatMiles({ miles, approximate }) : 'under 0.1 mi';
  return `Saved ${saved}${noPosition ? '' : ' from where you are'}.`;
}

interface RouteToolsProps {
  route: Route;
  optimizer: Optimizer;
  onAdd: () => void;
  onImport: () => void;
}

export function RouteTools({ route, optimizer, onAdd, onImport }: RouteToolsProps) {
  const { optimize, undo, result } = optimizer;
  const hasRoom = route.stops.length < MAX_STOPS;
  return (
    <Box className="gap-2">
      <Box className="flex-row flex-wrap gap-1.5">
        {hasRoom && (
          <Button small look="secondary" label="Add stops" className="grow" onPress={onAdd} />
        )}
        {hasRoom && (
          <Button small look="secondary" label="Import" className="grow" onPress={onImport} />
        )}
        {pendingStops(route).length > 1 && (
          <Button
            small
            look="tinted"
            label={route.state === 'draft' ? 'Optimize order' : 'Optimize order from here'}
            className="grow"
            onPress={optimize}
          />
        )}
      </Box>
      {!hasRoom && <Banner tone="muted" message={`This route is full, at ${MAX_STOPS} stops.`} />}
      {result && (
        <Banner
          tone="success"
          message={describeResult(result)}
          action={
            result.reordered && (
              <Button small look="link" label="Undo" onPress={() => undo(result)} />
            )
          }
        />
      )}
      <Banner
        tone="warning"
        icon="location"
        message={result?.noPosition && NO_POSITION[result.noPosition]}
      />
    </Box>
  );
}
