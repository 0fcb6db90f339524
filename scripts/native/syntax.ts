import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { conclude, filesBelow, textOf, type Outcome } from './check';

/** The parser recovers either by skipping text, or by making up an empty bracket or the like. */
function faultsIn(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(faultsIn);
}

export function checkSyntax(): Outcome {
  registerDynamicLanguage({ kotlin, swift });
  const files = [...filesBelow('ios/Thrum', /\.swift$/), ...filesBelow('android/app/src', /\.kt$/)];
  const problems = files.flatMap(file => {
    const tree = parse(file.endsWith('.kt') ? 'kotlin' : 'swift', textOf(file));
    return faultsIn(tree.root()).map(node => `${file}:${node.range().start.line + 1} does not parse`);
  });
  return conclude(problems, `${files.length} Swift and Kotlin files parse`);
}
