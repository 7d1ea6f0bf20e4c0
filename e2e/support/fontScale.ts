const reportFontScale = (page, fontScale) =>
  page.evaluate(async (value) => {
    window.eightBells = Object.assign(window.eightBells ?? {}, { fontScale: value });
    visualViewport.dispatchEvent(new Event('resize'));
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  }, fontScale);

/**
 * Emulates a phone's text size setting: the app reads `fontScale`, and each text node scales up to its
 * `maxFontSizeMultiplier`. Returns a function that restores the page.
 */
export async function emulateFontScale(page, fontScale) {
  await reportFontScale(page, fontScale);

  const originalStyles = await page.evaluateHandle((requestedScale) => {
    // react-native-web does not forward the prop to the DOM, so it is read from the React tree.
    function getMaxMultiplier(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const measurements = [...document.querySelectorAll('[dir], [dir] span, input, textarea')].map(
      (element) => {
        const computedStyle = getComputedStyle(element);
        const scale = Math.min(requestedScale, getMaxMultiplier(element));
        return {
          element,
          originalStyle: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
          scaledStyle: {
            fontSize: `${parseFloat(computedStyle.fontSize) * scale}px`,
            lineHeight: `${parseFloat(computedStyle.lineHeight) * scale}px`,
          },
        };
      },
    );
    // The guest page and the console size their text in rem.
    const root = document.documentElement;
    measurements.push({
      element: root,
      originalStyle: { fontSize: root.style.fontSize },
      scaledStyle: { fontSize: `${parseFloat(getComputedStyle(root).fontSize) * requestedScale}px` },
    });
    for (const { element, scaledStyle } of measurements) Object.assign(element.style, scaledStyle);
    return measurements;
  }, fontScale);

  return async () => {
    await originalStyles.evaluate((measurements) => {
      for (const { element, originalStyle } of measurements) Object.assign(element.style, originalStyle);
    });
    await reportFontScale(page, 1);
  };
}
