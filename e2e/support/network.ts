const ownFiles = (page) => `${new URL(page.url()).origin}/**`;

/** Airplane mode. The app's own files still load, as they would from a phone's storage. */
export async function goOffline(page) {
  await page.context().route(ownFiles(page), async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ contentType: response.headers.get('content-type'), body });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  await page.context().unroute(ownFiles(page));
}
