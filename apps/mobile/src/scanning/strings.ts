import { defineStrings } from '../shell/define-strings';

export const t = defineStrings('scanning', {
  viewfinder: 'Camera view',
  cameraOn: 'Use the camera',
  cameraOff: 'Turn the camera off',
  denied: 'Camera access is off',
  deniedOnPhone:
    'Bedside needs the camera to read barcodes, and keeps no pictures. Until you allow it in Settings, use the built-in scanner or type the code with a reason.',
  deniedInBrowser:
    'Bedside needs the camera to read barcodes, and keeps no pictures. Until you allow it in the site settings beside the address bar, use a scanner or type the code with a reason.',
  openSettings: 'Open Settings',
  askAgain: 'Ask again',
  noCamera: 'The camera did not start',
  noCameraHelp: 'Use the built-in scanner, or type the code with a reason.',
  type: 'Type the code',
  code: 'Code',
  audited: 'It must still match, and is audited as an override.',
  why: 'Why not scan it?',
  damaged: 'Barcode damaged',
  scannerFailed: 'Scanner not working',
  noCameraReason: 'No camera',
  useCode: 'Use this code',
  stopDismiss: 'Go back',
});
