import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState, Keyboard, Platform, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { Message } from '@/components/states/Message';
import { useAdapters } from '@/hooks/useAdapters';
import { useWords } from '@/hooks/useWords';
import { usePreferences } from '@/store/preferences';
import { useHiddenPreview } from './useHiddenPreview';

/** Long enough to pick a photo or answer a message without being asked again. */
const GRACE_MS = 60_000;

/** Under `display: none` iOS destroys the native views, and their gestures and scroll positions with them. */
const HIDDEN: ViewStyle = Platform.OS === 'ios' ? { opacity: 0, pointerEvents: 'none' } : { display: 'none' };

/** Covers the app while it is locked or out of sight. The screens stay mounted, so nothing typed is lost. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const t = useWords();
  const { lock, now } = useAdapters();
  const usesLock = usePreferences((state) => state.usesLock);
  const [isLocked, setIsLocked] = useState(usesLock);
  const [isAway, setIsAway] = useState(false);
  const leftAt = useRef<number>(undefined);
  useHiddenPreview(usesLock);

  // Only the owner can take the passcode off a phone, and without one the records must still open.
  const isOwnerHere = async (): Promise<boolean> =>
    !(await lock.isSetUp()) || lock.ask(t('lock.unlock'), t('common.cancel'));
  function open(): void {
    // Up to Android 10 the passcode is typed outside the app, which must not count as time away.
    if (leftAt.current !== undefined) leftAt.current = now().getTime();
    setIsLocked(false);
  }
  const unlock = (): Promise<unknown> =>
    isOwnerHere().then(
      (isHere) => isHere && open(),
      () => undefined
    );
  const askAtOnce = useEffectEvent(unlock);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    void askAtOnce();
  }, [isLocked]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      const { usesLock: isOn = false } = usePreferences.getState();
      setIsAway(isOn && state !== 'active');
      if (state === 'background') leftAt.current = leftAt.current ?? now().getTime();
      if (state !== 'active' || leftAt.current === undefined) return;
      if (isOn && Math.abs(now().getTime() - leftAt.current) > GRACE_MS) setIsLocked(true);
      leftAt.current = undefined;
    });
    return () => subscription.remove();
  }, [now]);

  const isCovered = !!isLocked || isAway;
  return (
    <View className="flex-1">
      <View className="flex-1" style={isLocked && HIDDEN} collapsable={false} aria-hidden={isCovered}>
        {children}
      </View>
      {isCovered && (
        <View aria-modal role="dialog" aria-label={t('lock.locked')} className="absolute inset-0">
          <Screen>
            {isLocked && (
              <Message icon="lock-closed-outline" title={t('lock.locked')}>
                <Button label={t('lock.unlock')} onPress={unlock} />
              </Message>
            )}
          </Screen>
        </View>
      )}
    </View>
  );
}
