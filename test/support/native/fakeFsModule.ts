import { EventEmitter } from 'node:events';

import { createFakeDownloadJob } from './fakeDownloadJob';

/** The native side of @dr.pogodin/react-native-fs. */
export function createFakeFsModule(platform) {
  const fileSizes = new Map();
  const jobs = [];
  const emitter = new EventEmitter();

  const createSubscriber = eventName => listener => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };

  const nativeModule = {
    getConstants: () => ({ DocumentDirectoryPath: '/app documents' }),
    getFSInfo: async () => ({ freeSpace: 18_000_000_000, totalSpace: 64_000_000_000 }),
    mkdir: jest.fn(async () => {}),
    exists: async path => fileSizes.has(path),
    stat: async path => ({ size: fileSizes.get(path) }),

    pathForGroup: jest.fn(async groupId => {
      if (platform === 'android') {
        throw new Error('pathForGroup is not implemented');
      }
      return `/app groups/${groupId}`;
    }),

    unlink: jest.fn(async path => {
      if (!fileSizes.delete(path)) {
        const code = platform === 'ios' ? 'ENOENT' : 'RNFS';
        throw Object.assign(new Error('File does not exist'), { code });
      }
    }),

    downloadFile(options) {
      const job = createFakeDownloadJob(platform, options, fileSizes, emitter.emit.bind(emitter));
      jobs.push(job);
      return job.result;
    },
    stopDownload: jest.fn(jobId => jobs.find(job => job.options.jobId === jobId).stop()),
    onDownloadBegin: createSubscriber('begin'),
    onDownloadProgress: createSubscriber('progress'),
    onDownloadResumable: createSubscriber('resumable'),
  };

  return { nativeModule, fileSizes, jobs };
}
