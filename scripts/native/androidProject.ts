import { DOMParser } from '@xmldom/xmldom';
import { existsSync } from 'node:fs';
import { basename, dirname, parse } from 'node:path';
import { dependencies } from '../../package.json';
import { conclude, filesBelow, textOf, type Outcome } from './check';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'].join(', ');

function elementsIn(file: string, tag: string): Element[] {
  const errorHandler = (_level: string, message: string): never => {
    throw new Error(`${file} does not parse: ${message}`);
  };
  const document = new DOMParser({ errorHandler }).parseFromString(textOf(file), 'text/xml');
  return Array.from(document.getElementsByTagName(tag));
}

/** What the app asks for once Gradle has merged in the manifests of its npm packages. */
function permissionProblems(): string[] {
  const libraries = Object.keys(dependencies).map(
    name => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  const merged = new Set<string>();
  for (const manifest of [...libraries.filter(existsSync), MANIFEST]) {
    for (const element of elementsIn(manifest, 'uses-permission')) {
      const name = String(element.getAttribute('android:name')).replace('android.permission.', '');
      if (element.getAttribute('tools:node') === 'remove') merged.delete(name);
      else merged.add(name);
    }
  }
  const asked = [...merged].sort().join(', ');
  return asked === PERMISSIONS ? [] : [`The app asks for ${asked}, but uses ${PERMISSIONS}`];
}

function resourcesDefinedBy(file: string): string[] {
  const [kind] = basename(dirname(file)).split('-');
  if (kind !== 'values') return [`@${kind}/${parse(file).name}`];
  return elementsIn(file, '*').map(element => `@${element.tagName}/${element.getAttribute('name')}`);
}

function resourcesUsedBy(file: string): string[] {
  return elementsIn(file, '*')
    .flatMap(element => [element.textContent ?? '', ...Array.from(element.attributes, ({ value }) => value)])
    .filter(value => /^@\w+\//.test(value));
}

function resourceProblems(): string[] {
  const defined = filesBelow(RESOURCES, /\.(xml|png)$/).flatMap(resourcesDefinedBy);
  return [MANIFEST, ...filesBelow(RESOURCES, /\.xml$/)].flatMap(file =>
    resourcesUsedBy(file)
      .filter(resource => !defined.includes(resource))
      .map(resource => `${file} uses ${resource}, which does not exist`),
  );
}

function releaseProblems(): string[] {
  const gradle = textOf('android/app/build.gradle');
  const [application] = elementsIn(MANIFEST, 'application');
  const faults = {
    'The library is left out of backups': application.getAttribute('android:allowBackup') !== 'true',
    'A build type is given the debug key': gradle.includes('signingConfigs.debug'),
    'The install referrer is linked': !gradle.includes('exclude group: "com.android.installreferrer"'),
    'The fonts are not linked': !gradle.includes('assets.srcDir "../../assets"'),
  };
  return Object.entries(faults).flatMap(([fault, isPresent]) => (isPresent ? [fault] : []));
}

export function checkAndroidProject(): Outcome {
  return conclude(
    [...permissionProblems(), ...resourceProblems(), ...releaseProblems()],
    `its resources resolve, and it asks only for ${PERMISSIONS}`,
  );
}
