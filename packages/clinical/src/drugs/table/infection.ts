export const infection = `
# penicillins
penicillin: pcn; penicillin g: pen g, pcn g, benzylpenicillin, pfizerpen; penicillin v: penicillin vk, pen vk, pen v, pcn vk, phenoxymethylpenicillin, veetids
amoxicillin: amoxil, amox, amoxycillin, trimox; ampicillin: principen; piperacillin: pipracil; ticarcillin
nafcillin; oxacillin; dicloxacillin; cloxacillin; flucloxacillin: floxacillin; pivmecillinam
# cephalosporins
ceFAZolin: ancef, kefzol, cephazolin; cephalexin: keflex, cefalexin; cefadroxil: duricef; cefaclor: ceclor; cefprozil: cefzil
cefuroxime: ceftin, zinacef; cefOXitin: mefoxin; cefoTEtan: cefotan; cefTRIAXone: rocephin; cefotaxime: claforan
cefTAZidime: fortaz, tazicef; cefdinir: omnicef; cefixime: suprax; cefpodoxime: vantin; cefepime: maxipime
ceftaroline: teflaro; ceftolozane; cefiderocol: fetroja; ceftobiprole
# carbapenems
meropenem: merrem; imipenem; ertapenem: invanz; doripenem: doribax
# sulfonamides
sulfamethoxazole: sulfameth, smx, smz; sulfADIAZINE; silver sulfadiazine: silvadene, ssd; sulfacetamide; mafenide: sulfamylon; sulfisoxazole
# sulfonamides, salicylates
sulfaSALAzine: azulfidine
# fluoroquinolones
ciprofloxacin: cipro, ciloxan; levoFLOXacin: levaquin; moxifloxacin: avelox, vigamox; ofloxacin: floxin, ocuflox; gatifloxacin; delafloxacin: baxdela
# macrolides
azithromycin: zithromax, z pak, azithro; clarithromycin: biaxin; erythromycin: erythrocin, ilotycin, e mycin; fidaxomicin: dificid
# tetracyclines
tetracycline; doxycycline: vibramycin, doxy; minocycline: minocin; tigecycline: tygacil; demeclocycline; eravacycline; omadacycline
# aminoglycosides
gentamicin: garamycin, gentamycin; tobramycin: tobrex, tobi; amikacin; neomycin; streptomycin; paromomycin
# glycopeptides
vancomycin: vancocin, vanco, vanc, firvanq; telavancin: vibativ; dalbavancin: dalvance; oritavancin: orbactiv; teicoplanin
# lincosamides
clindamycin: cleocin; lincomycin
# oxazolidinones
linezolid: zyvox; tedizolid: sivextro
# nitroimidazoles
metroNIDAZOLE: flagyl, metrogel; tinidazole
# rifamycins
rifAMPin: rifadin, rifampicin; rifAXIMin: xifaxan; rifabutin; rifapentine
# polymyxins
polymyxin b: polymyxin; colistimethate: colistin
# azole antifungals
fluconazole: diflucan; voriconazole: vfend; posaconazole: noxafil; itraconazole: sporanox; isavuconazonium: cresemba
ketoconazole: nizoral; clotrimazole: mycelex; miconazole: monistat, micatin; econazole; terconazole
# echinocandins
micafungin: mycamine; caspofungin: cancidas; anidulafungin: eraxis
# polyenes
amphotericin b: amphotericin, fungizone; nystatin: mycostatin, nystop
# acyclovir-like antivirals
acyclovir: zovirax, aciclovir; valACYclovir: valtrex; ganciclovir: cytovene; valGANciclovir: valcyte; famciclovir: famvir
# aminoquinolines
hydroxychloroquine: plaquenil; chloroquine; primaquine
# iodine antiseptics
povidone iodine: betadine
# iodine antiseptics, iodinated contrast
iodine
#
clavulanate: clavulanic acid, clav, clavulanate k, potassium clavulanate; sulbactam; tazobactam: tazo; avibactam; vaborbactam; cilastatin; relebactam
aztreonam: azactam; trimethoprim: tmp, trimeth; DAPTOmycin: cubicin; nitrofurantoin: macrodantin, furadantin, nitrofurantoin macrocrystals, nitrofurantoin macrocrystal
fosfomycin: monurol; methenamine: hiprex; bacitracin; mupirocin: bactroban; chloramphenicol; dapsone; gramicidin
isoniazid; pyrazinamide; ethambutol: myambutol; atovaquone: mepron; proguanil; pentamidine; pyrimethamine; quiNINE; artesunate
ivermectin: stromectol; albendazole; permethrin: elimite; flucytosine; terbinafine: lamisil; tolnaftate; ciclopirox
oseltamivir: tamiflu; peramivir; baloxavir; remdesivir: veklury; nirmatrelvir; foscarnet; cidofovir; letermovir; ribavirin
lamiVUDine: epivir; zidovudine: retrovir, azt; abacavir: ziagen; emtricitabine: emtriva; tenofovir: viread; entecavir: baraclude
efavirenz: sustiva; nevirapine: viramune; rilpivirine; etravirine; ritonavir: norvir; lopinavir; darunavir: prezista; atazanavir: reyataz
raltegravir: isentress; dolutegravir: tivicay; bictegravir; elvitegravir; cobicistat; sofosbuvir; velpatasvir; ledipasvir
chlorhexidine: peridex, hibiclens, chg, periogard; hydrogen peroxide; sodium hypochlorite: dakins; acetic acid; silver nitrate
influenza vaccine: influenza virus vaccine, flu vaccine, flu shot, fluzone, fluarix, flulaval, afluria, flucelvax
pneumococcal polysaccharide vaccine: pneumovax, pneumovax 23, ppsv 23, pneumococcal vaccine polyvalent, pneumococcal 23 valent vaccine, pneumococcal polyvalent vaccine, pneumococcal 23 valent polysaccharide vaccine
pneumococcal conjugate vaccine: prevnar; pneumococcal vaccine; meningococcal vaccine: menactra, menveo, meningococcal conjugate vaccine
hepatitis b vaccine: engerix b, engerix, recombivax hb, hep b vaccine; hepatitis a vaccine: havrix, vaqta; haemophilus b vaccine: acthib, hib vaccine, haemophilus b conjugate vaccine
tetanus toxoid: tetanus, tetanus vaccine, tetanus toxoids; diphtheria toxoid: diphtheria, diphtheria toxoids; pertussis vaccine: acellular pertussis, pertussis
measles mumps rubella vaccine: mmr, mmr vaccine; varicella vaccine: varivax; zoster vaccine: shingrix; rabies vaccine; covid 19 vaccine: comirnaty, spikevax
immune globulin: ivig, immunoglobulin, gammagard, gamunex, privigen, octagam; rho d immune globulin: rhogam, rhophylac, anti d
hepatitis b immune globulin: hbig; palivizumab: synagis; nirsevimab: beyfortus
`;
