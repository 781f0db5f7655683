import { memoryBackend } from '@/dev/backend/memoryBackend';
import { TEST_LOGINS, TEST_PROMO_CODES } from '@/dev/backend/seeds';
import { standInReceipt } from '@/dev/backend/standInStore';
import { proStanding } from '@/helpers/proStanding';
import { memoryPhotos, memorySecrets, newClock, openSalon } from '@/test/support/salon';
import { sqliteDriver } from '@/test/support/sqlite';
import { BackendError } from './ports/backendApi';

const jpeg = (mark) => Uint8Array.of(0xff, 0xd8, 0xff, mark);
let clock, backend, isOnline, requests, billing, inBetween;

beforeEach(() => {
  [clock, isOnline, requests, billing, inBetween] = [newClock(), true, 0, undefined, () => ({})];
  backend = memoryBackend({ now: () => clock.now, isOnline: () => isOnline, onChange: () => requests++ });
});

function connect(credentials) {
  const api = backend.connect(credentials);
  return { ...api, ...inBetween(api) };
}

/** A phone. `restart` keeps all that it has stored, but for the parts given. */
async function phone({ driver = sqliteDriver(), secrets = memorySecrets(), photos = memoryPhotos() } = {}) {
  const salon = await openSalon({ driver, secrets, photos, clock, billing, backend: connect });
  return {
    ...salon,
    secrets,
    files: photos.files,
    restart: (parts?) => phone({ driver, secrets, photos, ...parts }),
    signIn: (login) =>
      salon.account
        .enter((api) => api.signIn(login), { mayTakeBook: async () => true })
        .then(salon.profilePhoto.catchUp),
    standing: () => proStanding(salon.membership.state().entitlements, clock.now).state,
    remotePhoto: async () => (await salon.membership.call((api) => api.getPhoto()))?.bytes,
    async pickPhoto(bytes) {
      photos.pickSquare = async () => bytes;
      await salon.profile.pickPhoto();
      await salon.profilePhoto.catchUp();
    },
  };
}

describe('checking Pro', () => {
  async function asksOn(device, moment) {
    device.setClock(moment);
    const before = requests;
    await device.pro.checkIfDue();
    return requests > before;
  }

  test('happens at launch and daily, and only while there is something to check', async () => {
    const device = await phone();
    expect(await asksOn(device, '2027-01-07T12:00')).toBe(false);
    await device.pro.redeemPromoCode(TEST_PROMO_CODES.valid);
    expect(await asksOn(device, '2027-01-08T11:59')).toBe(false);
    expect(await asksOn(device, '2027-01-08T12:00')).toBe(true);
    expect(await asksOn(await device.restart(), '2027-01-08T12:01')).toBe(true);
    expect(await asksOn(device, '2027-03-01T12:00')).toBe(true);
    expect(device.standing()).toBe('ended');
    expect(await asksOn(await device.restart(), '2027-03-05T12:00')).toBe(false);
  });

  test('a purchase made as the connection dropped is verified after a restart', async () => {
    const device = await phone();
    isOnline = false;
    const receipt = standInReceipt({ id: 'a', expiresAt: '2027-02-07T00:00:00.000Z' });
    await expect(device.pro.submitReceipt(receipt)).rejects.toMatchObject({ code: 'unreachable' });
    isOnline = true;
    const restarted = await device.restart();
    await restarted.pro.checkIfDue();
    expect(restarted.standing()).toBe('active');
    expect(restarted.membership.state().unsentReceipts).toEqual([]);
  });

  test('a purchase, a restore and a retry each verify the receipt once', async () => {
    const receipt = standInReceipt({ id: 'a', expiresAt: '2027-02-07T00:00:00.000Z' });
    const sent = [];
    billing = { restore: async () => [receipt], getStatus: async () => ({ receipts: [receipt] }) };
    inBetween = (api) => ({ verifyReceipt: (each) => sent.push(each) && api.verifyReceipt(each) });
    const { pro, standing } = await phone();
    for (const step of [() => pro.submitReceipt(receipt), pro.restore]) {
      await step();
      expect([sent.splice(0), standing()]).toEqual([[receipt], 'active']);
    }
    isOnline = false;
    await expect(pro.restore()).rejects.toMatchObject({ code: 'unreachable' });
    [isOnline, sent.length] = [true, 0];
    await pro.checkIfDue();
    expect(sent).toEqual([receipt]);
  });

  test('what an install redeemed stays with it through an offline sign-out, and is restored after a reinstall', async () => {
    const device = await phone();
    await device.pro.redeemPromoCode(TEST_PROMO_CODES.valid);
    await device.signIn(TEST_LOGINS.free);
    isOnline = false;
    await device.account.signOut();
    expect(device.standing()).toBe('active');

    isOnline = true;
    const reinstalled = await device.restart({ driver: sqliteDriver() });
    await reinstalled.pro.restore();
    expect(reinstalled.standing()).toBe('active');
  });

  test('a code redeemed without an account joins it at sign-in, and leaves another phone at sign-out', async () => {
    const [first, second] = [await phone(), await phone()];
    await first.pro.redeemPromoCode(TEST_PROMO_CODES.valid);
    await first.signIn(TEST_LOGINS.free);
    await second.signIn(TEST_LOGINS.free);
    expect(second.standing()).toBe('active');
    await second.account.signOut();
    await second.pro.checkIfDue();
    expect(second.standing()).toBe('free');
  });
});

