import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { filesBelow } from './files.js';
import { parseYaml } from './parseYaml.js';

const isObject = (value) => typeof value === 'object' && value !== null;
const isLeftover = (path) => /^[.~]|~$|\.(bak|db|ini)$/i.test(basename(path));

// Text pasted from a document brings odd spaces, and pinyin set in look-alike letters: ɑ, ɡ, and ă for ǎ.
const tidy = (text) =>
  text
    .replace(/\r\n?/g, '\n')
    .replace(/\p{Zs}/gu, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .normalize('NFD')
    .replaceAll('ɑ', 'a')
    .replaceAll('ɡ', 'g')
    .replaceAll('\u0306', '\u030c')
    .normalize('NFC');

function describeIssue(issue, entry) {
  if (issue.code === 'unrecognized_keys') return `unknown field "${issue.keys[0]}"`;
  if (issue.path.length === 0)
    return `${issue.message}; write each field as "name: value", with a Latin colon and a space`;
  const value = issue.path.reduce((parent, field) => parent?.[field], entry);
  const field = issue.path.findLast((step) => typeof step === 'string');
  if (value === undefined) return `"${field}" is missing`;
  return value === null ? `"${field}" is left blank` : `"${field}": ${issue.message}`;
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
    const bytes = readFileSync(join(root, file));
    if (!isUtf8(bytes)) return report({ file, line: 1 }, 'unreadable text; save the file as UTF-8');
    const text = tidy(bytes.toString());
    const { value, lines, errors } = cached('build', text, () => parseYaml(text));
    for (const { line, cause } of errors) report({ file, line }, cause);
    texts.set(file, text);
    remember(value, lines, file);
    return value;
  }

  function readList(file) {
    const items = readYaml(file) ?? [];
    if (Array.isArray(items)) return items;
    report({ file, line: 1 }, 'expected a list, each entry starting with "- "');
    return [];
  }

  function readEntries(file, schema) {
    const items = readList(file);
    return items.flatMap((entry, index) => {
      const { data, error } = schema.safeParse(entry);
      for (const issue of error?.issues ?? []) {
        report(at(items, index, ...issue.path, ...(issue.keys ?? [])), describeIssue(issue, entry));
      }
      remember(data, places.get(items).fields[index], file);
      return error ? [] : [data];
    });
  }

  function readFields(file, schema) {
    const fields = readYaml(file) ?? {};
    const { data = {}, error } = schema.safeParse(fields);
    for (const issue of error?.issues ?? []) {
      report(issue.path.length > 0 ? at(fields, ...issue.path) : { file, line: 1 }, describeIssue(issue, fields));
    }
    return data;
  }

  // The entries by the field that names them.
  function readNamed(file, schema, field) {
    const entries = new Map();
    for (const entry of readEntries(file, schema)) {
      const twin = entries.get(entry[field]);
      if (twin) report(at(entry, field), `the ${field} ${entry[field]} is already used at line ${at(twin).line}`);
      else entries.set(entry[field], entry);
    }
    return entries;
  }

  function list(folder, extensions = ['.yaml']) {
    const files = filesBelow(join(root, folder)).flatMap((path) => (isLeftover(path) ? [] : `${folder}/${path}`));
    const strays = files.filter((file) => !extensions.includes(extname(file).toLowerCase()));
    for (const file of strays) report({ file, line: 1 }, `only ${extensions.join(', ')} files are read in ${folder}`);
    return files.filter((file) => !strays.includes(file));
  }

  return {
    texts,
    at,
    readYaml,
    readList,
    readEntries,
    readFields,
    readNamed,
    list,
    // Lets `at` find a record through the entry that it was made from.
    madeFrom(entry, record) {
      places.set(record, places.get(entry));
      return record;
    },
  };
}
