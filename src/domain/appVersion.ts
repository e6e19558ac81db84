import packageJson from '../../package.json';

export const APP_VERSION = packageJson.version;

/** The User-Agent header of every request. */
export const USER_AGENT = `Stillpost/${APP_VERSION}`;
