// Shares one load between callers and remembers the most recently used results. A failure is not remembered.
export function recentLoads({ limit, load, release }) {
  const loads = new Map();

  return (key) => {
    let loading = loads.get(key);
    if (!loading) {
      loading = load(key);
      loading.catch(() => loads.get(key) === loading && loads.delete(key));
    }
    loads.delete(key);
    loads.set(key, loading);

    if (loads.size > limit) {
      const [oldestKey, oldest] = loads.entries().next().value;
      loads.delete(oldestKey);
      oldest.then(release, () => {});
    }
    return loading;
  };
}
