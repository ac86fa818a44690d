/** The operations that the pixel measurements need from a browser. */
export interface BrowserEngine {
  loadPage(url: string): Promise<void>;
  /** Waits for the expression's value when it is a promise. */
  evaluateExpression(expression: string): Promise<unknown>;
  /** Returns the viewport as a PNG. */
  takeScreenshot(): Promise<Buffer>;
}
