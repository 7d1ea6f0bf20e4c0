/** Waits until the app has persisted a query whose key contains `pathSegment`. */
export async function waitUntilSaved(page, pathSegment) {
  await page.waitForFunction(
    (segment) => sessionStorage.getItem('saved:cache/index')?.includes(`"${segment}"`),
    pathSegment,
  );
}
