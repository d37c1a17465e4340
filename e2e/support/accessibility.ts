import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** These concern a web page's title and keyboard scrolling, which a phone app does not have. */
const WEB_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

/** Fails on any WCAG 2.2 A or AA violation that axe finds on the current screen. */
export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    // The page has no frames, so axe needs no second page to combine their results.
    .setLegacyMode()
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect(descriptions, 'accessibility violations').toEqual([]);
}
