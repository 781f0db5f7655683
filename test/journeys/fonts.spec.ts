import { FONTS } from '@/constants/palette';
import { LANGUAGES, LOCALE_TAGS } from '@/locales';
import { expect, test } from '../support/app';

const IN_THE_SYSTEM_FONT = ['ja', 'ko'];
const MONEY_SIGNS = '€£¥₩₽₴₺\u202f';

test('each shipped font draws every letter of the Latin and Cyrillic languages', async ({ app, page }) => {
  const written = LOCALE_TAGS.filter((tag) => !IN_THE_SYSTEM_FONT.includes(tag)).map((tag) => {
    const { alphabet, catalogue, countries } = LANGUAGES[tag];
    const text = JSON.stringify([alphabet, catalogue(), countries()]);
    return text + text.toLocaleUpperCase(tag);
  });
  const letters = [...new Set(written.join('') + MONEY_SIGNS)].join('');
  await app.see('No clients yet');
  const tools = await page.context().newCDPSession(page);
  await tools.send('DOM.enable');
  await tools.send('CSS.enable');

  for (const font of Object.values(FONTS)) {
    await page.evaluate(
      (sample) => document.body.appendChild(Object.assign(document.createElement('p'), sample)).offsetWidth,
      { id: font, style: `font-family: ${font}`, textContent: letters }
    );
    const { root } = await tools.send('DOM.getDocument');
    const sample = await tools.send('DOM.querySelector', { nodeId: root.nodeId, selector: `#${font}` });
    const { fonts } = await tools.send('CSS.getPlatformFontsForNode', sample);
    expect(fonts.map((used) => used.postScriptName)).toEqual([font]);
  }
});
