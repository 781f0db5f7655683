import { router } from 'expo-router';
import { useRef } from 'react';
import { attempt } from '@/components/overlay/attempt';
import { offerChoices } from '@/components/overlay/choices';
import { ask, askToOpenSettings, toast } from '@/components/overlay/overlays';
import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { Client } from '@/schemas/records';
import type { PickedContact } from '@/services/ports/device';

export type ContactPrefill = Pick<Client, 'name' | 'phone' | 'email'> & { contactId: string };

/** Handed to the form in memory: in the route, a link from outside could tie a client to any contact. */
let prefill: ContactPrefill | undefined;
export const pickedContact = (): ContactPrefill | undefined => prefill;

function openFormFor({ id, name, email }: PickedContact, phone: string | undefined): void {
  prefill = { contactId: id, name, phone, email };
  router.navigate('/clients/new?from=contact');
}

interface ContactFlows {
  addFromContacts(): Promise<void>;
  offerToSave(client: Client): Promise<void>;
}

export function useContacts(): ContactFlows {
  const t = useWords();
  const { contacts } = useServices();
  const { links } = useAdapters();
  const isPicking = useRef(false);

  async function explainDenial(): Promise<void> {
    if (await askToOpenSettings('lock-closed-outline', t('contacts.denied'), t('contacts.deniedHint')))
      await links.openAppSettings();
  }

  async function pick(): Promise<void> {
    const contact = await contacts.pick();
    if (contact === 'denied') return explainDenial();
    if (contact === 'cancelled') return;
    if (contact.phones.length < 2) return openFormFor(contact, contact.phones[0]?.number);
    offerChoices({
      title: t('contacts.whichNumber'),
      choices: contact.phones.map(({ number, label }) => ({ value: number, label: number, hint: label })),
      onChoose: (phone) => openFormFor(contact, phone),
    });
  }

  async function offer(client: Client): Promise<void> {
    const wanted = await ask({
      icon: 'person-add-outline',
      title: t('contacts.offer'),
      hint: t('contacts.offerHint'),
      yes: t('contacts.add'),
      no: t('common.notNow'),
    });
    if (!wanted) return;
    if ((await contacts.addClient(client)) === 'denied') return explainDenial();
    toast(t('contacts.added'));
  }

  return {
    async addFromContacts() {
      if (isPicking.current) return;
      isPicking.current = true;
      await attempt(pick, t('contacts.pickFailed'));
      isPicking.current = false;
    },
    offerToSave: (client) => attempt(() => offer(client), t('contacts.addFailed')),
  };
}
