import { isMap, isSeq, LineCounter, parseDocument } from 'yaml';

// A Chinese keyboard types `topic：family`, and YAML's own message does not point at the colon.
const MISTYPED_FIELD = /^[ -]*([a-z]+)(?: *：|:\S)/i;

export function decodeText(bytes) {
  return new TextDecoder()
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u3000]/g, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .normalize('NFC');
}

function linesOf(node, lineAt) {
  const line = lineAt(node.range[0]);
  if (isSeq(node)) return { line, fields: node.items.map((item) => linesOf(item, lineAt)) };
  if (!isMap(node)) return { line };
  const fields = node.items.map(({ key, value }) => [
    key.value,
    { ...linesOf(value ?? key, lineAt), line: lineAt(key.range[0]) },
  ]);
  return { line, fields: Object.fromEntries(fields) };
}

// Gives the value with a tree of its line numbers, or the first error: the later ones only follow from it.
export function parseYaml(text) {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const lineAt = (offset) => lineCounter.linePos(offset).line;

  const damagedAt = text.indexOf('\ufffd');
  if (damagedAt >= 0) return { error: { line: lineAt(damagedAt), cause: 'unreadable text; save the file as UTF-8' } };
  const [error] = document.errors;
  if (error) {
    const line = lineAt(error.pos[0]);
    const [, field] = text.split('\n')[line - 1].match(MISTYPED_FIELD) ?? [];
    const cause = field ? `write "${field}: " with a Latin colon and a space` : `not valid YAML: ${error.message}`;
    return { error: { line, cause } };
  }
  try {
    return { value: document.toJS(), lines: document.contents && linesOf(document.contents, lineAt) };
  } catch ({ message }) {
    return { error: { line: 1, cause: `not valid YAML: ${message}` } };
  }
}
