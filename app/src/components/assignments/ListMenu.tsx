import type { AssignmentView } from '@porchlight/domain';
import { useState } from 'react';
import { useOfflineReason } from '../../hooks/useClient';
import { Button, GroupRow, IconButton } from '../common';
import { Sheet } from '../modals';
import { ExportSheet } from '../reports/ExportSheet';

interface ListMenuProps {
  view: AssignmentView;
  /** There is room to show each action as a button. */
  spread?: boolean;
  onAssignFromFile: () => void;
  /** A table needs none: its rows always have ticks. */
  onSelect?: () => void;
}

/** What a coordinator can do with the whole list. */
export function ListMenu({ view, spread, onAssignFromFile, onSelect }: ListMenuProps) {
  const offlineReason = useOfflineReason();
  const [isOpen, setOpen] = useState(false);
  const [isExporting, setExporting] = useState(false);
  const { sort, descending, ...filters } = view;
  function close(then?: () => void) {
    setOpen(false);
    setExporting(false);
    then?.();
  }
  const exportSheet = isExporting && <ExportSheet filters={filters} onClose={() => close()} />;

  if (spread) {
    return (
      <>
        <Button
          small
          look="secondary"
          icon="download-outline"
          label="Export"
          onPress={() => setExporting(true)}
        />
        <Button
          small
          look="secondary"
          icon="document-attach-outline"
          label="Assign from a file"
          onPress={onAssignFromFile}
        />
        {exportSheet}
      </>
    );
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Assignments" onClose={() => close()}>
          {onSelect && (
            <GroupRow
              icon="checkbox-outline"
              label="Select several"
              detail={offlineReason ?? 'Reassign, change due date or close.'}
              onPress={() => close(onSelect)}
            />
          )}
          <GroupRow
            icon="document-attach-outline"
            label="Assign from a file"
            detail={offlineReason ?? 'Many referrals at once.'}
            onPress={() => close(onAssignFromFile)}
          />
          <GroupRow
            icon="download-outline"
            label="Export"
            detail={offlineReason ?? 'This list, as a spreadsheet.'}
            onPress={() => setExporting(true)}
          />
          {exportSheet}
        </Sheet>
      )}
    </>
  );
}
