export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Fills the visible inputs by label. Screens lower in the navigation stack stay mounted but hidden. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}
