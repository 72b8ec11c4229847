import { calleesOf, hasDoorWarnings, isClosed } from '@porchlight/domain';
import type { AssignmentWithStudent, Callee } from '@porchlight/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { openDialer } from '../../platform/links';
import { Box, Button, GroupRow, Text, type ButtonProps } from '../common';
import { Sheet } from '../modals';
import { DoorWarnings } from './DoorWarnings';

interface CallButtonProps extends Pick<ButtonProps, 'small' | 'className'> {
  assignment: AssignmentWithStudent;
}

interface Call extends Callee {
  dialerOpened: boolean;
}

export function CallButton({ assignment, ...button }: CallButtonProps) {
  const navigation = useNavigation();
  const [step, setStep] = useState<'choosing' | Call>();
  const { id, student } = assignment;
  const callees = calleesOf(student);
  const [only] = callees.length === 1 && !hasDoorWarnings(student) ? callees : [];
  const close = () => setStep(undefined);

  // The offer goes up as the dialer opens, so it is waiting however the advocate comes back.
  async function call(callee: Callee) {
    const dialerOpened = await openDialer(callee);
    setStep(isClosed(assignment) ? undefined : { ...callee, dialerOpened });
  }

  function recordOutcome() {
    close();
    navigation.navigate('Outcome', { id, byPhone: true });
  }

  return (
    <>
      <Button
        {...button}
        look="tinted"
        icon="call"
        label="Call"
        disabledBecause={callees.length === 0 ? 'No number to call.' : undefined}
        onPress={() => (only ? call(only) : setStep('choosing'))}
      />
      {step === 'choosing' ? (
        <Sheet title="Choose a number" onClose={close}>
          <DoorWarnings student={student} />
          <Box>
            {callees.map((callee) => (
              <GroupRow
                key={callee.dialed}
                icon="call"
                label={callee.shown}
                detail={[callee.name, callee.relationship].filter(Boolean).join(' · ')}
                onPress={() => call(callee)}
              />
            ))}
          </Box>
        </Sheet>
      ) : (
        step && (
          <Sheet title="How did the call go?" onClose={close}>
            <Text color="muted">
              {step.dialerOpened
                ? `You dialed ${[step.name, step.shown].filter(Boolean).join(' at ')}.`
                : `This device did not place the call. You can dial ${step.shown} on a phone.`}
            </Text>
            <Button label="Record outcome" onPress={recordOutcome} />
            <Button look="secondary" label="Not now" onPress={close} />
          </Sheet>
        )
      )}
    </>
  );
}
