import type { Sharing } from '../../src/services/sharing';

export const browserSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
  openUrl: async (url) => open(url, '_blank', 'noopener'),
};
