import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { i18n } from '@/store/i18n';
import type { IconName } from '../Icon';
import type { MessageProps } from '../states/Message';

export interface Question extends MessageProps {
  yes: string;
  no: string;
  /** A third way, between the two. */
  other?: string;
}

export type Answer = 'yes' | 'no' | 'other';

export interface SheetRequest {
  title: string;
  /** A tall sheet holds a long list. Any other is as high as its content. */
  tall?: boolean;
  /** Dragging the content does not move the sheet, so a wheel in it can be turned. */
  holdsStill?: boolean;
  render(close: () => void): ReactNode;
}

interface ToastAction {
  label: string;
  onPress(): unknown;
}

export interface ToastRequest {
  text: string;
  action?: ToastAction;
}

interface Overlays {
  dialog?: Question & { answer(answer: Answer): void };
  sheet?: SheetRequest & { id: number };
  toast?: ToastRequest & { id: number };
}

/** What lies over the screens. `OverlayHost` draws it. */
export const useOverlays = create<Overlays>(() => ({}));

let lastId = 0;

/** Asks in a dialog. Dismissing it is a no. */
export function askWhich(question: Question): Promise<Answer> {
  Keyboard.dismiss();
  useOverlays.getState().dialog?.answer('no');
  return new Promise((resolve) => {
    const answer = (given: Answer): void => {
      useOverlays.setState({ dialog: undefined });
      resolve(given);
    };
    useOverlays.setState({ dialog: { ...question, answer } });
  });
}

export async function ask(question: Question): Promise<boolean> {
  return (await askWhich(question)) === 'yes';
}

/** Explains a permission that was denied, and asks whether to go and allow it. */
export function askToOpenSettings(icon: IconName, title: string, hint: string): Promise<boolean> {
  return ask({ icon, tint: 'amber', title, hint, yes: i18n.t('contacts.openSettings'), no: i18n.t('common.notNow') });
}

export function askToDiscard(): Promise<boolean> {
  return ask({
    icon: 'warning-outline',
    tint: 'danger',
    title: i18n.t('form.discard.title'),
    hint: i18n.t('form.discard.hint'),
    yes: i18n.t('form.discard.yes'),
    no: i18n.t('form.discard.no'),
  });
}

export function askToDelete(title: string, hint?: string, yes = i18n.t('common.delete')): Promise<boolean> {
  return ask({
    icon: 'trash-outline',
    tint: 'danger',
    title,
    hint,
    yes,
    no: i18n.t('common.cancel'),
  });
}

export function showSheet(sheet: SheetRequest): void {
  Keyboard.dismiss();
  useOverlays.setState({ sheet: { ...sheet, id: ++lastId } });
}

export function toast(text: string, action?: ToastAction): void {
  useOverlays.setState({ toast: { text, action, id: ++lastId } });
}
