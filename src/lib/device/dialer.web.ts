/** Hands the number to the computer's phone app. The browser does not say whether there is one. */
export async function dial(number: string): Promise<boolean> {
  // In a tab of its own, since the browser's question would block the alert in this one.
  return window.open(`tel:${number}`, '_blank') !== null;
}
