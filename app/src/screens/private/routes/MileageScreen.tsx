import type { Trip } from '@porchlight/domain';
import { useState } from 'react';
import { MileageLog, type Log, type MonthProps } from '../../../components/routes/MileageLog';
import { TripCard } from '../../../components/routes/TripCard';

export function MileageScreen(props: MonthProps & { title: string; log: Log<Trip> }) {
  const [openId, setOpenId] = useState<string>();
  return (
    <MileageLog
      {...props}
      renderRow={(trip) => (
        <TripCard
          trip={trip}
          open={trip.id === openId}
          onToggle={() => setOpenId(trip.id === openId ? undefined : trip.id)}
        />
      )}
    />
  );
}
