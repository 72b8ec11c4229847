import {
  formatDate,
  LATE_NOTE_CAUSES,
  STATUS_LABELS,
  studentName,
  TYPE_LABELS,
} from '@porchlight/domain';
import type { LateNoteDecision, LateNoteDetail } from '@porchlight/domain';
import { useState } from 'react';
import { useOfflineReason, useServices } from '../../hooks/useClient';
import { useRefreshServerData } from '../../hooks/useServerData';
import { Button, Text, toast } from '../common';
import { AttemptFlags, OutcomeText } from '../door/AttemptCard';
import { ActionSheet, type Action } from '../modals';
import { NoticeButtons, NoticeCard, Quote } from './NoticeCard';

interface LateNoteCardProps {
  note: LateNoteDetail;
  onAssign: (studentId: string) => void;
}

export function LateNoteCard({ note, onAssign }: LateNoteCardProps) {
  const { review } = useServices();
  const refresh = useRefreshServerData();
  const [choosing, setChoosing] = useState(false);
  const online = { small: true, className: 'grow', disabledBecause: useOfflineReason() };
  const { attempt, student, assignments } = note;
  const hasOwnPlace = assignments.some(({ id }) => id === note.assignmentId);

  async function decide(decision: LateNoteDecision) {
    await review.decideLateNote(note.id, decision).finally(refresh);
    if (decision.state === 'filed') toast.success('Note filed');
    else toast.success('Note dismissed', 'It is kept under Dismissed notes.');
  }

  const places = assignments.map(({ id, type, dueDate, status }): Action => ({
    icon: type === 'home_visit' ? 'home-outline' : 'call-outline',
    label: `${TYPE_LABELS[type]}, due ${formatDate(dueDate)}`,
    detail: STATUS_LABELS[status],
    onPress: () => decide({ state: 'filed', assignmentId: id }),
  }));
  const newPlace: Action = {
    icon: 'add',
    label: 'New assignment',
    detail: `Create one for ${student.firstName}, then file the note there.`,
    onPress: () => onAssign(student.id),
  };
  return (
    <NoticeCard
      icon="time-outline"
      title={`Late note from ${attempt.createdByName}`}
      subject={studentName(student)}
      at={attempt.receivedAt}
    >
      <Text variant="secondary">{LATE_NOTE_CAUSES[note.cause]}</Text>
      <Quote>
        <OutcomeText outcome={attempt} withdrawn={attempt.voided} />
      </Quote>
      <AttemptFlags attempt={attempt} />
      <NoticeButtons>
        <Button
          {...online}
          label="File in history"
          onPress={() => (hasOwnPlace ? decide({ state: 'filed' }) : setChoosing(true))}
        />
        {note.state === 'waiting' && (
          <Button
            {...online}
            look="secondary"
            label="Dismiss"
            onPress={() => decide({ state: 'dismissed' })}
          />
        )}
      </NoticeButtons>
      {choosing && (
        <ActionSheet
          title="File it on which assignment?"
          actions={[...places, newPlace]}
          onClose={() => setChoosing(false)}
        />
      )}
    </NoticeCard>
  );
}
