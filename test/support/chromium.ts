import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH, or else the one on PATH. */
export function chromiumPath() {
  const path = process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH.');
  return path;
}
