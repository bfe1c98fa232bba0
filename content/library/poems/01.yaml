- id: yong-e
  title: 咏鹅
  author: 骆宾王
  dynasty: 唐
  national: true
  text: 鹅，鹅，鹅，曲(qū)项向天歌。白毛浮绿水，红掌拨清波。
  meaning: 大白鹅弯着长长的脖子，朝着天空唱歌。雪白的身子浮在绿绿的水上，红红的脚掌像小船桨，拨出一圈圈水波。
  scene: pond, willow 14 50 36, ancient-boy 82 50 28 point laugh, white-goose 40 90 42, white-goose 78 80 24, lily-pad 84 98 20
- id: jing-ye-si
  title: 静夜思
  author: 李白
  dynasty: 唐
  national: true
  text: 床前明月光，疑是地上(shàng)霜。举头望明月，低头思故乡。
  meaning: 夜里静悄悄的，月光照在床前，好像地上铺(pū)了一层白霜。诗人抬起头看看月亮，又低下头，想起了远方的家。
  scene: old-room night, full-moon 68 36 18, low-desk 80 92 34, candle 80 82 16, poet 34 96 56 calm hold flip
