import { MAX_DAILY_MINUTES, MIN_DAILY_MINUTES } from '../core/child.js';
import { CHINA_ZONE, DAY_MS, dayOf, MINUTE_MS } from '../core/days.js';
import { MAX_AGE, MAX_CHILDREN, MAX_NICKNAME_LENGTH, MIN_AGE } from '../core/forms.js';
import { isMember } from '../core/membership.js';

// WeChat drops a reply over 2,048 bytes, and a character has at most four.
const LONGEST_REPLY = 510;
const UNCHANGED = '什么都没有改。';
const HOW_TO_LINK = '请在应用里打开“家长中心 → 微信远程管理”，获取六位绑定码，发到这里。';

export const lines = (...parts) => parts.filter(Boolean).join('\n');

/** WeChat turns `<a href>` in a reply into a link, so that one tag is broken with an invisible character. */
export const nameOf = ({ nickname }) => nickname.replace(/<(?=\s*\/?a)/gi, '<\u200b');
const namesOf = (children) => children.map(nameOf).join('、');

export function clipped(text) {
  const characters = [...text];
  return characters.length > LONGEST_REPLY ? `${characters.slice(0, LONGEST_REPLY).join('')}…` : text;
}

export const limitText = ({ dailyMinutes }) => (dailyMinutes ? `每天 ${dailyMinutes} 分钟` : '每天不限时');
export const paceText = ({ pace }) => `每天最多 ${pace} 节新课`;

export function lastSeenText({ lastSeenAt }, now) {
  if (lastSeenAt === null) return '设备还没有上传过记录。';
  const units = [
    [DAY_MS, '天'],
    [60 * MINUTE_MS, '小时'],
    [MINUTE_MS, '分钟'],
  ];
  const [length, unit] = units.find(([shortest]) => now - lastSeenAt >= shortest) ?? [];
  return `设备上次上传记录：${unit ? `${Math.floor((now - lastSeenAt) / length)} ${unit}前` : '刚刚'}。`;
}

export const LOCK_TEXT = {
  forced: '“休息”还没有解除，可以发送“解锁”。',
  time: '今天的时间已经用完，要加时请在设备上点“家长解锁”。',
};

const SENT = {
  limit: (child) => `已发送：${nameOf(child)}${limitText(child.controls)}。`,
  pace: (child) => `已发送：${nameOf(child)}${paceText(child.controls)}。`,
  close: (child) => `已发送：请${nameOf(child)}休息，直到您“解锁”。`,
  unlock: (child, before) =>
    before.controls.forceClosedAt ? `已发送：给${nameOf(child)}解锁。` : `${nameOf(child)}没有被远程锁定。`,
};

/** Says "sent", never "done": only the device knows when an order arrives. */
export const sentText = (type, outcomes, now) =>
  lines(
    ...outcomes.flatMap(({ child, before, lock }) => [
      SENT[type](child, before),
      type !== 'close' && LOCK_TEXT[lock],
      lastSeenText(child, now),
    ]),
    (type !== 'unlock' || outcomes.some(({ before }) => before.controls.forceClosedAt)) &&
      '应用开着且联网时，一分钟内生效；否则等下次联网。',
  );

export function membershipText(entitlements, now) {
  if (!isMember(entitlements, now)) return '现在不是会员。开通或恢复购买，请到应用的家长中心。';
  const [{ expiresAt }] = entitlements;
  return expiresAt === null ? '您是终身会员。' : `您是月度会员，有效期到 ${dayOf(expiresAt, CHINA_ZONE)}。`;
}

const REFUSALS = {
  nicknameEmpty: '昵称不能是空的。',
  nicknameLong: `昵称最多 ${MAX_NICKNAME_LENGTH} 个字。`,
  age: `课程适合 ${MIN_AGE} 到 ${MAX_AGE} 岁的孩子，请核对年龄或出生年份。`,
  birthYear: '出生年份要写四位数。',
  tooManyChildren: `一个账号最多有 ${MAX_CHILDREN} 个孩子。`,
  childDeleted: '这个孩子的资料已经删除了。',
  deletionUnfinished: '这个账号正在注销。',
};

