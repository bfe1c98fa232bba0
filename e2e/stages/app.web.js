import { useState } from 'react';
import { ParentGate } from '../../src/components/ParentGate';
import { OnlineProvider } from '../../src/context/online';
import { Flows } from '../../src/navigation/Flows';
import { seedLearner } from '../support/seedLearner';

/** The whole app with no server. `?learner=` is the JSON of seedLearner's options. */
export default function AppStage({ learner = '{}' }) {
  useState(() => seedLearner(JSON.parse(learner)));
  return (
    <OnlineProvider>
      <Flows />
      <ParentGate />
    </OnlineProvider>
  );
}
