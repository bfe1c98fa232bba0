import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { listChildren, readChild } from '../api/children.js';
import { db, parentRef } from '../api/firebase.js';
import { childProfile, functionUrl, newFamily, scanDatabase } from '../api/testing/emulators.js';
import { CHINA_ZONE, dayOf, MINUTE_MS } from '../core/days.js';
import { attempt, finish, usage } from '../core/testing/events.js';
import { accountFrom } from './account.js';
import { answerCallback } from './handleCallback.js';
import { receive } from './receive.js';
import { deliver, linkedGuardian, sealedPost, wechatUser, xmlOf } from './testing/wechatUser.js';

let family;
let mum;

const child = (id = family.childId) => readChild(family.uid, id);
const controls = async (id) => (await child(id)).controls;
const newCode = async () => (await family.call('createLinkCode')).linkCode.code;
const addSibling = async (nickname) => (await family.call('createChild', childProfile({ nickname }))).child.id;
const sayLater = (user, words, minutes) =>
  receive({ ...user.text(words), MsgId: randomUUID() }, Date.now() + minutes * MINUTE_MS);

beforeEach(async () => {
  family = await newFamily();
  mum = await linkedGuardian(family);
});

afterAll(() => db.terminate());

test('the URL check is echoed only when signed', async () => {
  const { query } = sealedPost(mum.text(''));
  const check = (fields) =>
    fetch(`${functionUrl('wechat')}?${new URLSearchParams({ ...query, echostr: '42', ...fields })}`);
  expect(await (await check()).text()).toBe('42');
  expect((await check({ signature: 'wrong' })).status).toBe(401);
});

test('what WeChat did not just sign and seal changes nothing', async () => {
  const before = await child();
  const order = mum.text('休息');
  const good = sealedPost(order);
  const refused = [
    [401, sealedPost(order, { token: 'anotherToken' })],
    [401, sealedPost(order, { aesKey: 'k'.repeat(43) })],
    [401, sealedPost(order, { appId: 'wxanother' })],
    [401, sealedPost(order, { timestamp: order.CreateTime - 360 })],
    [401, sealedPost(order, { timestamp: order.CreateTime + 360 })],
    [401, { ...good, query: sealedPost(mum.text('报告')).query }],
    [400, { ...good, body: xmlOf(order) }],
    [400, { ...good, body: '<xml><Encrypt' }],
    [413, { ...good, body: good.body + ' '.repeat(40_000) }],
  ];
  for (const [status, post] of refused) expect((await deliver(post)).status).toBe(status);
  const [withoutSecrets] = await answerCallback(
    { ...good, method: 'POST', rawBody: good.body },
    accountFrom({}),
    Date.now(),
  );
  expect(withoutSecrets).toBe(503);
  expect(await child()).toEqual(before);

  await deliver(good);
  expect((await controls()).forceClosedAt).toEqual(expect.any(Number));
});

test("a stranger and another family's guardian change nothing", async () => {
  const lele = await addSibling('乐乐');
  const neighbours = await newFamily();
  const neighbour = await linkedGuardian(neighbours);
  const everyChild = () => Promise.all([family.uid, neighbours.uid].map(listChildren));
  const before = await everyChild();
  expect(await wechatUser().say('乐乐 休息')).toContain('还没有绑定');
  for (const name of ['乐乐', lele]) expect(await neighbour.say(`${name} 休息`)).toContain('什么都没有改');
  await neighbours.call('unlinkGuardian', { guardianId: (await family.call('guardians')).guardians[0].id });
  expect(await everyChild()).toEqual(before);
  expect((await family.call('guardians')).guardians).toHaveLength(1);
});

test('orders by text and by menu are stored, and answered with "sent" and when the device was seen', async () => {
  expect(await mum.say('限时 ４５ 分钟')).toMatch(/^已发送：朵朵每天 45 分钟。\n设备还没有上传过记录/);
  await mum.cause('CLICK', '节奏慢');
  await family.upload([usage(dayOf(Date.now(), CHINA_ZONE), 'phone', 45 * 60)]);
  expect(await sayLater(mum, '朵朵 休息。', 3)).toMatch(/已发送：请朵朵休息.*3 分钟前/s);
  expect(await controls()).toMatchObject({ dailyMinutes: 45, pace: 1, forceClosedAt: expect.any(Number) });
  expect(await mum.say('解锁')).toContain('今天的时间已经用完');
  expect(await mum.say('解锁')).toMatch(/没有被远程锁定(?!.*生效)/s);
  expect(await mum.say('限时5')).toContain('10 到 120');
  expect(await controls()).toMatchObject({ dailyMinutes: 45, forceClosedAt: null });
});

test('the report and the membership are told as they are', async () => {
  const today = dayOf(Date.now(), CHINA_ZONE);
  await family.upload([
    attempt(today, '日', false),
    attempt(today, '月', true),
    finish(today, 'c1', '日月'),
    usage(today, 'phone', 420),
  ]);
  expect(await mum.say('报告')).toMatch(/今天用了 7 分钟，共学了 2 个字.*读 未评.*测 50%.*今晚可以练：日\n/s);
  const monthly = parentRef(family.uid).collection('entitlements').doc('monthly');
  await monthly.set({ active: true, expiresAt: Date.parse('2099-05-01T12:00Z') });
  expect(await mum.say('会员')).toContain('2099-05-01');
  await monthly.update({ expiresAt: Date.now() - 1 });
  expect(await mum.say('会员')).toContain('不是会员');
});

