import type { PhotoFiles } from '../../src/platform/photoFiles';

const openCache = () => caches.open('photos');
const getUrl = (path: string) => `/photos/${path}`;
const findResponse = async (path: string) => (await openCache()).match(getUrl(path));
const storeBody = async (path: string, body: BodyInit) =>
  (await openCache()).put(getUrl(path), new Response(body));

/** The browser's Cache Storage stands in for the photo directory. */
export const browserPhotoFiles: PhotoFiles = {
  copyFile: async (sourceUri, path) => storeBody(path, await (await fetch(sourceUri)).blob()),
  writeFile: storeBody,

  async readFile(path) {
    const response = await findResponse(path);
    if (!response) throw new Error(`No file has path ${path}`);
    return new Uint8Array(await response.arrayBuffer());
  },

  async resolveUri(path) {
    const response = await findResponse(path);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async removeFile(path) {
    await (await openCache()).delete(getUrl(path));
  },

  async removeDirectory(directoryName) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (request.url.includes(getUrl(`${directoryName}/`))) await cache.delete(request);
    }
  },
};
