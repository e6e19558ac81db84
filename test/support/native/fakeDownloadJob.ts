const FAILURES = {
  android: {
    connectionLost: { code: 'RNFS', message: 'unexpected end of stream' },
    timeout: { code: 'RNFS', message: 'timeout' },
    diskFull: { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' },
    cannotCreateFile: { code: 'ENOENT', message: 'ENOENT: no such file or directory' },
    missingErrorBody: { code: 'RNFS', message: 'Stream closed' },
    aborted: { code: 'RNFS', message: 'Download has been aborted' },
  },
  ios: {
    connectionLost: { code: 'NSURLErrorDomain:-1005', message: 'The connection was lost.' },
    timeout: { code: 'NSURLErrorDomain:-1001', message: 'The request timed out.' },
    diskFull: { code: 'NSPOSIXErrorDomain:28', message: 'No space left on device' },
  },
};

/** One native download, which a test advances step by step. `fileSizes` maps paths to byte counts. */
export function createFakeDownloadJob(platform, options, fileSizes, emitEvent) {
  const { jobId, toFile } = options;
  let statusCode;
  let contentLength;
  let bytesWritten = 0;
  let isStopped = false;
  let resolveResult;
  let rejectResult;
  const result = new Promise((resolve, reject) => {
    resolveResult = resolve;
    rejectResult = reject;
  });

  const emitBegin = () => emitEvent('begin', { jobId, statusCode, contentLength });

  function fail(failureName) {
    const hasResumeData = platform === 'ios' && bytesWritten > 0 && failureName !== 'diskFull';
    if (hasResumeData) {
      // The promise never settles.
      emitEvent('resumable', { jobId });
    } else {
      const { code, message } = FAILURES[platform][failureName];
      rejectResult(Object.assign(new Error(message), { code }));
    }
  }

  return {
    options,
    result,
    fail,

    receiveHeaders(status, length = -1) {
      statusCode = status;
      contentLength = length;
      if (platform === 'android') {
        // Android writes to the destination directly, and leaves the file after a failure.
        if (status === 200) {
          fileSizes.set(toFile, 0);
        }
        emitBegin();
      }
    },

    receiveBytes(byteCount) {
      if (platform === 'android' && isStopped) {
        fail('aborted');
        return;
      }
      const isFirstChunk = bytesWritten === 0;
      bytesWritten += byteCount;
      if (platform === 'ios' && isFirstChunk) {
        emitBegin();
      } else if (statusCode === 200) {
        emitEvent('progress', { jobId, contentLength, bytesWritten });
      }
    },

    finish() {
      if (statusCode === 200) {
        fileSizes.set(toFile, bytesWritten);
      }
      resolveResult({ jobId, statusCode, bytesWritten });
    },

    stop() {
      isStopped = true;
    },
  };
}
