/**
 * Runs in the page. Names each raw key, sideways scroll, and text that is cut off or broken in the middle of a word.
 * `groups` are the first parts of the catalogue's keys.
 */
export function textFaults(groups: string[]): string[] {
  const rawKey = new RegExp(`\\b(${groups.join('|')})\\.\\w|{{`);
  // Japanese and Korean may break between any two characters.
  const word = /[\p{Script=Latin}\p{Script=Cyrillic}\d]{2,}/gu;
  const ruler = document.createElement('canvas').getContext('2d');
  const faults = new Set<string>();

  function rectsOf(node, from = 0, to = node.length) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function checkText(node, element) {
    const text = node.data;
    const pieces = (pattern) =>
      [...text.matchAll(pattern)].map((at) => rectsOf(node, at.index, at.index + at[0].length));
    const ink = pieces(/\S+/g).flat();
    for (let box = element; box; box = box.parentElement) {
      const { left, right, width } = box.getBoundingClientRect();
      const holds =
        box === element || box.role || box === document.body || getComputedStyle(box).overflowX !== 'visible';
      if (holds && width && ink.some((at) => at.left < left - 1 || at.right > right + 1))
        faults.add(`cut off: ${text}`);
    }
    const clips = getComputedStyle(element).overflow !== 'visible';
    if (clips && (element.scrollHeight > element.clientHeight + 2 || element.scrollWidth > element.clientWidth)) {
      faults.add(`cut off: ${text}`);
    }
    if (pieces(word).some((lines) => lines.at(-1)?.top > lines[0]?.top + 4)) faults.add(`broken word: ${text}`);
  }

  for (const element of document.querySelectorAll('body, body *')) {
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    const { overflowX, font, paddingLeft, paddingRight } = getComputedStyle(element);
    const nodes = [...element.childNodes].filter((node) => node instanceof Text && node.data.trim());
    const { ariaLabel, placeholder, scrollWidth, clientWidth } = element;

    if (!element.matches('textarea')) nodes.forEach((node) => checkText(node, element));
    for (const text of [ariaLabel, placeholder, ...nodes.map((node) => node.data)]) {
      if (text && rawKey.test(text)) faults.add(`raw key: ${text}`);
    }
    if (/auto|scroll/.test(overflowX) && scrollWidth > clientWidth) {
      faults.add(`scrolls sideways: ${element.textContent.slice(0, 60)}`);
    }
    if (placeholder) {
      ruler.font = font;
      const room = clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      if (ruler.measureText(placeholder).width > room) faults.add(`cut off: ${placeholder}`);
    }
  }
  return [...faults];
}
