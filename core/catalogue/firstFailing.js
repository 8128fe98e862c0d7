/** The first index in `0..count` that fails a test which holds for a leading stretch. */
export const firstFailing = (count, holds) => {
  let low = 0;
  for (let high = count; low < high;) {
    const middle = (low + high) >>> 1;
    if (holds(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
};
