const ANY = Infinity;

/**
 * Every range is `[lowest, highest]`, with both ends inside it. Temperatures are kept to a tenth of a
 * degree and the other signs are whole numbers, so "39.1 or more alerts" is a range that ends at 39.
 * A value outside `normal` is a high alert, and one outside `safe` (†) is a critical one.
 */
export const vitalsPolicy = {
  /** What the form takes without the nurse confirming that the reading is real. */
  entry: {
    heartRate: [20, 250],
    systolic: [50, 260],
    temperature: [30, 43],
    spo2: [50, 100],
  },
  /** † */ entryUnderOneYear: { heartRate: [20, 300], systolic: [20, 260] },

  newbornDays: 28,
  adultYears: 16,
  motherDays: 42,

  everyone: {
    normal: { spo2: [90, ANY], temperature: [35.1, 39], /** † */ glucose: [70, 400] },
    safe: { spo2: [80, ANY], glucose: [54, ANY] },
  },
  /** Respirations, systolic pressure and SpO2 leave `normal` where NEWS2 gives them three points. */
  adult: {
    normal: { heartRate: [50, 120], respiratoryRate: [9, 24], systolic: [91, 219], spo2: [92, ANY] },
    /** Outside `normal`, but only a medium alert. */
    borderlineSpo2: [90, 91],
    safe: { heartRate: [40, 150], respiratoryRate: [9, 35], systolic: [80, ANY] },
  },
  mother: {
    normal: {
      heartRate: [50, 120],
      respiratoryRate: [10, 30],
      systolic: [90, 159],
      diastolic: [0, 100],
      temperature: [35.1, 37.9],
      spo2: [95, ANY],
    },
    safe: { heartRate: [40, 150], respiratoryRate: [9, 35], systolic: [80, 159], diastolic: [0, 109] },
  },
  newborn: {
    normal: {
      /** † */ heartRate: [90, 180],
      respiratoryRate: [30, 60],
      systolic: [60, ANY],
      temperature: [36.5, 37.9],
      /** † */ glucose: [45, 400],
    },
    safe: { heartRate: [80, 219], respiratoryRate: [20, ANY], systolic: [60, ANY], glucose: [25, ANY] },
  },
  children: [
    { underYears: 1, pulse: [90, 190], respirations: [30, 53], safePulse: [80, 219] },
    { underYears: 3, pulse: [80, 140], respirations: [22, 37], safePulse: [60, 179] },
    { underYears: 6, pulse: [65, 120], respirations: [20, 28], safePulse: [60, 179] },
    { underYears: 12, pulse: [58, 118], respirations: [18, 25], safePulse: [50, 179] },
    { underYears: 16, pulse: [50, 100], respirations: [12, 20], safePulse: [40, 149] },
  ],
  /** A child's lowest safe systolic pressure. */
  childSystolic: { base: 70, perYear: 2, atMost: 90 },
  /** The lower end of the target of NEWS2's SpO2 scale 2. */
  scale2Spo2: 88,
  news2: { high: 5, critical: 7 },
} as const;
