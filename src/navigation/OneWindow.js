/** A phone runs one copy of the app. */
export const OneWindow = ({ children }) => children;
