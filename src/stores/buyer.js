import { deviceNote } from './notes';

/** Whose the store's unfinished purchases are, so that they do not go to another parent who signs in on this device. */
export const buyer = deviceNote('buyer', null);
