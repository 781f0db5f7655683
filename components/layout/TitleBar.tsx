import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { goBack } from '@/hooks/goBack';
import { useWords } from '@/hooks/useWords';
import { IconButton } from '../Button';
import { Text } from '../Text';

/** The header of a bottom tab, with a control opposite the title. */
export function TitleBar({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2">
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The header of a screen that was opened from another. */
export function BackBar({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const t = useWords();
  return (
    <View className="min-h-16 flex-row items-center px-1 py-2">
      <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      {title !== undefined && (
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.2} className="flex-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
