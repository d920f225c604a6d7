import { delay } from 'es-toolkit';
import type { ElementName, PreviewContext, ScenarioStep } from './Scenario';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;
/** Longer than the app's debounce intervals and sheet animations. */
const SETTLE_DELAY_MS = 600;
const DRAG_MOVE_COUNT = 10;

/** Resolves with the first truthy result of `getResult`. */
export async function waitUntil<Result>(
  getResult: () => Result | undefined,
  description: string,
): Promise<Result> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const result = getResult();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting for ${description}.`,
  );
}

function hasName(element: HTMLElement, name: ElementName): boolean {
  return [
    element.ariaLabel,
    element.getAttribute('placeholder'),
    element.textContent,
  ].some(
    text =>
      text && (typeof name === 'string' ? text === name : name.test(text)),
  );
}

/** The last match in document order is the innermost element of the topmost screen. */
function findElement(
  name: ElementName,
  selector = 'body *',
): Promise<HTMLElement> {
  return waitUntil(
    () =>
      [...document.querySelectorAll<HTMLElement>(selector)].findLast(
        element =>
          hasName(element, name) &&
          element.checkVisibility({ visibilityProperty: true }) &&
          !element.closest('[aria-disabled="true"]'),
      ),
    `an enabled element named ${name}`,
  );
}

function pressElement(element: HTMLElement) {
  if (element instanceof HTMLInputElement) {
    element.focus();
  }
  element.click();
}

function typeText(field: HTMLElement, text: string) {
  field.focus();
  document.execCommand('selectAll');
  document.execCommand('insertText', false, text);
}

function findScrollView({ parentElement }: HTMLElement): HTMLElement | null {
  if (!parentElement) {
    return null;
  }
  return ['auto', 'scroll'].includes(getComputedStyle(parentElement).overflowY)
    ? parentElement
    : findScrollView(parentElement);
}

/** Centres `element`. `scrollIntoView` would also scroll the clipped frame of a sheet. */
function scrollToElement(element: HTMLElement) {
  const getCenterY = (target: HTMLElement) => {
    const { y, height } = target.getBoundingClientRect();
    return y + height / 2;
  };
  const scrollView = findScrollView(element);
  scrollView?.scrollBy(0, getCenterY(element) - getCenterY(scrollView));
}

async function dragElement(element: HTMLElement, deltaX = 0, deltaY = 0) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const dispatchPointerEvent = (type: string, fraction: number) =>
    element.dispatchEvent(
      new PointerEvent(type, {
        bubbles: true,
        pointerId: 1,
        pointerType: 'mouse',
        buttons: type === 'pointerup' ? 0 : 1,
        clientX: x + width / 2 + deltaX * fraction,
        clientY: y + height / 2 + deltaY * fraction,
      }),
    );
  dispatchPointerEvent('pointerdown', 0);
  for (let move = 1; move <= DRAG_MOVE_COUNT; move++) {
    await delay(POLL_INTERVAL_MS);
    dispatchPointerEvent('pointermove', move / DRAG_MOVE_COUNT);
  }
  dispatchPointerEvent('pointerup', 1);
}

async function runStep(step: ScenarioStep, context: PreviewContext) {
  if (typeof step === 'function') {
    await step(context);
  } else if ('press' in step) {
    pressElement(await findElement(step.press));
  } else if ('type' in step) {
    typeText(await findElement(step.into, 'input, textarea'), step.type);
  } else if ('drag' in step) {
    await waitUntilSettled();
    await dragElement(await findElement(step.drag), step.deltaX, step.deltaY);
  } else if ('scrollTo' in step) {
    scrollToElement(await findElement(step.scrollTo));
  } else {
    await findElement(step.waitFor);
  }
}

export async function runSteps(steps: ScenarioStep[], context: PreviewContext) {
  for (const step of steps) {
    await runStep(step, context);
    await delay(POLL_INTERVAL_MS);
  }
}

/** Resolves when fonts are loaded and every map is drawn, after `SETTLE_DELAY_MS`. */
export async function waitUntilSettled() {
  await delay(SETTLE_DELAY_MS);
  await document.fonts.ready;
  await waitUntil(
    () => !document.querySelector('.map:not([data-drawn])'),
    'the map to draw',
  );
}
