import { router } from 'expo-router';
import { useEffect } from 'react';
import { inTurns } from '@/helpers/inTurns';
import { reminderTimes } from '@/helpers/proStanding';
import { asTimePasses } from '@/hooks/asTimePasses';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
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

/** At launch the router takes no moves until its own effects, which follow these, have run. Gives the way to cancel. */
function onceRouted(move: () => void): () => void {
  const timer = setTimeout(move);
  return () => clearTimeout(timer);
}

const inTurn = inTurns();

function useExportReminders(): void {
  const t = useWords();
  const { book, membership } = useServices();
  const { reminders } = useAdapters();
  const endsAt = useMembership((state) => state.endsAt);
  useEffect(() => {
    const times = reminderTimes(endsAt).filter((time) => time > book.now());
    async function replace(): Promise<void> {
      const { hasReminders } = membership.state();
      if (!hasReminders && times.length === 0) return;
      if (!hasReminders) await membership.update({ hasReminders: true });
      await reminders.replace(times, { title: t('pro.reminder'), body: t('pro.reminderBody') });
      if (times.length === 0) await membership.update({ hasReminders: undefined });
    }
    // Where notifications are refused, the banner still tells.
    inTurn(replace).catch(() => undefined);
  }, [t, book, membership, reminders, endsAt]);
  useEffect(() => reminders.onTap(() => onceRouted(() => router.navigate('/export'))), [reminders]);
}

/** Leads to sign-in when a token is refused, and back to the question that a deleted account left open. */
function useAccountDetours(): void {
  const { membership } = useServices();
  const wasSignedOut = useMembership((state) => state.wasSignedOut);
  const owesWipeChoice = useMembership((state) => state.owesWipeChoice);
  useEffect(() => {
    return onceRouted(() => {
      if (owesWipeChoice) router.navigate('/account/delete');
      if (!wasSignedOut) return;
      router.navigate('/sign-in?reason=signedOut');
      membership.update({ wasSignedOut: undefined }).catch(() => undefined);
    });
  }, [membership, owesWipeChoice, wasSignedOut]);
}

/** Keeps Pro, the photo upload and the export reminders up to date while the app is open. */
export function useFollowMembership(): void {
  useBackgroundChecks();
  useExportReminders();
  useAccountDetours();
}
