import { renderZpl } from '../stand-ins/printer.ts';
import { expect, test } from '../support/browser-test.ts';
import { showPicture } from '../support/camera.ts';
import { decodeBarcodes, fitPrinter } from '../support/labels.ts';
import { orderLab } from '../support/order-lab.ts';
import { capturePrintedHtml } from '../support/printing.ts';

const name = 'Núñez^~, <b>Zoë';

test('a wristband from the label printer scans back to its patient, and a printer that is off says so', async ({
  ward,
  openPhone,
}) => {
  const printer = await fitPrinter(ward);
  const patient = await ward.admit({ name });
  const phone = await openPhone('nurse', { camera: true });
  await phone.openChart(patient);
  for (const button of ['More for this patient', 'Print wristband']) await phone.tap(button);
  await phone.expectAccessible();
  await phone.tap('Print on label printer');
  await expect.poll(() => printer.labels).toHaveLength(1);
  await expect(phone.text('Sent to the label printer')).toBeVisible();

  await printer.switchOff();
  await phone.tap('Print on label printer');
  await expect(phone.text('The label printer does not answer')).toBeVisible();

  for (const button of ['Back', 'Scan band']) await phone.tap(button);
  await showPicture(phone.page, await renderZpl(printer.labels[0]));
  await expect(phone.text('Band scanned')).toBeVisible();
});

test('offline, the system dialog gets one page of label size for each tube', async ({
  ward,
  openPhone,
  page: paper,
}) => {
  const patient = await ward.admit({ name });
  const orders = [await orderLab(ward, patient), await orderLab(ward, patient)];
  const phone = await openPhone('nurse');
  await phone.setOffline(true);
  await phone.openChart(patient);
  await phone.openTab('Specimens');
  await phone.tap('Print specimen labels');

  await paper.setContent(await capturePrintedHtml(phone, 'Use another printer'));

  await expect(paper.getByText(name)).toHaveCount(2);
  expect((await decodeBarcodes(await paper.screenshot())).sort()).toEqual(
    orders.map(({ hospitalLabel }) => hospitalLabel),
  );
  const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString('latin1');
  const pages = [...pdf.matchAll(/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)];
  expect(pages.map(([, ...points]) => points.map((side) => Math.round((side * 25.4) / 72)))).toEqual([
    [57, 32],
    [57, 32],
  ]);
});
