# Corrections to the pinyin that the build works out for meanings, origins, library pages and the app's own lines.
- 长长 cháng cháng
