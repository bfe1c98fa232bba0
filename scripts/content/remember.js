export const remember =
  (make, made = new Map()) =>
  (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key);
  };