export const refusalText = ({ code, details }) => REFUSALS[details.problems?.[0].message ?? code] + UNCHANGED;

export const SAY = {
  welcome: lines('欢迎关注字芽识字！绑定后，不在孩子身边也能看报告、设限时。', HOW_TO_LINK),
  notLinked: lines('这个微信还没有绑定。', HOW_TO_LINK),
  wrongCode: '绑定码不对、已经用过，或者超过了十分钟。请在应用里重新获取。',
  tooManyGuesses: (minutes) => `绑定码错了太多次，请 ${minutes} 分钟后再试。`,
  linked: (children, tag) =>
    lines(
      `绑定成功，您的编号是 ${tag}。`,
      children.length > 0 && `孩子：${namesOf(children)}`,
      '发送“报告”试试，或发送“帮助”看全部说法。',
    ),
  alreadyLinked: '这个微信已经绑定了一个家庭。要换绑，请先发送“解绑”。',
  unlinked: '已解绑。孩子的设置保持不变。',
  textOnly: '我只看得懂文字。发送“帮助”看看可以怎么说。',
  tooFast: `消息太多了，请过几分钟再发。${UNCHANGED}`,
  noChildren: '还没有添加孩子。可以发送：添加孩子 朵朵 5岁',
  whichChild: (children) =>
    lines(
      '是哪个孩子？请回复序号、名字或“全部”。',
      ...children.map((child, index) => `${index + 1}. ${nameOf(child)}（${child.birthYear} 年生）`),
    ),
  added: (child) =>
    `已添加${nameOf(child)}（${child.birthYear} 年生）：${limitText(child.controls)}，${paceText(child.controls)}。`,
  alreadyAdded: (nickname) => `已经有一个孩子叫${nameOf({ nickname })}了。${UNCHANGED}`,
  renamed: (before, after) => `${nameOf(before)}已改名为${nameOf(after)}。`,
  unknown: (children) =>
    lines(
      `没有看懂，${UNCHANGED}`,
      children.length > 0 && `您的孩子：${namesOf(children)}`,
      '一次说一件事，比如“报告”“限时30分钟”“休息”。发送“帮助”看全部说法。',
    ),
  howTo: {
    limit: `${UNCHANGED}每天可以限 ${MIN_DAILY_MINUTES} 到 ${MAX_DAILY_MINUTES} 分钟，比如“限时30分钟”，或者“不限时”。`,
    duration: `${UNCHANGED}如果是每天的限时，请在时长前加上“每天”，比如“每天半小时”。`,
    moreTime: `${UNCHANGED}只给今天加时，请在设备的休息画面点“家长解锁”。要改每天的限时，可以发送“限时40分钟”。`,
    pace: `${UNCHANGED}请发送“节奏 慢”“节奏 正常”或“节奏 快”，分别是每天最多 1、2、3 节新课。`,
    add: `${UNCHANGED}一次添加一个孩子，只写昵称和年龄（或出生年份），比如“添加孩子 果果 5岁”。`,
    rename: `${UNCHANGED}请写上一个孩子现在的昵称和新昵称，比如“朵朵 改名为 果果”。`,
    onDevice: `购买会员、删除孩子和注销账号，只能在应用的家长中心里做。${UNCHANGED}`,
  },
  help: (tag) =>
    lines(
      '可以这样说：',
      '· 报告',
      '· 限时30分钟 / 不限时',
      '· 节奏 慢 / 正常 / 快',
      '· 休息 / 解锁',
      '· 添加孩子 果果 5岁',
      '· 朵朵 改名为 果果',
      '· 会员',
      '· 解绑',
      '有几个孩子时请带上名字，比如“朵朵 休息”或“全部休息”。购买和删除请在应用里做。',
      `您的编号是 ${tag}。`,
    ),
};
