/**
 * On the web, the stack hides a covered screen with `display: none`, so its list measures zero and
 * loses its scroll position. A phone keeps the screen's layout, and this makes the preview do so.
 */
export function keepHiddenScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = `
    [style*='display: none'][aria-hidden='true'] { display: flex !important; visibility: hidden; }
  `;
  document.head.append(style);
}
