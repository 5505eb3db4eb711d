export function createFakeClipboard() {
  const clipboard = {
    text: '',
    async copyText(text: string) {
      clipboard.text = text;
      return true;
    },
  };
  return clipboard;
}
