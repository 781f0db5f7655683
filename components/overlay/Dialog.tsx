import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../Button';
import { MessageCard } from '../states/Message';
import type { Answer, Question } from './overlays';
import { useBackButton } from './useBackButton';

export function Dialog({ yes, no, other, answer, ...message }: Question & { answer(answer: Answer): void }): ReactNode {
  useBackButton(() => answer('no'));
  return (
    <View role="dialog" aria-modal aria-label={message.title} className="absolute inset-0 bg-scrim">
      <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-16">
        <View className="w-full max-w-sm">
          <MessageCard {...message}>
            <Button label={yes} kind={message.tint === 'danger' ? 'danger' : 'primary'} onPress={() => answer('yes')} />
            {other && <Button label={other} kind="tinted" onPress={() => answer('other')} />}
            <Button label={no} kind="neutral" onPress={() => answer('no')} />
          </MessageCard>
        </View>
      </ScrollView>
    </View>
  );
}
