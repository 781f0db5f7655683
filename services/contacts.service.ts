import type { Book } from '@/db/book';
import type { Db } from '@/db/connection';
import { putAll } from '@/db/sqlLists';
import { contactLinks } from '@/db/tables';
import { digitsOf } from '@/helpers/fold';
import type { Client } from '@/schemas/records';
import type { AddressBook, PickedContact } from './ports/device';

export interface ContactsService {
  pick(): Promise<PickedContact | 'denied' | 'cancelled'>;
  addClient(client: Client): Promise<'added' | 'denied'>;
}

export function linkContact(db: Db, clientId: string, contactId: string): Promise<void> {
  return putAll(db, contactLinks, [contactLinks.clientId], [{ clientId, contactId }]);
}

/** Messengers add their own copy of a number to a contact, punctuated their own way. */
function distinct(phones: PickedContact['phones']): PickedContact['phones'] {
  const digits = phones.map((phone) => digitsOf(phone.number));
  return phones.filter((_, index) => digits[index] && digits.indexOf(digits[index]) === index);
}

export function createContactsService(book: Book, addressBook: AddressBook): ContactsService {
  return {
    async pick() {
      if (!(await addressBook.requestAccess())) return 'denied';
      const contact = await addressBook.pick();
      return contact ? { ...contact, phones: distinct(contact.phones) } : 'cancelled';
    },

    async addClient({ id, name, phone, email }) {
      if (!(await addressBook.requestAccess())) return 'denied';
      const contactId = await addressBook.add({ name, phone, email });
      await book.write((writer) => linkContact(writer.db, id, contactId));
      return 'added';
    },
  };
}
