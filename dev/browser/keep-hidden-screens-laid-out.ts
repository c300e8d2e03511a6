/**
 * In a browser, the stack hides a covered screen with `display: none`. Its FlashList then measures each row as 0 high
 * and renders all of them. On Android a covered screen keeps its layout, which this rule reproduces.
 */
export function keepHiddenScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(style);
}
