const LOG_EVERY_MS = 5000;

let isLineOpen = false;

/** Moves past the line that progress is being drawn on, so that the next message stands alone. */
export const endProgressLine = () => {
  if (isLineOpen) process.stdout.write("\r\x1b[K");
  isLineOpen = false;
};

/**
 * Returns `onProgress(step, fraction?)`. A terminal gets each step once, with a percentage that updates below it;
 * a log gets a line per step and every few seconds.
 */
export const createProgress = () => {
  let shown = {};
  return (step, fraction) => {
    const percent = fraction == null ? null : Math.floor(fraction * 100);
    if (step !== shown.step) {
      endProgressLine();
      console.log(step);
    } else if (percent === null || percent === shown.percent) {
      return;
    } else if (process.stdout.isTTY) {
      endProgressLine();
      // The cursor returns to the line's start, so that a closing message overwrites the figure.
      process.stdout.write(`  ${percent} %\r`);
      isLineOpen = true;
    } else if (Date.now() - shown.at >= LOG_EVERY_MS) {
      console.log(`${step}: ${percent} %`);
    } else {
      return;
    }
    shown = { step, percent, at: Date.now() };
  };
};
