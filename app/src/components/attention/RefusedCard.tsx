import { describeChange, LATE_NOTE_CAUSES, mayReapply, reentryFor } from '@porchlight/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import type { RefusedChange } from '../../client';
import { useHeldRecords } from '../../hooks/attention/useHeldRecords';
import { useClient, useSession } from '../../hooks/useClient';
import { Banner, Button, Text, toast } from '../common';
import { Dialog } from '../modals';
import { ChangeLines, iconOfChange } from './ChangeLines';
import { NoticeButtons, NoticeCard } from './NoticeCard';

const IN_ROW = { small: true, className: 'grow' };

async function copy(lines: (string | undefined)[]) {
  const copied = await setStringAsync(lines.filter(Boolean).join('\n'));
  if (!copied) throw new Error('That did not copy. Select the text and copy it by hand.');
  toast.success('Copied');
}

interface RefusedCardProps {
  refused: RefusedChange;
  onReenter: (assignmentId: string, refusedId: string) => void;
}

export function RefusedCard({
  refused: { change, error, refusedAt },
  onReenter,
}: RefusedCardProps) {
  const client = useClient();
  const { user } = useSession();
  const held = useHeldRecords(change);
  const [asking, setAsking] = useState<'discard' | 'reapply'>();
  const { title, subject, lines } = describeChange(change, held);

  const isOutcome = change.entity === 'attempt';
  const reentry = isOutcome ? reentryFor(change, held) : undefined;
  const canReapply = !isOutcome && mayReapply(change, held, { ...held, user, now: refusedAt });
  const isLateNote = isOutcome && error.code in LATE_NOTE_CAUSES;
  const fate =
    reentry === 'filed'
      ? 'A coordinator has filed this note in the history.'
      : 'A coordinator has this as a late note, and can file it.';
  return (
    <NoticeCard
      icon={iconOfChange(change.entity)}
      tone="warning"
      title={title}
      subject={subject}
      at={refusedAt}
    >
      <Text variant="label" color="warning">
        Not accepted. {error.message}
      </Text>
      <ChangeLines lines={lines} />
      {isLateNote && <Banner tone="success" message={fate} />}
      <NoticeButtons>
        {typeof reentry === 'object' && (
          <Button {...IN_ROW} label="Re-enter" onPress={() => onReenter(reentry.id, change.id)} />
        )}
        {canReapply && (
          <Button {...IN_ROW} label="Apply again" onPress={() => setAsking('reapply')} />
        )}
        <Button
          {...IN_ROW}
          look="secondary"
          label="Copy"
          onPress={() => copy([subject, title, ...lines])}
        />
        <Button {...IN_ROW} look="danger" label="Discard" onPress={() => setAsking('discard')} />
      </NoticeButtons>
      {asking === 'discard' && (
        <Dialog
          destructive
          title="Discard this change?"
          message={
            isLateNote
              ? 'It leaves this device. The coordinator’s copy stays.'
              : 'It is kept nowhere else. Copy it first if you need it.'
          }
          confirmLabel="Discard change"
          onConfirm={() => client.discardRefused(change.id)}
          onClose={() => setAsking(undefined)}
        />
      )}
      {asking === 'reapply' && (
        <Dialog
          title="Apply this change again?"
          message="It takes the place of any later change to the same thing."
          confirmLabel="Apply"
          onConfirm={() => client.save([change], { replaces: change.id })}
          onClose={() => setAsking(undefined)}
        />
      )}
    </NoticeCard>
  );
}
