import { readFile } from 'node:fs/promises';
import { test as base, expect, type Page } from '@playwright/test';

/** The app as a colorist uses it: by the roles and labels on screen. */
export function appOn(page: Page) {
  const find = (role, name, scope = page) => scope.getByRole(role, { name, exact: true });
  /** If the press fails, so does the wait, and the press is reported as the cause. */
  async function pressFor(event, button) {
    const arrival = page.waitForEvent(event);
    arrival.catch(() => undefined);
    await app.press(button);
    return arrival;
  }
  const app = {
    page,
    find,
    group: (name, scope?) => find('group', name, scope),
    field: (name, scope?) => find('textbox', name, scope),
    press: (name, scope?) => find('button', name, scope).click(),
    choose: (name, scope?) => find('radio', name, scope).click(),
    tab: (name) => find('tab', name).click(),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    see: (text) => expect(app.text(text).first()).toBeVisible(),
    search: (text) => page.getByRole('searchbox').fill(text),

    async fill(values, scope?) {
      for (const [name, value] of Object.entries(values)) await app.field(name, scope).fill(value);
    },
    /** Scrolls a list to its end, where the named row is. */
    async scrollTo(name) {
      await page.mouse.move(200, 400);
      await expect(async () => {
        await page.mouse.wheel(0, 20_000);
        await expect(find('button', name).first()).toBeInViewport({ timeout: 300 });
      }).toPass();
    },
    async menu(button, item, scope?) {
      await app.press(button, scope);
      await find('menuitem', item).click();
    },
    /** Leaves the new client's card open. */
    async addClient(name, more = {}) {
      await app.press('New');
      await app.fill({ Name: name, ...more });
      await app.press('Save');
      await app.press('Not now');
    },
    async openFromMore(tile) {
      await app.tab('More');
      await app.press(new RegExp(`^${tile}\\b`));
    },
    async setting(name, value) {
      await app.press(new RegExp(`^${name}`));
      await app.choose(new RegExp(`^${value}`));
    },
    async download(button) {
      const download = await pressFor('download', button);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
    async upload(button, file) {
      const chooser = await pressFor('filechooser', button);
      await chooser.setFiles(
        file.bytes ? { name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.bytes) } : file
      );
    },
    async loadSampleBook() {
      await app.press('Dev panel');
      await app.press('Load the sample book');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
    async flip(name) {
      await app.press('Dev panel');
      await find('checkbox', name).click();
      await app.press('Close');
    },
    /** The address bar follows the screen a moment later. */
    async reloadAt(url) {
      await page.waitForURL(url);
      await page.reload();
    },
    async signIn({ email, password }) {
      await app.fill({ Email: email, Password: password });
      await app.press('Sign in');
    },
    async redeem(code) {
      await app.fill({ 'Promo code': code });
      await app.press('Redeem');
    },
    async typeMailedCode(email) {
      await app.press('Dev panel');
      const mail = await page.getByText(`Mail to ${email}`).first().innerText();
      await app.press('Close');
      await app.fill({ 'Six-digit code': mail.slice(-6) });
    },
    async moveClock(step) {
      await app.press('Dev panel');
      await pressFor('load', step);
    },
  };
  return app;
}

/** Opens a fresh install. A console error fails the test, unless it is one that the test expects. */
async function install({ page, expectedErrors, serverUrl }, run) {
  await page.addInitScript((url) => {
    localStorage['dev.switches'] ??= JSON.stringify({ state: { serverUrl: url }, version: 0 });
  }, serverUrl);
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  await page.goto('/');
  await run(appOn(page));
  expect(errors.filter((error) => !expectedErrors.test(error))).toEqual([]);
}

export const test = base.extend({
  expectedErrors: [/$^/, { option: true }],
  serverUrl: '',
  app: install,
  /** A second device, in a browser context of its own. */
  async tablet({ browser, expectedErrors, serverUrl }, run) {
    const context = await browser.newContext();
    await install({ page: await context.newPage(), expectedErrors, serverUrl }, run);
    await context.close();
  },
});

export const RATIO = 'Ratio, color to developer';
export { expect };
