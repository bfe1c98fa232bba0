// Queued events mostly repeat the one before. Such an event is saved without its type, as only the fields that differ.
const canFollow = (before, event) =>
  before?.type === event.type &&
  Object.keys(before).every((field) => before[field] === undefined || event[field] !== undefined);

const changesFrom = (before, event) =>
  Object.fromEntries(Object.entries(event).filter(([field, value]) => value !== before[field]));

export const packEvents = (events) =>
  events.map((event, index) => (canFollow(events[index - 1], event) ? changesFrom(events[index - 1], event) : event));

export function unpackEvents(packed) {
  let before;
  return packed.map((fields) => (before = fields.type ? fields : { ...before, ...fields }));
}
