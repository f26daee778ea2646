import { expect } from '@playwright/test';
import { TOUCH_TARGET } from '@/constants/theme';

// Each `find` function resolves to a description of every element that fails its check.

const CONTROL_SELECTOR =
  'button, a[href], input, select, textarea, summary, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
const MAX_TAB_PRESSES = 150;

/** The open dialog, or else the whole page. */
export async function getTopLayer(page) {
  const dialogs = page.getByRole('dialog');
  return (await dialogs.count()) > 0 ? dialogs.last() : page.locator('body');
}

/** Excludes the objects on a court, which are keyboard targets: the court does its own hit testing. */
async function getControls(page) {
  const selector = `:is(${CONTROL_SELECTOR}):not([aria-label=Court] *, [aria-hidden=true], [aria-hidden=true] *)`;
  return (await getTopLayer(page)).locator(selector).filter({ visible: true });
}

/** Content past the left or right edge of the viewport, other than inside a horizontal scroller. */
export async function findHorizontalOverflow(page) {
  return (await getTopLayer(page)).evaluate((layer) => {
    function isInHorizontalScroller({ parentElement: parent }) {
      if (!parent) return false;
      const { overflowX, overflowY } = getComputedStyle(parent);
      return (overflowX === 'auto' && overflowY === 'hidden') || isInHorizontalScroller(parent);
    }
    return [...layer.querySelectorAll(':not(svg *, [aria-hidden=true], [aria-hidden=true] *)')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .filter((element) => !isInHorizontalScroller(element))
      .map((element) => (element.ariaLabel || element.textContent || element.outerHTML).slice(0, 80));
  });
}

export async function findSmallTouchTargets(page) {
  return (await getControls(page)).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const touchTarget = control.closest('label, [data-testid=toggle-row]') ?? control;
        const { width, height } = touchTarget.getBoundingClientRect();
        const name = (control.ariaLabel || control.textContent).slice(0, 60);
        return Math.round(Math.min(width, height)) < minSize ? `${name}: ${width} × ${height}` : [];
      }),
    TOUCH_TARGET,
  );
}

/** Controls whose center is off screen or covered, such as by the tab bar, even after scrolling to them. */
export async function findUnreachableControls(page) {
  return (await getControls(page)).evaluateAll((controls) => {
    function getCenter(element) {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }
    // `scrollIntoView` would also scroll `overflow: hidden` ancestors, which a user can't.
    function scrollToCenter(control) {
      for (let parent = control.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        if (overflowX === 'auto') parent.scrollLeft += getCenter(control).x - getCenter(parent).x;
        if (overflowY === 'auto') parent.scrollTop += getCenter(control).y - getCenter(parent).y;
      }
      if (getComputedStyle(document.body).overflowY !== 'hidden')
        scrollBy(0, getCenter(control).y - innerHeight / 2);
    }
    return controls
      .filter((control) => !control.disabled && control.ariaDisabled !== 'true')
      .filter((control) => {
        scrollToCenter(control);
        const { x, y } = getCenter(control);
        return !(control.closest('label') ?? control).contains(document.elementFromPoint(x, y));
      })
      .map((control) => (control.ariaLabel || control.textContent).slice(0, 60));
  });
}

/** Resolves after the app has rendered at the new size. */
export async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Runs in the page. A text field shows its focus with a caret, and any other element with an outline. */
function getFocusState(target) {
  const focused = document.activeElement;
  const { x, y, width, height } = focused.getBoundingClientRect();
  const hasIndicator =
    focused.matches('input, textarea') || getComputedStyle(focused).outlineStyle !== 'none';
  const isUncovered =
    focused.closest('[aria-label=Court]') !== null ||
    focused.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  return {
    isTarget: focused === target,
    isVisible: focused === document.body || (hasIndicator && isUncovered),
    name: (focused.ariaLabel || focused.textContent).slice(0, 60),
  };
}

/** Presses Tab until `control` has the focus, and expects the focus to be visible at every stop. */
export async function tabToControl(page, control) {
  const target = await control.elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    const { isTarget, isVisible, name } = await page.evaluate(getFocusState, target);
    expect(isVisible, `the focus is visible on "${name}"`).toBe(true);
    if (isTarget) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${control} was not focused after ${MAX_TAB_PRESSES} presses of Tab.`);
}
