import { parseSync, traverse, types, type NodePath } from '@babel/core';
import { babelOptionsFor, conclude, filesBelow, textOf, type Outcome } from './check';

/** Add a name only after finding it in Hermes, or in React Native's set-up of globals. */
const GLOBALS = new Set(
  `undefined NaN Infinity globalThis Object Function Array String Number Boolean Symbol BigInt Math JSON Date
   RegExp Map Set WeakMap WeakSet WeakRef Promise Proxy Reflect Intl Error RangeError SyntaxError TypeError
   ReferenceError EvalError URIError ArrayBuffer DataView Int8Array Int16Array Int32Array Uint8Array
   Uint8ClampedArray Uint16Array Uint32Array Float32Array Float64Array isFinite isNaN parseFloat parseInt
   encodeURI decodeURI encodeURIComponent decodeURIComponent TextEncoder atob btoa HermesInternal
   __DEV__ ErrorUtils require console performance fetch AbortController queueMicrotask setTimeout clearTimeout
   setInterval clearInterval requestAnimationFrame cancelAnimationFrame`.split(/\s+/),
);

/** Members that Node and Chromium have, so that no test would miss them. */
const MISSING_MEMBERS = [
  /^Intl\.(?!(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$)/,
  /^(Object|Map)\.groupBy$/,
  /^Array\.fromAsync$/,
  /\.(toSorted|toReversed|toSpliced|isWellFormed|toWellFormed)$/,
];

function isType({ node }: NodePath): boolean {
  return types.isTSType(node) || (types.isTypeScript(node) && types.isDeclaration(node));
}

export function missingOnHermes(filename: string, source: string): string[] {
  const problems: string[] = [];
  const report = ({ node }: NodePath, name: string): void =>
    void problems.push(`${filename}:${node.loc?.start.line} uses ${name}, which Hermes may lack`);

  function inspectMember(path: NodePath<types.MemberExpression | types.OptionalMemberExpression>): void {
    const { object, property, computed } = path.node;
    if (computed || !types.isIdentifier(property)) return;
    const name = `${types.isIdentifier(object) ? object.name : ''}.${property.name}`;
    const isMissingGlobal = name.startsWith('globalThis.') && !GLOBALS.has(property.name);
    if (isMissingGlobal || MISSING_MEMBERS.some(member => member.test(name))) report(path, name);
  }

  traverse(parseSync(source, babelOptionsFor(filename))!, {
    Identifier(path) {
      const { name } = path.node;
      const isKnown =
        GLOBALS.has(name) || path.scope.getBinding(name) || path.parentPath.isTSParameterProperty();
      if (!isKnown && path.isReferencedIdentifier() && !path.findParent(isType)) report(path, name);
    },
    MemberExpression: inspectMember,
    OptionalMemberExpression: inspectMember,
  });
  return problems;
}

export function checkHermesGlobals(): Outcome {
  const files = filesBelow('src', /(?<!\.d)\.tsx?$/);
  return conclude(
    files.flatMap(file => missingOnHermes(file, textOf(file))),
    `${files.length} files use only globals that Hermes and React Native provide`,
  );
}
