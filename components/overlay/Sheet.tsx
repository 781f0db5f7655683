import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/hooks/useWords';
import { IconButton } from '../Button';
import { Column } from '../layout/Column';
import { Text } from '../Text';
import type { SheetRequest } from './overlays';
import { useBackButton } from './useBackButton';

const FULL_HEIGHT = ['100%'];
const QUICKLY = { duration: 180 };

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-3xl bg-card" />;
}

function Grip(): ReactNode {
  return <View className="mt-2 h-1 w-10 self-center rounded-full bg-outline" />;
}

export function Sheet({ title, tall, holdsStill, render, close }: SheetRequest & { close(): void }): ReactNode {
  const t = useWords();
  const insets = useSafeAreaInsets();
  useBackButton(close);

  const content = (
    <Column className={tall ? 'flex-1' : ''} style={{ paddingBottom: insets.bottom + (tall ? 0 : 16) }}>
      <View className="flex-row items-center py-1 pl-5 pr-2">
        <Text role="heading" aria-level={2} variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={close} />
      </View>
      {render(close)}
    </Column>
  );

  return (
    <View role="dialog" aria-modal aria-label={title} className="absolute inset-0">
      <Pressable aria-hidden tabIndex={-1} onPress={close} className="absolute inset-0 bg-scrim" />
      <BottomSheet
        // As one accessible element, the sheet would hide its rows from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!holdsStill}
        enableDynamicSizing={!tall}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        topInset={insets.top + 32}
        animationConfigs={QUICKLY}
        backgroundComponent={Ground}
        handleComponent={Grip}
        onClose={close}>
        {tall ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
      </BottomSheet>
    </View>
  );
}
