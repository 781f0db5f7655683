import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { useWords } from '@/hooks/useWords';
import type { TypingHost } from './useTyping';

export function TypeItButton({ className }: { className?: string }): ReactNode {
  const t = useWords();
  const { field } = useController<TypingHost>({ name: 'typed.isOpen' });
  if (field.value) return null;
  return (
    <Button
      kind="tinted"
      compact
      icon="flash-outline"
      label={t('typing.title')}
      onPress={() => field.onChange(true)}
      className={className}
    />
  );
}
