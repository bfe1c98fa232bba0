- id: 2a-13
  textbook: 阅读4 彩虹
  characters: 虹浇壶提洒挑镜拿系荡
  sentence: 我/提起/水壶/浇/花/。
  pinyin: wǒ tí qǐ shuǐ hú jiāo huā
- id: 2a-14
  textbook: 阅读4 彩虹、阅读5 去外婆家
  characters: 裙婆候趣舅或留份喂逃
  sentence: 外婆/讲/的/故事/真/有趣/！
  pinyin: wài pó jiǎng de gù shi zhēn yǒu qù
- id: 2a-15
  textbook: 阅读5 去外婆家、阅读6 数星星的孩子
  characters: 曲者服扑鼻珍撒碧靠仰
  sentence: 小象/仰着/头/，/甩起了/长鼻子/。
  pinyin: xiǎo xiàng yǎng zhe tóu shuǎi qǐ le cháng bí zi
  orders: [仰着/头/，/小象/甩起了/长鼻子/。]
- id: 2a-16
  textbook: 阅读6 数星星的孩子、语文园地三
  characters: 颗变祖勺绕楚汉刻弹
  sentence: 一颗/小种子/变成了/大树/。
  pinyin: yì kē xiǎo zhǒng zi biàn chéng le dà shù
  readings: [转 转圈 zhuàn quān]
- id: 2a-17
  textbook: 语文园地三
  characters: 钢琴捏泥围滚铁环滑梯
  sentence: 妹妹/把/泥巴/捏成了/小兔/。
  pinyin: mèi mei bǎ ní ba niē chéng le xiǎo tù
