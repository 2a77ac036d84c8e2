import { showSystemDialog } from '../systemDialog';

export const share = {
  async shareLink({ message, url }) {
    const choice = await showSystemDialog({
      title: 'Share sheet',
      lines: [message, url],
      buttonLabels: ['Close', 'Copy link'],
    });
    if (choice === 'Copy link') await navigator.clipboard.writeText(url);
  },

  async shareFile({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
