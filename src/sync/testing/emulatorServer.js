import { apiUrl, authenticate, postJson } from '../../../functions/api/testing/emulators.js';

export const emulatorServer = {
  authenticate,
  post: (name, body, token) => postJson(`${apiUrl()}/${name}`, body, token),
};
