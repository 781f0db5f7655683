import type { AddressBook, PickedContact } from '@/services/ports/device';
import { choose } from '../choose';

const contacts: PickedContact[] = [
  {
    id: 'contact-1',
    name: 'Nora Lindqvist',
    email: 'nora@example.com',
    phones: [
      { label: 'mobile', number: '+1 415 555 0181' },
      { label: 'work', number: '+1 415 555 0182' },
    ],
  },
  { id: 'contact-2', name: 'Priya Raman', phones: [{ label: 'mobile', number: '(415) 555-0183' }] },
  { id: 'contact-3', name: 'Tomás Ferreira', email: 'tomas@example.com', phones: [] },
];

export const addressBook: AddressBook = {
  requestAccess: async () => true,

  pick: () => choose('Sample contacts', Object.fromEntries(contacts.map((contact) => [contact.name, contact]))),

  async add({ name, phone, email }) {
    const id = crypto.randomUUID();
    contacts.push({ id, name, email, phones: phone ? [{ number: phone }] : [] });
    return id;
  },
};
