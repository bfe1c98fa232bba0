- id: 1b-08
  textbook: 阅读1 热爱中国共产党
  characters: 热爱共产党太阳光
  sentence: 太阳/出来/了/，/雪人/说/：/好/热/！
  pinyin: tài yáng chū lái le xuě rén shuō hǎo rè
  orders: [雪人/说/：/太阳/出来/了/，/好/热/！]
- id: 1b-09
  textbook: 阅读1 热爱中国共产党、阅读2 吃水不忘挖井人
  characters: 怀抱幸福成井城村
  sentence: 妈妈/把/我/抱在/怀里/，/好/幸福/！
  pinyin: mā ma bǎ wǒ bào zài huái lǐ hǎo xìng fú
  orders: [我/把/妈妈/抱在/怀里/，/好/幸福/！, 好/幸福/，/妈妈/把/我/抱在/怀里/！]
- id: 1b-10
  textbook: 阅读2 吃水不忘挖井人
  characters: 毛主席住乡亲战士想念
  sentence: 毛毛虫/想/住进/大桃子/里/。
  pinyin: máo máo chóng xiǎng zhù jìn dà táo zi lǐ
- id: 1b-11
  textbook: 阅读3 我多想去看看
  characters: 告诉走京座安
  sentence: 爸爸/告诉/我/，/明天/去/北京/！
  pinyin: bà ba gào su wǒ míng tiān qù běi jīng
  orders: [我/告诉/爸爸/，/明天/去/北京/！]
- id: 1b-12
  textbook: 阅读3 我多想去看看
  characters: 广场非宽丽洁
  sentence: 广场/上/的/桃花/非常/美丽/。
  pinyin: guǎng chǎng shàng de táo huā fēi cháng měi lì
- id: 1b-13
  textbook: 语文园地二
  characters: 认连选圈涂填试练
  sentence: 我/选了/红色/来/涂/太阳/。
  pinyin: wǒ xuǎn le hóng sè lái tú tài yáng
