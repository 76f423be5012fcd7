import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

// These rules concern a web document or a hardware keyboard, and have no counterpart on a phone.
const WEB_ONLY_RULES = ['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'];
const CONTROL_SELECTOR = ['button', 'input', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `${role}, [role=${role}]`)
  .join();
const MIN_TARGET_SIZE = 44;

function listSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          // A virtualised list can remove a row between the query and this measurement.
          .filter((control) => control.isConnected && Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `target size: ${control.ariaLabel ?? control.textContent}`),
      MIN_TARGET_SIZE,
    );
}

/** Checks roles, labels and contrast with axe, and the size of every control. */
export async function expectAccessibleScreen(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft([...findings, ...(await listSmallTargets(page))], `accessibility of ${page.url()}`).toEqual([]);
}

/**
 * Emulates a phone's 200% font setting, which a browser lacks. Large and tab text is capped as AppText caps it.
 * Layouts that react to the system's font scale are not triggered, so the result is stricter than a phone.
 */
export async function emulateLargeText(page: Page) {
  await page.addInitScript(() => {
    const scalesByFontSize = { 11: 1.2, 17: 1.3, 24: 1.4, 30: 1.3, 48: 1.2 };
    new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scale = scalesByFontSize[parseFloat(fontSize)] ?? 2;
        element.dataset.scaled = 'true';
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  });
}
