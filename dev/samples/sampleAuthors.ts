import { createSampleUrl, type SampleFileName } from './sampleMedia';
import type { AuthorRecord } from '../../src/domain/postRecord';

export function createAuthor(handle: string, name: string, icon?: SampleFileName): AuthorRecord {
  return {
    sourceAuthorId: `sample-${handle}`,
    handle,
    name,
    iconUrls: icon ? [createSampleUrl({ fileName: icon })] : [],
  };
}

/** Made-up accounts. */
export const AUTHORS = {
  ridgeline: createAuthor('ridgeline', 'Ridgeline Journal', 'avatar-1.jpg'),
  slowTransit: createAuthor('slowtransit', 'Slow Transit', 'avatar-2.jpg'),
  northSky: createAuthor('northskywatch', 'North Sky Watch', 'avatar-3.jpg'),
  komugi: createAuthor('komugi_kitchen', 'こむぎ食堂', 'avatar-4.jpg'),
  tramWindow: createAuthor('tramwindow', 'Tram Window', 'avatar-5.jpg'),
  harbourLight: createAuthor('harbourlight', 'Harbour Light', 'avatar-6.jpg'),
  sundayOven: createAuthor('sundayoven', 'Sunday Oven', 'avatar-7.jpg'),
  cornerTable: createAuthor('cornertable', 'Corner Table', 'avatar-8.jpg'),
};
