import { openBook, type Book } from '@/db/book';
import { createCardService, type CardService } from './card.service';
import { createClientService, type ClientService } from './client.service';
import { createClientListService, type ClientListService } from './clientList.service';
import { createContactsService, type ContactsService } from './contacts.service';
import { createExportService, type ExportService } from './export.service';
import { createPlanService, type PlanService } from './plan.service';
import type { Device } from './ports/device';
import { createProfileService, type ProfileService } from './profile.service';

export interface Services {
  book: Book;
  clientList: ClientListService;
  clients: ClientService;
  card: CardService;
  plan: PlanService;
  contacts: ContactsService;
  profile: ProfileService;
  exports: ExportService;
}

export async function openServices(device: Device): Promise<Services> {
  const book = await openBook(await device.openDatabase(), device);
  const profile = createProfileService(book, device);
  return {
    book,
    clientList: createClientListService(book),
    clients: createClientService(book),
    card: createCardService(book),
    plan: createPlanService(book),
    contacts: createContactsService(book, device.addressBook),
    profile,
    exports: createExportService(book, profile, device.outbox),
  };
}
