import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

/** Waits for a text, then has axe check the screen in light and dark. With SCREENSHOTS set, it saves both to that folder. */
export async function expectAccessible({ page, see }, text) {
  await see(text);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html.dark')).toHaveCount(Number(colorScheme === 'dark'));
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect.soft(serious.map(({ id, nodes }) => `${text}, ${colorScheme}: ${id} ${nodes[0].html}`)).toEqual([]);
    if (process.env.SCREENSHOTS) {
      const name = `${test.info().titlePath[0]} ${text} ${colorScheme}`.replace(/\W+/g, '-');
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
    }
  }
}
