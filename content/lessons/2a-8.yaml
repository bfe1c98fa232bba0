- id: 2a-40
  textbook: 阅读21 称赞
  characters: 称赞刺猬板凳但极
  sentence: 小刺猬/做/的/板凳/好看/极了/！
  pinyin: xiǎo cì wei zuò de bǎn dèng hǎo kàn jí le
- id: 2a-41
  textbook: 阅读21 称赞、阅读22 纸船和风筝
  characters: 傍苹接除劳筝鼠折
  sentence: 小松鼠/接住了/甜甜的/苹果/。
  pinyin: xiǎo sōng shǔ jiē zhù le tián tián de píng guǒ
- id: 2a-42
  textbook: 阅读22 纸船和风筝
  characters: 漂扎乘抓线莓俩架
  sentence: 我俩/抓住了/长长的/风筝线/。
  pinyin: wǒ liǎ zhuā zhù le cháng cháng de fēng zheng xiàn
- id: 2a-43
  textbook: 阅读22 纸船和风筝、阅读23 快乐的小河
  characters: 受愿取撞软量跌
  sentence: 小熊/跌进了/软软的/雪堆/里/。
  pinyin: xiǎo xióng diē jìn le ruǎn ruǎn de xuě duī lǐ
  orders: [软软的/小熊/跌进了/雪堆/里/。]
  readings: [朝 朝向 cháo xiàng]
- id: 2a-44
  textbook: 阅读23 快乐的小河、语文园地八
  characters: 摔擦咱推驶坚硬狼
  sentence: 咱们/把/桌子/擦得/亮亮的/。
  pinyin: zán men bǎ zhuō zi cā de liàng liàng de
- id: 2a-45
  textbook: 语文园地八
  characters: 猩鹤蛇鸽蚕蚯蚓骆驼狮
  sentence: 蚯蚓/在/泥土/里/钻来钻去/。
  pinyin: qiū yǐn zài ní tǔ lǐ zuān lái zuān qù
  orders: [在/泥土/里/蚯蚓/钻来钻去/。]
