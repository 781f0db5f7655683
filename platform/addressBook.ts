import { Contact, requestPermissionsAsync } from 'expo-contacts';
// This picker gives the details itself. The newer one looks the contact up again, which limited access on iOS refuses.
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import type { AddressBook } from '@/services/ports/device';

export const addressBook: AddressBook = {
  requestAccess: async () => (await requestPermissionsAsync()).granted,

  async pick() {
    const contact = await presentContactPickerAsync();
    if (!contact) return undefined;
    const { id, name, firstName, middleName, lastName, company = '', phoneNumbers = [], emails } = contact;
    return {
      id,
      // The iOS picker gives the parts of the name and not the whole.
      name: name || [firstName, middleName, lastName].filter(Boolean).join(' ') || company,
      phones: phoneNumbers.flatMap(({ number, label }) => (number ? { number, label } : [])),
      email: emails?.[0]?.email,
    };
  },

  async add({ name, phone, email }) {
    const [givenName, ...rest] = name.split(' ');
    const contact = await Contact.create({
      givenName,
      familyName: rest.join(' '),
      phones: phone ? [{ label: 'mobile', number: phone }] : [],
      emails: email ? [{ label: 'home', address: email }] : [],
    });
    return contact.id;
  },
};
