import { showSystemDialog } from '../systemDialog';

export const share = {
  async shareLink({ message, url }) {
    const choice = await showSystemDialog({
      title: 'Share sheet',
      lines: [message, url].filter(Boolean),
      buttonLabels: ['Close', 'Copy'],
    });
    if (choice === 'Copy') await navigator.clipboard.writeText(url ?? message);
  },

  async shareFile({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
