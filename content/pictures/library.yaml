# Pictures that the library's screens name.
- open-book
- scroll
- ink-brush
- seedling
- locked
- see-no-evil-monkey
