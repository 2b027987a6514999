const REST_BEFORE_LIFT_MS = 120;

/** Real touch input for a Playwright page, through the Chrome DevTools Protocol. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const pointsByFinger = new Map();

  function dispatchTouches(type, fingerIds) {
    const touchPoints = fingerIds.map(id => ({id, ...pointsByFinger.get(id)}));
    return session.send('Input.dispatchTouchEvent', {type, touchPoints});
  }

  async function pressFinger(point, fingerId = 0) {
    pointsByFinger.set(fingerId, point);
    await dispatchTouches('touchStart', [...pointsByFinger.keys()]);
  }

  async function moveFinger(point, fingerId = 0, stepCount = 5) {
    const start = pointsByFinger.get(fingerId);
    for (let step = 1; step <= stepCount; step++) {
      pointsByFinger.set(fingerId, {
        x: start.x + ((point.x - start.x) * step) / stepCount,
        y: start.y + ((point.y - start.y) * step) / stepCount,
      });
      await dispatchTouches('touchMove', [...pointsByFinger.keys()]);
    }
  }

  async function liftFinger(fingerId = 0) {
    await dispatchTouches('touchEnd', [fingerId]);
    pointsByFinger.delete(fingerId);
  }

  async function drawPath([firstPoint, ...laterPoints]) {
    await pressFinger(firstPoint);
    for (const point of laterPoints) {
      await moveFinger(point, 0, Math.ceil(8 / laterPoints.length));
    }
    // A finger that lifts at speed starts a fling, and Chromium drops the tap that stops one.
    await page.waitForTimeout(REST_BEFORE_LIFT_MS);
    await liftFinger();
  }

  async function tapElement(locator) {
    await pressFinger(await getElementCenter(locator));
    await liftFinger();
  }

  return {pressFinger, moveFinger, liftFinger, drawPath, tapElement};
}

/** Waits until the element has stopped moving. */
export async function getElementCenter(locator) {
  await (await locator.elementHandle()).waitForElementState('stable');
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}
