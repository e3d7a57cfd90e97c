import { createRequire } from 'node:module';
import path from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { Language, Parser, Query } from 'web-tree-sitter';
import { readSource } from './project.js';

// Optimising the Swift grammar takes V8 minutes and gigabytes, and Node waits for that before it exits.
setFlagsFromString('--liftoff-only');

const GRAMMARS = { '.swift': 'swift', '.kt': 'kotlin', '.java': 'java' };

const languages = {};

await Parser.init();

/** The lines of a source file that don't parse. It is no compiler: names and types go unchecked. */
export async function unparsedLines(file) {
    const grammar = GRAMMARS[path.extname(file)];
    languages[grammar] ??= await Language.load(
        createRequire(import.meta.url).resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`),
    );
    const { rootNode } = new Parser().setLanguage(languages[grammar]).parse(readSource(file));
    return new Query(languages[grammar], '[(ERROR) (MISSING)] @fault')
        .captures(rootNode)
        .map(({ node }) => node.startPosition.row + 1);
}
