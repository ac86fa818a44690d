import { createRequire } from 'node:module';

import { type MemberExpression, type Node, parse } from 'acorn';
import { simple as walkNodes } from 'acorn-walk';
import { analyze } from 'eslint-scope';

/** The lint rules are an untyped CommonJS module. */
interface HermesRules {
  MISSING_GLOBALS: string[];
  MISSING_PROPERTIES: { object?: string; property: string }[];
}

interface MissingApiUse {
  api: string;
  /** Zero-based. */
  lineIndex: number;
  columnIndex: number;
}

const { MISSING_GLOBALS, MISSING_PROPERTIES }: HermesRules =
  createRequire(__filename)('../eslint/hermesRules');
const GLOBAL_OBJECT_NAMES = ['global', 'globalThis', 'self', 'window'];

/** Finds references to APIs that Hermes lacks. A local variable of the same name is not one. */
export function findMissingApiUses(code: string): MissingApiUse[] {
  const program = parse(code, { ecmaVersion: 'latest', locations: true, ranges: true });
  const uses: MissingApiUse[] = [];

  function addUse(api: string, { loc }: Pick<Node, 'loc'>): void {
    if (!loc) throw new Error(`reference to ${api} has no location`);
    uses.push({ api, lineIndex: loc.start.line - 1, columnIndex: loc.start.column });
  }

  const { globalScope } = analyze(program as Parameters<typeof analyze>[0], { ecmaVersion: 2022 });
  for (const { identifier } of globalScope?.through ?? []) {
    if (MISSING_GLOBALS.includes(identifier.name)) addUse(identifier.name, identifier);
  }

  walkNodes(program, {
    MemberExpression(node) {
      const api = getMissingMember(node);
      if (api) addUse(api, node);
    },
  });
  return uses;
}

function getMissingMember({ object, property, computed }: MemberExpression): string | null {
  if (computed || property.type !== 'Identifier') return null;
  const objectName = object.type === 'Identifier' ? object.name : '';
  const isMissingGlobal =
    GLOBAL_OBJECT_NAMES.includes(objectName) && MISSING_GLOBALS.includes(property.name);
  const isMissingProperty = MISSING_PROPERTIES.some(
    (api) => api.property === property.name && (api.object ?? objectName) === objectName,
  );
  return isMissingGlobal || isMissingProperty ? property.name : null;
}
