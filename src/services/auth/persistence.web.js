import { browserLocalPersistence } from 'firebase/auth';

export const createPersistence = () => browserLocalPersistence;
