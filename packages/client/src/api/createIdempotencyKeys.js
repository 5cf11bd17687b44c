import {v4 as createUuid} from 'uuid';

const getResourceName = request => request.url.split('/')[1];

/**
 * Remembers the key of the last write to each resource until its outcome is known, so that a
 * retry after a timeout cannot be applied twice. Any other write to the resource replaces the key:
 * in deactivate, reactivate, deactivate the third request is not a retry of the first.
 */
export function createIdempotencyKeys() {
  const unsettledWrites = new Map();
  const blobIds = new WeakMap();

  // JSON.stringify would serialise every Blob as {}.
  function replaceBlob(_key, value) {
    if (!(value instanceof Blob)) return value;
    if (!blobIds.has(value)) blobIds.set(value, createUuid());
    return blobIds.get(value);
  }

  return {
    acquire(request) {
      const resourceName = getResourceName(request);
      const fingerprint = JSON.stringify(request, replaceBlob);
      if (unsettledWrites.get(resourceName)?.fingerprint !== fingerprint) {
        unsettledWrites.set(resourceName, {fingerprint, key: createUuid()});
      }
      return unsettledWrites.get(resourceName).key;
    },
    release(request) {
      unsettledWrites.delete(getResourceName(request));
    },
  };
}
