import type { MaybePoint, Student } from '@porchlight/domain';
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
  const { id, version, address, lat, lng, pinPlaced } = student;
  const { students } = useServices();
  const showSaved = useShowSavedStudent();
  const offlineReason = useOfflineReason();
  const [placing, setPlacing] = useState(false);
  const pin = lat === null || lng === null ? null : { lat, lng };
  const { label, detail } = pinWording(student);

  async function savePin(point: MaybePoint) {
    showSaved(await students.update(id, { version, ...point }));
    setPlacing(false);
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
              onPress={() => setPlacing(true)}
            />
          }
        />
        {pinPlaced && (
          <Button
            {...link}
            label="Find it from the address instead"
            onPress={() => savePin({ lat: null, lng: null })}
          />
        )}
      </Group>
      {placing && (
        <PinSheet
          title={address || 'Place the pin'}
          initial={pin}
          onSave={savePin}
          onClose={() => setPlacing(false)}
        />
      )}
    </>
  );
}
