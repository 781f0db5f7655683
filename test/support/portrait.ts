import type { Page } from '@playwright/test';

/** Runs in the page. */
const DRAW = `({ hue, lightness, width, height }) => {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  pen.scale(width / 300, height / 400);
  pen.fillStyle = '#d9d6d0';
  pen.fillRect(0, 0, 300, 400);
  pen.fillStyle = '#222';
  pen.ellipse(150, 420, 150, 130, 0, 0, 7);
  pen.fill();
  for (let strand = 0; strand < 2500; strand++) {
    const side = Math.sin(strand * 12.9898);
    pen.strokeStyle = 'hsl(' + hue + ' 55% ' + (lightness + 9 * Math.sin(strand * 3.7)) + '%)';
    pen.beginPath();
    pen.moveTo(150 + side * 8, 45);
    pen.bezierCurveTo(150 + side * 120, 40, 150 + side * 75, 220, 150 + side * 100, 340 + (strand % 23));
    pen.stroke();
  }
  return canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
}`;

/** A drawing of a head of hair, as a JPEG file to upload. */
export async function portrait(page: Page, { hue = 25, lightness = 25, width = 600, height = 800 } = {}) {
  const base64: string = await page.evaluate(`(${DRAW})(${JSON.stringify({ hue, lightness, width, height })})`);
  return { name: 'hair.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

/** Adds the Exif of a phone that was held on its side, with a text where the place would be. */
export function takenSideways(file, place: string) {
  const tiff = Buffer.from('4d4d002a000000080001011200030000000100060000' + '00000000', 'hex');
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(place)]);
  const marker = Buffer.of(0xff, 0xe1, 0, exif.length + 2);
  return { ...file, buffer: Buffer.concat([file.buffer.subarray(0, 2), marker, exif, file.buffer.subarray(2)]) };
}
