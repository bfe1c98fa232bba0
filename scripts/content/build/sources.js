import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { filesBelow } from './files.js';
import { decodeText, parseYaml } from './parseYaml.js';

const isObject = (value) => typeof value === 'object' && value !== null;
const isEditorLeftover = (path) => /^[.~]/.test(basename(path));

function describeIssue(issue, entry) {
  if (issue.code === 'unrecognized_keys') return `unknown field "${issue.keys[0]}"`;
  if (issue.path.length === 0)
    return `${issue.message}; write each field as "name: value", with a Latin colon and a space`;
  const value = issue.path.reduce((parent, field) => parent?.[field], entry);
  const field = issue.path.findLast((step) => typeof step === 'string');
  return value === undefined || value === null ? `"${field}" is missing` : `"${field}": ${issue.message}`;
}

// Reads content files and remembers the file and line that each value came from.
export function openSources({ root, cached, report }) {
  const places = new WeakMap();
  const texts = new Map();

  function remember(value, lines, file) {
    if (!isObject(value) || !lines) return;
    places.set(value, { file, ...lines });
    for (const [field, child] of Object.entries(value)) remember(child, lines.fields?.[field], file);
  }

  function at(entry, ...path) {
    const place = places.get(entry);
    return { file: place.file, line: path.reduce((parent, field) => parent.fields?.[field] ?? parent, place).line };
  }

  function readYaml(file) {
    if (!existsSync(join(root, file))) return report({ file, line: 1 }, 'this file is missing');
    const text = decodeText(readFileSync(join(root, file)));
    const { value, lines, error } = cached('build', text, () => parseYaml(text));
    if (error) return report({ file, line: error.line }, error.cause);
    texts.set(file, text);
    remember(value, lines, file);
    return value;
  }

  function readList(file) {
    const list = readYaml(file) ?? [];
    if (Array.isArray(list)) return list;
    report({ file, line: 1 }, 'expected a list, each entry starting with "- "');
    return [];
  }

  function readEntries(file, schema) {
    const list = readList(file);
    return list.flatMap((entry, index) => {
      const { data, error } = schema.safeParse(entry);
      for (const issue of error?.issues ?? []) {
        report(at(list, index, ...issue.path, ...(issue.keys ?? [])), describeIssue(issue, entry));
      }
      remember(data, places.get(list).fields[index], file);
      return error ? [] : [data];
    });
  }

  return {
    texts,
    at,
    readYaml,
    readList,
    readEntries,
    list: (folder, extension = '.yaml') =>
      filesBelow(join(root, folder))
        .filter((path) => path.toLowerCase().endsWith(extension) && !isEditorLeftover(path))
        .map((path) => `${folder}/${path}`),
    // Lets `at` find a record through the entry that it was made from.
    madeFrom(entry, record) {
      places.set(record, places.get(entry));
      return record;
    },
  };
}
