import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

/** Also names the build and output directories, so runs on different ports do not collide. */
export const PORT = Number(process.env.TEST_PORT ?? 4173);

/** `production` is for timing; it has none of React's warnings. */
export const BUILD_MODE = process.env.BUILD_MODE ?? 'development';

export const VIEWPORT = {
  width: Number(process.env.VIEWPORT_WIDTH ?? 390),
  height: Number(process.env.VIEWPORT_HEIGHT ?? 844),
};

/** The app's text size preference: `small`, `standard`, `large` or `largest`. */
export const TEXT_SIZE = process.env.TEXT_SIZE;

/** A run at another width or text size writes to its own subdirectory, such as `320-largest`. */
export const SCREENSHOT_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'screenshots',
  [process.env.VIEWPORT_WIDTH, TEXT_SIZE].filter(Boolean).join('-'),
);
