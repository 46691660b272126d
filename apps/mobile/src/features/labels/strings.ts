import { defineStrings } from '../../shell/define-strings';

export const t = defineStrings('labels', {
  printWristband: 'Print wristband',
  wristband: 'Wristband',
  checkFirst: 'Check before you put it on',
  checkFirstAdvice: 'Ask the patient, or a parent, to say the name and birth date. Remove any damaged band.',
  born: 'Born {{date}}',
  birthUnknown: 'Birth date unknown',
  labelOf: 'Label {{code}}',
  toPrinter_one: 'Print on label printer',
  toPrinter_other: 'Print {{count}} on label printer',
  sent: 'Sent to the label printer',
  viaDialog: 'Use another printer',
  notPrinted: 'Not printed',
  needsNetwork: 'The label printer needs the network.',
  tooLong: 'The text is too long to fit on a label.',
});
