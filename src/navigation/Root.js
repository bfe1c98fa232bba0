import { useEffect } from 'react';
import { LoadFailed } from '../components/LoadFailed';
import { Loading } from '../components/Loading';
import { ParentGate } from '../components/ParentGate';
import { Screen } from '../components/Screen';
import { useLoaded } from '../components/useLoaded';
import { OnlineProvider } from '../context/online';
import { openSavedData, startSync } from '../sync';
import { Flows } from './Flows';
import { OneWindow } from './OneWindow';

function OpenedApp() {
  const { value: opened, failed, retry } = useLoaded(() => openSavedData().then(() => true));
  useEffect(() => (opened ? startSync() : undefined), [opened]);

  if (!opened) return <Screen>{failed ? <LoadFailed onRetry={retry} /> : <Loading />}</Screen>;
  return (
    <OnlineProvider>
      <Flows />
      <ParentGate />
    </OnlineProvider>
  );
}

export const Root = () => (
  <OneWindow>
    <OpenedApp />
  </OneWindow>
);
