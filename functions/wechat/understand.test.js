import menu from './menu.json';
import { chosenFrom, understand } from './understand.js';

const family = (...names) => names.map((nickname, id) => ({ id, nickname }));
const TWO = family('朵朵', 'Amy');

const limit = (dailyMinutes) => ({ type: 'limit', dailyMinutes });
const explain = (topic) => ({ type: 'explain', topic });

const WAYS_TO_SAY = [
  [
    limit(30),
    '限时30|限时 ３０ 分钟|每天半小时|每天半个钟头|限时三十分钟|请把时间改成30分钟，谢谢|设置限时：30min|每天最多玩30分|限时0.5小时|限時30分鐘|每天半小時[微笑]|限时3️⃣0️⃣|每天不超过30分钟…|每天30分钟以内',
  ],
  [limit(90), '每天一个半小时|限时1.5小时|限时1小时30分钟|每天限时九十|每天一個半小時|每天一小时半'],
  [limit(120), '每天两小时|限时一百二|限时一百二十分钟|限时2h'],
  [limit(15), '每天一刻钟|限时十五分钟'],
  [limit(null), '不限时|取消限时|关闭限时|限时 不限|每天不限时间'],
  [{ type: 'pace', pace: 1 }, '节奏 慢|进度：慢|慢速|每天一课|每天学1节新课|节奏1'],
  [{ type: 'pace', pace: 2 }, '节奏正常|把学习速度调为中等|每天两节'],
  [{ type: 'close' }, '休息|休息！|强制关闭|让孩子休息一下吧|该休息了|别学了|強制關閉|休息😊|休息[微笑][Rose]|别玩了'],
  [{ type: 'unlock' }, '解锁|　解锁。|取消休息|继续学习|解鎖|解锁/:strong'],
  [{ type: 'report' }, '报告|查看学习报告|今天学得怎么样？|进度|“报告”|[报告]|報告'],
  [{ type: 'membership' }, '会员|VIP|会员什么时候到期？'],
  [{ type: 'unlink' }, '解绑|取消绑定'],
  [{ type: 'link', code: 'AB23CD' }, 'AB23CD|ab23cd|绑定 ab2 3cd|绑定码：ＡＢ２３ＣＤ。|綁定碼 ab23cd'],
  [
    { type: 'add', nickname: '果果', birthYear: 2021 },
    '添加孩子 果果 2021|添加果果，２０２１年出生。|添加孩子：“果果”2021年|添加孩子 果果 2021年3月出生',
  ],
  [{ type: 'add', nickname: '宝宝0815', age: 5 }, '添加孩子 宝宝0815 5岁'],
  [{ type: 'add', nickname: 'Amy Li', age: 5 }, '添加孩子 Amy Li 5岁|新增 Amy Li 五岁'],
  [
    { type: 'add', nickname: '小七', age: 5 },
    '添加小七五岁|请添加孩子 小七 今年5岁了|添加一个孩子，名字叫小七，女，5.5岁😊|添加孩子叫小七 5歲，',
  ],
  [
    { type: 'rename', nickname: '果果' },
    '改名 果果|改名为果果。|朵朵改名叫果果|改名 朵朵 果果|把朵朵的名字改成果果|请把朵朵改名为果果吧，谢谢|朵朵改名為果果，[玫瑰]',
  ],
  [{ type: 'rename', nickname: '點點🐼' }, '朵朵改名為點點🐼'],
  [explain('limit'), '限时|限时5|限时121|限时3小时|限时二三十分钟|限时1:20|限时 1 0|限时多少|限时30 节奏慢'],
  [explain('pace'), '节奏|慢一点|每天5课|节奏4'],
  [
    explain('add'),
    '添加孩子|添加孩子 果果|添加孩子 5岁|添加孩子 15岁|添加孩子 果果 5岁 豆豆 6岁|添加孩子 果果 2021 5岁',
  ],
  [explain('duration'), '一个半小时|30分钟'],
  [explain('moreTime'), '加时|再学10分钟|加半小时'],
  [explain('rename'), '改名|乐乐改名为果果|改名 乐乐 果果|朵朵改名为果果，限时30'],
  [explain('onDevice'), '删除朵朵|注销账号|购买会员'],
  [
    { type: 'unknown' },
    `不要休息|别解锁|休息了吗|休息？|休息？😊|解鎖嗎|十分钟后休息|休息10分钟|明天限时30|乐乐 休息|朵朵 Amy 休息|改名了吗|30||${'休息'.repeat(500)}`,
  ],
];

test.each(WAYS_TO_SAY)('%j', (command, ways) => {
  for (const text of ways.split('|')) expect([text, understand(text, TWO).command]).toEqual([text, command]);
});

test.each([
  ['朵朵 休息。', TWO, [0]],
  ['给ＡＭＹ解锁', TWO, [1]],
  ['限时 30 朵朵', TWO, [0]],
  ['查看朵朵的报告', TWO, [0]],
  ['朵朵 改名为 Amy', TWO, [0]],
  ['休息', TWO, undefined],
  ['朵朵休息', family('朵', '朵朵'), [1]],
  ['朵朵休息', family('朵朵', '果果', '朵朵'), [0, 2]],
  ['限时十一分钟', family('十一', '朵朵'), undefined],
  ['十一限时十一分钟', family('十一', '朵朵'), [0]],
  ['慢慢 节奏 快', family('朵朵', '慢慢'), [1]],
  ['休息', family('休息', '朵朵'), undefined],
])('whom %s names', (text, children, ids) => {
  expect(understand(text, children).named?.map(({ id }) => id)).toEqual(ids);
});

test.each(['全部休息', '都休息', '所有孩子 限时30', '限时30 全部'])('%s is for everyone', (text) => {
  expect(understand(text, TWO).everyone).toBe(true);
});

test('"which child?" is answered by number, name or all, and by nothing else', () => {
  for (const answer of ['2', '２。', '第二个', 'amy']) expect(chosenFrom(answer, TWO)).toEqual([TWO[1]]);
  expect(chosenFrom('全部', TWO)).toEqual(TWO);
  for (const answer of ['3', '0', '乐乐', '报告', '', '都不要']) expect(chosenFrom(answer, TWO)).toBeNull();
  expect(chosenFrom('1', [undefined, TWO[1]])).toBeNull();
  expect(chosenFrom('朵朵', family('朵朵', '朵朵'))).toBeNull();
});

test('every menu item is a command', () => {
  const keys = menu.button.flatMap((group) => group.sub_button.map(({ key }) => key));
  expect(keys.filter((key) => understand(key, TWO).command.type === 'unknown')).toEqual([]);
});
