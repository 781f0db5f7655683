import type { ReactNode } from 'react';
import { toast } from '@/components/overlay/overlays';
import { useWords } from '@/hooks/useWords';
import { RequestButton } from './RequestButton';

export function ResendButton({ send }: { send(): Promise<unknown> }): ReactNode {
  const t = useWords();
  const resend = (): Promise<void> => send().then(() => toast(t('auth.resent')));
  return <RequestButton kind="plain" compact label={t('auth.resend')} send={resend} />;
}
