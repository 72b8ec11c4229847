import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { usePalette } from '../../theme';
import type { Option } from './choice';
import { Field, InputBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  /** Null when the placeholder is chosen. */
  onChange: (value: NoInfer<Value> | null) => void;
  placeholder?: string;
}

/** The platform's own picker: a menu on Android and the web, and a wheel that unfolds on iOS. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  ...field
}: SelectFieldProps<Value>) {
  const [unfolded, setUnfolded] = useState(false);
  const { ink, muted, card } = usePalette();
  const chosen = options.find((option) => option.value === value);
  const font = { color: chosen ? ink : muted, fontFamily: 'Inter_400Regular', fontSize: 16 };
  const picker = (
    <Picker
      accessibilityLabel={field.label}
      selectedValue={String(chosen?.value ?? '')}
      onValueChange={(picked) =>
        onChange(options.find((option) => String(option.value) === picked)?.value ?? null)
      }
      dropdownIconColor={muted}
      itemStyle={{ ...font, color: ink }}
      style={Platform.select<object>({
        android: { flex: 1, color: font.color },
        web: {
          ...font,
          fontSize: '1rem',
          flex: 1,
          minWidth: 0,
          minHeight: 46,
          marginHorizontal: 12,
          borderWidth: 0,
          backgroundColor: `${card}00`,
        },
      })}
    >
      <Picker.Item label={placeholder} value="" />
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
  const shown = chosen?.label ?? placeholder;
  return (
    <Field {...field}>
      <InputBox invalid={Boolean(field.error)}>
        {Platform.OS === 'ios' ? (
          <Touchable
            aria-label={`${field.label}, ${shown}`}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            className="min-h-12 flex-1 flex-row items-center px-4"
          >
            <Text color={chosen ? 'ink' : 'muted'} className="flex-1">
              {shown}
            </Text>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} />
          </Touchable>
        ) : (
          picker
        )}
      </InputBox>
      {unfolded && picker}
    </Field>
  );
}
