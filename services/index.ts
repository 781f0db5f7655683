import { openBook, type Book } from '@/db/book';
import { createAccountService, type AccountService } from './account.service';
import { createAnalyticsService, type AnalyticsService } from './analytics.service';
import { createBackupReminderService, type BackupReminderService } from './backupReminder.service';
import { createCardService, type CardService } from './card.service';
import { createClientService, type ClientService } from './client.service';
import { createClientListService, type ClientListService } from './clientList.service';
import { createContactsService, type ContactsService } from './contacts.service';
import { createDeletedService, type DeletedService } from './deleted.service';
import { createDraftsService, type DraftsService } from './drafts.service';
import { createExportService, type ExportService } from './export.service';
import { createHistoryService, type HistoryService } from './history.service';
import { createImportService, type ImportService } from './import.service';
import { loadMembership, type Membership } from './membership';
import { createMergeService, type MergeService } from './merge.service';
import { createPhotoService, type PhotoService } from './photo.service';
import { courierOf } from './photos/courier';
import { createPhotoStore } from './photos/photoStore';
import { createPhotoSync, type PhotoSync } from './photos/photoSync';
import { createPlanService, type PlanService } from './plan.service';
import type { Device } from './ports/device';
import { createProService, type ProService } from './pro.service';
import { createProfileService, type ProfileService } from './profile.service';
import { createProfilePhotoService, type ProfilePhotoService } from './profilePhoto.service';
import { createRecoveredService, type RecoveredService } from './recovered.service';
import { createRestoreService, type RestoreService } from './restore.service';
import { createSetAsideService, type SetAsideService } from './setAside.service';
import { createSuggestionsService, type SuggestionsService } from './suggestions.service';
import { createSyncService, type SyncService } from './sync.service';
import { createVersionsService, type VersionsService } from './versions.service';
import { wipe } from './wipe';

export interface Services {
  book: Book;
  clientList: ClientListService;
  clients: ClientService;
  card: CardService;
  history: HistoryService;
  suggestions: SuggestionsService;
  drafts: DraftsService;
  plan: PlanService;
  contacts: ContactsService;
  profile: ProfileService;
  exports: ExportService;
  imports: ImportService;
  restore: RestoreService;
  backupReminder: BackupReminderService;
  deleted: DeletedService;
  merge: MergeService;
  analytics: AnalyticsService;
  membership: Membership;
  account: AccountService;
  pro: ProService;
  profilePhoto: ProfilePhotoService;
  clientPhotos: PhotoService;
  photoSync: PhotoSync;
  sync: SyncService;
  versions: VersionsService;
  recovered: RecoveredService;
  setAside: SetAsideService;
  wipe(): Promise<void>;
}

export async function openServices(device: Device): Promise<Services> {
  const book = await openBook(await device.openDatabase(), device);
  const profile = createProfileService(book, device);
  const membership = await loadMembership(book, device, profile.language);
  const pro = createProService(membership, device, book.now);
  const profilePhoto = createProfilePhotoService(book, membership, profile, device.photos);
  const store = createPhotoStore(book, device.photos);
  const photoSync = createPhotoSync(book, membership, store, courierOf(membership, device.photos));
  const backupReminder = createBackupReminderService(book);
  return {
    book,
    clientList: createClientListService(book),
    clients: createClientService(book),
    card: createCardService(book),
    history: createHistoryService(book),
    suggestions: createSuggestionsService(book),
    drafts: createDraftsService(book),
    plan: createPlanService(book),
    contacts: createContactsService(book, device.addressBook),
    profile,
    exports: createExportService(book, profile, membership, device, store, backupReminder.noteExport),
    imports: createImportService(book),
    restore: createRestoreService(book, store, device.photos),
    backupReminder,
    deleted: createDeletedService(book),
    merge: createMergeService(book),
    analytics: createAnalyticsService(book),
    membership,
    account: createAccountService(book, membership, device, pro.checkIfDue),
    pro,
    profilePhoto,
    clientPhotos: createPhotoService(book, store, device.photos),
    photoSync,
    sync: createSyncService(book, membership, pro, profilePhoto, photoSync),
    versions: createVersionsService(book),
    recovered: createRecoveredService(book),
    setAside: createSetAsideService(book),
    wipe: () => wipe(book, profile, device.outbox).finally(store.tidy),
  };
}
