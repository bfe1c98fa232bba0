- id: 2b-31
  textbook: 阅读18 大象的耳朵、阅读19 蜘蛛开店
  characters: 遇竖竿舞痛烦店罩牌
  sentence: 小兔/竖着/耳朵/跳起了/舞/。
  pinyin: xiǎo tù shù zhe ěr duo tiào qǐ le wǔ
  readings: [扇 扇风 shān fēng]
- id: 2b-32
  textbook: 阅读19 蜘蛛开店
  characters: 编顾夫完脖趴袜匆
  sentence: 蜘蛛/匆匆/穿上了/八只/小袜子/。
  pinyin: zhī zhū cōng cōng chuān shàng le bā zhī xiǎo wà zi
  orders: [八只/蜘蛛/匆匆/穿上了/小袜子/。]
- id: 2b-33
  textbook: 阅读20 青蛙卖泥塘
  characters: 烂换搬坑舒集播砍
  sentence: 小熊/搬进了/舒服/的/新家/。
  pinyin: xiǎo xióng bān jìn le shū fu de xīn jiā
  readings: [喝 喝彩 hè cǎi]
- id: 2b-34
  textbook: 阅读20 青蛙卖泥塘、阅读21 小毛虫
  characters: 灌缺栽泳昆怜另仿佛
  sentence: 这种/小昆虫/还/会/游泳/呢/！
  pinyin: zhè zhǒng xiǎo kūn chóng hái huì yóu yǒng ne
  readings: [量 测量 cè liáng]
- id: 2b-35
  textbook: 阅读21 小毛虫
  characters: 并任何纺规待醒挣愉
  sentence: 我/醒了/，/愉快/的/一天/开始了/！
  pinyin: wǒ xǐng le yú kuài de yì tiān kāi shǐ le
  orders: [愉快/的/一天/开始了/，/我/醒了/！]
  readings: [尽 尽管 jǐn guǎn]
- id: 2b-36
  textbook: 语文园地七
  characters: 帚抹拖玻璃垃圾
  sentence: 我/用/扫帚/扫走了/垃圾/。
  pinyin: wǒ yòng sào zhou sǎo zǒu le lā jī
  readings: [扫 扫帚 sào zhou]
