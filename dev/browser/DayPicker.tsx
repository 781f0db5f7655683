import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DayPickerProps } from '@/hooks/useAdapters';

const UNSEEN = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
} as const;

/** The browser's own date input, laid unseen over the field's face. */
export function DayPicker({ label, mode, value, onChange, children }: DayPickerProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max="9999-12-31"
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={UNSEEN}
      />
    </View>
  );
}
