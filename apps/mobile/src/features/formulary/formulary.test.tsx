import { addProduct, getFormulary, getUnknownBarcodes, importProducts } from '@bedside/contract/formulary';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openApp, problem, reply } from '../../../../../test/screens/app';
import { aProduct, packCode } from '../../../../../test/support/drugs.ts';
import { NOW } from '../../../../../test/support/samples.ts';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'stock.csv', uri: 'file:///stock.csv', size: 4 }] }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    base64 = async () => 'TmFtZQ==';
  },
}));

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

async function openFormulary() {
  reply(getFormulary, () => ({
    version: 1,
    terms: [],
    retiredIds: [],
    products: [aProduct('Hydralazine 25 mg tablet')],
  }));
  const app = await openApp({ role: 'charge' });
  await press(/More/, 'tab');
  await press('Formulary');
  await screen.findByText('hydrALAZINE 25 mg tablet');
  return app;
}

test('a new product shows how it is read, takes a scanned barcode, and survives a refused save', async () => {
  const app = await openFormulary();
  await press('Add product');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Dilaudid 2mg/mL 1 mL vial');
  expect(screen.getByText('HYDROmorphone 2 mg/mL')).toBeOnTheScreen();
  expect(screen.getByText('Each dose needs a witness.')).toBeOnTheScreen();

  const save = jest.fn(() => problem('conflict', 'The barcode already belongs to another product.'));
  reply(addProduct, save);
  await app.scan(packCode('12345-6789-0'));
  await press('Save');
  await waitFor(() =>
    expect(save).toHaveBeenCalledWith({ entry: expect.objectContaining({ barcodes: ['1234567890'] }) }),
  );
  expect(await screen.findByText('The barcode already belongs to another product.')).toBeOnTheScreen();
  expect(screen.getByText('NDC 1234567890')).toBeOnTheScreen();
});

test("a file's errors are listed by row, and it cannot be imported", async () => {
  await openFormulary();
  const errors = [{ row: 4, message: 'Name: Required.' }];
  const preview = jest.fn(() => ({
    isImported: false,
    added: 1,
    updated: 0,
    unchanged: 0,
    errors,
    warnings: [],
    ignoredColumns: [],
  }));
  reply(importProducts, preview);
  await press('Import');
  await press('Choose a CSV file');
  expect(await screen.findByText('stock.csv cannot be imported')).toBeOnTheScreen();
  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(preview.mock.calls).toEqual([[{ base64: 'TmFtZQ==', isDryRun: true }]]);
});

test('a charge nurse is not offered the approval of their own scan', async () => {
  reply(getUnknownBarcodes, () => [
    {
      code: '1234567890',
      scans: 1,
      lastScannedAt: NOW,
      scannedBy: ['Amara Okafor'],
      orderedNames: [],
      isOwn: true,
    },
  ]);
  await openFormulary();
  await press('Barcodes · 1', 'tab');
  await press(/NDC 1234567890/);
  expect(await screen.findByText('You scanned this pack')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search products')).toBeNull();
});
