import { router } from 'expo-router';
import { ask, toast } from '@/components/overlay/overlays';
import { useWords } from '@/hooks/useWords';
import { useMembership } from '@/store/membership';

/** Says that Pro is on. Without an account it hangs on this install alone, so one is offered. */
export function useWelcomeToPro(): () => void {
  const t = useWords();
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
