/** Covered screens, decorative pictures, and what the operating system draws. */
const EXCLUDED_SELECTOR = '[aria-hidden=true], .system-surface';

function isExposed(element: Element): boolean {
  return element.checkVisibility() && !element.closest(EXCLUDED_SELECTOR);
}

export function listElements(selector: string): Element[] {
  return [...document.body.querySelectorAll(selector)].filter(isExposed);
}

export function listTextNodes(element: Element): Text[] {
  return [...element.childNodes]
    .filter(node => node instanceof Text)
    .filter(node => node.data.trim() !== '');
}

export function listTextElements(): Element[] {
  return listElements(':not(textarea)').filter(
    element => listTextNodes(element).length > 0,
  );
}

/** Returns `element` and its ancestors, innermost first. */
export function listAncestors(element: Element | null): Element[] {
  return element ? [element, ...listAncestors(element.parentElement)] : [];
}
