import { useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { ActiveFilters } from '../../../components/assignments/ActiveFilters';
import { AssignmentTable } from '../../../components/assignments/AssignmentTable';
import { ListControls } from '../../../components/assignments/ListControls';
import { ListEmpty } from '../../../components/assignments/ListEmpty';
import { ListMenu } from '../../../components/assignments/ListMenu';
import { ListNotices } from '../../../components/assignments/ListNotices';
import { SelectionBar } from '../../../components/assignments/SelectionBar';
import { SidePane } from '../../../components/assignments/SidePane';
import { StatusChips } from '../../../components/assignments/StatusChips';
import { TodayStrip } from '../../../components/assignments/TodayStrip';
import { Box, Button } from '../../../components/common';
import { useRowFocus } from '../../../hooks/assignments/useRowFocus';
import { useSteadyUnderSheets } from '../../../hooks/openSheets';
import { PageFrame, TabHeader } from '../../../layouts';
import type { ListScreenProps } from './listScreenProps';

interface AssignmentTableScreenProps extends ListScreenProps {
  openId?: string;
  Detail: ComponentType<{ id: string; onClose: () => void }>;
  onCloseDetail: () => void;
}

const GUTTERS = 32;
/** With less, the detail goes under the filters, which need the whole width. */
const WIDTH_FOR_TALL_DETAIL = 1000;
const WIDTH_FOR_EVERY_BUTTON = 820;

const detailWidthIn = (width: number) => Math.round(Math.min(460, Math.max(330, width * 0.38)));

function Header({
  greeting,
  list,
  listView,
  routeLink,
  assigning,
  width,
}: ListScreenProps & { width: number }) {
  const { view, settings } = listView;
  const actions = assigning && (
    <>
      <ListMenu
        spread={width >= WIDTH_FOR_EVERY_BUTTON}
        view={view}
        onAssignFromFile={assigning.onFromFile}
      />
      <Button
        small
        icon="add"
        label="New assignment"
        disabledBecause={assigning.disabledBecause}
        onPress={assigning.onNew}
      />
    </>
  );
  return (
    // Isolated, so that a browser does not paint it again with each row that scrolls in.
    <Box className="web:isolate">
      <TabHeader lead={greeting} title="Assignments" actions={actions} />
      <Box className="gap-2 px-4 pb-3">
        <ListControls listView={listView} />
        <Box className="flex-row flex-wrap gap-x-4 gap-y-2">
          <StatusChips
            counts={list.counts}
            listView={listView}
            className="shrink grow-[3] basis-80"
          />
          <TodayStrip
            summary={list.summary}
            settings={settings}
            routeLink={routeLink}
            className="shrink grow"
          />
        </Box>
        <ActiveFilters settings={settings} />
        <ListNotices list={list} listView={listView} />
      </Box>
    </Box>
  );
}

export function AssignmentTableScreen({
  openId,
  Detail,
  onCloseDetail,
  ...props
}: AssignmentTableScreenProps) {
  const { list, listView, selection, assigning, onOpen } = props;
  const [width, setWidth] = useState(WIDTH_FOR_TALL_DETAIL);
  const rowFocus = useRowFocus(list.items, openId);
  const isTall = useSteadyUnderSheets(width >= WIDTH_FOR_TALL_DETAIL);
  const detailWidth = openId ? detailWidthIn(width) : 0;

  const detail = openId && (
    <SidePane
      key={openId}
      width={detailWidth}
      onClose={onCloseDetail}
      className={isTall ? 'border-l' : 'rounded-tl-2xl border-l border-t'}
    >
      <Detail id={openId} onClose={onCloseDetail} />
    </SidePane>
  );
  return (
    <PageFrame>
      <View
        className="flex-1 flex-row"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <Box className="flex-1">
          <Header {...props} width={isTall ? width - detailWidth : width} />
          <Box className="flex-1 flex-row">
            {/* Reversed, so that Tab comes to the selection's buttons before the endless rows. */}
            <Box className="mx-4 mb-4 flex-1 flex-col-reverse overflow-hidden rounded-2xl border border-line bg-card">
              {selection.isActive && (
                <SelectionBar selection={selection} list={list} status={listView.view.status} />
              )}
              <AssignmentTable
                list={list}
                listView={listView}
                selection={selection}
                rowFocus={rowFocus}
                width={width - detailWidth - GUTTERS}
                openId={openId}
                onOpen={onOpen}
                empty={
                  <ListEmpty
                    list={list}
                    listView={listView}
                    onAssignFromFile={assigning?.onFromFile}
                  />
                }
              />
            </Box>
            {!isTall && detail}
          </Box>
        </Box>
        {isTall && detail}
      </View>
    </PageFrame>
  );
}
