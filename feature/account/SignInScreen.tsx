import { Image } from 'expo-image';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import mark from '@/assets/splash-icon.png';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/overlay/overlays';
import { Text } from '@/components/Text';
import { PROVIDERS } from '@/constants/api';
import { goBack } from '@/hooks/goBack';
import { useAdapters } from '@/hooks/useAdapters';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useWhileInFront } from '@/hooks/useWhileInFront';
import { useWords } from '@/hooks/useWords';
import { AccountFrame } from './components/AccountFrame';
import { CodeSignIn } from './components/CodeSignIn';
import { PasswordSignIn, type Way } from './components/PasswordSignIn';
import { useMayTakeBook } from './useMayTakeBook';

export function SignInScreen(): ReactNode {
  const t = useWords();
  const { providers, providerButtons } = useAdapters();
  const { account } = useServices();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const [chosen, setChosen] = useState<{ way: Way; email: string }>({ way: 'signIn', email: '' });
  const request = useRequest();
  const mayTakeBook = useMayTakeBook();
  const whileInFront = useWhileInFront();
  const Form = chosen.way === 'code' || chosen.way === 'reset' ? CodeSignIn : PasswordSignIn;

  /** Someone who was sent here goes back to what they were doing. */
  const leave = (): void => (reason ? goBack() : router.dismissTo('/'));

  function entered(): void {
    toast(t('auth.signedIn'));
    whileInFront(leave);
  }

  return (
    <AccountFrame title={t(`auth.${chosen.way}`)}>
      <Card>
        <View className="items-center gap-1">
          <Image source={mark} accessibilityLabel="" style={{ width: 88, height: 88, marginVertical: -8 }} />
          <Text role="heading" aria-level={2} variant="title" className="text-center">
            {t('auth.welcome')}
          </Text>
          <Text variant="small" tone="muted" className="text-center">
            {t('auth.why')}
          </Text>
        </View>
        {reason === 'signedOut' && <Notice tint="amber" text={t('errors.unauthorized')} />}
        <Form
          key={chosen.way}
          {...chosen}
          onSwitch={(way, email) => setChosen({ way, email })}
          onEntered={chosen.way === 'signUp' ? () => whileInFront(() => router.replace('/account/confirm')) : entered}
        />
      </Card>
      <Card className="gap-2 p-4">
        {PROVIDERS.filter((provider) => providers[provider]).map((provider) => {
          const OwnButton = providerButtons?.[provider];
          const enter = (): void =>
            request.run(async () => (await account.enterWith(provider, { mayTakeBook })) && entered(), provider);
          return OwnButton ? (
            <OwnButton key={provider} onPress={enter} />
          ) : (
            <Button
              key={provider}
              kind="neutral"
              icon={`logo-${provider}`}
              label={t('auth.continueWith', { provider: t(`account.${provider}`) })}
              busy={request.isRunning(provider)}
              onPress={enter}
            />
          );
        })}
        {request.failure && <Notice text={request.failure} />}
        <Button kind="plain" compact label={t('auth.withoutAccount')} onPress={leave} />
      </Card>
    </AccountFrame>
  );
}
