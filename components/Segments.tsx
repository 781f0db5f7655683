import type { ReactNode } from 'react';
import { SegmentedButtons } from 'react-native-paper';
import { FONTS } from '@/constants/palette';
import type { Choice } from './overlay/choices';

interface Props<Value extends string> {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({ choices, value, onChange }: Props<Value>): ReactNode {
  const buttons = choices.map((choice) => ({
    ...choice,
    // The margin takes back most of Paper's padding, which would cut a longer word short on a narrow phone.
    labelStyle: {
      lineHeight: 26,
      marginHorizontal: -12,
      maxWidth: 200,
      fontFamily: choice.value === value ? FONTS.bold : FONTS.regular,
    },
  }));
  return (
    <SegmentedButtons<string>
      buttons={buttons}
      value={value ?? ''}
      onValueChange={(chosen) => onChange(chosen as Value)}
    />
  );
}
