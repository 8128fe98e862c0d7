import path from "node:path";

const folder = process.env.ALPINE_TEST_DATA;

export const hasRealData = Boolean(folder);

/** A file in the folder of real test inputs. */
export const realData = file => path.resolve(folder ?? "", file);

/** `describe`, reported as skipped when ALPINE_TEST_DATA is unset. */
export const describeWithRealData = (...suite) => (hasRealData ? describe : describe.skip)(...suite);
