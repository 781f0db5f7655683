import type { ReactNode } from 'react';
import { toast } from '@/components/overlay/overlays';
import { RequestButton } from '@/components/RequestButton';
import { useWords } from '@/hooks/useWords';

export function ResendButton({ send }: { send(): Promise<unknown> }): ReactNode {
  const t = useWords();
  const resend = (): Promise<void> => send().then(() => toast(t('auth.resent')));
  return <RequestButton kind="plain" compact label={t('auth.resend')} send={resend} />;
}
