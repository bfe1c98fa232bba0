import { MAX_DAILY_MINUTES, MIN_DAILY_MINUTES } from '../core/child.js';
import { minutesOf, NUMBER, numberOf } from './amounts.js';

export const OPENING = '(?:你好|您好|请|麻烦|帮我|帮忙|我要|我想|让|叫|给|把|孩子|的|现在|马上|立即|立刻)*';
export const CLOSING = '(?:一下|一会儿?|吧|啦|了|呀|啊|哦|谢谢)*';
const SET = '(?:设置|设定|调整|修改)?';
const TO = '(?:(?:设置?|设定|改|调整?)[为成到]?|为)?';
const DAILY = '(?:每天|每日|一天)(?:最多|只能|只|不超过)?(?:学习?|使用|玩|用|上)?';
const LOOK = '(?:查看|查询|看看|查|看)?(?:一?下)?的?';
const PACES = { 慢: 1, 正常: 2, 普通: 2, 标准: 2, 适中: 2, 中等: 2, 中: 2, 快: 3 };
const DURATION = `(?:${NUMBER}|半).*(?:分钟?|小时|钟头)`;
const SPEED = `(${Object.keys(PACES).join('|')})速?`;

export const explain = (topic) => ({ type: 'explain', topic });
const pace = (count) => ([1, 2, 3].includes(count) ? { type: 'pace', pace: count } : explain('pace'));

function limit(amount) {
  const dailyMinutes = Math.round(minutesOf(amount));
  return dailyMinutes >= MIN_DAILY_MINUTES && dailyMinutes <= MAX_DAILY_MINUTES
    ? { type: 'limit', dailyMinutes }
    : explain('limit');
}

// A phrase must account for the whole message, so 不要休息 and 十分钟后休息 are no order to rest. The first match wins.
const PHRASES = [
  ['帮助|菜单|说明|怎么用|help|你好|您好', () => ({ type: 'help' })],
  [
    `${LOOK}(?:今[天日]的?)?(?:(?:学习)?(?:报告|情况|状态|进度)|学[得的]怎么样|学了(?:多久|什么))`,
    () => ({ type: 'report' }),
  ],
  [`${LOOK}(?:我的)?(?:会员|vip)(?:状态|查询|(?:什么时候)?到期(?:时间)?)?`, () => ({ type: 'membership' })],
  ['(?:删除|注销|购买|开通|续费|充值).*', () => explain('onDevice')],
  ['解绑|(?:解除|取消)绑定', () => ({ type: 'unlink' })],
  [
    '(?:强制|该|去)?(?:休息|关闭|关掉|锁定|锁屏|锁上)(?:应用|app)?|(?:停止|暂停)(?:学习)?|(?:别|不要)[学玩]',
    () => ({ type: 'close' }),
  ],
  ['解锁|(?:解除|取消|结束)(?:休息|锁定|锁屏|强制关闭)|(?:继续|恢复)学习?', () => ({ type: 'unlock' })],
  [
    `(?:${DAILY}|限时)?${TO}不限制?(?:时间|时长|时)?|(?:取消|关闭|解除)(?:限时|时间限制)`,
    () => ({ type: 'limit', dailyMinutes: null }),
  ],
  [`${DAILY}${TO}(${NUMBER})[节个]?新?[课节]`, (count) => pace(numberOf(count))],
  [`${SET}(?:学习)?(?:节奏|进度|速度)${TO}${SPEED}`, (speed) => pace(PACES[speed])],
  [`${TO}([慢中快])速`, (speed) => pace(PACES[speed])],
  [`${SET}(?:学习)?(?:节奏|进度|速度)${TO}(${NUMBER})`, (count) => pace(numberOf(count))],
  [`${SET}(?:学习)?(?:节奏|进度|速度).*|[快慢]一?[点些]儿?`, () => explain('pace')],
  [
    `${SET}(?:(?:${DAILY}|学习|使用)?(?:限制?时间|时间限制|限时|限制|时长|时间|限)|${DAILY})${TO}(?:每天)?(.*?)(?:以内)?`,
    limit,
  ],
  [`加时间?|(?:加时?|延长|[再多](?:加|学|玩|给))${DURATION}`, () => explain('moreTime')],
  // After 休息 a bare 十分钟 could mean a rest of that length, so it is not taken for a limit.
  [DURATION, () => explain('duration')],
].map(([words, commandOf]) => ({ pattern: new RegExp(`^${OPENING}(?:${words})${CLOSING}$`), commandOf }));

/** The command in a tidied message that names no child, or undefined. */
export function commandIn(words) {
  const phrase = PHRASES.find(({ pattern }) => pattern.test(words));
  return phrase?.commandOf(phrase.pattern.exec(words)[1]);
}
