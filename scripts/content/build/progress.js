const REDRAW_MS = process.stderr.isTTY ? 100 : 5000;

// One line a step on stderr: redrawn in a terminal, appended now and then in a log.
export function createProgress(stepCount) {
  let label;
  let startedAt;
  let drawnAt;

  function draw(note, ending = '') {
    drawnAt = Date.now();
    process.stderr.write(process.stderr.isTTY ? `\r\x1b[K${label} ${note}${ending}` : `${label} ${note}\n`);
  }

  return {
    start(index, name) {
      label = `[${index + 1}/${stepCount}] ${name}`;
      startedAt = drawnAt = Date.now();
      if (process.stderr.isTTY) draw('…');
    },
    update(done, total) {
      if (Date.now() - drawnAt >= REDRAW_MS) draw(`${done} of ${total}`);
    },
    finish: () => draw(`${((Date.now() - startedAt) / 1000).toFixed(1)} s`, '\n'),
  };
}
