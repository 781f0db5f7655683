import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextInputProps, 'label' | 'value' | 'className'> & {
    /** The row shows this field's error with `RowErrors`. */
    narrow?: boolean;
    /** Rewrites the text when the field is left, such as to add its unit. */
    tidy?(typed: string): string;
  };

const PADDING = { paddingLeft: 10, paddingRight: 6 };
const NOTE_PADDING = { ...PADDING, paddingTop: 12, paddingBottom: 12, minHeight: 72 };

export function TextField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, label, className, narrow, tidy, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { fontScale } = useWindowDimensions();

  function leave(): void {
    const tidied = tidy?.(value) ?? value;
    if (tidied !== value) onChange(tidied);
    onBlur();
  }

  return (
    <FieldFrame
      label={label}
      invalid={fieldState.invalid}
      error={narrow ? undefined : fieldState.error?.message}
      className={className}>
      <TextInput
        ref={ref}
        mode="outlined"
        dense
        aria-label={label}
        aria-invalid={fieldState.invalid}
        error={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onBlur={leave}
        style={input.multiline ? undefined : { height: 24 + 24 * Math.max(1, fontScale) }}
        contentStyle={input.multiline ? NOTE_PADDING : PADDING}
        {...input}
      />
    </FieldFrame>
  );
}
