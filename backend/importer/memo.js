/** Remembers a function's result for each argument, by identity. */
export const memo = compute => {
  const results = new Map();
  return argument => {
    let result = results.get(argument);
    if (result === undefined) results.set(argument, (result = compute(argument)));
    return result;
  };
};
