import { offerChoices } from '@/components/overlay/choices';
import { useOverlays } from '@/components/overlay/overlays';

/** Stands in for a sheet of the system's: gives what is behind the chosen label, or nothing when it is closed. */
export function choose<Value>(title: string, options: Record<string, Value>): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const choices = Object.keys(options).map((label) => ({ value: label, label }));
    offerChoices({ title, choices, onChoose: (label) => resolve(options[label]) });
    const stop = useOverlays.subscribe(({ sheet }) => {
      if (sheet) return;
      stop();
      queueMicrotask(() => resolve(undefined));
    });
  });
}
