- id: 2a-07
  textbook: 识字1 场景歌
  characters: 帆港湾塘稻垂园溪丛群
  sentence: 一群/小鸭/跳进了/池塘/。
  pinyin: yì qún xiǎo yā tiào jìn le chí táng
  readings: [行 一行字 yì háng zì]
- id: 2a-08
  textbook: 识字1 场景歌、识字2 树之歌
  characters: 队铜号壮掌枫松柏守
  sentence: 红红的/枫叶/好像/我/的/手掌/。
  pinyin: hóng hóng de fēng yè hǎo xiàng wǒ de shǒu zhǎng
  orders: [我/的/手掌/好像/红红的/枫叶/。, 枫叶/红红的/好像/我/的/手掌/。, 我/的/手掌/红红的/好像/枫叶/。]
- id: 2a-09
  textbook: 识字2 树之歌、识字3 拍手歌
  characters: 银杏化桂世界孔雀雄鹰
  sentence: 小鹰/想/飞遍/全/世界/。
  pinyin: xiǎo yīng xiǎng fēi biàn quán shì jiè
- id: 2a-10
  textbook: 识字3 拍手歌、识字4 田家四季歌
  characters: 雁深灵休猫季蝴蝶麦嫩
  sentence: 小猫/怎么/也/捉不到/蝴蝶/。
  pinyin: xiǎo māo zěn me yě zhuō bu dào hú dié
- id: 2a-11
  textbook: 识字4 田家四季歌
  characters: 肥农勤归戴谷虽辛苦制
  sentence: 爷爷/种/谷子/真/辛苦/！
  pinyin: yé ye zhòng gǔ zi zhēn xīn kǔ
  readings: [场 打场 dǎ cháng]
- id: 2a-12
  textbook: 语文园地二
  characters: 丑诚虚假漠助富饥
  sentence: 谁/来/帮助/这只/丑小鸭/呢/？
  pinyin: shuí lái bāng zhù zhè zhī chǒu xiǎo yā ne
  orders: [这只/丑小鸭/谁/来/帮助/呢/？, 这只/丑小鸭/来/帮助/谁/呢/？]
