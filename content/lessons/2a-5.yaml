- id: 2a-25
  textbook: 阅读11 坐井观天
  characters: 观渴话弄错际抬信
  sentence: 小鹿/渴了/，/抬头/等着/下雨/。
  pinyin: xiǎo lù kě le tái tóu děng zhe xià yǔ
- id: 2a-26
  textbook: 阅读12 寒号鸟
  characters: 鹊寻枯却劝刮死将且冷
  sentence: 门外/刮起了/一阵/冷风/。
  pinyin: mén wài guā qǐ le yí zhèn lěng fēng
  readings: [号 号叫 háo jiào, 当 上当 shàng dàng]
- id: 2a-27
  textbook: 阅读12 寒号鸟、阅读13 我要的是葫芦
  characters: 重复葫芦谢以赛怪慢
  sentence: 慢吞吞的/乌龟/也/来/比赛/了/。
  pinyin: màn tūn tūn de wū guī yě lái bǐ sài le
- id: 2a-28
  textbook: 语文园地五
  characters: 轿救摩托防渔货科考察
  sentence: 渔船/上/的/叔叔/救了/小海龟/。
  pinyin: yú chuán shàng de shū shu jiù le xiǎo hǎi guī
  orders: [小海龟/救了/渔船/上/的/叔叔/。, 叔叔/救了/渔船/上/的/小海龟/。, 渔船/上/的/小海龟/救了/叔叔/。]
