import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { IconLine } from '@/components/IconLine';
import { Notice } from '@/components/Notice';
import { ask } from '@/components/overlay/overlays';
import { RequestButton } from '@/components/RequestButton';
import { PROVIDERS } from '@/constants/api';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { addressToConfirm, canUnlink, type Account, type Provider } from '@/schemas/api/accounts';
import { SignedInFrame } from './components/AccountFrame';

const ACTION = { kind: 'tinted', compact: true } as const;

function EmailSection({ current }: { current: Account }): ReactNode {
  const t = useWords();
  const { account } = useServices();
  const waiting = addressToConfirm(current);
  return (
    <Section title={t('form.email')}>
      <IconLine icon="mail-outline" text={current.email ?? t('account.notSet')} />
      {waiting && (
        <>
          <Notice tint="amber" icon="time-outline" text={t('account.unconfirmed', { email: waiting })} />
          <Button compact label={t('account.enterCode')} onPress={() => router.navigate('/account/confirm')} />
        </>
      )}
      {current.pendingEmail ? (
        <RequestButton
          {...ACTION}
          label={t('account.cancelChange')}
          send={() => account.change((api) => api.cancelEmailChange())}
        />
      ) : (
        <Button {...ACTION} label={t('account.changeEmail')} onPress={() => router.navigate('/account/email')} />
      )}
    </Section>
  );
}

function ProviderSection({ current, provider }: { current: Account; provider: Provider }): ReactNode {
  const t = useWords();
  const { account } = useServices();
  const isLinked = current.providers.includes(provider);
  const named = { provider: t(`account.${provider}`) };

  async function unlink(): Promise<void> {
    const question = { title: t('account.unlinkQuestion', named), yes: t('account.unlinkYes'), no: t('common.cancel') };
    if (await ask({ icon: 'unlink-outline', tint: 'danger', ...question }))
      await account.change((api) => api.unlink(provider));
  }

  return (
    <Section title={named.provider}>
      <IconLine icon={`logo-${provider}`} text={t(isLinked ? 'account.linked' : 'account.notLinked')} />
      {isLinked && !canUnlink(current, provider) ? (
        <IconLine icon="lock-closed-outline" tone="muted" text={t('errors.last_sign_in_method')} />
      ) : (
        <RequestButton
          {...ACTION}
          label={t(isLinked ? 'account.unlink' : 'account.link', named)}
          send={isLinked ? unlink : () => account.link(provider)}
        />
      )}
    </Section>
  );
}

export function SignInMethodsScreen(): ReactNode {
  const t = useWords();
  const { providers } = useAdapters();
  const { account } = useServices();
  // Another device may have changed these. Offline, the last known ones are shown.
  useEffect(() => void account.change((api) => api.getAccount()).catch(() => undefined), [account]);

  return (
    <SignedInFrame title={t('account.methods')}>
      {(current) => (
        <>
          <EmailSection current={current} />
          <Section title={t('auth.password')}>
            <IconLine icon="key-outline" text={t(current.hasPassword ? 'account.hasPassword' : 'account.notSet')} />
            <Button
              {...ACTION}
              label={t(current.hasPassword ? 'account.changePassword' : 'account.setPassword')}
              onPress={() => router.navigate('/account/password')}
            />
          </Section>
          {PROVIDERS.filter((provider) => providers[provider] ?? current.providers.includes(provider)).map(
            (provider) => (
              <ProviderSection key={provider} current={current} provider={provider} />
            )
          )}
        </>
      )}
    </SignedInFrame>
  );
}
