import { XMLParser } from 'fast-xml-parser';
import { FAILSAFE_SCHEMA, defineScalarTag, loadAll, mergeTag } from 'js-yaml';
import { MAX_IMPORT_DEPTH } from '../../constants/transfer.js';
import { Problem } from '../../utils/Problem.js';
import { shorten } from '../../utils/text.js';

// Parsers stop a little past the limit. The reader, which counts every format alike, keeps the exact one.
const PARSER_DEPTH = MAX_IMPORT_DEPTH + 4;

// Every value stays text, so 001122334455 keeps its zeros. `!include` and `!secret` name things that aren't here.
const YAML_SCHEMA = FAILSAFE_SCHEMA.withTags(
    mergeTag,
    defineScalarTag('!', { matchByTagPrefix: true, resolve: () => '', identify: () => false }),
);

function parseXml(text) {
    if (/<!ENTITY/i.test(text)) throw new Problem('importEntities');
    const options = {
        parseTagValue: false,
        ignoreAttributes: false,
        attributeNamePrefix: '',
        removeNSPrefix: true,
    };
    return new XMLParser({
        ...options,
        htmlEntities: true,
        ignoreDeclaration: true,
        maxNestedTags: PARSER_DEPTH,
    }).parse(text, true);
}

function parseYaml(text) {
    const documents = loadAll(text, { schema: YAML_SCHEMA, maxDepth: PARSER_DEPTH });
    return documents.length === 1 ? documents[0] : documents;
}

const PARSERS = { JSON: JSON.parse, XML: parseXml, YAML: parseYaml };

/** 'JSON', 'XML' or 'YAML' by how the text begins, or null. */
export function treeFormatOf(text) {
    const start = text.trimStart().slice(0, 4096);
    if (/^(?:\{\s*["}]|\[\s*[{["\]])/.test(start)) return 'JSON';
    if (/^<[?!a-z_]/i.test(start)) return 'XML';
    const firstLine = start.split('\n').find((line) => !/^\s*(?:#|$)/.test(line)) ?? '';
    return /^(?:---\s*$|(?:- +)?["']?[\w.-]*[a-z_][\w.-]*["']?:(?:\s|$))/i.test(firstLine.slice(0, 200))
        ? 'YAML'
        : null;
}

export function parseTree(text, format) {
    try {
        return PARSERS[format](format === 'YAML' ? text : text.trim());
    } catch (error) {
        if (error instanceof Problem) throw error;
        if (error instanceof RangeError || /maxDepth|nested tags/i.test(error.message))
            throw new Problem('importTooDeep');
        // A parser may quote the file, which may hold a password.
        const cause = shorten(error.message.split('\n')[0].replace(/,? (?:\.\.\.)?".*/, ''), 120);
        throw new Problem('importMalformed', { format, cause });
    }
}
