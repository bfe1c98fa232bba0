const STATUS = {
  unauthenticated: 401,
  unknownCall: 404,
  wrongMethod: 405,
  purchaseTaken: 409,
  childDeleted: 410,
  familyDeleted: 410,
  tooLarge: 413,
  tooManyCalls: 429,
  storeNotSetUp: 503,
  storeUnreachable: 503,
};

/** Thrown to turn a call down. The app words the code as `sync:error.<code>`. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.status = STATUS[code] ?? 400;
    this.details = details;
  }
}

const PROBLEMS_NAMED = 5;

export function parseOrRefuse(rule, value) {
  const { success, data, error } = rule.safeParse(value);
  if (success) return data;
  const problems = error.issues
    .slice(0, PROBLEMS_NAMED)
    .map(({ path, message }) => ({ field: path.join('.'), message }));
  throw new Refusal('invalid', { problems });
}
