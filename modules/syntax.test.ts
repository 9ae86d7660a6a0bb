// No compiler for either platform is at hand, so this finds broken syntax only: no names or types.
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

registerDynamicLanguage({
  kotlin: jest.requireActual('@ast-grep/lang-kotlin'),
  swift: jest.requireActual('@ast-grep/lang-swift'),
});

const sources = readdirSync(__dirname, { recursive: true }).filter(name =>
  /\.(kt|swift)$/.test(name),
);

/** The lines where the parser met an error or had to make up a token. */
function faultyLines(node) {
  const { start, end } = node.range();
  const madeUp = node.isLeaf() && start.index === end.index && node.parent() !== null;
  return node.kind() === 'ERROR' || madeUp
    ? [start.line + 1]
    : node.children().flatMap(faultyLines);
}

describe.each(sources)('%s', name => {
  const source = readFileSync(join(__dirname, name), 'utf8');
  const check = text => faultyLines(parse(name.endsWith('.kt') ? 'kotlin' : 'swift', text).root());

  test('parses', () => {
    expect(check(source)).toEqual([]);
  });

  test('does not parse with an error planted', () => {
    expect(check(source.replace(/}\s*$/, ''))).not.toEqual([]);
    expect(check(source.replace(/^(\s*(\w+ )*func? [\w.]+)\(/m, '$1(('))).not.toEqual([]);
  });
});
