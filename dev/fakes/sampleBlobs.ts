import type { SampleFileName } from '../samples/sampleMedia';

const ASSET_URLS = import.meta.glob<string>('../sampleMedia/*.{jpg,mp4}', {
  query: '?url',
  import: 'default',
  eager: true,
});

const blobPromises = new Map<SampleFileName, Promise<Blob>>();

/** Loads a file from the preview's own server, once, so that all its stored copies share a Blob. */
export function loadSampleBlob(fileName: SampleFileName): Promise<Blob> {
  const blobPromise = blobPromises.get(fileName) ?? fetchBlob(fileName);
  blobPromises.set(fileName, blobPromise);
  return blobPromise;
}

async function fetchBlob(fileName: SampleFileName): Promise<Blob> {
  const assetUrl = ASSET_URLS[`../sampleMedia/${fileName}`];
  if (!assetUrl) {
    throw new Error(`fileName must name a file in dev/sampleMedia, received ${fileName}`);
  }
  const response = await fetch(assetUrl);
  return response.blob();
}
