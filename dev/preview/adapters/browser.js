const POLL_INTERVAL_MS = 200;

async function openTab(url) {
  window.open(url, '_blank', 'noopener');
}

function hasReached(popup, url) {
  try {
    return popup.location.href.startsWith(url);
  } catch {
    // The location of a page on another origin is unreadable.
    return false;
  }
}

export const browser = {
  returnUrl: `${window.location.origin}/return.html`,
  openPage: openTab,
  openExternal: openTab,

  async openAuthSession(url, returnUrl) {
    const popup = window.open(url, '_blank', 'popup,width=390,height=700');
    while (popup && !popup.closed && !hasReached(popup, returnUrl)) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    popup?.close();
  },
};
