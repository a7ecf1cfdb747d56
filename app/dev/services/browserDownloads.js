const objectUrls = [];

/** The `downloads` service in a browser, where a saved file stands in for the share sheet. */
export const browserDownloads = {
  async downloadFile({ url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) return { status: response.status };
    const uri = URL.createObjectURL(await response.blob());
    objectUrls.push(uri);
    return { uri };
  },
  async shareArchive({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
  async deleteAll() {
    objectUrls.splice(0).forEach((uri) => URL.revokeObjectURL(uri));
  },
};
