import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'ziya-test-password';

/** Screens under the top one stay in the page, so steps look only at what shows. */
export const shown = (page, testID) => page.getByTestId(testID).filter({ visible: true });

export async function signUp(page, { email = `${randomUUID()}@example.com`, speech = 'device' } = {}) {
  await page.goto('/');
  await shown(page, 'email').fill(email);
  await shown(page, 'password').fill(PASSWORD);
  await shown(page, `speech-${speech}`).click();
  await shown(page, 'consent').click();
  await shown(page, 'submit').click();
  await expect(shown(page, 'add-child')).toBeVisible();
  return email;
}

export async function signIn(page, email, password = PASSWORD) {
  await page.goto('/');
  await shown(page, 'switch-signIn').click();
  await shown(page, 'email').fill(email);
  await shown(page, 'password').fill(password);
  await shown(page, 'submit').click();
}

export async function addChild(page, { nickname = '朵朵', age = 6 } = {}) {
  await shown(page, 'add-child').click();
  await shown(page, 'nickname').fill(nickname);
  await shown(page, 'birthYear').fill(String(new Date().getFullYear() - age));
  await shown(page, 'save-child').click();
  await expect(shown(page, 'children')).toBeVisible();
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

/** A new parent and child, with the placement test skipped. Ends on Home and returns the e-mail address. */
export async function startFamily(page, { nickname, age, speech } = {}) {
  const email = await signUp(page, { speech });
  await addChild(page, { nickname, age });
  await chooseChild(page, nickname);
  await shown(page, 'skip-placement').click();
  await passGate(page);
  await expect(shown(page, 'home')).toBeVisible();
  return email;
}

/** The app with a made-up learner and no server: see seedLearner. */
export const seededApp = (learner) => `/?${new URLSearchParams({ stage: 'app', learner: JSON.stringify(learner) })}`;
