import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { AllergyNotices } from './AllergyNotices';

export function AllergyLink({ clientId }: { clientId: string }): ReactNode {
  return (
    <Card
      onPress={() => router.navigate(`/clients/${clientId}/allergies`)}
      className="min-h-12 flex-row items-center gap-2 py-3 pl-4 pr-2">
      <AllergyNotices clientId={clientId} />
      <Icon name="chevron-forward" size={18} />
    </Card>
  );
}
