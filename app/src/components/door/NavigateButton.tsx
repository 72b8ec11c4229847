import { hasDoorWarnings, pointOf } from '@porchlight/domain';
import type { AssignmentWithStudent, RouteStop } from '@porchlight/domain';
import { useState } from 'react';
import { openDirections } from '../../platform/links';
import { Button, type ButtonProps } from '../common';
import { Dialog } from '../modals';
import { DoorWarnings } from './DoorWarnings';

interface NavigateButtonProps extends Pick<ButtonProps, 'small' | 'className'> {
  assignment: AssignmentWithStudent;
  stop?: RouteStop;
}

export function NavigateButton({ assignment: { student }, stop, ...button }: NavigateButtonProps) {
  const [warning, setWarning] = useState(false);
  const address = stop?.address ?? student.address;
  const place = pointOf(stop?.address ? stop : student) ?? address;
  const navigate = () => openDirections(place);
  return (
    <>
      <Button
        {...button}
        look="tinted"
        icon="navigate"
        label="Navigate"
        disabledBecause={place ? undefined : 'No address.'}
        onPress={hasDoorWarnings(student) ? () => setWarning(true) : navigate}
      />
      {warning && (
        <Dialog
          title="Before you go"
          message={address}
          confirmLabel="Open maps"
          onConfirm={navigate}
          onClose={() => setWarning(false)}
        >
          <DoorWarnings student={student} />
        </Dialog>
      )}
    </>
  );
}
