/**
 * Ordinary words that hospitals put in a drug's name: its purpose, place, packaging or way of ordering.
 * "Cold", "cough", "sleep" and the like stay out, since after a brand they mean further ingredients.
 */
export const wardWords = new Set(
  `
at after before but during if no non not on only other over own see then until use via when without free
acute chronic daily weekly once now stat initial first last load loading maintenance rescue taper titrate titration
continuous intermittent scheduled range dosing corrective correctional supplemental prandial basal nutritional mealtime
low medium moderate high aggressive sensitive standard weight based fixed test trial
prophylaxis prophylactic treatment therapy therapeutic repletion supplement reversal withdrawal sedation induction
analgesia anesthesia intubation procedure insertion insertions priming dwell clearance clearing declot rinse irrigant
sore constipation agitation seizure hypoglycemia hyperkalemia ciwa
antacid laxative stool softener lubricant fiber moisturizing barrier protectant antiseptic
icu micu sicu cvicu nicu picu ccu pacu ed ward oncology surgery surgical cardiac heart renal radiology
nursery newborn labor delivery emergency code crash cart home patient patients self inpatient outpatient hospital
pharmacy pharmacist consult md nurse nursing rn formulary nf ordering placeholder dummy check dosed entry med
line lines catheter central peripheral midline picc cvl cvc port arterial tunneled access dialysis hemodialysis crrt machine circuit
pkg package packaged repackage repackaged prepack ppk blister bulk single multi multidose large small volume size
rtu ready made excel viaflo viaflex galaxy duplex advantage adv mate solp pb piggy back cassette cadd urojet ansyr
form formulation preparation lyophilized lyo liquified part cryst macro scored hard soft gelatin aqueous
hypertonic hypotonic concentrated dilute preserv pres preservative sugar plain regular
quadrivalent quad trivalent valent polyvalent split inactivated live adsorbed virus
elemental equiv fe supps wafer count ct
`
    .trim()
    .split(/\s+/),
);
