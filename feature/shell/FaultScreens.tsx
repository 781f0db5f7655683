import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Message } from '@/components/states/Message';
import { Text } from '@/components/Text';
import { BookUnavailableError } from '@/db/driver';
import { useWords } from '@/hooks/useWords';

interface FaultProps {
  error: Error;
  retry(): unknown;
}

type Fault = 'crash' | 'open' | BookUnavailableError['reason'];

function FaultScreen({ fault, error, retry, children }: PropsWithChildren<FaultProps & { fault: Fault }>): ReactNode {
  const t = useWords();
  return (
    <Screen header={<TitleBar title={t('common.appName')} />}>
      <Message
        icon="alert-circle-outline"
        tint="amber"
        title={t(`faults.${fault}.title`)}
        hint={t(`faults.${fault}.hint`)}>
        <Button icon="refresh" label={t('common.retry')} onPress={retry} />
        {children}
        {!(error instanceof BookUnavailableError) && (
          <Text selectable variant="tiny" tone="muted" numberOfLines={4} className="mt-2 text-center">
            {error.message}
          </Text>
        )}
      </Message>
    </Screen>
  );
}

export function BookFaultScreen(props: FaultProps): ReactNode {
  return <FaultScreen {...props} fault={props.error instanceof BookUnavailableError ? props.error.reason : 'open'} />;
}

/** For a crash outside any one screen, such as in a sheet or a menu. */
export function AppCrashScreen({ error, resetErrorBoundary, children }: PropsWithChildren<FallbackProps>): ReactNode {
  return (
    <FaultScreen fault="crash" error={error as Error} retry={resetErrorBoundary}>
      {children}
    </FaultScreen>
  );
}

/** Takes the place of one screen, so the rest of the app can still be reached. */
export function CrashScreen(props: FallbackProps): ReactNode {
  const t = useWords();
  return (
    <AppCrashScreen {...props}>
      {router.canDismiss() && (
        <Button kind="tinted" label={t('faults.toClients')} onPress={() => router.dismissTo('/')} />
      )}
      <Button kind="tinted" label={t('faults.export')} onPress={() => router.navigate('/export')} />
    </AppCrashScreen>
  );
}
