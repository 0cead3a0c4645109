import { AxeBuilder } from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];
// The value in frontend/styles/tokens.js, which Node cannot import.
const HEADER_MAX_FONT_SCALE = 1.3;

/** Returns axe's serious and critical findings on the open page, as readable lines. */
export async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/**
 * Doubles the text that is now on the page, as a phone's largest text setting would. Icons and tab labels
 * keep their size and a header's text grows by HEADER_MAX_FONT_SCALE, as on a phone.
 */
export function doubleTextSize(page) {
  return page.evaluate((headerScale) => {
    const measurements = [...document.querySelectorAll('[dir="auto"], input, textarea')]
      .filter((element) => !element.closest('[role="tablist"]'))
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      })
      .filter(({ element, fontFamily }) => fontFamily.includes('Lexend') && !element.dataset.isDoubled);
    for (const { element, fontSize, lineHeight } of measurements) {
      const scale = element.closest('[data-testid="header"]') ? headerScale : 2;
      element.dataset.isDoubled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, HEADER_MAX_FONT_SCALE);
}
