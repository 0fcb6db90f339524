import { basename } from 'node:path';
import { codegenConfig } from '../../package.json';
import { conclude, filesBelow, outputFolder, run, textOf, type Outcome } from './check';

const providers: Record<string, string> = codegenConfig.ios.modulesProvider;

function sourceNamed(folder: string, name: string): string {
  const path = filesBelow(folder, /./).find(file => basename(file) === name);
  if (!path) throw new Error(`There is no ${name} below ${folder}.`);
  return textOf(path);
}

/** A problem for each piece of code that the file lacks, spacing aside. */
function lacking(folder: string, name: string, pieces: string[]): string[] {
  const squeeze = (code: string): string => code.replace(/\s/g, '').replaceAll(',)', ')');
  const source = squeeze(sourceNamed(folder, name));
  return pieces
    .filter(piece => !source.includes(squeeze(piece)))
    .map(piece => `${name} lacks: ${piece.replace(/\s+/g, ' ')}`);
}

function iosProblems(module: string, generated: string): string[] {
  if (!providers[module]) return [`package.json has no modulesProvider for ${module}`];
  const spec = `Native${module}Spec`;
  const header = sourceNamed(`${generated}/build`, `${codegenConfig.name}.h`);
  const protocol = header.split(`@protocol ${spec} `)[1].split('@end')[0];
  return lacking('ios/Thrum', `${providers[module]}.mm`, [
    `@interface ${providers[module]} : ${spec}Base <${spec}`,
    `std::make_shared<facebook::react::${spec}JSI>`,
    ...(protocol.match(/^- [^;]+/gm) ?? []).map(method => `${method} {`),
  ]);
}

/** `@Nullable String name` as `name: String?`, and `double id` as `id: Double`. */
function kotlinParameters(java: string): string {
  return java.replace(
    /(@Nullable )?(\w)(\w*) (\w+)/g,
    (_, nullable, initial, rest, name) => `${name}: ${initial.toUpperCase()}${rest}${nullable ? '?' : ''}`,
  );
}

function androidProblems(module: string, generated: string): string[] {
  const spec = `Native${module}Spec`;
  const methods = sourceNamed(generated, `${spec}.java`).matchAll(/public abstract .* (\w+)\((.*)\);/g);
  return [
    ...lacking('android/app/src', `${module}Module.kt`, [
      `import ${codegenConfig.android.javaPackageName}.${spec}`,
      `: ${spec}(`,
      ...[...methods].map(([, name, parameters]) => `override fun ${name}(${kotlinParameters(parameters)})`),
    ]),
    ...lacking('android/app/src', 'ThrumPackage.kt', [`${spec}.NAME to ::${module}Module`]),
  ];
}

/** Runs Codegen, then holds each phone's modules to the signatures that it wrote. */
export function checkModules(): Outcome {
  const generated = outputFolder('codegen');
  const codegen = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  run(process.execPath, [codegen, '--path=.', '--targetPlatform=all', `--outputPath=${generated}`]);

  const specs = filesBelow(codegenConfig.jsSrcsDir, /\.ts$/);
  const modules = specs.map(file => basename(file, '.ts').replace(/^Native/, ''));
  return conclude(
    [
      ...modules.flatMap(module => [
        ...iosProblems(module, generated),
        ...androidProblems(module, generated),
      ]),
      ...lacking('android/app/src', 'MainApplication.kt', ['add(ThrumPackage())']),
    ],
    `${modules.join(', ')} match their specs and are registered on both phones`,
  );
}
