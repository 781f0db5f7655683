import assert from 'node:assert/strict';
import { it } from 'node:test';
import { newEmail, newProof, PASSWORD, refused } from '../support/people';

export function providerContract(world) {
  async function viaApple(email) {
    const phone = world.device();
    const proof = newProof('apple', email);
    return { phone, proof, ...(await phone.signInWithProvider('apple', proof)) };
  }

  it('makes a confirmed account for a new identity, which a mailed code also opens', async () => {
    const email = newEmail();
    const { phone, proof, userId } = await viaApple(email);
    const expected = { userId, email, confirmed: true, pendingEmail: null, hasPassword: false, providers: ['apple'] };
    assert.deepEqual(await phone.getAccount(), expected);
    assert.equal((await world.device().signInWithCode(await world.mailedCode(email, 'signIn'))).userId, userId);
    assert.equal((await world.device().signInWithProvider('apple', proof)).userId, userId);
  });

  it("refuses nonsense and another provider's token", async () => {
    const proof = newProof('apple');
    await refused(world.device().signInWithProvider('google', proof), 'provider_token_invalid');
    await refused(world.device().signInWithProvider('apple', { ...proof, idToken: '%' }), 'provider_token_invalid');
  });

  it('never links by a matching address, only while signed in', async () => {
    const mira = await world.confirmed();
    const proof = newProof('google', mira.email);
    await refused(world.device().signInWithProvider('google', proof), 'link_required');
    await mira.link('google', proof);
    assert.deepEqual((await mira.link('google', proof)).providers, ['google']);
    assert.equal((await world.device().signInWithProvider('google', proof)).userId, mira.userId);
  });

  it('gives an identity to one account, and an account one identity per provider', async () => {
    const [mira, other] = [await world.signedUp(), await world.signedUp()];
    const proof = newProof('google');
    await mira.link('google', proof);
    await refused(other.link('google', proof), 'provider_taken');
    await refused(mira.link('google', newProof('google')), 'provider_already_linked');

    assert.deepEqual((await mira.unlink('google')).providers, []);
    assert.deepEqual((await other.link('google', proof)).providers, ['google']);
  });

  it('keeps the last sign-in method until a first password is set', async () => {
    const login = { email: newEmail(), password: PASSWORD };
    const { phone, userId } = await viaApple(login.email);
    await refused(phone.unlink('apple'), 'last_sign_in_method');
    await refused(phone.changeEmail({ email: newEmail(), password: '' }), 'password_required');
    await refused(world.signedIn({ ...login, password: '' }), 'wrong_credentials');

    assert.equal((await phone.changePassword({ newPassword: PASSWORD })).hasPassword, true);
    assert.deepEqual((await phone.unlink('apple')).providers, []);
    assert.equal((await world.device().signIn(login)).userId, userId);
  });

  it('counts a password as a way in only once the account has an address', async () => {
    const { phone } = await viaApple(null);
    assert.equal((await phone.changePassword({ newPassword: PASSWORD })).email, null);
    await refused(phone.unlink('apple'), 'last_sign_in_method');

    const email = newEmail();
    await phone.changeEmail({ email, password: PASSWORD });
    await phone.confirmEmail(world.codeFor(email));
    assert.deepEqual((await phone.unlink('apple')).providers, []);
  });
}
