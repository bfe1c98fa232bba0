import { PASSWORD } from '../../functions/api/testing/emulators.js';

/** Screens under the top one stay in the page, so steps look only at what shows. */
export const shown = (page, testID) => page.getByTestId(testID).filter({ visible: true });

/** For `click`: the app takes a quicker tap on the same spot for hammering, and a new tile ignores one too. */
export const SLOWLY = { delay: 420 };

export async function signIn(page, email, password = PASSWORD) {
  await page.goto('/');
  await shown(page, 'switch-signIn').click();
  await shown(page, 'email').fill(email);
  await shown(page, 'password').fill(password);
  await shown(page, 'submit').click();
}

export const chooseChild = (page, nickname = '朵朵') => shown(page, 'child').filter({ hasText: nickname }).click();

export async function passGate(page) {
  const question = await shown(page, 'gate-question').textContent();
  const [a, b, c] = question.split(/ [×+] /).map((numeral) => '零壹贰叁肆伍陆柒捌玖'.indexOf(numeral));
  await shown(page, 'gate-answer').fill(String(a * b + c));
  await shown(page, 'gate-submit').click();
}

export async function openParentArea(page) {
  await shown(page, 'parent-door').click();
  await passGate(page);
}

/** The app with a made-up learner and no server: see seedLearner. */
export const seededApp = (learner) => `/?${new URLSearchParams({ stage: 'app', learner: JSON.stringify(learner) })}`;
