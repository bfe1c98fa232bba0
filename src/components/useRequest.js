import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** For a parent's action that waits on the server: `send` runs it, and `problem` words its failure. */
export function useRequest() {
  const { t } = useTranslation('sync');
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function send(request) {
    setBusy(true);
    setProblem(null);
    try {
      await request();
    } catch (error) {
      setProblem(t([`error.${error.code}`, 'error.unknown']));
    } finally {
      setBusy(false);
    }
  }

  return { busy, problem, send };
}
