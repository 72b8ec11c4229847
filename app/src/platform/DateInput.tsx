import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, Pressable, Text, View } from 'react-native';
import type { DateInputProps } from './dateInput.types';

const FORMATS = {
  date: { stored: 'YYYY-MM-DD', shown: 'MMM D, YYYY' },
  time: { stored: 'HH:mm', shown: 'h:mm A' },
};

// No zone changes its clocks on this day, so every time of day exists on it.
const ANY_DAY = '2020-01-15';

export function DateInput({ label, mode, value, onChange }: DateInputProps) {
  const { stored, shown } = FORMATS[mode];
  const current = value
    ? dayjs(mode === 'date' ? `${value}T12:00` : `${ANY_DAY}T${value}`)
    : dayjs();
  const picker = {
    mode,
    value: current.toDate(),
    onValueChange: (_: unknown, picked: Date) => onChange(dayjs(picked).format(stored)),
  };

  if (Platform.OS === 'ios' && value) {
    return (
      <View className="flex-1 items-start py-1.5 pl-1">
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      </View>
    );
  }
  const text = value ? current.format(shown) : `Choose a ${mode}`;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      className="min-h-12 flex-1 justify-center px-4 active:opacity-70"
      // The iOS picker cannot be empty, so the first tap gives it a value to show.
      onPress={() =>
        Platform.OS === 'ios'
          ? onChange(current.format(stored))
          : DateTimePickerAndroid.open(picker)
      }
    >
      <Text className={`font-normal text-base ${value ? 'text-ink' : 'text-muted'}`}>{text}</Text>
    </Pressable>
  );
}
