import ts from 'typescript';
import { readTexts, withoutForm } from './tools/catalogueFiles';

const APP = [
  'app',
  'feature',
  'components',
  'hooks',
  'store',
  'platform',
  'services',
  'db',
  'formula',
  'helpers',
  'schemas',
  'constants',
];
const { options } = ts.parseJsonConfigFileContent(
  ts.readConfigFile('tsconfig.json', ts.sys.readFile).config,
  ts.sys,
  process.cwd()
);

/** For each template such as `zones.${zone}`, a pattern of the keys that the types of its parts let it spell. */
function spelledKeys(files) {
  const program = ts.createProgram(files, options);
  const checker = program.getTypeChecker();
  const valuesOf = (expression) => {
    const declared = checker.getTypeAtLocation(expression);
    const type = checker.getBaseConstraintOfType(declared) ?? declared;
    return (type.isUnion() ? type.types : [type]).map((one) => (one.isLiteral() ? one.value : '\\w+')).join('|');
  };
  const patterns = [];
  function visit(node) {
    if (ts.isTemplateExpression(node) && /^\w+\.[\w.]*$/.test(node.head.text)) {
      const parts = node.templateSpans.map(({ expression, literal }) => `(${valuesOf(expression)})${literal.text}`);
      patterns.push(new RegExp(`^${node.head.text}${parts.join('')}$`));
    }
    ts.forEachChild(node, visit);
  }
  for (const file of files) visit(program.getSourceFile(file));
  return patterns;
}

test.each([
  ['locales', APP],
  ['locales/server', ['server', 'schemas']],
])('the code uses every key of %s/en.json', (folder, sourceFolders) => {
  const files = ts.sys.readDirectory(
    process.cwd(),
    ['.ts', '.tsx'],
    ['**/*.test.*', '**/test', '**/dist'],
    sourceFolders
  );
  const source = files.map((file) => ts.sys.readFile(file)).join('\n');
  const words = new Set(source.match(/\w+/g));
  const patterns = spelledKeys(files.filter((file) => /`\w+\.[\w.]*\$\{/.test(ts.sys.readFile(file))));
  // A part whose type comes from the catalogue allows all of its keys, so its value must be written somewhere too.
  const isSpelled = (key) =>
    patterns.some((pattern) =>
      pattern
        .exec(key)
        ?.slice(1)
        .every((part) => words.has(part))
    );
  // The prompts under `permissions` go into the native projects, where check:builds looks for each of them.
  const keys = Object.keys(readTexts(folder, 'en'))
    .map(withoutForm)
    .filter((key) => !key.startsWith('permissions.'));
  expect(keys.filter((key) => !source.includes(`'${key}'`) && !isSpelled(key))).toEqual([]);
});
