import { drawDocument } from '../../dev/pictures/pictures';
import { expect } from './fixtures';
import { getButton, getTextbox, getVisibleText } from './locators';

/** Presses Continue and waits for the step titled `expectedTitle`. */
export async function continueTo(page, expectedTitle) {
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
}

/** Presses the button `buttonName`, then picks the JPEG `buffers` from the library. */
export async function pickPhotos(page, buttonName, buffers) {
  await getButton(page, buttonName).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from your photos').click();
  await (
    await fileChooser
  ).setFiles(buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

export async function fillLicenseStep(page) {
  await getTextbox(page, 'License number').fill('MMC 5520384');
  await pickPhotos(page, /Photo of your license: /, [await drawDocument('license')]);
  await expect(page.getByRole('img', { name: 'Photo of your license' })).toBeVisible();
}

/** Picks the 15th of the month a year after the month that the date sheet opens on. */
export async function fillInsuranceStep(page) {
  await getTextbox(page, 'Insurer').fill('Fairlead Marine Insurance');
  await getTextbox(page, 'Policy number').fill('FM-88213');
  await getButton(page, /Last day of the policy/).click();
  await getButton(page, 'Next year').click();
  await getButton(page, / 15, \d{4}$/).click();
  await pickPhotos(page, /insurance certificate: Add a photo/, [await drawDocument('certificate')]);
  await expect(page.getByRole('img', { name: 'Photo of the insurance certificate' })).toBeVisible();
}

export async function selectHomeCity(page, placeLabel) {
  await page.getByLabel('Home city', { exact: true }).fill(placeLabel);
  await getVisibleText(page, placeLabel).first().click();
}
