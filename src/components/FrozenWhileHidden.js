// A phone keeps the sizes of a hidden screen, so nothing needs freezing.
export { Fragment as FrozenWhileHidden } from 'react';
