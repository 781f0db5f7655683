import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useWords } from '@/hooks/useWords';
import { IconButton } from '../Button';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

const CLEAR_OF_THE_EYE = { paddingLeft: 10, paddingRight: 48 };

type Props<Values extends FieldValues> = FieldProps<Values> & { isNew?: boolean; onSubmitEditing?(): void };

export function PasswordField<Values extends FieldValues>({ isNew, ...field }: Props<Values>): ReactNode {
  const t = useWords();
  const [isShown, setIsShown] = useState(false);
  return (
    <View>
      <TextField
        {...field}
        secureTextEntry={!isShown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        contentStyle={CLEAR_OF_THE_EYE}
      />
      <IconButton
        icon={isShown ? 'eye-off-outline' : 'eye-outline'}
        tone="muted"
        label={t(isShown ? 'form.hidePassword' : 'form.showPassword')}
        onPress={() => setIsShown(!isShown)}
        className="absolute right-1 top-2.5"
      />
    </View>
  );
}
