/** Parsing takes about 75 times a file's size in memory. */
export const MAX_GPX_BYTES = 20 * 2 ** 20;

/** The text of a GPX file's bytes. Throws an error whose message goes on from the file's name. */
export const decodeGpx = bytes => {
  const head = String.fromCharCode(...bytes.subarray(0, 200));
  const [, encoding = "UTF-8"] = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(head) ?? [];
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(`is not ${encoding} text; save it as UTF-8`, { cause: error });
  }
};
