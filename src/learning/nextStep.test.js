import { nextStep } from './nextStep.js';

test.each([
  ['resume', { state: 'inProgress', access: 'open', dueCount: 4 }],
  ['review', { access: 'open', dueCount: 4 }],
  ['start', { access: 'open', dueCount: 40, reviewedToday: true }],
  ['start', { access: 'open', dueCount: 0 }],
  ['review', { access: 'pace', dueCount: 1, reviewedToday: true }],
  ['read', { access: 'pace', dueCount: 0 }],
  ['read', { state: 'inProgress', access: 'membership', dueCount: 0 }],
  ['read', { state: 'complete', access: 'open', dueCount: 0 }],
])('the big button means %s for %j', (step, situation) => {
  expect(nextStep(situation)).toBe(step);
});
