import { isOpenVisit, type AssignmentDetail } from '@porchlight/domain';
import { useState } from 'react';
import { useHousehold } from '../../hooks/door/useHousehold';
import { useSession } from '../../hooks/useClient';
import { Box, Button } from '../common';
import { AddToRouteSheet } from '../routes/AddToRouteSheet';
import { CallButton } from './CallButton';
import { NavigateButton } from './NavigateButton';

const IN_ROW = { small: true, className: 'grow' };

export function ContactButtons({ assignment }: { assignment: AssignmentDetail }) {
  const [choosingRoute, setChoosingRoute] = useState(false);
  const drives = !useSession().isCoordinator && assignment.type === 'home_visit';
  const household = useHousehold([assignment]) ?? assignment;
  return (
    <Box className="flex-row flex-wrap gap-2">
      <CallButton {...IN_ROW} assignment={household} />
      {drives && <NavigateButton {...IN_ROW} assignment={household} />}
      {drives && isOpenVisit(assignment) && (
        <Button
          {...IN_ROW}
          look="tinted"
          icon="add"
          label="Add to route"
          onPress={() => setChoosingRoute(true)}
        />
      )}
      {choosingRoute && (
        <AddToRouteSheet assignment={assignment} onClose={() => setChoosingRoute(false)} />
      )}
    </Box>
  );
}
