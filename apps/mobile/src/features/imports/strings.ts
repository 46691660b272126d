import { defineStrings } from '../../shell/define-strings';

export const t = defineStrings('imports', {
  choose: 'Choose a CSV file',
  chooseAnother: 'Choose another file',
  preview: 'You see what would change before anything is imported.',
  import: 'Import',
  ready: '{{name}} is ready to import',
  nothingNew: '{{name}} changes nothing',
  counts: '{{added}} new, {{updated}} changed, {{unchanged}} unchanged',
  imported: 'Imported: {{added}} new, {{updated}} changed',
  notImported: '{{name}} cannot be imported',
  mend: 'Nothing was changed. Mend the rows below, and choose the file again.',
  errors_one: '1 error',
  errors_other: '{{count}} errors',
  warnings_one: '1 thing to check',
  warnings_other: '{{count}} things to check',
  row: 'Row {{row}}',
  more: 'Show more',
  ignored: 'Columns left out: {{columns}}',
});
