import clsx from 'clsx';
import { useState, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { ignoreHeldEnter } from '../../platform/heldEnter';
import { Box } from '../../platform/plain';
import { useWindowRoom } from '../../platform/useWindowRoom';
import { usePalette } from '../../theme';
import { Field, InputBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface InputProps extends Omit<TextInputProps, 'onChange' | 'className'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  ref?: Ref<TextInput>;
}

// With no keyboard on the screen to put away, Enter has no reason to drop the focus.
const KEEPING_FOCUS: object = { blurOnSubmit: false, onKeyPress: ignoreHeldEnter };

function Input({ label, onChange, ...props }: InputProps) {
  const hasKeyboard = useWindowRoom(({ keyboardHeight }) => keyboardHeight > 0);
  return (
    <TextInput
      {...(Platform.OS === 'web' && !hasKeyboard && KEEPING_FOCUS)}
      aria-label={label}
      onChangeText={onChange}
      placeholderTextColor={usePalette().muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // A line height, which text-base would set, pushes iOS's text off centre.
      className={clsx(
        'min-w-0 flex-1 rounded-xl px-4 font-normal text-[1rem] text-ink',
        // It grows with its text, and must still fit above the keyboard.
        props.multiline
          ? 'max-h-[160px] min-h-[100px] py-3 web:[field-sizing:content]'
          : 'min-h-[46px]',
      )}
      {...props}
    />
  );
}

export function TextField({
  error,
  hint,
  aside,
  className,
  secureTextEntry,
  ...input
}: InputProps & FieldProps) {
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={input.label} error={error} hint={hint} aside={aside} className={className}>
      <InputBox invalid={Boolean(error)}>
        <Input
          aria-invalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            bare
            icon={revealed ? 'eye-outline' : 'eye-off-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </InputBox>
    </Field>
  );
}

export function SearchField(input: InputProps) {
  return (
    <InputBox>
      <Box className="-mr-2 pl-3">
        <Icon name="search" />
      </Box>
      <Input
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          bare
          icon="close-circle"
          label="Clear search"
          onPress={() => input.onChange('')}
        />
      )}
    </InputBox>
  );
}
