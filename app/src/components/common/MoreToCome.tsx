import { useOnline } from '../../hooks/useClient';
import type { Paging } from '../../hooks/useServerData';
import { Box } from '../../platform/plain';
import { Button } from './Button';
import { Text } from './Text';

/** Ends a list that the server has more of, so that it cannot pass for the whole. */
export function MoreToCome({ paging: { error, loadMore } }: { paging: Paging }) {
  const online = useOnline();
  const progress = error ? 'The rest did not load.' : 'Loading more…';
  return (
    <Box className="items-center p-4">
      <Text variant="secondary" color="muted" className="text-center">
        {online ? progress : 'There are more. Connect to see them.'}
      </Text>
      {online && Boolean(error) && (
        <Button small look="link" label="Load more" onPress={() => loadMore?.()} />
      )}
    </Box>
  );
}
