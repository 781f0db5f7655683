import { before, describe } from 'node:test';
import { MEGABYTE } from '@/constants/limits';
import { memoryBackend } from '@/dev/backend/memoryBackend';
import { seed } from '@/dev/server/seed';
import { accountContract } from './contract/account';
import { clientPhotoContract } from './contract/clientPhotos';
import { entitlementContract } from './contract/entitlements';
import { photoContract } from './contract/photo';
import { providerContract } from './contract/providers';
import { pullContract } from './contract/pull';
import { purgeContract } from './contract/purge';
import { pushContract } from './contract/push';
import { quotaContract } from './contract/quota';
import { signInContract } from './contract/signIn';
import { peopleOf, testClock } from './support/people';
import { serverForTests } from './support/server';

function contract(world) {
  describe('signing in', () => signInContract(world));
  describe('the account', () => accountContract(world));
  describe('providers', () => providerContract(world));
  describe('entitlements', () => entitlementContract(world));
  describe('the profile photo', () => photoContract(world));
  describe('photos of clients', () => clientPhotoContract(world));
  describe('sync: pushing', () => pushContract(world));
  describe('sync: pulling', () => pullContract(world));
  describe('sync: the purge', () => purgeContract(world));
}

describe('the server, through the HTTP client', () => {
  const world = serverForTests();
  before(() => seed(world.context));
  contract(world);
});

function inMemory(options) {
  const clock = testClock();
  const backend = memoryBackend({ now: clock.now, ...options });
  return { ...backend, ...peopleOf(backend.connect, backend.mailbox), clock };
}

describe('the in-memory backend', () => contract(inMemory({ photoQuotaBytes: MEGABYTE })));

describe('the quota for records', () => {
  describe('on the server', () => quotaContract(serverForTests({ recordQuotaMb: 1 })));
  describe('in memory', () => quotaContract(inMemory({ recordQuotaBytes: MEGABYTE })));
});
