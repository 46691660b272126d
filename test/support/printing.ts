import type { Phone } from './phone.ts';

/** A headless browser has no print dialog, so this returns the HTML that a button would hand to it. */
export async function capturePrintedHtml(phone: Phone, buttonName: string): Promise<string> {
  await phone.page.evaluate(() => {
    const interceptPrint = ({ target: { contentWindow: frame } }) => {
      if (frame) frame.print = () => (window.printedHtml = frame.document.documentElement.outerHTML);
    };
    document.addEventListener('load', interceptPrint, { capture: true });
  });
  await phone.tap(buttonName);
  return (await phone.page.waitForFunction(() => window.printedHtml)).jsonValue();
}
