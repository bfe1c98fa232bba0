/** An error whose code `sync:error.<code>` words. */
export const failure = (code, cause) => Object.assign(new Error(code, { cause }), { code });
