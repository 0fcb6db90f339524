import { PBXFileReference, PBXResourcesBuildPhase, PBXSourcesBuildPhase, XcodeProject } from '@bacons/xcode';
import { existsSync } from 'node:fs';
import { basename, dirname, join, relative } from 'node:path';
import plist from '@expo/plist';
import { conclude, filesBelow, textOf, type Outcome } from './check';

const APP = 'ios/Thrum';
const CATALOGUE = join(APP, 'Images.xcassets');
const PRIVACY = join(APP, 'PrivacyInfo.xcprivacy');
const CONTAINER = 'iCloud.$(PRODUCT_BUNDLE_IDENTIFIER)';
const ENTITLEMENTS = {
  'com.apple.developer.icloud-services': 'CloudDocuments',
  'com.apple.developer.icloud-container-identifiers': CONTAINER,
  'com.apple.developer.ubiquity-container-identifiers': CONTAINER,
};

function phaseProblems(
  phase: PBXSourcesBuildPhase | PBXResourcesBuildPhase | null,
  wanted: string[],
): string[] {
  const listed = (phase?.props.files ?? []).flatMap(({ props: { fileRef } }) =>
    PBXFileReference.is(fileRef) ? relative('.', fileRef.getRealPath()) : [],
  );
  return [
    ...wanted.filter(path => !listed.includes(path)).map(path => `${path} is not in the target`),
    ...listed.filter(path => !existsSync(path)).map(path => `${path} is in the target but does not exist`),
  ];
}

function entitlementProblems(configuration: string, granted: Record<string, string[]> | null): string[] {
  return Object.entries(ENTITLEMENTS)
    .filter(([key, value]) => !granted?.[key]?.includes(value))
    .map(([key]) => `${configuration} lacks the entitlement ${key}`);
}

function infoProblems(fonts: string[]): string[] {
  const info = plist.parse(textOf(join(APP, 'Info.plist')));
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  return [
    ...fonts
      .filter(font => !info.UIAppFonts.includes(basename(font)))
      .map(font => `Info.plist lacks ${font}`),
    ...Object.keys(info)
      .filter(key => /UsageDescription$|^UIBackgroundModes$/.test(key))
      .map(key => `Info.plist has ${key}, but Thrum uses no permission or background mode`),
    ...['AppIcon.appiconset', `${UIColorName}.colorset`, `${UIImageName}.imageset`].flatMap(missingImages),
  ];
}

function missingImages(set: string): string[] {
  const contents = join(CATALOGUE, set, 'Contents.json');
  const { images = [] } = JSON.parse(textOf(contents)) as { images?: { filename?: string }[] };
  return images
    .filter(({ filename }) => filename && !existsSync(join(dirname(contents), filename)))
    .map(({ filename }) => `${set} lacks ${filename}`);
}

export function checkXcodeProject(): Outcome {
  const target = XcodeProject.open('ios/Thrum.xcodeproj/project.pbxproj').rootObject.getMainAppTarget();
  if (!target) throw new Error('The project has no app target.');
  const sources = filesBelow(APP, /\.(swift|mm?)$/);
  const fonts = filesBelow('assets/fonts', /\.ttf$/);
  return conclude(
    [
      ...phaseProblems(target.getBuildPhase(PBXSourcesBuildPhase), sources),
      ...phaseProblems(target.getBuildPhase(PBXResourcesBuildPhase), [...fonts, CATALOGUE, PRIVACY]),
      ...target.props.buildConfigurationList.props.buildConfigurations.flatMap(configuration =>
        entitlementProblems(configuration.props.name, configuration.getEntitlements()),
      ),
      ...infoProblems(fonts),
      ...(plist.parse(textOf(PRIVACY)).NSPrivacyTracking === false ? [] : [`${PRIVACY} must deny tracking`]),
    ],
    `lists ${sources.length} sources, ${fonts.length} fonts, the icon, entitlements and privacy manifest`,
  );
}
