import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useWords } from '@/hooks/useWords';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface Props {
  placeholder?: string;
  onChange(text: string): void;
}

/** It keeps its own text, so a keystroke redraws nothing else. */
export function SearchField({ placeholder, onChange }: Props): ReactNode {
  const t = useWords();
  const palette = usePalette();
  const [text, setText] = useState('');

  function change(next: string): void {
    setText(next);
    onChange(next);
  }

  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-tile pl-3">
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        placeholderTextColor={palette.muted}
        selectionColor={palette.primary}
        value={text}
        onChangeText={change}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 font-regular text-[16px] text-ink web:outline-none"
      />
      {text !== '' && (
        <IconButton icon="close-circle" tone="muted" label={t('common.clearSearch')} onPress={() => change('')} />
      )}
    </View>
  );
}
