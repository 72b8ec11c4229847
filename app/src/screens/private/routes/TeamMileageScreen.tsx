import { countOf, formatMiles, type AdvocateMileage } from '@porchlight/domain';
import { PersonCard, Pill } from '../../../components/common';
import { MileageLog, type Log, type MonthProps } from '../../../components/routes/MileageLog';

interface TeamMileageScreenProps extends MonthProps {
  log: Log<AdvocateMileage>;
  onOpen: (advocateId: string) => void;
}

export function TeamMileageScreen({ onOpen, ...props }: TeamMileageScreenProps) {
  return (
    <MileageLog
      title="Team mileage"
      {...props}
      renderRow={(advocate) => (
        <PersonCard
          name={advocate.name}
          detail={`${countOf(advocate.doors, 'door')} on ${countOf(advocate.days, 'day')}`}
          onPress={() => onOpen(advocate.id)}
        >
          <Pill tone="accent" label={formatMiles(advocate)} />
        </PersonCard>
      )}
    />
  );
}
