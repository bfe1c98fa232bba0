- id: 1b-14
  textbook: 阅读4 小公鸡和小鸭子
  characters: 玩得急直哭跟忽然
  sentence: 弟弟/找不到/积木/，/急得/直/哭/。
  pinyin: dì di zhǎo bu dào jī mù jí de zhí kū
  orders: [找不到/积木/，/弟弟/急得/直/哭/。]
- id: 1b-15
  textbook: 阅读4 小公鸡和小鸭子、阅读5 树和喜鹊
  characters: 听喊快己背很孤单
  sentence: 我/一/喊/，/小狗/很快/就/回来/了/。
  pinyin: wǒ yì hǎn xiǎo gǒu hěn kuài jiù huí lái le
  orders: [我/一/喊/，/很快/小狗/就/回来/了/。]
  readings: [只 只有 zhǐ yǒu]
- id: 1b-16
  textbook: 阅读5 树和喜鹊
  characters: 种每都邻居叫招呼乐
  sentence: 邻居家/的/公鸡/每天/早上/都/叫/。
  pinyin: lín jū jiā de gōng jī měi tiān zǎo shang dōu jiào
  orders: [每天/早上/邻居家/的/公鸡/都/叫/。]
- id: 1b-17
  textbook: 阅读6 怎么都快乐
  characters: 怎独跳绳当还
  sentence: 小兔子/怎么/还/不会/跳绳/？
  pinyin: xiǎo tù zi zěn me hái bú huì tiào shéng
  orders: [怎么/小兔子/还/不会/跳绳/？]
  readings: [乐 音乐 yīn yuè, 得 得走了 děi zǒu le]
- id: 1b-18
  textbook: 阅读6 怎么都快乐
  characters: 羽球劲轮排
  sentence: 哥哥/一/用劲/，/羽毛球/飞上了/树/。
  pinyin: gē ge yí yòng jìn yǔ máo qiú fēi shàng le shù
- id: 1b-19
  textbook: 语文园地三
  characters: 母页止斤寸丁千全旦
  sentence: 元旦/到了/，/我们/全家/一起/去/玩雪/。
  pinyin: yuán dàn dào le wǒ men quán jiā yì qǐ qù wán xuě
  orders: [元旦/到了/，/我们/全家/一起/玩雪/去/。]
