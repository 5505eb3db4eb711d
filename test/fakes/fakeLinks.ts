export function createFakeLinks() {
  const links = {
    openedUrls: [] as string[],
    appSettingsOpenCount: 0,
    canDial: true,
    async openUrl(url: string) {
      if (url.startsWith('tel:') && !links.canDial) throw new Error(`No app handles url ${url}`);
      links.openedUrls.push(url);
    },
    async openAppSettings() {
      links.appSettingsOpenCount += 1;
    },
  };
  return links;
}
