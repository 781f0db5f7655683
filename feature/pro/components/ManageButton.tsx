import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { attempt } from '@/components/overlay/attempt';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';

export function ManageButton(): ReactNode {
  const { t } = useTranslation();
  const { billing, links, subscriptionsUrl } = useAdapters();
  const { pro } = useServices();

  function open(): Promise<unknown> {
    pro.expectChange();
    return billing ? billing.openManage() : links.open(subscriptionsUrl);
  }
  return (
    <Button
      kind="plain"
      compact
      icon="open-outline"
      label={t('pro.manage')}
      onPress={() => attempt(open, t('card.noApp'))}
    />
  );
}
