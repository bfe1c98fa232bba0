import { useState } from 'react';
import { i18n } from '../locales';

export const problemText = ({ code, cause }) =>
  i18n.t([`error.${code}`, 'error.unknown'], { ns: 'sync', cause: cause?.message });

/** For a parent's action that waits on the server: `send` runs it, and `problem` words its failure. */
export function useRequest() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function send(request) {
    setBusy(true);
    setProblem(null);
    try {
      await request();
    } catch (error) {
      setProblem(problemText(error));
    } finally {
      setBusy(false);
    }
  }

  return { busy, problem, send };
}
