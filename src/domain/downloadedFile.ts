/** A file in the media directory, with the URL that it came from. */
export interface DownloadedFile {
  url: string;
  fileName: string;
  bytes: number;
}
