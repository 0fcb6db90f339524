import ts from 'typescript';
import { descendantsOf, isFunctionWithBody } from './workletsIn';

function isInLibrary(node: ts.Node): boolean {
  return node.getSourceFile().isDeclarationFile;
}

/**
 * Traces a value back through variables, imports, arguments, properties, props and returns. It gives the
 * functions that the value may be, and each place where the trail ends without one, such as in a library.
 */
export function createTracer(files: ts.SourceFile[], checker: ts.TypeChecker): (value: ts.Node) => ts.Node[] {
  function declarationsOf(symbol: ts.Symbol | undefined): ts.Node[] {
    const isImport = symbol && symbol.flags & ts.SymbolFlags.Alias;
    return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.declarations ?? [];
  }

  function propertyOf(type: ts.Type | undefined, name: string): ts.Node[] {
    return declarationsOf(type?.getNonNullableType().getProperty(name));
  }

  /** What each parameter and property is given, anywhere in the files. */
  const handed = new Map<ts.Node, ts.Node[]>();

  function hand(values: ts.Node[], receivers: ts.Node[]): void {
    for (const receiver of receivers) {
      handed.set(receiver, [...(handed.get(receiver) ?? []), ...values.filter(value => value !== receiver)]);
    }
  }

  for (const node of files.flatMap(descendantsOf)) {
    if (ts.isCallExpression(node)) {
      const parameters = checker.getResolvedSignature(node)?.parameters ?? [];
      node.arguments.forEach((argument, index) => hand([argument], declarationsOf(parameters[index])));
    }
    if (ts.isJsxAttribute(node))
      hand([node], propertyOf(checker.getContextualType(node.parent), node.name.getText()));
    if (ts.isExpression(node)) {
      const expected = checker.getContextualType(node);
      const actual = expected && checker.getTypeAtLocation(node);
      if (!actual || actual === expected) continue;
      for (const property of actual.getProperties()) {
        const own = declarationsOf(property).filter(declaration => !isInLibrary(declaration));
        if (own.length > 0) hand(own, propertyOf(expected, property.name));
      }
    }
  }

  function resultsOf(call: ts.CallExpression): ts.Node[] {
    const name = call.expression.getText();
    if (name === 'useCallback') return [call.arguments[0]];
    const maker = name === 'useMemo' ? call.arguments[0] : checker.getResolvedSignature(call)?.declaration;
    if (!maker || !isFunctionWithBody(maker)) return maker ? [maker] : [];
    if (!ts.isBlock(maker.body)) return [maker.body];
    return descendantsOf(maker.body)
      .filter(ts.isReturnStatement)
      .filter(statement => ts.findAncestor(statement, ts.isFunctionLike) === maker)
      .flatMap(statement => statement.expression ?? []);
  }

  function stepBack(node: ts.Node): ts.Node[] {
    if (isFunctionWithBody(node) || isInLibrary(node)) return [];
    if (ts.isIdentifier(node) || ts.isPropertyAccessExpression(node)) {
      return declarationsOf(checker.getSymbolAtLocation(node));
    }
    if (ts.isShorthandPropertyAssignment(node))
      return declarationsOf(checker.getShorthandAssignmentValueSymbol(node));
    if (ts.isBindingElement(node)) {
      return propertyOf(checker.getTypeAtLocation(node.parent), (node.propertyName ?? node.name).getText());
    }
    if (ts.isCallExpression(node)) return resultsOf(node);
    if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse];
    if (ts.isBinaryExpression(node)) return [node.left, node.right];
    if (ts.isParenthesizedExpression(node) || ts.isAsExpression(node) || ts.isJsxExpression(node)) {
      return node.expression ? [node.expression] : [];
    }
    const { initializer } = node as ts.HasInitializer;
    return [...(initializer ? [initializer] : []), ...(handed.get(node) ?? [])];
  }

  return value => {
    const trail = new Set([value]);
    const origins: ts.Node[] = [];
    for (const node of trail) {
      if (['undefined', 'null'].includes(node.getText())) continue;
      const earlier = stepBack(node);
      if (earlier.length === 0) origins.push(node);
      earlier.forEach(step => trail.add(step));
    }
    return origins;
  };
}
