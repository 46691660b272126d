/** expo-print would print the app's own page. Here the document's `@page` rule sets the size. */
export async function printHtml(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  // Some browsers read the frame only after `print` has returned, and send a sandboxed one no `afterprint`.
  window.addEventListener('pointerdown', () => frame.remove(), { once: true });
}
