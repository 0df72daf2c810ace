import {listAncestors, listTextElements} from './screenContent';

const STABLE_FRAME_COUNT = 3;
const TIMEOUT_MS = 10_000;

function isOpaque(element: Element): boolean {
  return listAncestors(element).every(
    ancestor => getComputedStyle(ancestor).opacity === '1',
  );
}

/** Returns null while a text fades or an image loads. */
function serializeLayout(): string | null {
  const elements = listTextElements();
  const isComplete =
    elements.every(isOpaque) &&
    [...document.images].every(image => image.complete);
  return isComplete
    ? JSON.stringify(elements.map(element => element.getBoundingClientRect()))
    : null;
}

export async function waitForStableScreen(): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  let previousLayout: string | null = null;
  let frameCount = 0;

  while (frameCount < STABLE_FRAME_COUNT) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Text still moves or fades: timeoutMs=${TIMEOUT_MS}`);
    }
    await new Promise(requestAnimationFrame);
    const layout = serializeLayout();
    frameCount = layout && layout === previousLayout ? frameCount + 1 : 0;
    previousLayout = layout;
  }
}
