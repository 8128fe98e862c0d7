import { randomUUID } from "node:crypto";

/** A call to a running server's API. A `body` that is no form goes as JSON. */
export const callApi = (url, method, path, { body, token, headers } = {}) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  return fetch(`${url}/api${path}`, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { "content-type": "application/json" }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
};

/** Registers a member on a running server. Resolves to the session and its credentials. */
export const registerAt = async url => {
  const body = { email: `${randomUUID()}@example.com`, password: "firn und fels", displayName: "Member" };
  return { ...body, ...(await (await callApi(url, "POST", "/auth/register", { body })).json()) };
};
