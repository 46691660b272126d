/** Free text that tests chart on `markedPatient`. */
export const MARKER = 'Quillfeather';

export const markedPatient = {
  name: `${MARKER}, Zebedee`,
  mrn: 'QZX90417',
  wristbandCode: 'BAND-QZX90417',
};

/** Matches the name, MRN or band of `markedPatient`, and any text that contains `MARKER`. */
export const PATIENT_DATA = /quillfeather|zebedee|qzx90417/i;