test('"today" is the day where the child\'s device is', async () => {
  const events = [usage('2026-03-02', 'phone', 30 * 60)];
  await family.call('sync', { childId: family.childId, since: 0, zone: -480, events });
  const eveningInVancouver = Date.parse('2026-03-02T19:00-08:00');
  const reply = await receive({ ...mum.text('报告'), MsgId: randomUUID() }, eveningInVancouver);
  expect(reply).toMatch(/今天用了 30 分钟.*今天的时间已经用完/s);
});

test('a retried message acts once and gets the same reply, even while the first is still at work', async () => {
  const order = mum.text('休息');
  const reply = await mum.send(order);
  await mum.say('解锁');
  expect(await mum.send(order)).toBe(reply);
  expect((await controls()).forceClosedAt).toBeNull();

  const { revision } = await child();
  const click = mum.message({ MsgType: 'event', Event: 'CLICK', EventKey: '限时20' });
  const [first, second] = await Promise.all([receive(click, Date.now()), receive(click, Date.now())]);
  expect(second).toBe(first);
  expect((await child()).revision).toBe(revision + 1);
});

test('with several children an unclear order gets a question', async () => {
  const lele = await addSibling('乐乐');
  const limits = async () => [(await controls()).dailyMinutes, (await controls(lele)).dailyMinutes];
  expect(await mum.say('限时15')).toMatch(/是哪个孩子.*1\. 朵朵.*2\. 乐乐/s);
  await mum.say('7');
  expect(await limits()).toEqual([30, 30]);
  await mum.say('2');
  await mum.say('1');
  expect(await limits()).toEqual([30, 15]);
  await mum.say('全部 每天一小时');
  await mum.say('限时10');
  await sayLater(mum, '1', 6);
  expect(await limits()).toEqual([60, 60]);
});

test('children are added and renamed by the rules of the form, and a nickname stays text', async () => {
  expect(await mum.say('添加孩子 ]]><b> 5岁')).toContain('已添加]]><b>（');
  expect(await mum.say('添加孩子 果果 2010')).toContain('3 到 8 岁');
  expect(await mum.say('朵朵 改名为 一二三四五六七八九十一二三')).toContain('最多 12 个字');
  expect(await mum.say('朵朵 改名为 <a href=x>')).not.toContain('<a');
  expect((await listChildren(family.uid)).map(({ nickname }) => nickname)).toEqual(['<a href=x>', ']]><b>']);
});

test('a code is good once, for ten minutes and until the next one, and links two guardians at most', async () => {
  const [dad, uncle] = [wechatUser(), wechatUser()];
  const [replaced, code] = [await newCode(), await newCode()];
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect(await dad.say(replaced)).toContain('绑定码不对');
  expect(await sayLater(dad, code, 10)).toContain('绑定码不对');
  expect(await dad.say(code.toLowerCase())).toContain('绑定成功');
  expect(await uncle.say(code)).toContain('绑定码不对');
  expect((await family.post('createLinkCode')).data.error.code).toBe('tooManyGuardians');
  for (const guardian of [mum, dad]) expect(await guardian.say('报告')).toContain('朵朵');
});

test('five wrong guesses shut even the right code out for an hour', async () => {
  const guesser = wechatUser();
  for (let guess = 0; guess < 5; guess += 1) await guesser.say(`00000${guess}`);
  await guesser.cause('unsubscribe');
  expect(await guesser.say(await newCode())).toContain('60 分钟后再试');
  expect(await sayLater(guesser, '000000', 60)).toContain('绑定码不对');
});

test.each([
  ['in the chat', () => mum.say('解绑')],
  ['by unsubscribing', () => mum.cause('unsubscribe')],
  [
    'in the app',
    async () => family.call('unlinkGuardian', { guardianId: (await family.call('guardians')).guardians[0].id }),
  ],
])('a link is ended %s', async (_how, end) => {
  expect((await family.call('family')).parent.messagingLinked).toBe(true);
  await end();
  expect(await mum.say('休息')).toContain('还没有绑定');
  expect((await family.call('family')).parent.messagingLinked).toBe(false);
});

test('deleting a child or the account leaves nothing of them in chats, codes or push tokens', async () => {
  // Unique in the database, and with no digits that could be a year.
  const nickname = `名${randomUUID().slice(0, 8).replaceAll('0', 'o')}`;
  const adding = mum.text(`添加孩子 ${nickname} 5岁`);
  await mum.send(adding);
  const [, { id: childId }] = await listChildren(family.uid);
  await mum.say(`${nickname} 休息`);
  await mum.say('报告');
  await family.call('deleteChild', { childId });
  await mum.send(adding);
  expect(await scanDatabase(childId, nickname)).toEqual([]);

  const token = randomUUID();
  await family.call('savePushToken', { platform: 'android', token });
  const { guardians, linkCode } = await family.call('createLinkCode');
  await family.call('deleteAccount', { confirm: true });
  expect(await scanDatabase(family.uid, guardians[0].id, linkCode.code, token)).toEqual([]);
  expect(await mum.say('报告')).toContain('还没有绑定');
});

test('the terminal chat links and gives an order', async () => {
  const chat = promisify(execFile)('node', ['scripts/wechat.js', '--as', randomUUID()], { env: process.env });
  chat.child.stdin.end(`${await newCode()}\n每天一刻钟\n/13\n`);
  expect((await chat).stdout).toContain('已发送');
  expect(await controls()).toMatchObject({ dailyMinutes: 15, pace: 1 });
});
