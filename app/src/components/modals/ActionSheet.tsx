import { Box, GroupRow, toast, type IconName } from '../common';
import { Sheet } from './Sheet';

export interface Action {
  icon: IconName;
  label: string;
  detail?: string;
  destructive?: boolean;
  disabledBecause?: string | null;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  /** False entries are left out, so a list can be written with conditions. */
  actions: (Action | false)[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  async function choose({ onPress }: Action) {
    onClose();
    await onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Box>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <GroupRow
              key={action.label}
              icon={action.icon}
              label={action.label}
              detail={action.disabledBecause ?? action.detail}
              tone={action.disabledBecause ? 'muted' : action.destructive ? 'danger' : 'accent'}
              onPress={
                action.disabledBecause ? undefined : () => choose(action).catch(toast.failure)
              }
            />
          ))}
      </Box>
    </Sheet>
  );
}
