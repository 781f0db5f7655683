import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { attempt } from '@/components/overlay/attempt';
import { askToOpenSettings, toast } from '@/components/overlay/overlays';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { PhotoSource } from '@/services/ports/device';

const PICKING = { mutationKey: ['pickPhotos'] };

export const useIsPickingPhotos = (): boolean => useIsMutating(PICKING) > 0;

interface Picking {
  pick(source: PhotoSource): void;
  /** Where the photos that are being prepared came from. */
  busyWith?: PhotoSource;
}

/** Has the colorist take or choose photos, hands on those that were stored, and says what went wrong with the rest. */
export function usePickPhotos(onPicked: (ids: string[]) => unknown): Picking {
  const t = useWords();
  const { id: clientId } = useLocalSearchParams<{ id: string }>();
  const { links } = useAdapters();
  const { clientPhotos } = useServices();

  async function offerSettings(): Promise<void> {
    if (await askToOpenSettings('camera-outline', t('photos.denied'), t('photos.deniedHint')))
      await links.openAppSettings();
  }

  async function pick(source: PhotoSource): Promise<void> {
    const { ids, problem } = await clientPhotos.pick(source, clientId);
    if (ids.length > 0) await onPicked(ids);
    if (problem === 'denied') void attempt(offerSettings, t('errors.unknown'));
    else if (problem) toast(t(`photos.problems.${problem}`));
  }

  const { mutate, isPending, variables } = useMutation({
    ...PICKING,
    mutationFn(source: PhotoSource) {
      const release = clientPhotos.hold();
      return pick(source).finally(release);
    },
    onError: () => toast(t('photos.problems.noRoom')),
  });
  return { pick: mutate, busyWith: isPending ? variables : undefined };
}
