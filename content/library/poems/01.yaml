- id: yong-e
  title: 咏鹅
  author: 骆宾王
  dynasty: 唐
  national: true
  text: 鹅，鹅，鹅，曲(qū)项向天歌。白毛浮绿水，红掌拨清波。
  meaning: 大白鹅弯着长长的脖子，朝着天空唱歌。雪白的身子浮在绿绿的水上，红红的脚掌像小船桨，拨出一圈圈水波。
  scene: pond, willow 14 50 36, ancient-boy 82 50 28 point laugh, swimming-goose 40 90 42, swimming-goose 78 80 24, lily-pad 84 98 20
- id: jing-ye-si
  title: 静夜思
  author: 李白
  dynasty: 唐
  national: true
  text: 床前明月光，疑是地上霜。举头望明月，低头思故乡。
  meaning: 夜里静悄悄的，月光照在床前，好像地上铺(pū)了一层白霜。诗人抬起头看看月亮，又低下头，想起了远方的家。
  scene: old-room night, full-moon 68 36 18, low-desk 80 92 34, candle 80 82 16, poet 34 96 56 calm hold flip
- id: chun-xiao
  title: 春晓
  author: 孟浩然
  dynasty: 唐
  national: true
  text: 春眠不觉晓，处处闻啼鸟。夜来风雨声，花落知多少。
  meaning: 春天睡得(de)真香，天亮了都不知道，醒来到处是小鸟的叫声。想起昨夜又刮风又下雨，不知道花儿落了多少(shao)呢。
  scene: courtyard dawn petals, peach-tree 26 90 60, oriole 30 38 16 flip, oriole 56 33 14, poet 74 96 46 hold
- id: min-nong-2
  title: 悯农（其二）
  author: 李绅
  dynasty: 唐
  national: true
  text: 锄禾日当午，汗滴禾下土。谁知盘中餐，粒粒皆辛苦。
  meaning: 中午的太阳火辣辣的，农民还在田里锄草，汗水滴进禾苗下的泥土。你知道吗？碗里的每一粒饭，都是辛苦换来的。
  scene: field, sun 50 30 28, grass 12 96 16, grass 28 86 13, grass 88 96 16, hoe 38 95 34, farmer 60 95 48 calm point, sweat-droplets 80 68 11
- id: jiang-nan
  title: 江南
  author: 乐(yuè)府民歌
  dynasty: 汉
  national: true
  text: 江南可采莲，莲叶何田田。鱼戏莲叶间。鱼戏莲叶东，鱼戏莲叶西，鱼戏莲叶南，鱼戏莲叶北。
  meaning: 江南又可以采莲啦(la)！莲叶挤挤挨挨，多茂盛啊。小鱼在莲叶中间捉迷藏，游到东，游到西，游到南，又游到北。
  scene: pond, ancient-girl 70 60 28 sit laugh, small-boat 70 66 42, lotus-flower 14 68 24, lily-pad 50 88 32, lotus-flower 46 82 26, lily-pad 18 72 22, fish 20 92 15 flip, fish 82 84 15, fish 60 100 12
- id: hua
  title: 画
  author: 佚名
  dynasty: 古代
  text: 远看山有色，近听水无声。春去花还在，人来鸟不惊。
  meaning: 远远看，山是青青的；走近听，流水却没有声音。春天过去了，花还开着；人来了，鸟也不飞。猜猜(cai)是什么？是一幅画！
  scene: waterfall, peach-tree 22 88 44, oriole 24 50 15 flip, ink-brush 88 98 40 turn 35
- id: gu-lang-yue-xing
  title: 古朗月行（节选）
  author: 李白
  dynasty: 唐
  national: true
  text: 小时不识月，呼作白玉盘。又疑瑶台镜，飞在青云端。
  meaning: 小时候不认识月亮，把它叫作白玉做的大盘子。又猜它是仙人的镜子，飞到了高高的云上面。
  scene: hilltop night, full-moon 66 48 40, cloud 78 60 28, ancient-boy 38 88 38 wave laugh flip
- id: feng
  title: 风
  author: 李峤
  dynasty: 唐
  national: true
  text: 解落三秋叶，能开二月花。过江千尺浪，入竹万竿斜。
  meaning: 风能吹落秋天的树叶，也能吹开春天的花朵。它跑过江面，掀起高高的浪；钻(zuān)进竹林，把竹子都吹歪了。
  scene: river wind, bamboo 68 96 48 turn 16, bamboo 92 98 40 turn 22, fallen-leaf 24 46 16, maple-leaf 52 34 11 turn 40, cherry-blossom 14 96 13, cherry-blossom 30 94 10
- id: zeng-wang-lun
  title: 赠汪伦
  author: 李白
  dynasty: 唐
  national: true
  text: 李白乘舟将欲行，忽闻岸上踏歌声。桃花潭水深千尺，不及汪伦送我情。
  meaning: 李白坐上小船正要走，忽然听见汪伦踏着拍子、唱着歌来送他。桃花潭的水再深，也没有好朋友的情意深。
  scene: river petals, peach-tree 88 86 44, poet 28 70 32 wave flip, small-boat 28 75 44, scholar 64 98 40 wave laugh
- id: xun-yin-zhe-bu-yu
  title: 寻隐者不遇
  author: 贾岛
  dynasty: 唐
  national: true
  text: 松下问童子，言师采药去。只(zhǐ)在此山中，云深不知处。
  meaning: 诗人在松树下问小徒弟(di)：“你的师父呢？”小徒弟(di)说：“采药去了。就在这座山里，可是云太多，不知道他在哪里。”
  scene: mountains mist, old-pine 84 86 58, cloud 20 44 26, ancient-boy 34 94 34 point, poet 64 97 46 hold
