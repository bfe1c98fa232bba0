- id: 2b-18
  textbook: 阅读8 彩色的梦、阅读9 一匹出色的马
  characters: 梦躺聊蹦精境叮匹郊
  sentence: 我/梦见/自己/变成了/小精灵/。
  pinyin: wǒ mèng jiàn zì jǐ biàn chéng le xiǎo jīng líng
  orders: [小精灵/梦见/自己/变成了/我/。, 我/梦见/小精灵/变成了/自己/。]
- id: 2b-19
  textbook: 阅读9 一匹出色的马
  characters: 微波纹异恋舍求拾骑
  sentence: 微风/吹过/，/湖面/荡起了/波纹/。
  pinyin: wēi fēng chuī guò hú miàn dàng qǐ le bō wén
  orders: [微风/吹过/湖面/，/荡起了/波纹/。, 湖面/微风/吹过/，/荡起了/波纹/。]
- id: 2b-20
  textbook: 阅读9 一匹出色的马、阅读10 枫树上的喜鹊
  characters: 骄傲渡阿姨撑便冈懂案
  sentence: 阿姨/撑开了/一把/大花伞/。
  pinyin: ā yí chēng kāi le yì bǎ dà huā sǎn
- id: 2b-21
  textbook: 语文园地四
  characters: 翁橡枪控坦克航模型
  sentence: 哥哥/拼好了/一个/坦克/模型/。
  pinyin: gē ge pīn hǎo le yí gè tǎn kè mó xíng
  orders: [哥哥/拼好了/一个/模型/坦克/。]
  readings: [倒 摔倒 shuāi dǎo]
