import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newEmail, newProof, outcomes, PASSWORD, PNG, refused } from '../support/people';

export function accountContract(world) {
  async function moving() {
    const mira = await world.confirmed();
    const next = { email: newEmail(), password: PASSWORD };
    return { mira, next, account: await mira.changeEmail(next), code: world.codeFor(next.email) };
  }

  it('keeps the old address until the new one is confirmed, and then voids its codes', async () => {
    const { mira, next, account, code } = await moving();
    assert.deepEqual([account.email, account.pendingEmail, account.confirmed], [mira.email, next.email, true]);
    await refused(world.signedIn(next), 'wrong_credentials');
    const old = await world.mailedCode(mira.email, 'signIn');

    assert.deepEqual(await mira.confirmEmail(code), { ...account, email: next.email, pendingEmail: null });
    await world.signedIn(next);
    await refused(world.signedIn(mira.login), 'wrong_credentials');
    await refused(world.device().signInWithCode(old), 'wrong_code');
    await refused(world.device().signInWithCode({ ...old, email: next.email }), 'wrong_code');
  });

  it('changes the address only with the password, and only to a free one', async () => {
    const [mira, other] = [await world.signedUp(), await world.signedUp()];
    await refused(mira.changeEmail({ email: newEmail(), password: 'not the one' }), 'wrong_password');
    await refused(mira.changeEmail({ email: other.email.toUpperCase(), password: PASSWORD }), 'email_taken');
    assert.equal((await mira.getAccount()).email, mira.email);
  });

  it('refuses a pending address that someone took meanwhile', async () => {
    const { mira, next, code } = await moving();
    await world.device().signUp(next);
    await refused(mira.confirmEmail(code), 'email_taken');
    assert.equal((await mira.getAccount()).email, mira.email);
  });

  const cancellations = {
    'on request': (mira) => mira.cancelEmailChange(),
    'when the present address is entered': (mira) => mira.changeEmail(mira.login),
    'when the password changes': (mira) =>
      mira.changePassword({ currentPassword: PASSWORD, newPassword: 'another one' }),
  };
  for (const [when, cancel] of Object.entries(cancellations)) {
    it(`drops a pending address ${when}`, async () => {
      const { mira, account, code } = await moving();
      assert.deepEqual(await cancel(mira), { ...account, pendingEmail: null });
      await refused(mira.confirmEmail(code), 'nothing_to_confirm');
    });
  }

  it('corrects a mistyped address at once, so that its owner cannot get in', async () => {
    const mira = await world.signedUp();
    const strangers = await world.mailedCode(mira.email, 'signIn');
    const email = newEmail();
    const account = await mira.changeEmail({ email, password: PASSWORD });
    assert.deepEqual([account.email, account.pendingEmail, account.confirmed], [email, null, false]);

    await refused(world.device().signInWithCode(strangers), 'wrong_code');
    await refused(world.device().signInWithCode({ ...strangers, email }), 'wrong_code');
    assert.equal((await mira.confirmEmail(world.codeFor(email))).confirmed, true);
  });

  it('changes the password with the current one, and signs the other devices out', async () => {
    const phone = await world.signedUp();
    const tablet = await world.signedIn(phone.login);
    const newPassword = 'violet toner';
    await refused(phone.changePassword({ newPassword }), 'wrong_password');
    await refused(phone.changePassword({ currentPassword: 'not the one', newPassword }), 'wrong_password');
    await tablet.getAccount();

    await phone.changePassword({ currentPassword: PASSWORD, newPassword });
    await phone.getAccount();
    await refused(tablet.getAccount(), 'unauthorized');
    await refused(tablet.signIn(phone.login), 'wrong_credentials');
    assert.equal((await tablet.signIn({ email: phone.email, password: newPassword })).userId, phone.userId);
  });

  it('deletes the account for every device, and frees its address', async () => {
    const phone = await world.confirmed();
    const tablet = await world.signedIn(phone.login);
    const code = await world.createPromoCode(30);
    await phone.putPhoto(PNG);
    await phone.redeemPromoCode(code);
    await phone.deleteAccount();

    await refused(tablet.getAccount(), 'unauthorized');
    await refused(phone.signIn(phone.login), 'wrong_credentials');
    assert.notEqual((await phone.signUp(phone.login)).userId, phone.userId);
    assert.equal(await phone.getPhoto(), null);
    assert.deepEqual(await phone.getEntitlements(), []);
    await refused(phone.redeemPromoCode(code), 'promo_used');
  });

  it('tells a repeated deletion from one with a revoked token', async () => {
    const phone = await world.confirmed();
    const tablet = await world.signedIn(phone.login);
    await phone.changePassword({ currentPassword: PASSWORD, newPassword: 'another password' });
    await refused(tablet.deleteAccount(), 'unauthorized');
    await phone.deleteAccount();
    await world.device().signUp(phone.login);
    await refused(phone.deleteAccount(), 'account_deleted');
  });

  for (const token of [null, 'made-up']) {
    it(`refuses everything about an account with the token ${token}`, async () => {
      const phone = world.device();
      phone.credentials.token = token;
      const calls = [
        phone.getAccount(),
        phone.confirmEmail('123456'),
        phone.resendConfirmation(),
        phone.changeEmail({ email: newEmail(), password: PASSWORD }),
        phone.cancelEmailChange(),
        phone.changePassword({ newPassword: PASSWORD }),
        phone.link('apple', newProof('apple')),
        phone.unlink('apple'),
        phone.putPhoto(PNG),
        phone.getPhoto(),
        phone.removeProfilePhoto(),
        phone.signOut(),
        phone.deleteAccount(),
      ];
      assert.deepEqual(await outcomes(calls), { unauthorized: calls.length });
    });
  }
}
