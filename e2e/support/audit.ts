import { AxeBuilder } from '@axe-core/playwright';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function axeFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_22_AA).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
}

/** Controls under 48 points, and anything that makes the page scroll sideways, as rendered. */
export const layoutFindings = (page) =>
  page.evaluate(() => {
    const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'option', 'menuitem'];
    const controls = document.querySelectorAll(
      `button, a[href], input, textarea, ${roles.map((role) => `[role=${role}]`)}`,
    );
    const small = [...controls]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true], [inert]'))
      // A link inside a sentence takes the size of its words.
      .filter((control) => getComputedStyle(control).display !== 'inline')
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
      .map(
        (control) =>
          `${control.offsetWidth}×${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
      );
    return document.documentElement.scrollWidth > innerWidth
      ? [...small, 'the page scrolls sideways']
      : small;
  });

/** Doubles all text as a phone's setting would, which a browser cannot do to sizes in pixels. Returns the undo. */
export async function doubleText(page) {
  const sizes = await page.evaluateHandle(() => {
    const isIcon = (element) => getComputedStyle(element).fontFamily.includes('material');
    const measured = [...document.querySelectorAll('[dir], [dir] span, input, textarea')]
      .filter((element) => !isIcon(element))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = Math.min(2, Number(element.closest('[data-most-scale]')?.dataset.mostScale ?? 2));
        return {
          element,
          fontSize,
          lineHeight,
          scale,
          before: [element.style.fontSize, element.style.lineHeight],
        };
      });
    for (const { element, fontSize, lineHeight, scale } of measured) {
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    return measured;
  });
  return () =>
    sizes.evaluate((measured) => {
      for (const { element, before } of measured) [element.style.fontSize, element.style.lineHeight] = before;
    });
}
