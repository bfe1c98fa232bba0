const TIME_LIMIT_MS = 6000;
const NO_SUCH_PURCHASE = [400, 404, 410];

/** The error names only the host, because the path holds the purchase's token. */
export async function askStore(url, options) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  const { ok, status } = response;
  const text = await response.text();
  if (!ok) throw Object.assign(new Error(`${new URL(url).host} answered ${status} ${text}`), { status });
  return text && JSON.parse(text);
}

export const bearing = (token) => ({ headers: { Authorization: `Bearer ${token}` } });

/** Null where the store knows no such purchase. */
export const findInStore = (url, token) =>
  askStore(url, bearing(token)).catch((error) => {
    if (NO_SUCH_PURCHASE.includes(error.status)) return null;
    throw error;
  });
