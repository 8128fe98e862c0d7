/** The titles of the list's mounted rows, from the top down. */
export const rowTitles = page => page.getByTestId("tour-row-title").allTextContents();

/** Drags a finger along the index rail, between two shares of its height. */
export const dragRail = async (page, from, to, steps = 1) => {
  const { x, y, width, height } = await page.getByTestId("index-rail").boundingBox();
  const touch = await page.context().newCDPSession(page);
  const send = (type, ...shares) =>
    touch.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: shares.map(share => ({ x: x + width / 2, y: y + 2 + share * (height - 4) })),
    });
  await send("touchStart", from);
  for (let step = 1; step <= steps; step++) await send("touchMove", from + ((to - from) * step) / steps);
  await send("touchEnd");
  await touch.detach();
};

/**
 * Looks at the list in every frame while `act` runs. A frame is blank if rows leave more of the view uncovered than
 * a header takes, the space after the last row aside. Resolves to `{ frames, blankFrames, mountedRows, longestFrameMs }`.
 */
export const watchFrames = async (page, lastTitle, act) => {
  await page.evaluate(lastTitle => {
    const HEADER_PX = 40;
    const seen = (window.seenFrames = []);
    const list = document.querySelector('[data-testid="tour-list"]');
    const look = time => {
      const view = list.getBoundingClientRect();
      const rows = [...list.querySelectorAll('[data-testid="tour-row"]')];
      let coveredTo = view.top;
      for (const { top, bottom } of rows.map(row => row.getBoundingClientRect())) {
        if (top <= coveredTo + HEADER_PX) coveredTo = Math.max(coveredTo, bottom);
      }
      const last = rows.at(-1);
      const isAtEnd = last.textContent.includes(lastTitle) && coveredTo === last.getBoundingClientRect().bottom;
      seen.push({ time, mounted: rows.length, isBlank: !isAtEnd && coveredTo + HEADER_PX < view.bottom });
      if (window.seenFrames === seen) requestAnimationFrame(look);
    };
    requestAnimationFrame(look);
  }, lastTitle);
  await act();
  const frames = await page.evaluate(async () => {
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const seen = window.seenFrames;
    window.seenFrames = null;
    return seen;
  });
  return {
    frames: frames.length,
    blankFrames: frames.filter(({ isBlank }) => isBlank).length,
    mountedRows: [...new Set(frames.map(({ mounted }) => mounted))],
    longestFrameMs: Math.round(Math.max(...frames.slice(1).map(({ time }, index) => time - frames[index].time))),
  };
};
