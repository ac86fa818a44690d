/** The operations that the rendering tests need from a browser. */
export interface BrowserEngine {
  loadPage(url: string): Promise<void>;
  /** Directs evaluateExpression to the page's only iframe, until the next loadPage. */
  switchToChildFrame(): Promise<void>;
  /** Waits for the expression's value when it is a promise. */
  evaluateExpression(expression: string): Promise<unknown>;
  /** Returns the viewport as a PNG. */
  takeScreenshot(): Promise<Buffer>;
}
