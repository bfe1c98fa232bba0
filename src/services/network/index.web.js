const EVENTS = ['online', 'offline'];

// In Chromium NetInfo ignores these events, and so can miss a change.
export function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  report();
  EVENTS.forEach((event) => addEventListener(event, report));
  return () => EVENTS.forEach((event) => removeEventListener(event, report));
}
