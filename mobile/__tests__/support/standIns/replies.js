export const NO_CONTENT = { status: 204, data: "" };

export const ok = (data, status = 200) => ({ status, data });

/** A refusal in the backend's shape. A handler returns it or throws it. */
export const refusal = (status, code, more) => ({ status, data: { error: { code, message: code }, ...more } });

/** The input as a schema of core takes it, or the backend's refusal. */
export const checked = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  if (error) throw refusal(400, "invalid_request");
  return data;
};
