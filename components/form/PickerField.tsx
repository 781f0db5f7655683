import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { Choice } from '../overlay/choices';
import { showNativeControl } from '../overlay/nativeControl';
import { Touchable } from '../Touchable';
import { FieldFace, FieldFrame, type FieldProps } from './FieldFrame';

interface PickerProps {
  label: string;
  value: string;
  choices: readonly Choice[];
  onChange(value: string): void;
}

/** iOS draws a picker as a wheel, which needs a sheet. Elsewhere it is a dropdown, laid unseen over the field's face. */
const IS_WHEEL = Platform.OS === 'ios';

function SystemPicker({ label, value, choices, onChange }: PickerProps): ReactNode {
  const { ink, card } = usePalette();
  const colors = { color: ink, backgroundColor: card };
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      itemStyle={colors}
      style={IS_WHEEL ? undefined : [StyleSheet.absoluteFill, colors, { opacity: 0, height: '100%', width: '100%' }]}>
      {choices.map((choice) => (
        <Picker.Item key={choice.value} value={choice.value} label={choice.label} style={colors} />
      ))}
    </Picker>
  );
}

export function PickerField<Values extends FieldValues>(
  props: FieldProps<Values> & Pick<PickerProps, 'choices'> & { invalid?: boolean }
): ReactNode {
  const { control, name, label, className, choices } = props;
  const { field, fieldState } = useController({ control, name });
  const text = choices.find((choice) => choice.value === field.value)?.label ?? '';
  const invalid = props.invalid ?? fieldState.invalid;
  const face = <FieldFace text={text} invalid={invalid} />;

  const openWheel = (): void =>
    showNativeControl<string>({
      title: label,
      initial: field.value,
      onChange: field.onChange,
      render: (value, onChange) => <SystemPicker label={label} choices={choices} value={value} onChange={onChange} />,
    });

  return (
    <FieldFrame label={label} invalid={invalid} error={fieldState.error?.message} className={className}>
      {IS_WHEEL ? (
        <Touchable aria-label={label} aria-valuetext={text} onPress={openWheel}>
          {face}
        </Touchable>
      ) : (
        <View>
          {face}
          <SystemPicker label={label} choices={choices} value={field.value} onChange={field.onChange} />
        </View>
      )}
    </FieldFrame>
  );
}
