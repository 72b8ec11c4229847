import { currentIn, pointOf, type MaybePoint, type Student } from '@porchlight/domain';
import { useState } from 'react';
import { useShowSavedStudent } from '../../hooks/students/useStudent';
import { useOfflineReason, useServices } from '../../hooks/useClient';
import { Button, Group, GroupRow, toast } from '../common';
import { PinSheet } from '../map/PinSheet';

function pinWording({ lat, pinPlaced }: Student) {
  if (lat === null)
    return { label: 'No location', detail: 'Check the address, or place the pin yourself.' };
  return { label: 'On the map', detail: pinPlaced ? 'Placed by hand.' : 'Found from the address.' };
}

export function HomeGroup({ student }: { student: Student }) {
  const { address, pinPlaced } = student;
  const { students } = useServices();
  const showSaved = useShowSavedStudent();
  const offlineReason = useOfflineReason();
  // The student as the sheet shows them: a pin for one address must not be saved for the next.
  const [placing, setPlacing] = useState<Student>();
  const pin = pointOf(student);
  const { label, detail } = pinWording(student);

  async function savePin({ id, version }: Student, point: MaybePoint) {
    try {
      showSaved(await students.update(id, { version, ...point }));
    } catch (error) {
      const latest = currentIn<Student>(error, 'version_conflict');
      if (!latest) throw error;
      showSaved(latest);
      setPlacing((open) => open && latest);
      throw new Error('Someone else just changed this student. Check the address and try again.');
    }
    setPlacing(undefined);
    toast.success(point.lat === null ? 'Placed pin removed' : 'Pin saved');
  }
  const link = { small: true, look: 'link', disabled: Boolean(offlineReason) } as const;
  return (
    <>
      <Group title="Home">
        <GroupRow icon="home-outline" label={address || 'No address'} />
        <GroupRow
          icon="location-outline"
          tone={pin ? 'success' : 'warning'}
          label={label}
          detail={offlineReason ?? detail}
          trailing={
            <Button
              {...link}
              label={pin ? 'Move pin' : 'Place pin'}
              onPress={() => setPlacing(student)}
            />
          }
        />
        {pinPlaced && (
          <Button
            {...link}
            label="Find it from the address instead"
            onPress={() => savePin(student, { lat: null, lng: null })}
          />
        )}
      </Group>
      {placing && (
        <PinSheet
          title={placing.address || 'Place the pin'}
          initial={pin}
          onSave={(point) => savePin(placing, point)}
          onClose={() => setPlacing(undefined)}
        />
      )}
    </>
  );
}
