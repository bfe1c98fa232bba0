- id: 1a-06
  textbook: 汉语拼音3、汉语拼音4
  characters: 爸妈大马路土
  sentence: 爸爸/带/我/过/马路/。
  pinyin: bà ba dài wǒ guò mǎ lù
  orders: [我/带/爸爸/过/马路/。]
- id: 1a-07
  textbook: 语文园地二
  characters: 本学校班级姓名王
  sentence: 我们/班/有/三个/人/姓/王/。
  pinyin: wǒ men bān yǒu sān gè rén xìng wáng
