import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { RATE_LIMITS } from '../rateLimits';
import { newEmail, PASSWORD, refused } from './support/people';
import { serverForTests } from './support/server';

describe('mail', () => {
  const world = serverForTests();
  const english = ['Confirm your email for Tintkeep', /within 15 minutes/];
  const russian = ['Подтвердите почту для Tintkeep', /действует 15 минут\./];

  for (const [language, [subject, expiry]] of Object.entries({
    'en-GB': english,
    ru: russian,
    'ru-KZ': russian,
    tlh: english,
    ';;=': english,
  })) {
    it(`to someone using ${language} is titled "${subject}"`, async () => {
      const { email } = await world.signedUp(world.device(language));
      const [mail] = world.smtp.mails;
      assert.deepEqual([mail.to, mail.subject], [email, subject]);
      assert.deepEqual(mail.from, { name: 'Tintkeep', address: 'hello@tintkeep.test' });
      assert.match(mail.text, expiry);
    });
  }

  for (const email of ["o'hara+color@salon.test", 'мира@салон.test']) {
    it(`reaches ${email}`, async () => {
      const phone = world.device();
      await phone.signUp({ email, password: PASSWORD });
      assert.equal((await phone.confirmEmail(world.codeFor(email))).email, email);
    });
  }

  it('that cannot be sent is reported, and changes nothing', async (t) => {
    const mira = await world.signedUp();
    world.smtp.refusing = true;
    t.after(() => (world.smtp.refusing = false));
    await refused(mira.resendConfirmation(), 'mail_unavailable');
    await refused(mira.changeEmail({ email: newEmail(), password: PASSWORD }), 'mail_unavailable');
    await refused(world.mailedCode(mira.email, 'reset'), 'mail_unavailable');
    assert.equal((await mira.confirmEmail(world.codeFor(mira.email))).email, mira.email);
  });

  it('that cannot be sent does not use up the mails that an address may get', async (t) => {
    const { email } = await world.confirmed();
    world.smtp.refusing = true;
    t.after(() => (world.smtp.refusing = false));
    for (let attempt = 0; attempt < RATE_LIMITS.mailsPerAddress.points; attempt++) {
      await refused(world.mailedCode(email, 'signIn'), 'mail_unavailable');
    }
    world.smtp.refusing = false;
    assert.ok((await world.device().signInWithCode(await world.mailedCode(email, 'signIn'))).token);
  });

  it('that cannot be sent does not fail a sign-up', async () => {
    world.smtp.refusing = true;
    const mira = await world.signedUp().finally(() => (world.smtp.refusing = false));
    await mira.resendConfirmation();
    assert.equal((await mira.confirmEmail(world.codeFor(mira.email))).confirmed, true);
  });
});
