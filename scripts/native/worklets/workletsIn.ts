import { transformSync, traverse, types } from '@babel/core';
import ts from 'typescript';
import { babelOptionsFor } from '../check';

/** Where each worklet's body starts, as the real Babel plugin decides: by directive, hook or gesture. */
function bodyStarts({ fileName, text }: ts.SourceFile): Set<number | undefined> {
  const result = transformSync(text, {
    ...babelOptionsFor(fileName),
    ast: true,
    code: false,
    plugins: ['react-native-worklets/plugin'],
  });
  const starts = new Set<number | undefined>();
  traverse(result!.ast!, {
    MemberExpression({ node: { object, property }, scope }) {
      if (!types.isIdentifier(object) || !types.isIdentifier(property, { name: '__workletHash' })) return;
      const declarator = scope.getBinding(object.name)?.path.node;
      if (!types.isVariableDeclarator(declarator) || !types.isFunctionExpression(declarator.init)) return;
      // The plugin wraps an arrow's bare expression in a block of its own, which has no place in the source.
      const { body } = declarator.init;
      starts.add((body.loc ?? (body.body[0] as types.ReturnStatement).argument?.loc)?.start.index);
    },
  });
  return starts;
}

export function descendantsOf(root: ts.Node): ts.Node[] {
  const nodes = [root];
  for (const node of nodes) node.forEachChild(child => void nodes.push(child));
  return nodes;
}

export function isFunctionWithBody(node: ts.Node): node is ts.FunctionLikeDeclaration & { body: ts.Node } {
  return ts.isFunctionLike(node) && 'body' in node && node.body !== undefined;
}

function startOf(body: ts.Node): number {
  return ts.isParenthesizedExpression(body) ? startOf(body.expression) : body.getStart();
}

export function workletsIn(file: ts.SourceFile): ts.Node[] {
  const starts = bodyStarts(file);
  return descendantsOf(file).filter(node => isFunctionWithBody(node) && starts.has(startOf(node.body)));
}
