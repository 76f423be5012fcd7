import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getButton, pressButton } from './app';

const PLATE_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="2400" height="1800" viewBox="0 0 240 180">
    <rect width="240" height="180" fill="#8a5a3c"/>
    <circle cx="120" cy="90" r="62" fill="#f4f1ea"/>
    <circle cx="120" cy="90" r="50" fill="#fff"/>
    <ellipse cx="102" cy="82" rx="26" ry="30" fill="#ecd08a"/>
    <rect x="128" y="62" width="24" height="38" rx="9" fill="#e98a5b"/>
    <g fill="#4f9a4a"><circle cx="120" cy="121" r="11"/><circle cx="137" cy="115" r="11"/></g>
  </svg>`;

/** Returns a 2400 x 1800 JPEG drawing of a plate, with a location in its EXIF data. */
export function createPlatePhoto() {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  return sharp(Buffer.from(PLATE_SVG)).withExif(exif).jpeg().toBuffer();
}

export async function chooseFile(page: Page, buttonName: string | RegExp, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  await chooseFile(page, 'Choose from my photos', { name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, /^Send for analysis/).waitFor();
}