describe('the session', () => {
  let device;
  beforeEach(async () => {
    device = await phone();
    await device.addClient('Mira');
    await device.signIn(TEST_LOGINS.pro);
  });

  test('outlasts an unreachable server', async () => {
    isOnline = false;
    const restarted = await device.restart();
    await restarted.pro.checkIfDue();
    expect([restarted.membership.state().account.email, restarted.standing()]).toEqual([
      TEST_LOGINS.pro.email,
      'active',
    ]);
  });

  test.each([
    ['is refused', (secrets) => secrets.set('token', 'revoked')],
    ['was left on the old phone', (secrets) => secrets.remove('token')],
  ])('ends when the token %s, and the book stays', async (_, spoil) => {
    await spoil(device.secrets);
    await expect(device.pro.check()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(device.membership.state()).toMatchObject({ account: undefined, wasSignedOut: true });
    expect(await device.names()).toEqual(['Mira']);
  });

  test('does not outlive a reinstall, though the install secret does', async () => {
    const secret = await device.secrets.get('installSecret');
    await device.restart({ driver: sqliteDriver() });
    expect([await device.secrets.get('token'), await device.secrets.get('installSecret')]).toEqual([null, secret]);
  });

  test('has its token in neither the database nor an export', async () => {
    await device.exports.share('json');
    const token = await device.secrets.get('token');
    for (const bytes of [device.driver.database.serialize(), ...Object.values(device.shared)])
      expect(bytes.includes(token)).toBe(false);
  });

  test('a wipe leaves no record, stub, photo or export', async () => {
    await device.pickPhoto(jpeg(1));
    await device.exports.share('json');
    await device.account.deleteAccount();
    await device.wipe();
    expect(device.driver.database.prepare('select * from records').all()).toEqual([]);
    expect([device.files.size, device.shared, device.driver.database.serialize().includes('Mira')]).toEqual([
      0,
      {},
      false,
    ]);
  });
});

describe('a deletion that gets no answer', () => {
  const revoke = (device) => device.secrets.set('token', 'revoked');
  const ending = ({ membership }) => ['owesWipeChoice', 'wasSignedOut'].filter((name) => membership.state()[name]);
  const fails = (device, code = 'unreachable') =>
    expect(device.account.deleteAccount()).rejects.toMatchObject({ code });
  let device, lostRequests;

  beforeEach(async () => {
    lostRequests = 0;
    inBetween = (api) => ({
      async deleteAccount() {
        if (lostRequests-- <= 0) await api.deleteAccount();
        throw new BackendError('unreachable');
      },
    });
    device = await phone();
    await device.addClient('Mira');
    await device.signIn(TEST_LOGINS.pro);
  });

  test.each([
    ['a second try', () => device.account.deleteAccount()],
    ['the next check', () => device.pro.checkIfDue()],
    ['a restart', async () => (device = await device.restart()).pro.checkIfDue()],
  ])('asks to keep or erase after %s, and frees the book', async (_, goOn) => {
    await fails(device);
    await goOn();
    expect([ending(device), device.standing()]).toEqual([['owesWipeChoice'], 'free']);
    expect(await device.account.enter((api) => api.signIn(TEST_LOGINS.free))).toBe(true);
  });

  test('is done when another request is refused before the answer is back', async () => {
    inBetween = (api) => ({ deleteAccount: () => api.deleteAccount().then(device.pro.checkIfDue) });
    device = await device.restart();
    await device.account.deleteAccount();
    expect(ending(device)).toEqual(['owesWipeChoice']);
    expect(await device.account.enter((api) => api.signIn(TEST_LOGINS.free))).toBe(true);
  });

  test.each([
    ['a second try', () => fails(device, 'unauthorized')],
    ['the next check', () => device.pro.checkIfDue()],
  ])('is not claimed at %s if it never arrived and the password was changed elsewhere', async (_, goOn) => {
    lostRequests = 1;
    await fails(device);
    const tablet = await phone();
    await tablet.signIn(TEST_LOGINS.pro);
    await tablet.account.change((api) =>
      api.changePassword({ currentPassword: TEST_LOGINS.pro.password, newPassword: 'another password' })
    );
    await goOn();
    expect(ending(device)).toEqual(['wasSignedOut']);
    expect(await device.account.enter((api) => api.signIn(TEST_LOGINS.free))).toBe(false);
  });

  test('stays open until the server has said why the token is refused', async () => {
    await fails(device);
    lostRequests = 1;
    await device.pro.checkIfDue();
    expect(ending(device)).toEqual([]);
    await device.pro.checkIfDue();
    expect(ending(device)).toEqual(['owesWipeChoice']);
  });

  test('is not sent again while the token is good', async () => {
    lostRequests = 1;
    await fails(device);
    await device.pro.checkIfDue();
    await device.pro.check();
    expect([ending(device), device.standing()]).toEqual([[], 'active']);
  });

  test('is not taken for done if it was tried offline and the token was then revoked', async () => {
    isOnline = false;
    await fails(device);
    isOnline = true;
    await revoke(device);
    await fails(device, 'unauthorized');
    expect(ending(device)).toEqual(['wasSignedOut']);
  });
});

describe('the profile photo', () => {
  test('is sent after a restart if its upload failed, reaches a second phone, and is removed', async () => {
    const device = await phone();
    await device.signIn(TEST_LOGINS.free);
    isOnline = false;
    await device.pickPhoto(jpeg(1));
    isOnline = true;
    const restarted = await device.restart();
    await restarted.profilePhoto.catchUp();

    const second = await phone();
    await second.signIn(TEST_LOGINS.free);
    expect([...second.files.values()]).toEqual([jpeg(1)]);
    await restarted.profile.setPhoto(undefined);
    await restarted.profilePhoto.catchUp();
    expect(await second.remotePhoto()).toBeUndefined();
  });

  test('goes to the first account that signs in, and not to the next', async () => {
    const device = await phone();
    await device.pickPhoto(jpeg(1));
    expect(requests).toBe(0);
    await device.signIn(TEST_LOGINS.free);
    expect(await device.remotePhoto()).toEqual(jpeg(1));
    isOnline = false;
    await device.pickPhoto(jpeg(2));
    await device.account.signOut();
    isOnline = true;
    await device.signIn(TEST_LOGINS.pro);
    expect(await device.remotePhoto()).toBeUndefined();
  });
});
