import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/overlay/overlays';
import { useRequest } from '../useRequest';

export function ResendButton({ send }: { send(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const request = useRequest();
  const resend = (): Promise<void> => send().then(() => toast(t('auth.resent')));
  return (
    <>
      {request.failure && <Notice text={request.failure} />}
      <Button
        kind="plain"
        compact
        label={t('auth.resend')}
        busy={request.isRunning()}
        onPress={() => request.run(resend)}
      />
    </>
  );
}
