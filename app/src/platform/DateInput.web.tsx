import { usePalette } from '../theme';
import type { DateInputProps } from './dateInput.types';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        padding: '0 16px',
        border: 0,
        borderRadius: 12,
        background: 'transparent',
        color: usePalette().ink,
        font: '1rem Inter_400Regular, system-ui',
      }}
    />
  );
}
