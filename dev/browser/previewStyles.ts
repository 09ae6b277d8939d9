/** Makes the browser lay the app out as a phone does. */
export function applyPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = `
    /* A covered screen keeps its size. Under display: none its lists would measure their rows as 0 points tall. */
    #root div[style*='display: none'] { display: flex !important; visibility: hidden; }

    @media (min-width: 600px) {
      body { background: #2a2d35; display: flex; align-items: center; justify-content: center; }
      #root { flex: none; width: 390px; height: min(844px, 100% - 32px); border-radius: 36px; overflow: hidden; }
    }`;
  document.head.append(style);
}
