import { XMLParser, XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';

import { assertFileIncludes, readText } from './projectFiles';
import appJson from '../../app.json';

const MAIN_DIRECTORY = 'android/app/src/main';

type Element = Record<string, string>;

export function checkAndroidProject(applicationId: string) {
  const fileNames = readdirSync(MAIN_DIRECTORY, { recursive: true, encoding: 'utf8' });
  for (const fileName of fileNames.filter(name => name.endsWith('.xml'))) {
    const result = XMLValidator.validate(readText(`${MAIN_DIRECTORY}/${fileName}`));
    assert.equal(result, true, `${fileName} is not valid XML: ${JSON.stringify(result)}`);
  }

  const sourceDirectory = `${MAIN_DIRECTORY}/java/${applicationId.replaceAll('.', '/')}`;
  checkManifest(sourceDirectory);
  assertFileIncludes('android/app/build.gradle', `namespace "${applicationId}"`);
  assertFileIncludes('android/app/build.gradle', `applicationId "${applicationId}"`);
  assertFileIncludes(`${sourceDirectory}/MainActivity.kt`, `"${appJson.name}"`);
  assertFileIncludes(`${sourceDirectory}/ShareActivity.kt`, `"${appJson.shareName}"`);
}

function checkManifest(sourceDirectory: string) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const { manifest } = parser.parse(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`));
  const components: Element[] = [manifest.application, ...manifest.application.activity];
  const permissions: Element[] = manifest['uses-permission'];

  for (const component of components) {
    const sourcePath = `${sourceDirectory}/${component['android:name']?.slice(1)}.kt`;
    assert.ok(existsSync(sourcePath), `The manifest names a missing class: ${sourcePath}`);
  }
  assert.equal(manifest.application['android:allowBackup'], 'false', 'allowBackup must be false');
  assert.deepEqual(
    permissions.filter(item => item['tools:node'] !== 'remove').map(item => item['android:name']),
    ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'],
  );
}
