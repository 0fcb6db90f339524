import { relative } from 'node:path';
import ts from 'typescript';
import { conclude, filesBelow, type Outcome } from '../check';
import { createTracer } from './origins';
import { descendantsOf, isFunctionWithBody, workletsIn } from './workletsIn';

/** Declares what exists on the UI thread: the language, timers, and the three animation libraries. */
const UI_THREAD_LIBRARY =
  /node_modules\/(typescript\/lib|react-native-(reanimated|worklets|gesture-handler))\/|react-native\/.*globals\.d\.ts$/;
/** These take a plain function, and call it back on the JavaScript thread. */
const HAND_BACK = ['scheduleOnRN', 'runOnJS'];

function placeOf(node: ts.Node): string {
  const file = node.getSourceFile();
  return `${relative('.', file.fileName)}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

function programOf(paths: string[]): ts.Program {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  return ts.createProgram(paths, ts.parseJsonConfigFileContent(config, ts.sys, process.cwd()).options);
}

/** A browser runs everything on one thread, so these mistakes show only on a phone, as a crash. */
export function inspectWorklets(paths: string[]): { count: number; problems: string[] } {
  const program = programOf(paths);
  const checker = program.getTypeChecker();
  const files = paths.flatMap(path => program.getSourceFile(path) ?? []);
  const worklets = new Set(files.flatMap(workletsIn));
  const originsOf = createTracer(files, checker);

  function runsOnUiThread(origin: ts.Node): boolean {
    if (UI_THREAD_LIBRARY.test(origin.getSourceFile().fileName)) return true;
    return isFunctionWithBody(origin) && ts.findAncestor(origin, node => worklets.has(node)) !== undefined;
  }

  /** A call runs its callee, and may run any function among its arguments. */
  function functionsRunBy(node: ts.Node): ts.Node[] {
    if (!ts.isCallOrNewExpression(node) || HAND_BACK.includes(node.expression.getText())) return [];
    const isFunction = (value: ts.Node): boolean =>
      checker.getTypeAtLocation(value).getCallSignatures().length > 0;
    return [node.expression, ...(node.arguments ?? []).filter(isFunction)];
  }

  function plainCalls(worklet: ts.Node): string[] {
    return descendantsOf(worklet)
      .flatMap(functionsRunBy)
      .flatMap(callee => {
        const plain = originsOf(callee).find(origin => !runsOnUiThread(origin));
        return plain
          ? `${placeOf(callee)} calls ${callee.getText()}, which is no worklet (${placeOf(plain)})`
          : [];
      });
  }

  /** A worklet captures values when it is made, and is not hoisted. */
  function earlyCaptures(worklet: ts.Node): string[] {
    const scopeOf = (node: ts.Node): ts.Node | undefined =>
      ts.findAncestor(node.parent, ts.isFunctionLike) ?? node.getSourceFile();
    return descendantsOf(worklet)
      .filter(ts.isIdentifier)
      .filter(name => {
        const symbol =
          checker.getShorthandAssignmentValueSymbol(name.parent) ?? checker.getSymbolAtLocation(name);
        const declaration = symbol?.valueDeclaration;
        if (!declaration || !(symbol.flags & ts.SymbolFlags.Variable || worklets.has(declaration)))
          return false;
        return scopeOf(declaration) === scopeOf(worklet) && declaration.pos >= worklet.end;
      })
      .map(name => `${placeOf(name)} captures ${name.text} before it is declared`);
  }

  const problems = [...worklets].flatMap(worklet => [...plainCalls(worklet), ...earlyCaptures(worklet)]);
  return { count: worklets.size, problems: [...new Set(problems)] };
}

export function checkWorklets(): Outcome {
  const { count, problems } = inspectWorklets(filesBelow('src', /\.tsx?$/));
  return conclude(problems, `${count} worklets call only worklets, and capture nothing too early`);
}
