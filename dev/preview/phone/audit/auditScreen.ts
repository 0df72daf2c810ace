import {auditText} from './auditText';
import {listElements, listTextElements} from './screenContent';
import {waitForStableScreen} from './waitForStableScreen';

const MIN_TARGET_SIZE_PX = 48;
const INPUT_SELECTOR = 'input, textarea';
/** A modal's focus traps are focusable too, but empty. */
const CONTROL_SELECTOR = `${INPUT_SELECTOR}, button, [tabindex="0"]:not(:empty)`;

function auditControl(control: Element): string[] {
  const name = control.ariaLabel;
  const {width, height, left, right} = control.getBoundingClientRect();

  return [
    !control.role && !control.matches(INPUT_SELECTOR) && 'has no role',
    !name && 'has no name',
    Math.round(Math.min(width, height)) < MIN_TARGET_SIZE_PX &&
      `has width=${width}, height=${height}`,
    (Math.round(left) < 0 || Math.round(right) > window.innerWidth) &&
      'overflows sideways',
  ]
    .filter(Boolean)
    .map(violation => `Control "${name ?? control.textContent}" ${violation}`);
}

/** Lists the violations of LOOK.md's rules, in scrolled-out content too. */
export async function auditScreen(): Promise<string[]> {
  await waitForStableScreen();
  return [
    ...listElements(CONTROL_SELECTOR).flatMap(auditControl),
    ...listTextElements().flatMap(auditText),
  ];
}
