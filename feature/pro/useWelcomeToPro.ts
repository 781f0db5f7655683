import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ask, toast } from '@/components/overlay/overlays';
import { useMembership } from '@/store/membership';

/** Says that Pro is on. Without an account it hangs on this install alone, so one is offered. */
export function useWelcomeToPro(): () => void {
  const { t } = useTranslation();
  return async () => {
    const title = t('pro.unlocked');
    if (useMembership.getState().account) return toast(title);
    const wantsAccount = await ask({
      icon: 'sparkles-outline',
      title,
      hint: t('pro.keepIt'),
      yes: t('auth.signIn'),
      no: t('common.notNow'),
    });
    if (wantsAccount) router.navigate('/sign-in?reason=keepPro');
  };
}
