import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE, newEmail, newProof, otherThan, outcomes, PASSWORD, refused, times } from '../support/people';

export function signInContract(world) {
  it('signs up unconfirmed, and confirms with the mailed code', async () => {
    const mira = await world.signedUp();
    const account = { userId: mira.userId, email: mira.email, pendingEmail: null, hasPassword: true, providers: [] };
    assert.deepEqual(await mira.getAccount(), { ...account, confirmed: false });

    const code = world.codeFor(mira.email);
    await refused(mira.confirmEmail(otherThan(code)), 'wrong_code');
    assert.deepEqual(await mira.confirmEmail(` ${code.slice(0, 3)} ${code.slice(3)} `), {
      ...account,
      confirmed: true,
    });
    await refused(mira.confirmEmail(code), 'nothing_to_confirm');
    await refused(mira.resendConfirmation(), 'nothing_to_confirm');
  });

  it('reads an address whatever its case and spaces, and a password however its accents are composed', async () => {
    const email = newEmail();
    const { userId } = await world.device().signUp({ email: ` ${email.toUpperCase()} `, password: 'balayage\u0301 7' });
    assert.equal((await world.device().signIn({ email, password: 'balayag\u00e9 7' })).userId, userId);
    await refused(world.device().signUp({ email, password: PASSWORD }), 'email_taken');
  });

  it('says which field of a sign-up is bad', async () => {
    await refused(world.device().signUp({ email: 'mira@salon', password: PASSWORD }), 'invalid_email');
    for (const password of ['1234567', 'x'.repeat(257)]) {
      await refused(world.device().signUp({ email: newEmail(), password }), 'invalid_password');
    }
  });

  it('answers a wrong password and an unknown address alike, and leaves the token good', async () => {
    const mira = await world.signedUp();
    await refused(mira.signIn({ email: mira.email, password: 'not the one' }), 'wrong_credentials');
    await refused(mira.signIn({ email: newEmail(), password: PASSWORD }), 'wrong_credentials');
    assert.equal((await mira.getAccount()).userId, mira.userId);
  });

  it('signs out one device only, which can then sign in again', async () => {
    const phone = await world.signedUp();
    const tablet = await world.signedIn(phone.login);
    await phone.signOut();
    await refused(phone.getAccount(), 'unauthorized');
    assert.equal((await tablet.getAccount()).userId, phone.userId);
    assert.equal((await phone.signIn(phone.login)).userId, phone.userId);
  });

  it('signs in with a mailed code once, and keeps the password and other devices', async () => {
    const mira = await world.confirmed();
    const typed = await world.mailedCode(mira.email, 'signIn');
    assert.equal((await world.device().signInWithCode(typed)).userId, mira.userId);
    await refused(world.device().signInWithCode(typed), 'wrong_code');
    assert.equal((await mira.getAccount()).hasPassword, true);
  });

  it('mails nothing to an address without an account, and does not say so', async () => {
    const { email, code } = await world.mailedCode(newEmail(), 'signIn');
    assert.equal(code, undefined);
    await refused(world.device().signInWithCode({ email, code: '123456' }), 'wrong_code');
  });

  it('takes a code for its own purpose only', async () => {
    const { email } = await world.signedUp();
    await refused(world.device().signInWithCode({ email, code: world.codeFor(email) }), 'wrong_code');
    const typed = await world.mailedCode(email, 'signIn');
    await refused(world.device().resetPassword({ ...typed, password: PASSWORD }), 'wrong_code');
  });

  it('lets a code live for 15 minutes', async () => {
    const mira = await world.signedUp();
    world.clock.advance(15 * MINUTE);
    await refused(mira.confirmEmail(world.codeFor(mira.email)), 'wrong_code');
    await mira.resendConfirmation();
    world.clock.advance(15 * MINUTE - 1);
    assert.equal((await mira.confirmEmail(world.codeFor(mira.email))).confirmed, true);
  });

  for (const [misses, outcome] of [
    [4, 'ok'],
    [5, 'wrong_code'],
  ]) {
    it(`answers the right code after ${misses} wrong ones with ${outcome}`, async () => {
      const mira = await world.signedUp();
      const code = world.codeFor(mira.email);
      await outcomes(times(misses, () => mira.confirmEmail(otherThan(code))));
      assert.deepEqual(await outcomes([mira.confirmEmail(code)]), { [outcome]: 1 });
    });
  }

  it('resets a password and signs the other devices out, keeping the code through a short password', async () => {
    const mira = await world.confirmed();
    const typed = await world.mailedCode(mira.email, 'reset');
    const tablet = world.device();
    await refused(tablet.resetPassword({ ...typed, password: 'short' }), 'invalid_password');
    await tablet.resetPassword({ ...typed, password: 'a new password' });

    assert.equal((await tablet.getAccount()).userId, mira.userId);
    await refused(mira.getAccount(), 'unauthorized');
    await refused(mira.signIn(mira.login), 'wrong_credentials');
    await mira.signIn({ email: mira.email, password: 'a new password' });
  });

  for (const [purpose, prove] of [
    ['signIn', 'signInWithCode'],
    ['reset', 'resetPassword'],
  ]) {
    it(`shuts out whoever signed up with an address when its owner first proves it by ${prove}`, async () => {
      const squatter = await world.signedUp();
      const proof = newProof('google');
      await squatter.link('google', proof);

      const owner = world.device();
      await owner[prove]({ ...(await world.mailedCode(squatter.email, purpose)), password: 'the owner chose it' });
      const { confirmed, hasPassword, providers } = await owner.getAccount();
      assert.deepEqual([confirmed, hasPassword, providers], [true, purpose === 'reset', []]);

      await refused(squatter.getAccount(), 'unauthorized');
      await refused(squatter.signIn(squatter.login), 'wrong_credentials');
      assert.notEqual((await squatter.signInWithProvider('google', proof)).userId, squatter.userId);
    });
  }
}
