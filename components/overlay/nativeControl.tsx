import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/hooks/useWords';
import { Button } from '../Button';
import { showSheet } from './overlays';

interface ControlRequest<Value> {
  title: string;
  initial: Value;
  onChange(value: Value): void;
  render(value: Value, onChange: (value: Value) => void): ReactNode;
}

function HeldControl<Value>({
  initial,
  onChange,
  render,
  close,
}: ControlRequest<Value> & { close(): void }): ReactNode {
  const t = useWords();
  const [value, setValue] = useState(initial);

  function change(next: Value): void {
    setValue(next);
    onChange(next);
  }

  function accept(): void {
    onChange(value);
    close();
  }

  return (
    <View className="gap-2 px-4">
      {render(value, change)}
      <Button label={t('common.done')} onPress={accept} />
    </View>
  );
}

/** Puts one of iOS's inline controls in a sheet. A change counts at once, and Done also takes an untouched value. */
export function showNativeControl<Value>(request: ControlRequest<Value>): void {
  showSheet({ title: request.title, holdsStill: true, render: (close) => <HeldControl {...request} close={close} /> });
}
