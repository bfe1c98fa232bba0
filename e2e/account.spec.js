import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../functions/api/testing/emulators.js';
import { withoutDownloads } from './support/downloads.js';
import { chooseChild, passGate, shown, signIn } from './support/family.js';
import { familyWith, openAs } from './support/history.js';

const thisYear = new Date().getFullYear();
const fullWidth = (text) => text.replace(/\d/g, (digit) => String.fromCodePoint(0xff10 + Number(digit)));

async function signUp(page) {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await shown(page, 'email').fill(email);
  await shown(page, 'password').fill(PASSWORD);
  await shown(page, 'consent').click();
  await shown(page, 'submit').click();
  await expect(shown(page, 'add-child')).toBeVisible();
  return email;
}

async function addChild(page, { nickname = '朵朵', birthYear = String(thisYear - 6) } = {}) {
  await shown(page, 'add-child').click();
  await shown(page, 'nickname').fill(nickname);
  await shown(page, 'birthYear').fill(birthYear);
  await shown(page, 'save-child').click();
}

test.beforeEach(withoutDownloads);

test('acceptance 1: a signed-in parent with no children sees "Add your first child"', async ({ page }) => {
  await signUp(page);
  await page.reload();
  await expect(page.getByText('添加第一个孩子')).toBeVisible();
});

test('a new family skips placement through the gate, and the app reopens on that child', async ({ page }) => {
  await signUp(page);
  await addChild(page);
  await chooseChild(page);
  await shown(page, 'skip-placement').click();
  await passGate(page);
  await expect(shown(page, 'home')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'home')).toContainText('朵朵');
});

test('acceptance 2: birth year 2010 is refused and no profile is saved', async ({ page }) => {
  await signUp(page);
  await addChild(page, { birthYear: '2010' });
  await expect(page.getByRole('alert')).toContainText(`${thisYear - 8} 到 ${thisYear - 3}`);
  await page.reload();
  await expect(page.getByText('添加第一个孩子')).toBeVisible();
});

test("sign-up needs the guardian's consent, which starts unticked", async ({ page }) => {
  await page.goto('/');
  await shown(page, 'email').fill(`${randomUUID()}@example.com`);
  await shown(page, 'password').fill(PASSWORD);
  await expect(shown(page, 'consent')).not.toBeChecked();
  await expect(shown(page, 'speech-device')).toBeChecked();
  await shown(page, 'submit').click();
  await expect(page.getByRole('alert')).toHaveText('需要监护人同意才能继续。');
  await page.getByRole('button', { name: '阅读隐私说明' }).click();
  await expect(shown(page, 'message')).toContainText('不保存录音');
});

test('input as a Chinese keyboard types it works, and a wrong password is explained', async ({ page, browser }) => {
  const email = await signUp(page);
  const other = await browser.newPage();
  await signIn(other, ` ${email.toUpperCase().replace('.', '。')} `, 'not-the-password');
  await expect(other.getByRole('alert')).toContainText('密码');
  await other.getByRole('button', { name: '忘记密码' }).click();
  await expect(shown(other, 'message')).toContainText(email);
  await shown(other, 'message-confirm').click();
  await shown(other, 'password').fill(PASSWORD);
  await shown(other, 'password').press('Enter');

  await addChild(other, { nickname: '　朵朵👨‍👩‍👧 ', birthYear: fullWidth(`${thisYear - 6}年`) });
  await expect(shown(other, 'child')).toHaveText('朵朵👨‍👩‍👧');
  await shown(other, 'edit-child').click();
  await expect(shown(other, 'birthYear')).toHaveValue(String(thisYear - 6));
  await other.close();
});

test('after a restart, editing and deleting a child need the gate, and deleting a typed word', async ({ page }) => {
  await signUp(page);
  await addChild(page);
  await expect(shown(page, 'child')).toHaveText('朵朵');
  await page.reload();
  await shown(page, 'edit-child').click();
  await passGate(page);
  await shown(page, 'nickname').fill('果果');
  await shown(page, 'back').click();
  await expect(shown(page, 'message')).toContainText('还没有保存');
  await shown(page, 'message-cancel').click();
  await shown(page, 'save-child').click();
  await expect(shown(page, 'child')).toHaveText('果果');

  await page.reload();
  await shown(page, 'edit-child').click();
  await passGate(page);
  await shown(page, 'delete-child').click();
  await expect(shown(page, 'delete-confirm')).toBeDisabled();
  await shown(page, 'delete-word').fill('「刪除」！ ');
  await shown(page, 'delete-confirm').click();
  await expect(page.getByText('添加第一个孩子')).toBeVisible();
});

test('three misses at the gate start a wait that survives a restart', async ({ page }) => {
  await openAs(page, await familyWith());
  await shown(page, 'switch-child').click();
  for (let miss = 0; miss < 3; miss++) {
    await shown(page, 'gate-answer').fill('1');
    await shown(page, 'gate-answer').press('Enter');
  }
  await expect(shown(page, 'gate')).toContainText('错了三次');
  await page.reload();
  await shown(page, 'parent-door').click();
  await expect(shown(page, 'gate')).toContainText('错了三次');
  await expect(shown(page, 'gate-answer')).toHaveCount(0);
});
