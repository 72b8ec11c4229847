import { doorAddress, studentName, TYPE_LABELS } from '@porchlight/domain';
import type { OutcomeForm } from '../../hooks/door/useOutcomeForm';
import type { OutcomeSubject } from '../../hooks/door/useOutcomeSubject';
import { Box, Button, Text } from '../common';

export function OutcomeHeading({ subject, form }: { subject: OutcomeSubject; form: OutcomeForm }) {
  const { assignment, route, arrivedAt } = subject;
  const { byPhone } = form.values;
  const isVisit = assignment.type === 'home_visit';
  return (
    <Box>
      <Text variant="dialog" heading={2}>
        {studentName(assignment.student)}
      </Text>
      <Box className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="secondary" color="muted" className="flex-1 basis-40">
          {isVisit && !byPhone ? doorAddress(assignment, route) : TYPE_LABELS.phone_call}
        </Text>
        {isVisit && !arrivedAt && (
          <Button
            small
            look="link"
            label={byPhone ? 'I visited instead' : 'I phoned instead'}
            className="-my-3"
            onPress={() => form.set({ byPhone: !byPhone, result: null })}
          />
        )}
      </Box>
    </Box>
  );
}
