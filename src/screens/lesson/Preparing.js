import { LoadFailed } from '../../components/LoadFailed';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { TaskHeader } from './TaskHeader';

/** What shows while a task's media load, or when they could not. */
export function Preparing({ failed, onRetry, onClose }) {
  return (
    <Screen>
      <TaskHeader onClose={onClose} />
      {failed ? <LoadFailed onRetry={onRetry} /> : <Loading />}
    </Screen>
  );
}
