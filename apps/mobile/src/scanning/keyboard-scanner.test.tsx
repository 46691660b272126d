import { act, screen, waitFor } from '@testing-library/react-native';
import { aChart, openApp } from '../../../../test/screens/app';
import { pressByName } from '../../../../test/screens/device';

const chart = aChart();
const { wristbandCode: code, name } = chart.patient;

/** Sends change events, and then Enter unless the text has its own, with no time between them. */
function sendScannerInput({ props }, texts: string[]) {
  const nowMs = performance.now();
  return act(async () => {
    const performanceNow = jest.spyOn(performance, 'now').mockReturnValue(nowMs);
    for (const text of texts) props.onChangeText(text);
    if (!texts.at(-1).endsWith('\n')) props.onSubmitEditing();
    performanceNow.mockRestore();
  });
}

test.each([
  ['one event per character', [...code].map((_, index) => code.slice(0, index + 1))],
  ['coalesced events', [code.slice(0, 1), code.slice(0, 7), code]],
  ['one event that includes Enter', [`${code}\n`]],
])('the built-in scanner identifies a patient with %s', async (_, texts) => {
  const app = await openApp({ charts: [chart] });
  await sendScannerInput(screen.getByTestId('keyboard-scanner', { includeHiddenElements: true }), texts);
  await waitFor(() =>
    expect(app.sent('identification')).toMatchObject([{ band: { method: 'scanner', code } }]),
  );
});

test('a scan into a focused field leaves the typed text unchanged', async () => {
  await openApp({ charts: [chart] });
  for (const button of [new RegExp(name), 'More for this patient', 'Allergies', 'Add an allergy'])
    await pressByName(button);
  await sendScannerInput(screen.getByLabelText('Allergic to'), ['Cod']);
  await sendScannerInput(screen.getByLabelText('Allergic to'), [`Cod${code}`]);
  expect(screen.getByLabelText('Allergic to')).toHaveDisplayValue('Cod');
});
