import type { Route } from '@porchlight/domain';
import type { ReactElement } from 'react';
import type { Paging } from '../../hooks/useServerData';
import { useToday } from '../../hooks/useToday';
import { List } from '../common';
import { RouteCard } from './RouteCard';

interface RouteListProps {
  routes: Route[] | undefined;
  header?: ReactElement;
  empty: ReactElement;
  onOpen: (route: Route) => void;
  onRefresh: () => Promise<unknown>;
  paging?: Paging;
}

export function RouteList({ routes, header, empty, onOpen, ...list }: RouteListProps) {
  const today = useToday();
  return (
    <List
      data={routes}
      renderItem={({ item }) => (
        <RouteCard route={item} today={today} onPress={() => onOpen(item)} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      {...list}
    />
  );
}
