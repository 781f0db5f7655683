import { i18n } from '@/store/i18n';
import { toast } from './overlays';

/** Runs an action that has no form to show its failure in, and says so in a toast if it fails. */
export async function attempt(action: () => Promise<unknown>, onFailure = i18n.t('faults.write')): Promise<void> {
  try {
    await action();
  } catch {
    toast(onFailure);
  }
}
