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
