import { useOnline } from '../../hooks/useClient';
import type { Paging } from '../../hooks/useServerData';
import { Box } from '../../platform/plain';
import { Button } from './Button';
import { Text } from './Text';

interface MoreToComeProps {
  paging: Paging;
  inTable: boolean;
}

/** Ends a list that the server has more of, so that it cannot pass for the whole. */
export function MoreToCome({ paging: { error, loadMore }, inTable }: MoreToComeProps) {
  const online = useOnline();
  const progress = error ? 'The rest did not load.' : 'Loading more…';
  return (
    <Box role={inTable ? 'row' : undefined}>
      <Box role={inTable ? 'cell' : undefined} className="items-center p-4">
        <Text variant="secondary" color="muted" className="text-center">
          {online ? progress : 'There are more. Connect to see them.'}
        </Text>
        {online && Boolean(error) && (
          <Button small look="link" label="Load more" onPress={() => loadMore?.()} />
        )}
      </Box>
    </Box>
  );
}
