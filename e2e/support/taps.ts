/**
 * Runs `action`, and returns the number of taps that the page received meanwhile. Any press counts, whether or
 * not a control handles it. A drag (drawing or scrolling) and the simulated phone's own dialogs do not.
 * `locator.fill` focuses a field without a tap, so `action` must click a field and type with `page.keyboard`.
 */
export async function countTaps(page, action) {
  const counter = await page.evaluateHandle(installTapCounter);
  await action();
  return counter.evaluate(({ abortController, tapCount }) => {
    abortController.abort();
    return tapCount;
  });
}

function installTapCounter() {
  const MAX_TAP_DISTANCE_PX = 10;
  const SYSTEM_UI_SELECTOR = '.dev-ui';
  const counter = { tapCount: 0, abortController: new AbortController() };
  const listenerOptions = { capture: true, signal: counter.abortController.signal };
  let pressEvent;

  function startPress(event) {
    pressEvent = event.target.closest(SYSTEM_UI_SELECTOR) ? undefined : event;
  }

  function detectDrag({ x, y }) {
    if (pressEvent && Math.hypot(x - pressEvent.x, y - pressEvent.y) > MAX_TAP_DISTANCE_PX)
      pressEvent = undefined;
  }

  function endPress() {
    if (pressEvent) counter.tapCount++;
    pressEvent = undefined;
  }

  window.addEventListener('pointerdown', startPress, listenerOptions);
  window.addEventListener('pointermove', detectDrag, listenerOptions);
  window.addEventListener('pointerup', endPress, listenerOptions);
  return counter;
}
