import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { attempt } from '@/components/overlay/attempt';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openEditor } from '@/feature/card/routes';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { PlanStep } from '@/schemas/records';
import { useToday } from '@/store/today';

/** A step of the plan: its circle ticks it off, and its text opens its editor. */
export function StepRow({ step, children }: PropsWithChildren<{ step: PlanStep }>): ReactNode {
  const t = useWords();
  const format = useFormat();
  const today = useToday();
  const { plan } = useServices();
  const { id, text, done, targetDate } = step;
  const isOverdue = !done && targetDate !== undefined && targetDate < today;

  return (
    <View className="-my-1 -ml-2.5 flex-row items-center">
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={text}
        onPress={() => attempt(() => plan.setDone(id, !done))}
        className="h-11 w-11 items-center justify-center">
        <Icon name={done ? 'checkmark-circle' : 'ellipse-outline'} tone={done ? 'accent' : 'muted'} size={26} />
      </Touchable>
      <Touchable onPress={() => openEditor('planSteps', step)} className="min-h-11 flex-1 justify-center">
        <Text tone={done ? 'muted' : 'ink'} className={done ? 'line-through' : ''}>
          {text}
        </Text>
        {targetDate && (
          <Text variant="tiny" tone={isOverdue ? 'danger' : 'muted'}>
            {isOverdue ? t('plan.overdue', { day: format.shortDay(targetDate) }) : format.shortDay(targetDate)}
          </Text>
        )}
      </Touchable>
      {children}
    </View>
  );
}
