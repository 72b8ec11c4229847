import { describeAttempt, describeFollowUp, formatInstant } from '@porchlight/domain';
import type { Attempt, Outcome, Revision } from '@porchlight/domain';
import clsx from 'clsx';
import { useWaitingAttempts } from '../../hooks/door/useWaitingAttempts';
import { useSession } from '../../hooks/useClient';
import { Box, Button, Card, Pill, Text } from '../common';

interface OutcomeTextProps {
  outcome: Outcome;
  author?: string;
  /** Voided, or replaced by a correction. */
  withdrawn?: boolean;
}

export function OutcomeText({ outcome, author, withdrawn }: OutcomeTextProps) {
  const { timeZone } = useSession().district;
  const color = withdrawn ? 'muted' : 'ink';
  return (
    <Box className="gap-1">
      <Text variant="label" color={color} className={clsx(withdrawn && 'line-through')}>
        {describeAttempt(outcome)}
      </Text>
      <Text variant="caption" color="muted">
        {[formatInstant(timeZone, outcome.at), author].filter(Boolean).join(' · ')}
      </Text>
      {outcome.notes !== '' && (
        <Text variant="secondary" color={color} selectable>
          {outcome.notes}
        </Text>
      )}
      {outcome.followUp && (
        <Text variant="caption" color="muted">
          {describeFollowUp(outcome)}
        </Text>
      )}
    </Box>
  );
}

export function AttemptFlags({ attempt }: { attempt: Attempt }) {
  const { voided, revisions, byPhone, clockSuspect } = attempt;
  if (revisions.length === 0 && !byPhone && !clockSuspect) return null;
  return (
    <Box className="flex-row flex-wrap gap-2">
      {voided && <Pill label="Voided" tone="danger" />}
      {!voided && revisions.length > 0 && <Pill label="Corrected" />}
      {byPhone && <Pill label="By phone" icon="call" />}
      {clockSuspect && <Pill label="Time may be wrong" tone="warning" icon="time-outline" />}
    </Box>
  );
}

function RevisionText({ revision, waiting }: { revision: Revision; waiting: boolean }) {
  const { timeZone } = useSession().district;
  const { voided, byName, at, reason, before } = revision;
  return (
    <Box className="gap-1 rounded-xl bg-fill p-3">
      <Text variant="badge">
        {voided ? 'Voided' : 'Corrected'} by {byName}
      </Text>
      <Text variant="caption" color="muted">
        {waiting ? 'Not sent yet' : formatInstant(timeZone, at)}
      </Text>
      <Text variant="secondary">Reason: {reason}</Text>
      {!voided && (
        <>
          <Text variant="badge" color="muted" className="mt-2">
            Earlier version
          </Text>
          <OutcomeText outcome={before} withdrawn />
        </>
      )}
    </Box>
  );
}

export function AttemptCard({ attempt, onCorrect }: { attempt: Attempt; onCorrect?: () => void }) {
  const { timeZone } = useSession().district;
  const waiting = useWaitingAttempts();
  const isWaiting = waiting.has(attempt.id);
  return (
    <Card>
      <OutcomeText outcome={attempt} author={attempt.createdByName} withdrawn={attempt.voided} />
      <AttemptFlags attempt={attempt} />
      {[...attempt.revisions].reverse().map((revision) => (
        <RevisionText key={revision.id} revision={revision} waiting={waiting.has(revision.id)} />
      ))}
      <Box className="flex-row items-center gap-2">
        <Text variant="caption" color={isWaiting ? 'warning' : 'muted'} className="flex-1">
          {isWaiting
            ? 'Saved on this device, waiting to send'
            : `Received ${formatInstant(timeZone, attempt.receivedAt)}`}
        </Text>
        {onCorrect && (
          <Button
            small
            look="link"
            label="Correct"
            spokenLabel={`Correct the attempt of ${formatInstant(timeZone, attempt.at)}`}
            className="-my-3"
            onPress={onCorrect}
          />
        )}
      </Box>
    </Card>
  );
}
