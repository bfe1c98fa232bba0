- id: 2b-26
  textbook: 阅读14 古诗二首
  characters: 鸣含岭泊晓净寺毕
  sentence: 山岭/上/传来了/小鸟/的/鸣叫声/。
  pinyin: shān lǐng shàng chuán lái le xiǎo niǎo de míng jiào shēng
- id: 2b-27
  textbook: 阅读15 雷雨、阅读16 要是你在野外迷了路
  characters: 压蝉蜘蛛响哗渐慌针
  sentence: 哗哗的/雨声/渐渐/变小了/。
  pinyin: huā huā de yǔ shēng jiàn jiàn biàn xiǎo le
- id: 2b-28
  textbook: 阅读16 要是你在野外迷了路、阅读17 太空生活趣事多
  characters: 忠导永闯碰稀宇宙稳必
  sentence: 我/想/开着/飞船/闯/宇宙/。
  pinyin: wǒ xiǎng kāi zhe fēi chuán chuǎng yǔ zhòu
- id: 2b-29
  textbook: 阅读17 太空生活趣事多
  characters: 须固杯态使饮挤浴桶简
  sentence: 两只/小鸭/挤在/浴桶/里/。
  pinyin: liǎng zhī xiǎo yā jǐ zài yù tǒng lǐ
  readings: [重 重量 zhòng liàng]
- id: 2b-30
  textbook: 语文园地六
  characters: 博馆览技育哨诊律
  sentence: 博物馆/的/恐龙/展览/真/有趣/！
  pinyin: bó wù guǎn de kǒng lóng zhǎn lǎn zhēn yǒu qù
  orders: [恐龙/博物馆/的/展览/真/有趣/！]
