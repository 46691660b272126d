export interface Choice {
  id: string;
  label: string;
  /** A choice without points leaves a scored form without a total. */
  points?: number;
}

export interface Question {
  id: string;
  label: string;
  choices: Choice[];
}

export interface AssessmentForm {
  title: string;
  questions: Question[];
  /** What a total means, from the lowest total up. A form without bands is not scored. */
  bands?: { from: number; label: string }[];
}

/** In a form that is charted by exception, the answer that needs no comment. */
export const WITHIN_LIMITS = 'within-limits';
/** An exception that the note has to describe. */
export const OTHER_FINDING = 'other';

function scored(id: string, label: string, choices: Record<string, [string, number?]>): Question {
  return {
    id,
    label,
    choices: Object.entries(choices).map(([choice, [words, points]]) => ({
      id: choice,
      label: words,
      points,
    })),
  };
}

function system(id: string, label: string, exceptions: Record<string, string>): Question {
  const choices = { [WITHIN_LIMITS]: 'Within limits', ...exceptions, [OTHER_FINDING]: 'Other' };
  return {
    id,
    label,
    choices: Object.entries(choices).map(([choice, words]) => ({ id: choice, label: words })),
  };
}

const headToToe: AssessmentForm = {
  title: 'Head-to-toe',
  questions: [
    system('neurological', 'Neurological', {
      disoriented: 'Disoriented',
      drowsy: 'Drowsy',
      weakness: 'Weakness',
    }),
    system('respiratory', 'Respiratory', { crackles: 'Crackles', wheeze: 'Wheeze', laboured: 'Laboured' }),
    system('cardiovascular', 'Cardiovascular', {
      irregular: 'Irregular',
      oedema: 'Swelling',
      'weak-pulses': 'Weak pulses',
    }),
    system('gastrointestinal', 'Gastrointestinal', {
      nausea: 'Nausea',
      distended: 'Distended',
      tender: 'Tender',
    }),
    system('genitourinary', 'Genitourinary', {
      retention: 'Retention',
      incontinent: 'Incontinent',
      blood: 'Blood in urine',
    }),
    system('musculoskeletal', 'Musculoskeletal', { unsteady: 'Unsteady', limited: 'Limited movement' }),
    system('skin', 'Skin', { redness: 'Redness', wound: 'Wound', 'pressure-injury': 'Pressure injury' }),
    system('psychosocial', 'Psychosocial', {
      anxious: 'Anxious',
      agitated: 'Agitated',
      withdrawn: 'Withdrawn',
    }),
  ],
};

const morse: AssessmentForm = {
  title: 'Morse fall risk',
  questions: [
    scored('falls', 'Fell in this stay or the last 3 months', { no: ['No', 0], yes: ['Yes', 25] }),
    scored('diagnoses', 'More than one diagnosis', { no: ['No', 0], yes: ['Yes', 15] }),
    scored('aid', 'Walking aid', {
      none: ['None, bed rest or nurse', 0],
      aid: ['Crutches, cane or walker', 15],
      furniture: ['Holds furniture', 30],
    }),
    scored('iv', 'IV line or saline lock', { no: ['No', 0], yes: ['Yes', 20] }),
    scored('gait', 'Gait', {
      normal: ['Normal or immobile', 0],
      weak: ['Weak', 10],
      impaired: ['Impaired', 20],
    }),
    scored('mental', 'Mental status', { aware: ['Knows own limits', 0], forgets: ['Forgets limits', 15] }),
  ],
  bands: [
    { from: 0, label: 'Low risk' },
    { from: 25, label: 'Moderate risk' },
    { from: 45, label: 'High risk' },
  ],
};

const glasgow: AssessmentForm = {
  title: 'Glasgow Coma Scale',
  questions: [
    scored('eyes', 'Eye opening', {
      spontaneous: ['Spontaneous', 4],
      sound: ['To sound', 3],
      pressure: ['To pressure', 2],
      none: ['None', 1],
      untestable: ['Not testable'],
    }),
    scored('verbal', 'Verbal response', {
      oriented: ['Oriented', 5],
      confused: ['Confused', 4],
      words: ['Words', 3],
      sounds: ['Sounds', 2],
      none: ['None', 1],
      untestable: ['Not testable'],
    }),
    scored('motor', 'Motor response', {
      obeys: ['Obeys commands', 6],
      localises: ['Localises', 5],
      withdraws: ['Normal flexion', 4],
      flexion: ['Abnormal flexion', 3],
      extension: ['Extension', 2],
      none: ['None', 1],
      untestable: ['Not testable'],
    }),
  ],
  bands: [
    { from: 3, label: 'Severe impairment' },
    { from: 9, label: 'Moderate impairment' },
    { from: 13, label: 'Mild impairment' },
    { from: 15, label: 'Fully conscious' },
  ],
};

/** Stored answers name these ids, so an id is never changed or reused. */
export const assessmentForms = { 'head-to-toe': headToToe, morse, glasgow };
export type AssessmentFormId = keyof typeof assessmentForms;
export const assessmentFormIds = Object.keys(assessmentForms) as AssessmentFormId[];
