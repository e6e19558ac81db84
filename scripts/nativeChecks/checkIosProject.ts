import { parse as parseProject } from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { parse as parsePlist } from 'plist';

import { assertFileIncludes, readText } from './projectFiles';
import appJson from '../../app.json';
import packageJson from '../../package.json';

const PROJECT_PATH = 'ios/Stillpost.xcodeproj/project.pbxproj';

/** The fields of Xcode's project objects that these checks read. Which are present depends on `isa`. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, string>;
}
type ProjectObjects = Record<string, ProjectObject>;

export function checkIosProject(applicationId: string) {
  const projectText = readText(PROJECT_PATH);
  const objects = parseProject(projectText).objects as ProjectObjects;
  const appGroupId = `group.${applicationId}`;

  for (const [id] of projectText.matchAll(/\b[0-9A-F]{24}\b/g)) {
    assert.ok(id in objects, `${PROJECT_PATH} refers to the missing object ${id}`);
  }
  for (const { path } of Object.values(objects)) {
    if (path && /^(Stillpost|StillpostShare|Shared)\//.test(path)) {
      assert.ok(existsSync(`ios/${path}`), `${PROJECT_PATH} refers to the missing file ${path}`);
    }
  }

  const targets = [
    {
      name: 'Stillpost',
      bundleId: applicationId,
      entryFiles: { Debug: 'dev/index.js', Release: 'index.js' },
      sourcePath: 'ios/Stillpost/SceneDelegate.swift',
      componentName: appJson.name,
    },
    {
      name: 'StillpostShare',
      bundleId: `${applicationId}.share`,
      entryFiles: { Debug: 'index.share.js', Release: 'index.share.js' },
      sourcePath: 'ios/StillpostShare/ShareViewController.swift',
      componentName: appJson.shareName,
    },
  ];
  for (const target of targets) {
    for (const [configurationName, entryFile] of Object.entries(target.entryFiles)) {
      const settings = getBuildSettings(objects, target.name, configurationName);
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, target.bundleId);
      assert.equal(settings.MARKETING_VERSION, packageJson.version);
      assert.equal(settings.ENTRY_FILE, entryFile);
      assert.equal(readPlist(settings.INFOPLIST_FILE).AppGroupName, appGroupId);
      const entitlements = readPlist(settings.CODE_SIGN_ENTITLEMENTS);
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [appGroupId]);
      assertFileIncludes(target.sourcePath, `bundleName: "${settings.BUNDLE_NAME}"`);
    }
    assertFileIncludes(target.sourcePath, `withModuleName: "${target.componentName}"`);
  }

  assertFileIncludes('src/platform/storageLocation.ts', `'${appGroupId}'`);
  assert.equal(readPlist('Shared/PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
}

/** Returns a target's build settings, including those it inherits from the project. */
function getBuildSettings(objects: ProjectObjects, targetName: string, configurationName: string) {
  function getOwnSettings(owner: ProjectObject | undefined) {
    const ids = objects[owner?.buildConfigurationList ?? '']?.buildConfigurations ?? [];
    return ids.map(id => objects[id]).find(item => item?.name === configurationName)?.buildSettings;
  }

  const allObjects = Object.values(objects);
  const project = allObjects.find(({ isa }) => isa === 'PBXProject');
  const target = allObjects.find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );
  return { ...getOwnSettings(project), ...getOwnSettings(target) };
}

function readPlist(relativePath: string | undefined) {
  return parsePlist(readText(`ios/${relativePath}`)) as Record<string, unknown>;
}
