import { spellStrokes } from '../rules/strokes.js';

// A radical, how it is spoken, its picture, the strokes that give it away, and two easy characters with no other.
const ROWS = [
  ['氵', '三点水', 'droplet', '点 点 横', '池 chí', '泡 pào'],
  ['口', '口', 'mouth', '竖 横折', '吃 chī', '叫 jiào'],
  ['扌', '提手旁', 'raised-hand', '横 竖钩 横', '打 dǎ', '拉 lā'],
  ['木', '木', 'deciduous-tree', '横 竖钩? 撇 点', '树 shù', '桃 táo'],
  ['亻', '单人旁', 'person-standing', '撇 竖', '你 nǐ', '他 tā'],
  ['艹', '草字头', 'herb', '横 竖 竖', '芽 yá', '苹 píng'],
  ['辶', '走之底', 'footprints', '点 横折折撇 点', '远 yuǎn', '近 jìn'],
  ['讠', '言字旁', 'speech-balloon', '点 横折提', '让 ràng', '认 rèn'],
  ['土', '土', 'soil', '横 竖 横', '地 dì', '块 kuài'],
  ['日', '日', 'sun', '竖 横折 横 横', '晚 wǎn', '暖 nuǎn'],
  ['纟', '绞丝旁', 'thread', '撇折 撇折', '绿 lǜ', '纸 zhǐ'],
  ['宀', '宝盖头', 'house', '点 点 横钩', '字 zì', '完 wán'],
  ['火', '火', 'fire', '点 撇 撇 点', '灯 dēng', '炒 chǎo'],
  ['虫', '虫', 'bug', '竖 横折 横 竖 横 点', '蚁 yǐ', '虾 xiā'],
  ['心', '心', 'red-heart', '点 卧钩', '念 niàn', '忘 wàng'],
  ['忄', '竖心旁', 'beating-heart', '点 点 竖', '忙 máng', '怜 lián'],
  ['钅', '金字旁', 'key', '撇 横 横 横 竖提', '铃 líng', '钱 qián'],
  ['女', '女', 'girl', '撇点 撇', '妈 mā', '奶 nǎi'],
  ['足', '足', 'foot', '竖 横折 横 竖 横 [竖撇]', '跑 pǎo', '跳 tiào'],
  ['⺮', '竹字头', 'bamboo', '撇 横 点 撇 横 点', '笔 bǐ', '竿 gān'],
  ['犭', '反犬旁', 'dog', '撇 弯钩 撇', '狼 láng', '狐 hú'],
  ['饣', '食字旁', 'dumpling', '撇 横钩 竖提', '饭 fàn', '饱 bǎo'],
];
// These hold the other part inside them, and a child is taught that they are the radical: 问 is under 门, not 口.
const FRAMES = '门囗勹冂';
// Written first, these are taught as the radical whatever gives the meaning: 和 has 禾字旁, and 知 has 矢.
const LEADERS = '禾矢夂丬刀隹几口';

export const FAMILIES = ROWS.map(([radical, name, picture, strokes, ...kin]) => ({
  radical,
  name,
  picture,
  strokes,
  pattern: new RegExp(`(^| )${strokes}( |$)`),
  kin: kin.map((entry) => ({ glyph: entry[0], sound: { text: entry[0], pinyin: entry.slice(2) } })),
}));

/** Whether the family's radical might be seen anywhere in a card, however deep: 口 in 河, 亻 in 花. */
export const shows = (card, family) => family.pattern.test(spellStrokes(card.strokes));

/** Houses that cannot be neighbours: one radical is seen in the other (口 in 虫), or both mean the heart. */
export const confusable = (a, b) =>
  a.pattern.test(b.strokes) || b.pattern.test(a.strokes) || [a, b].every(({ radical }) => '心忄'.includes(radical));

/** The family of a two-part character's first meaning part. */
export function familyOf({ parts }) {
  if (parts.length !== 2 || parts.some(({ glyph }) => !glyph || FRAMES.includes(glyph))) return undefined;
  const meaning = parts.find(({ role }) => role === 'meaning');
  if (!meaning || (meaning !== parts[0] && LEADERS.includes(parts[0].glyph))) return undefined;
  // The top of 去 only looks like 土.
  const isLookAlike = meaning.name === meaning.glyph && meaning.base !== meaning.glyph;
  return isLookAlike ? undefined : FAMILIES.find(({ radical }) => radical === meaning.glyph);
}
