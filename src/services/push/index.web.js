// A browser gets no pushes and relies on polling.
export const onPush = () => () => {};
export const pushAddress = async () => null;
