import { memo, type ReactNode } from 'react';
import { useController, type FieldValues, type RefCallBack } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface Options extends Omit<TextInputProps, 'label' | 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  label: string;
  /** The row shows this field's error with `RowErrors`. */
  narrow?: boolean;
  /** Marks the field for an error that it shares with others. */
  invalid?: boolean;
  /** Rewrites the text when the field is left, such as to add its unit. */
  tidy?(typed: string): string;
}

interface InputProps extends Options {
  inputRef: RefCallBack;
  value: string;
  error?: string;
  onChangeText(text: string): void;
}

const PADDING = { paddingLeft: 10, paddingRight: 6 };
const NOTE_PADDING = { ...PADDING, paddingTop: 12, paddingBottom: 12, minHeight: 72 };

/** A change in a form's state reaches every field. Only those whose text or error changed are drawn again. */
const Input = memo(function Input(props: InputProps): ReactNode {
  const { label, className, narrow, tidy, inputRef, error, invalid = !!error, ...input } = props;
  const { fontScale } = useWindowDimensions();

  function leave(): void {
    const tidied = tidy?.(input.value) ?? input.value;
    if (tidied !== input.value) input.onChangeText(tidied);
  }

  return (
    <FieldFrame label={label} invalid={invalid} error={narrow ? undefined : error} className={className}>
      <TextInput
        ref={inputRef}
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={invalid}
        error={invalid}
        onBlur={leave}
        style={input.multiline ? undefined : { height: 24 + 24 * Math.max(1, fontScale) }}
        contentStyle={input.multiline ? NOTE_PADDING : PADDING}
        {...input}
      />
    </FieldFrame>
  );
});

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...options
}: FieldProps<Values> & Options): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Input {...options} inputRef={ref} value={value ?? ''} onChangeText={onChange} error={fieldState.error?.message} />
  );
}
