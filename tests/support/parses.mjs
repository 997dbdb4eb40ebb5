// Prints whether standard input is free of syntax errors in the language named.
import { readFileSync } from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';

await Parser.init();
const grammar = await Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${process.argv[2]}.wasm`);
const tree = new Parser().setLanguage(grammar).parse(readFileSync(0, 'utf8'));
process.stdout.write(String(!tree.rootNode.hasError));
