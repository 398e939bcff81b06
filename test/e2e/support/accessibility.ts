import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Rules about HTML structure and browser focus, which have no counterpart in Android views. */
const BROWSER_ONLY_RULES = [
  'aria-required-children',
  'aria-required-parent',
  'nested-interactive',
  'scrollable-region-focusable',
];

// prettier-ignore
const CONTROL_ROLES = [
  'button', 'checkbox', 'combobox', 'link', 'menuitem', 'radio', 'searchbox',
  'slider', 'switch', 'tab', 'textbox',
] as const;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#system-ui')
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`),
  );
}

async function findControlViolations(page: Page) {
  const violations: string[] = [];
  for (const role of CONTROL_ROLES) {
    const unnamedControls = await page
      .getByRole(role, { name: /^\s*$/ })
      .evaluateAll(elements => elements.map(({ outerHTML }) => outerHTML));
    violations.push(
      ...unnamedControls.map(html => `unnamed ${role}: ${html.slice(0, 160)}`),
    );

    const controls = await page.getByRole(role).evaluateAll(elements =>
      (elements as HTMLElement[]).map(element => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
    for (const { name, width, height } of controls) {
      const size = Math.min(width, height);
      if (size > 0 && size < MIN_TARGET_SIZE) {
        violations.push(
          `${role} "${name}" is ${width}x${height} dp, expected at least ${MIN_TARGET_SIZE}`,
        );
      }
    }
  }
  return violations;
}

/** Lists WCAG violations and the controls that lack a name or a 48 dp target. */
export async function findAccessibilityViolations(page: Page) {
  return [
    ...(await findAxeViolations(page)),
    ...(await findControlViolations(page)),
  ];
}
