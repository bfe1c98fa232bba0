import { lazy, Suspense } from 'react';

// Only test builds use this root. `/?stage=game&kind=fishing` shows e2e/stages/game.web.js alone; any other address, the app.
const { stage, ...props } = Object.fromEntries(new URLSearchParams(location.search));
const stages = require.context('../stages', false, /\.web\.js$/, 'lazy');

const Shown = lazy(async () =>
  stage ? stages(`./${stage}.web.js`) : { default: (await import('../../src/navigation/Root')).Root },
);

export function Root() {
  return (
    <Suspense>
      <Shown {...props} />
    </Suspense>
  );
}
