/** A function that computes its value at the first call, and then keeps it. */
export const once = compute => {
  let value;
  return () => (value ??= compute());
};
