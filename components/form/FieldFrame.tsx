import type { PropsWithChildren, ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { ErrorText } from './FieldError';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string>;
  label: string;
  className?: string;
}

interface FrameProps extends PropsWithChildren {
  label: string;
  invalid: boolean;
  error?: string;
  className?: string;
}

/** The label stays on the outline, so that the field itself is free to show the value that it inherits. */
export function FieldFrame({ label, invalid, error, className = '', children }: FrameProps): ReactNode {
  return (
    <View className={className}>
      <View aria-hidden className="pointer-events-none z-10 -mb-2 flex-row px-1.5">
        <Text variant="tiny" tone={invalid ? 'danger' : 'muted'} numberOfLines={1} className="bg-card px-1">
          {label}
        </Text>
      </View>
      {children}
      <ErrorText message={error} />
    </View>
  );
}

/** Looks like a text field, for a value that is picked. */
export function FieldFace({ text, icon, invalid }: { text: string; icon?: IconName; invalid: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={`min-h-12 flex-row items-center rounded-xl pl-2.5 pr-2 ${invalid ? 'border-2 border-danger' : 'border border-outline'}`}>
      <Text className="flex-1">{text}</Text>
      <Icon name={icon ?? 'caret-down'} size={icon ? 18 : 12} />
    </View>
  );
}
