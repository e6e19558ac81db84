// Runs the checks of the phone builds that do not need Xcode or the Android SDK.
import { checkAndroidProject } from './nativeChecks/checkAndroidProject';
import { checkAutolinking } from './nativeChecks/checkAutolinking';
import { checkIosProject } from './nativeChecks/checkIosProject';
import { checkReleaseBundles } from './nativeChecks/checkReleaseBundles';

const APPLICATION_ID = 'app.stillpost';

checkAndroidProject(APPLICATION_ID);
checkIosProject(APPLICATION_ID);
checkAutolinking();
console.log('The native projects and autolinking are consistent.');
checkReleaseBundles();
