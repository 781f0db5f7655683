import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { TEST_LOGINS, TEST_PASSWORD } from '../backend/seeds';
import { devBackend } from '../online/backend';
import { setSubscription, subscriptionStates } from '../online/billing';
import { useSwitches } from '../switches';
import { Group } from './controls';

function Line({ children }: { children: string }): ReactNode {
  return (
    <Text selectable variant="small" className="w-full">
      {children}
    </Text>
  );
}

export function OnlineControls({ close }: { close(): void }): ReactNode {
  const { pro } = useServices();
  const scheduled = useSwitches((switches) => switches.scheduled);
  const { data: mail = [] } = useQuery({
    queryKey: ['dev mail'],
    queryFn: async () => devBackend().mailbox(),
    gcTime: 0,
  });
  const promo = useMutation({ mutationFn: () => devBackend().createPromoCode(30) });

  return (
    <>
      <Group title="Store subscription">
        {Object.entries(subscriptionStates()).map(([label, state]) => (
          // The server refuses an expired receipt, but takes note of it all the same.
          <Button
            key={label}
            compact
            kind="neutral"
            label={label}
            onPress={() => pro.submitReceipt(setSubscription(state)).catch(pro.check).then(close, close)}
          />
        ))}
      </Group>
      <Group title="Logins, codes and mail">
        <Line>{`${TEST_LOGINS.free.email} or ${TEST_LOGINS.pro.email}, password ${TEST_PASSWORD}`}</Line>
        {mail.slice(0, 3).map(({ to, code, sentAt }) => (
          <Line key={sentAt + code}>{`Mail to ${to}: ${code}`}</Line>
        ))}
        {scheduled.map((reminder) => (
          <Line key={reminder}>{`Notification on ${reminder}`}</Line>
        ))}
        {promo.data && <Line>{`Promo code: ${promo.data}`}</Line>}
        <Button compact kind="neutral" label="Make a promo code" onPress={() => promo.mutate()} />
      </Group>
    </>
  );
}
