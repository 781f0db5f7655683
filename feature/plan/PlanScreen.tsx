import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardColumn } from '@/components/layout/Screen';
import { attempt } from '@/components/overlay/attempt';
import { Loaded } from '@/components/states/Loaded';
import { AddRecordButton, NoRecords } from '@/feature/card/components/RecordTab';
import { useOverview } from '@/feature/card/useOverview';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { PlanStep } from '@/schemas/records';
import { StepRow } from './StepRow';

function Steps({ steps }: { steps: PlanStep[] }): ReactNode {
  const t = useWords();
  const { plan } = useServices();
  return (
    <CardColumn>
      {steps.map((step, index) => (
        <Card key={step.id} className="py-3 pl-4 pr-2">
          <StepRow step={step}>
            <View className="min-[360px]:flex-row">
              {steps.length > 1 &&
                ([-1, 1] as const).map((by) => (
                  <IconButton
                    key={by}
                    icon={by < 0 ? 'arrow-up' : 'arrow-down'}
                    tone="muted"
                    label={t(by < 0 ? 'plan.moveUp' : 'plan.moveDown', { text: step.text })}
                    disabled={!steps[index + by]}
                    onPress={() => attempt(() => plan.move(step, by))}
                  />
                ))}
            </View>
          </StepRow>
        </Card>
      ))}
    </CardColumn>
  );
}

export function PlanScreen(): ReactNode {
  const { plan } = useServices();
  const { id } = useOverview().client;
  const query = useBookQuery([['planSteps'], id], () => plan.steps(id));
  return (
    <>
      <Loaded query={query}>
        {(steps) => (steps?.length ? <Steps steps={steps} /> : <NoRecords table="planSteps" />)}
      </Loaded>
      <AddRecordButton table="planSteps" />
    </>
  );
}
