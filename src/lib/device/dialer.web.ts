/** Hands the number to the computer's phone app, if it has one. The browser does not say. */
export async function dial(number: string): Promise<boolean> {
  // In a frame, because following the link in the page itself would unload the alert.
  const frame = document.getElementById('dialer') ?? document.createElement('iframe');
  frame.id = 'dialer';
  frame.hidden = true;
  frame.setAttribute('src', `tel:${number}`);
  document.body.append(frame);
  return true;
}
