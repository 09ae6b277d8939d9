/** Shows the app in a phone-width column when the browser window is wider than a phone. */
export function applyPhoneColumn(): void {
  const style = document.createElement('style');
  style.textContent = `
    @media (min-width: 600px) {
      body { background: #2a2d35; display: flex; align-items: center; justify-content: center; }
      #root { flex: none; width: 390px; height: min(844px, 100% - 32px); border-radius: 36px; overflow: hidden; }
    }`;
  document.head.append(style);
}
