import { useMemo } from 'react';
import { useLoaded } from '../../../components/useLoaded';
import { useOnline } from '../../../context/online';
import { useToday } from '../../../stores/learner';
import { deviceReport, fetchReport } from '../../../sync/account';

export function useDeviceReport(record) {
  const today = useToday();
  return useMemo(() => deviceReport(record, today), [record, today]);
}

/** The device's own figures at once, and the `whole` report when the server answers. Reconnecting asks again. */
export function useReport(record) {
  const known = useDeviceReport(record);
  const { id } = record.child;
  const { value, error, retry } = useLoaded(() => fetchReport(id), [id, known.today, useOnline()].join());
  return { report: value ?? known, whole: Boolean(value), error, retry };
}
