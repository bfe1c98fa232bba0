# The textbooks teach 1,600 characters and the course 1,440: these are the grade-2 ones that a young child needs least and no 写字表 has.
2a: 纷翠榕梧桐桦杉锦翔猛恨贫距研欲著潭茂隐效昌签维沿狂哀唤盯艰临腊凝辉革朱德伍据陡恩寿刘派踏烈墓慕径庐苍茫甚旺浑沼泽栋闸蝗泄疲怨呜慈祥
2b: 咏裁莺拂堤醉趁袄掩杜鹃懊丧绚致勃茁咨询曾泞荆棘莹觅嘛熬销簇娇掀饲耸峡繁巷祭乞携损津腻邦郁囱般咛泛株荫蔽则叼筋截审肃晌悦诲驮坊哩唉窟窿窖甫宋竟辨盏稠渠即究耷咦寂寞蜈蚣茵愣竭簸箕熔窜滋滥疏驱垮坟
