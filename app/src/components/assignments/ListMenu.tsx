import type { AssignmentView } from '@porchlight/domain';
import { useState } from 'react';
import { useOfflineReason } from '../../hooks/useClient';
import { Button, IconButton } from '../common';
import { ActionSheet } from '../modals';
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
  const disabledBecause = useOfflineReason();
  const [isOpen, setOpen] = useState(false);
  const [isExporting, setExporting] = useState(false);
  const { sort, descending, ...filters } = view;
  const exportSheet = isExporting && (
    <ExportSheet filters={filters} onClose={() => setExporting(false)} />
  );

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
        <ActionSheet
          title="Assignments"
          onClose={() => setOpen(false)}
          actions={[
            onSelect !== undefined && {
              icon: 'checkbox-outline',
              label: 'Select several',
              detail: 'Reassign, change due date or close.',
              disabledBecause,
              onPress: onSelect,
            },
            {
              icon: 'document-attach-outline',
              label: 'Assign from a file',
              detail: 'Many referrals at once.',
              disabledBecause,
              onPress: onAssignFromFile,
            },
            {
              icon: 'download-outline',
              label: 'Export',
              detail: 'This list, as a spreadsheet.',
              disabledBecause,
              onPress: () => setExporting(true),
            },
          ]}
        />
      )}
      {exportSheet}
    </>
  );
}