- id: chi-shang
  title: 池上
  author: 白居易
  dynasty: 唐
  national: true
  text: 小娃撑小艇，偷采白莲回。不解藏踪迹，浮萍一道开。
  meaning: 小娃娃撑着小船，偷偷采了白莲回来。他以为谁也不知道，可是小船把水上的浮萍分开了，留下长长的一条路。
  scene: pond, lily-pad 80 68 20, lily-pad 90 94 22, lily-pad 64 99 18, lotus-bud 90 64 20, ancient-boy 44 78 38 point laugh, white-lotus 29 68 20, small-boat 42 86 58
- id: xiao-chi
  title: 小池
  author: 杨万里
  dynasty: 宋
  national: true
  text: 泉眼无声惜细流，树阴照水爱晴柔。小荷才露尖尖角，早有蜻蜓立上头。
  meaning: 泉水悄悄地(de)流，细细的，像是舍不得流走。大树把池水当(dàng)镜子。小荷叶刚露(lù)出尖尖的角，蜻蜓就站了上去。
  scene: pond, deciduous-tree 16 52 42, rock 88 58 20, lily-pad 26 88 28, lily-pad 76 96 26, furled-lotus-leaf 52 92 40, dragonfly 57 62 24 turn -15
- id: hua-ji
  title: 画鸡
  author: 唐寅
  dynasty: 明
  text: 头上红冠不用裁，满身雪白走将来。平生不敢轻言语，一叫千门万户开。
  meaning: 大公鸡的红帽子不用剪，天生就有。它穿着雪白的衣服走过来。平时它不随便叫，一叫天就亮了，家家都打开门。
  scene: old-street dawn, sun 84 26 20, white-rooster 48 98 54
- id: mei-hua
  title: 梅花
  author: 王安石
  dynasty: 宋
  text: 墙角数枝梅，凌寒独自开。遥知不是雪，为有暗香来。
  meaning: 墙角有几枝梅花，天那么冷，别的花都不开，只有它开了。远远一看就知道那不是雪，因为有淡淡的香味飘过来。
  scene: courtyard winter snow, white-plum-branch 24 82 56 flip, poet 78 96 42 hold
- id: xiao-er-chui-diao
  title: 小儿垂钓
  author: 胡令能
  dynasty: 唐
  national: true
  text: 蓬头稚子学垂纶，侧坐莓苔草映身。路人借问遥招手，怕得鱼惊不应人。
  meaning: 头发乱蓬蓬的小孩学钓鱼，侧着身子坐在草丛里。有人来问路，他远远地(de)摆摆(bai)手，不敢出声，怕把小鱼吓跑了。
  scene: river, fish 10 77 11 flip, bamboo-rod 27 82 28 turn 10, ancient-boy 48 94 36 sit wave flip, grass 34 98 16, grass 60 99 15, scholar 86 97 40 hold
- id: deng-guan-que-lou
  title: 登鹳雀楼
  author: 王之涣
  dynasty: 唐
  national: true
  text: 白日依山尽，黄河入海流。欲穷千里目，更上一层楼。
  meaning: 太阳挨着大山慢慢落下，黄河向着大海流去。要是想看到更远更远的地方，那就再往上爬一层楼吧。
  scene: river dusk, sun 30 38 18, green-peak 22 57 36, old-tower 74 92 64, poet 34 97 32 point
- id: wang-lu-shan-pu-bu
  title: 望庐山瀑布
  author: 李白
  dynasty: 唐
  national: true
  text: 日照香炉生紫烟，遥看瀑布挂前川。飞流直下三千尺，疑是银河落九天。
  meaning: 太阳照着香炉峰，升起紫色的云烟。远远看去，瀑布挂在山前。水从那么高的地方冲下来，好像天上的银河掉下来了！
  scene: waterfall mist, sun 20 24 18, poet 22 96 38 point flip
- id: jiang-xue
  title: 江雪
  author: 柳宗元
  dynasty: 唐
  national: true
  text: 千山鸟飞绝，万径人踪灭。孤舟蓑笠翁，独钓寒江雪。
  meaning: 下大雪了，山上看不(bu)见一只鸟，路上找不(bu)到一个脚印。只有一位披蓑衣、戴斗(dǒu)笠的老爷爷，独自坐在小船上钓鱼。
  scene: lake winter grey snow, bamboo-rod 34 84 30, farmer 56 82 32 sit calm point, small-boat 58 88 48
- id: ye-su-shan-si
  title: 夜宿山寺
  author: 李白
  dynasty: 唐
  text: 危楼高百尺，手可摘星辰。不敢高声语，恐惊天上人。
  meaning: 山上的楼真高啊，站在楼上，好像一伸手就能摘到星星。诗人都不敢大声说话，怕吵醒了住在天上的仙人。
  scene: hilltop night, old-tower 58 84 70, star 30 22 11, star 82 18 9, star 14 52 13, poet 26 94 34 wave
- id: chi-le-ge
  title: 敕勒歌
  author: 民歌
  dynasty: 北朝
  national: true
  text: 敕勒川，阴山下。天似穹庐，笼(lǒng)盖四野。天苍苍，野茫茫，风吹草低见(xiàn)牛羊。
  meaning: 阴山脚下有一片大草原。天空像圆圆的大帐篷(peng)，盖住了四面八方。天蓝蓝的，草原望不(bu)到边，风把草吹低，牛羊就露(lù)出来了。
  scene: meadow wind, yurt 78 68 28, ox 26 84 30 flip, white-sheep 58 90 22, white-sheep 84 94 18, grass 14 97 22 turn 20, grass 40 99 22 turn 20, grass 70 102 18 turn 20
