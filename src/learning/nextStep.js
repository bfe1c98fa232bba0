/**
 * What Home's big button does. A started lesson comes first, then reviews that are due, then a new lesson.
 * Where no lesson is open to the child it leads to the library, never to a purchase.
 */
export function nextStep({ state, access, dueCount, reviewedToday }) {
  const open = access === 'open' && state !== 'complete';
  if (open && state === 'inProgress') return 'resume';
  if (dueCount > 0 && !(open && reviewedToday)) return 'review';
  return open ? 'start' : 'read';
}
