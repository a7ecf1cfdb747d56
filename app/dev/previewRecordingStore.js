const CACHE_NAME = 'malmun-recordings';

const openCache = () => window.caches.open(CACHE_NAME);
const getKey = (id) => `/recordings/${id}`;

async function readBlob(id) {
  const response = await (await openCache()).match(getKey(id));
  return response ? response.blob() : null;
}

/** The `recordingStore` service in a browser. Cache Storage keeps recordings across a reload. */
export const previewRecordingStore = {
  async add(id, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(getKey(id), new Response(blob));
    URL.revokeObjectURL(sourceUri);
  },
  async getUri(id) {
    return URL.createObjectURL(await readBlob(id));
  },
  getUploadPart: readBlob,
  async delete(id) {
    await (await openCache()).delete(getKey(id));
  },
  async deleteAll({ keptIds }) {
    const cache = await openCache();
    const keptKeys = new Set(keptIds.map(getKey));
    for (const request of await cache.keys()) {
      if (!keptKeys.has(new URL(request.url).pathname)) await cache.delete(request);
    }
  },
};
