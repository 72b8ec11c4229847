import type { AssignmentDetail } from '@porchlight/domain';
import clsx from 'clsx';
import { useCallback } from 'react';
import { ActiveFilters } from '../../../components/assignments/ActiveFilters';
import { AssignmentCard } from '../../../components/assignments/AssignmentCard';
import { ListControls } from '../../../components/assignments/ListControls';
import { ListEmpty } from '../../../components/assignments/ListEmpty';
import { ListMenu } from '../../../components/assignments/ListMenu';
import { ListNotices } from '../../../components/assignments/ListNotices';
import { SelectionBar } from '../../../components/assignments/SelectionBar';
import { StatusChips } from '../../../components/assignments/StatusChips';
import { TodayStrip } from '../../../components/assignments/TodayStrip';
import { AddButton, Box, List } from '../../../components/common';
import { useIsSearching, type SearchFocus } from '../../../hooks/assignments/useIsSearching';
import { PageFrame, TabHeader } from '../../../layouts';
import type { ListScreenProps } from './listScreenProps';

interface HeaderProps extends ListScreenProps {
  isSearching: boolean;
  searchFocus: SearchFocus;
}

/** It scrolls away with the list, to leave a phone's screen to the cards. */
function Header({
  greeting,
  list,
  listView,
  selection,
  routeLink,
  assigning,
  isSearching,
  searchFocus,
}: HeaderProps) {
  const { view, settings } = listView;
  return (
    <Box className={clsx('gap-2 pb-3', isSearching && 'pt-2')}>
      {/* Above a keyboard, what the search finds needs this room. */}
      <Box className={isSearching ? 'hidden' : 'mb-1.5'}>
        <Box className="-mx-4">
          <TabHeader
            lead={greeting}
            title="Assignments"
            actions={
              assigning && (
                <ListMenu
                  view={view}
                  onAssignFromFile={assigning.onFromFile}
                  onSelect={selection.start}
                />
              )
            }
          />
        </Box>
        <TodayStrip summary={list.summary} settings={settings} routeLink={routeLink} />
      </Box>
      <ListControls listView={listView} searchFocus={searchFocus} />
      <StatusChips counts={list.counts} listView={listView} />
      <ActiveFilters settings={settings} />
      <ListNotices list={list} listView={listView} />
    </Box>
  );
}

export function AssignmentCardsScreen(props: ListScreenProps) {
  const { list, listView, selection, assigning, onOpen } = props;
  const ticked = selection.isActive ? selection.ids : undefined;
  const onPress = selection.isActive ? selection.toggle : onOpen;
  const [isSearching, searchFocus] = useIsSearching();
  const withType = !listView.view.type;
  const renderItem = useCallback(
    ({ item }: { item: AssignmentDetail }) => (
      <AssignmentCard
        assignment={item}
        withType={withType}
        checked={ticked?.has(item.id)}
        onPress={onPress}
      />
    ),
    [withType, ticked, onPress],
  );
  return (
    <PageFrame aboveTabBar>
      <List
        refills
        data={list.items}
        renderItem={renderItem}
        ListHeaderComponent={
          <Header {...props} isSearching={isSearching} searchFocus={searchFocus} />
        }
        topFor={isSearching}
        ListEmptyComponent={
          <ListEmpty list={list} listView={listView} onAssignFromFile={assigning?.onFromFile} />
        }
        drawDistance={300}
        onRefresh={list.refresh}
        paging={list}
        onEndReachedThreshold={2}
      />
      {selection.isActive && (
        <SelectionBar selection={selection} list={list} status={listView.view.status} />
      )}
      {assigning && !selection.isActive && (
        <AddButton
          label="New assignment"
          onPress={assigning.onNew}
          disabledBecause={assigning.disabledBecause}
        />
      )}
    </PageFrame>
  );
}
