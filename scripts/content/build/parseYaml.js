import { isAlias, isMap, isSeq, LineCounter, parseDocument, Scalar, visit } from 'yaml';

// A Chinese keyboard types `topic：family`, and YAML's own message does not point at the colon.
const MISTYPED_FIELD = /^[ -]*([a-z]+|\p{Script=Han})(?: *：|:\S)/iu;
const CHINESE_PHRASE = /\p{Script=Han}.|.\p{Script=Han}/u;
const STARTS_WITH_MARK = /: +[*&!"]/;
const NEEDS_QUOTES = `text that starts with *, &, ! or " needs 'quotes' round it`;
// YAML words these errors for programmers.
const CURES = {
  BAD_INDENT: 'line this up with the fields around it, or close the [ above',
  BLOCK_AS_IMPLICIT_KEY: 'write ： for a colon inside text, and line the next field up with this one',
  DUPLICATE_KEY: 'this field is given twice; a new entry starts with "- "',
  MULTIPLE_DOCS: 'take out this "---"',
};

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

function causeOf({ code, message }, lineText) {
  const [, field] = lineText.match(MISTYPED_FIELD) ?? [];
  if (field) return `write "${field}: " with a Latin colon and a space`;
  if (/^ *\t/.test(lineText)) return 'indent with spaces, not tabs';
  if (CURES[code]) return CURES[code];
  if (STARTS_WITH_MARK.test(lineText)) return NEEDS_QUOTES;
  return `not valid YAML (${message}); compare the line's indent and "- " with its neighbours'`;
}

// Valid YAML that drops some of what was typed.
function lossIn(node) {
  if (isAlias(node) || node.anchor || node.tag) return NEEDS_QUOTES;
  if (node.type !== Scalar.PLAIN || !node.comment) return null;
  const isSurelyComment = node.comment.startsWith(' ') && !CHINESE_PHRASE.test(node.source);
  if (isSurelyComment) return null;
  return `"#" cuts the text off after "${node.source}"; put a comment on a line of its own, or the text in 'quotes'`;
}

// Gives the value with a tree of its line numbers, or the errors. Those after a syntax error only follow from it.
export function parseYaml(text) {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const lineAt = (offset) => lineCounter.linePos(offset).line;

  const errors = document.errors.slice(0, 1).map((error) => {
    const line = lineAt(error.pos[0]);
    return { line, cause: causeOf(error, text.split('\n')[line - 1]) };
  });
  if (errors.length > 0) return { errors };

  visit(document, {
    Node(_, node) {
      if (lossIn(node)) errors.push({ line: lineAt(node.range[0]), cause: lossIn(node) });
    },
  });
  if (errors.length > 0) return { errors };
  return { errors, value: document.toJS(), lines: document.contents && linesOf(document.contents, lineAt) };
}
