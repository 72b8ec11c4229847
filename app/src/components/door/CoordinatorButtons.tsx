import { isClosed, type AssignmentDetail, type PlainDate } from '@porchlight/domain';
import { useState } from 'react';
import { useStatusMove } from '../../hooks/door/useStatusMove';
import { useOfflineReason } from '../../hooks/useClient';
import { Box, Button, toast } from '../common';
import { CloseSheet } from './CloseSheet';

interface CoordinatorButtonsProps {
  assignment: AssignmentDetail;
  onEdit: () => void;
  onAssignFollowUp: (dueDate: PlainDate) => void;
}

export function CoordinatorButtons({ onEdit, ...closing }: CoordinatorButtonsProps) {
  const [isClosing, setClosing] = useState(false);
  const move = useStatusMove(closing.assignment);
  const online = { disabledBecause: useOfflineReason(), className: 'flex-1' };

  async function reopen() {
    await move('assigned');
    toast.success('Assignment reopened');
  }
  return (
    <Box className="flex-row gap-3">
      {isClosed(closing.assignment) ? (
        <Button {...online} look="secondary" label="Reopen" onPress={reopen} />
      ) : (
        <>
          <Button {...online} look="secondary" label="Edit" onPress={onEdit} />
          <Button {...online} label="Close" onPress={() => setClosing(true)} />
        </>
      )}
      {isClosing && <CloseSheet {...closing} onClose={() => setClosing(false)} />}
    </Box>
  );
}
