import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { inTurns } from '@/helpers/inTurns';
import { reminderTimes } from '@/helpers/proStanding';
import { asTimePasses } from '@/hooks/asTimePasses';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import { mirrorMembership, useMembership } from '@/store/membership';

const RETRY_MINUTES = 10;

function useBackgroundChecks(): void {
  const services = useServices();
  const { onReconnect } = useAdapters();
  useEffect(() => {
    const { book, membership, pro, profilePhoto } = services;
    function catchUp(): void {
      void pro.checkIfDue().then(profilePhoto.catchUp);
    }
    const stops = [
      membership.subscribe(() => mirrorMembership(services)),
      useMembership.subscribe(
        (now, before) => now.account?.confirmed && !before.account?.confirmed && profilePhoto.catchUp()
      ),
      book.onCommit((tables) => tables.has('profile') && profilePhoto.catchUp()),
      asTimePasses(() => mirrorMembership(services)),
      asTimePasses(catchUp, RETRY_MINUTES),
      onReconnect(catchUp),
    ];
    catchUp();
    return () => stops.forEach((stop) => stop());
  }, [services, onReconnect]);
}

const inTurn = inTurns();

function useExportReminders(): void {
  const { t } = useTranslation();
  const { book } = useServices();
  const { reminders } = useAdapters();
  const endsAt = useMembership((state) => state.endsAt);
  useEffect(() => {
    const times = reminderTimes(endsAt).filter((time) => time > book.now());
    // Where notifications are refused, the banner still tells.
    inTurn(() => reminders.replace(times, { title: t('pro.reminder'), body: t('pro.reminderBody') })).catch(
      () => undefined
    );
  }, [t, book, reminders, endsAt]);
}

/** Leads to sign-in when a token is refused, and back to the question that a deleted account left open. */
function useAccountDetours(): void {
  const { membership } = useServices();
  const wasSignedOut = useMembership((state) => state.wasSignedOut);
  useEffect(() => {
    // At launch the router takes no moves until its own effects, which follow this one, have run.
    const timer = setTimeout(() => {
      if (membership.state().owesWipeChoice) router.navigate('/account/delete');
      if (!wasSignedOut) return;
      router.navigate('/sign-in?reason=signedOut');
      membership.update({ wasSignedOut: undefined }).catch(() => undefined);
    });
    return () => clearTimeout(timer);
  }, [membership, wasSignedOut]);
}

/** Keeps Pro, the photo upload and the export reminders up to date while the app is open. */
export function useFollowMembership(): void {
  useBackgroundChecks();
  useExportReminders();
  useAccountDetours();
}
