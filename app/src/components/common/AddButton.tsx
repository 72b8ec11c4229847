import clsx from 'clsx';
import { Icon } from './Icon';
import { toast } from './toast';
import { Touchable } from './Touchable';

interface AddButtonProps {
  label: string;
  onPress: () => void;
  disabledBecause?: string;
}

/** The round "+" over a list. It has no room for a reason, so a tap on a disabled one tells it. */
export function AddButton({ label, onPress, disabledBecause }: AddButtonProps) {
  return (
    <Touchable
      aria-label={disabledBecause ? `${label}. ${disabledBecause}` : label}
      onPress={disabledBecause ? () => toast.info(disabledBecause) : onPress}
      className={clsx(
        'absolute bottom-6 right-5 z-10 h-[56px] w-[56px] items-center justify-center rounded-full bg-accent-solid shadow-lg',
        disabledBecause && 'opacity-50',
      )}
    >
      <Icon name="add" size={30} color="on-solid" />
    </Touchable>
  );
}
