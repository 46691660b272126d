/** The words around an ingredient in a drug's name. A line reads "spellings = meaning". */

export const shortWords = new Map(
  `sod sodium, na sodium, pot potassium, potass potassium, mag magnesium, calc calcium, chl chloride,
  chlor chloride, cl chloride, hcl hydrochloride, hbr hydrobromide, succ succinate, suc succinate, tart tartrate,
  sulf sulfate, sulphate sulfate, phos phosphate, phosphates phosphate, gluc gluconate, carb carbonate,
  bicarb bicarbonate, hydrox hydroxide, hydroxides hydroxide, alum aluminum, aluminium aluminum, cit citrate,
  prop propionate, vit vitamin, vitamins vitamin, vac vaccine, vacc vaccine, vax vaccine, vaccines vaccine,
  mm mmol, percent %, pct %`
    .split(/,\s+/)
    .map((pair): [string, string] => [pair.replace(/ .*/, ''), pair.replace(/.* /, '')]),
);

export const salts = `
acetate, acetonide, aspartate, axetil, besylate, bisulfate, bitartrate, bromide, butylbromide, carbonate, chloride
cilexetil, citrate, dihydrochloride, dimesylate, dipropionate, disodium, disoproxil, alafenamide, edisylate, estolate
ethylsuccinate, etexilate, fosamil, fumarate, furoate, gluconate, hippurate, hyclate, hydrobromide, hydrochloride
lactate, lactobionate, malate, maleate, medoxomil, meglumine, mesylate, methylsulfate, mofetil, nitrate, oxalate
pamoate, phosphate, polacrilex, propionate, proxetil, saccharate, sodium, stearate, succinate, sulfate, tartrate
tosylate, tromethamine, valerate, xinafoate
`;

export const variants = `
liposome, liposomes = liposomal
lipid complexed = lipid complex
albumin bound = protein bound
decanoate, palmitate, lauroxil, cypionate, enanthate, microspheres = depot
benzath = benzathine
`;

export const descriptors = `
tab, tabs, tablets, tbl, caplet, caplets, chew, tbdp, odt, solutab = tablet
cap, caps, capsules, softgel, softgels, perle, perles, cpsp = capsule
loz, lozg, lozenges, troche, troc = lozenge
ptch, patches, transdermal system, pt24, pt72, ptwk, pttw, tts = patch
supp, sup, suppos, suppositories = suppository
enem = enema
crm, crea = cream
oint, oin, ung, paste = ointment
jelly, jel = gel
lotn, shampoo, foam, soap = lotion
pads, swab, swabs, wipe, cloth = pad
vag = vaginal
powd, pwd, pwdr, pdr, granules = powder
pkt, pack, packets, sachet = packet
spry, sprays = spray
sublingual film, buccal film, oral film, strip = film
solution, soln, sol, solr, suspension, susp, susr, liq, liqd, concentrate, conc, emulsion, emul = liquid
drops, gtts, dropper = drop
inj, injectable, iv, ivpb, ivp, intravenous, ij, im, intramuscular, sc, sq, subq, sub q, subcut, subcutaneous = injection
infusion, drip, gtt, piggyback, pca, bolus, pen, sopn, flexpen, kwikpen, solostar, injector, epidural = injection
vials, vl, sdv, mdv = vial
amp, ampul, ampoule, amps = ampule
syr, syrg, syrin, syringes, sosy, pfs, abboject, carpuject, cartridge, crtrdg = syringe
bags, premix, premixed, prmx, pmx, lvp, plas cont, flex cont, minibag, mbp = bag
udcup, udc, cups = cup
btl, glass cont = bottle
tubes = tube
neb, nebs, nebu, nebulizer, nebuliser, nebulization, nebulisation, nebulized, nebulised, nebules, respules = nebule
hfa, mdi, aerosol, aers, aero, aepb, diskus, ellipta, respimat, handihaler = inhaler
inhalation, inh, inhal, inhale, inhl = inhaled
actuation, actuat, act, puffs = puff
po, by mouth, mouth, mt, mucous membrane, swish = oral
sl, subl = sublingual
ophthalmic, ophth, opth, oph, op = eye
otic = ear
intranasal, nose = nasal
top, ex, external, topically = topical
irrig, irr = irrigation
lock, lock flush = flush
er, xr, xl, sr, cr, la, cd, sa, xt, tr, mr, timed release, tb24, tb12, cp24, cp12, tbcr, cpcr, sustained, controlled, prolonged, long acting, ext, modified release, slow release = extended
dr, del, ec, enteric, tbec, cpdr, cpep, gastro resistant = delayed
hr, hrs, h, hours = hour
days = day
min = minute
kilogram = kg
doses = dose
millions = million
each = per
into = in
`;

/** Words that say nothing about what the drug is. */
export const fillers = `
a, and, as, for, of, or, to, the, with, w, plus, x, per protocol, protocol, orderable, order, custom, generic, brand, stock, floor stock
usp, pf, preservative free, latex free, sugar free, alcohol free, dye free, sulfite free, critical care, sterile, ud, unit dose, single dose, multi dose
release, rel, immediate, ir, coated, film coated, chewable, disintegrating, dispersible, soluble, effervescent, sprinkle, orally
rapid dissolve, crystals, crys, particles, micronized, buffered, anhydrous, monohydrate, dihydrate, trihydrate, base, equivalent
adult, adults, pediatric, peds, child, childrens, infant, infants, neonatal, baby, extra strength, regular strength, maximum strength, low dose, high dose
human, recombinant, rdna, porcine, pork, bovine, synthetic, pe, iso osmotic, iso osm, iso, isotonic, diluent, diluted, reconstituted, recon
frozen, froz, glass, plastic, mini, prefilled, auto, metered, ndl, needle, kit, box, can, jar, container, cont, device, applicator, pump, dry
rectal, rect, re, pr, transdermal, td, buccal, mucosal, dental, throat, urethral, viscous, medicated
push, replacement, sliding scale, scale, correction, prn, desensitization, compounded, cmpd, additive, flavored, unflavored, product
`;
