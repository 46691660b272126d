import { defineStrings } from '../../shell/define-strings';

export const t = defineStrings('facility', {
  save: 'Save',
  saved: 'Saved',

  units: 'Units and printers',
  noUnits: 'No units yet',
  noUnitsHelp: 'Add each ward that will use Bedside.',
  addUnit: 'Add unit',
  newUnit: 'New unit',
  editUnit: 'Unit',
  printerAt: 'Printer at {{address}}',
  noPrinter: 'No label printer',
  noLocation: 'No hospital location',
  unitName: 'Unit name',
  printer: 'Label printer (optional)',
  printerHint: 'The host name or IP address of a ZPL printer that the server can reach.',
  location: 'Hospital location ID (optional)',
  locationHint:
    "The ID of this ward's FHIR Location. The hospital link uses it to bring in the ward's patients.",
  printTest: 'Print a test label',
  testSent: 'The printer took the test label',

  settings: 'Name and times',
  facilityName: 'Facility name',
  timeZone: 'Time zone',
  timeZoneHint:
    'A name such as America/New_York. It cannot change while an admitted patient has a charted dose.',
  shifts: 'Shifts',
  dayShift: 'Day shift starts',
  nightShift: 'Night shift starts',
  timeInvalid: 'Use 24-hour times, such as 07:30',
  timeCount_one: 'Type one time',
  timeCount_other: 'Type {{count}} times, with commas between',
  wardTimes: 'Ward times',
  wardTimesHelp: 'When doses are due if an order says only how often. Existing orders keep their times.',
  'ward.daily': 'Daily',
  'ward.twiceDaily': 'Twice daily',
  'ward.threeTimesDaily': 'Three times daily',
  'ward.fourTimesDaily': 'Four times daily',
  'ward.bedtime': 'Bedtime',
  'ward.meals': 'Meals',
});
