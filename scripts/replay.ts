/** Saves each captured embed response through the real source and pipeline, and prints the result. */
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { createSqlJsConnection } from '../dev/fakes/sqlJsConnection';
import { createXPostSource } from '../src/api/xPostSource';
import { createDatabase } from '../src/database/createDatabase';
import { toSaveError } from '../src/domain/saveError';
import { openLibrary } from '../src/mediaFiles/openLibrary';
import { skipVideo } from '../src/save/saveOptions';
import { savePost } from '../src/save/savePost';
import { createFakeNetworkMonitor } from '../test/support/fakeNetworkMonitor';
import { createMemoryFileStore } from '../test/support/memoryFileStore';

/** The id is arbitrary, because the pipeline stores the id that the response gives. */
const POST_LINK = 'https://x.com/i/status/1';

async function replayResponse(body: string) {
  const services = {
    database: createDatabase(createSqlJsConnection()),
    fileStore: createMemoryFileStore(),
    postSource: createXPostSource({ getText: async () => ({ status: 200, body }) }),
    networkMonitor: createFakeNetworkMonitor(),
  };
  await openLibrary(services);
  try {
    const post = await savePost(services, POST_LINK, { chooseVideoVariant: skipVideo });
    return {
      outcome: 'saved',
      text: post.text,
      isPartial: post.isPartial,
      authorHandle: post.author.handle,
      postedAt: post.postedAt,
      mediaKinds: post.media.map(item => item.kind),
    };
  } catch (error) {
    return { outcome: toSaveError(error).kind };
  }
}

async function replayFiles(filePaths: string[]) {
  if (filePaths.length === 0) {
    console.error('Usage: npm run replay -- FILE…');
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    try {
      // npm runs scripts in the project's root, and sets INIT_CWD to the caller's directory.
      const bytes = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
      const result = await replayResponse(new TextDecoder().decode(bytes));
      console.log(JSON.stringify({ file: basename(filePath), ...result }));
    } catch (error) {
      console.error(`Cannot replay ${filePath}: ${error}`);
      process.exitCode = 1;
    }
  }
}

replayFiles(process.argv.slice(2));
