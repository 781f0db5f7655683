import type { ReactNode } from 'react';
import { Section } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { RequestForm } from '@/feature/account/components/RequestForm';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { redeemRequest } from '@/schemas/api/entitlements';
import { useWelcomeToPro } from '../useWelcomeToPro';

export function PromoCodeSection(): ReactNode {
  const t = useWords();
  const { pro } = useServices();
  const welcome = useWelcomeToPro();
  const form = useSchemaForm(() => [redeemRequest, { code: '' }]);

  async function redeem({ code }: { code: string }): Promise<void> {
    await pro.redeemPromoCode(code);
    form.reset();
    welcome();
  }

  return (
    <Section title={t('pro.haveCode')}>
      <RequestForm form={form} kind="tinted" label={t('pro.redeem')} send={redeem}>
        {(submit) => (
          <TextField
            control={form.control}
            name="code"
            label={t('pro.promoCode')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
        )}
      </RequestForm>
    </Section>
  );
}
