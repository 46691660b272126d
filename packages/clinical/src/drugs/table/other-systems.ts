export const otherSystems = `
# insulins
insulin; insulin regular: regular insulin, insulin human regular, regular human insulin, humulin r, novolin r
insulin nph: nph, nph insulin, insulin isophane, isophane insulin, insulin human nph, humulin n, novolin n
insulin lispro: lispro, lispro insulin, humalog, admelog; insulin aspart: aspart, aspart insulin, novolog, novorapid; insulin glulisine: glulisine, apidra
insulin glargine: glargine, glargine insulin, lantus, basaglar, semglee; insulin detemir: detemir, detemir insulin, levemir; insulin degludec: degludec, tresiba
insulin lispro protamine: lispro protamine; insulin aspart protamine: aspart protamine
insulin nph-regular 70/30: humulin 70/30, novolin 70/30, insulin 70/30, insulin nph and regular 70/30
insulin aspart 70/30: novolog mix, novolog mix 70/30, novolog 70/30, insulin aspart protamine-aspart
insulin lispro 75/25: humalog mix 75/25, humalog 75/25; insulin lispro 50/50: humalog mix 50/50, humalog 50/50
# sulfonylureas
glipiZIDE: glucotrol; glyBURIDE: diabeta, micronase, glibenclamide; glimepiride: amaryl; gliclazide
# gliptins
SITagliptin: januvia; linagliptin: tradjenta; sAXagliptin: onglyza; alogliptin
# gliflozins
empagliflozin: jardiance; dapagliflozin: farxiga; canagliflozin: invokana
# GLP-1 agonists
semaglutide: ozempic; liraglutide: victoza; dulaglutide: trulicity; exenatide: byetta
# corticosteroids
predniSONE: deltasone; prednisoLONE: orapred, pred forte; methylPREDNISolone: medrol; dexAMETHasone: decadron; hydrocortisone: cortef; cortisone
betamethasone: celestone; triamcinolone: kenalog; fludrocortisone: florinef; budesonide: pulmicort; fluticasone: flovent; mometasone
beclomethasone: qvar; clobetasol; fluocinonide; fluocinolone; desonide; loteprednol; fluorometholone
# thionamides
methIMAzole: tapazole; propylthiouracil: ptu
# bisphosphonates
alendronate: alendronic acid, fosamax; pamidronate: aredia; zoledronic acid: zometa, reclast; risedronate; ibandronate
# proton pump inhibitors
pantoprazole: protonix; omeprazole: prilosec; esomeprazole: nexium; lansoprazole: prevacid; RABEprazole: aciphex; dexlansoprazole: dexilant
# H2 blockers
famotidine: pepcid; raNITIdine; cimetidine: tagamet; nizatidine
# antidiarrheal opioids
diphenoxylate
# setrons
ondansetron: zofran; granisetron: kytril; palonosetron: aloxi; dolasetron: anzemet
# beta agonists
albuterol: salbutamol, ventolin, proventil, proair, accuneb; levalbuterol: xopenex; salmeterol: serevent; formoterol: perforomist; arformoterol: brovana; vilanterol; olodaterol; terbutaline: brethine
# atropine-like drugs
atropine; ipratropium: atrovent; tiotropium: spiriva; scopolamine: hyoscine, transderm scop; hyoscyamine: levsin; belladonna; homatropine
# iodinated contrast
iohexol: omnipaque; iopamidol: isovue; iodixanol: visipaque; ioversol: optiray; iopromide: ultravist; diatrizoate: gastrografin, gastroview
# gadolinium contrast
gadobutrol: gadavist; gadoterate: dotarem; gadobenate: multihance; gadoteridol: prohance; gadopentetate: magnevist; gadodiamide: omniscan
# platinum compounds
CISplatin; CARBOplatin; oxaliplatin
# taxanes
PACLitaxel: taxol; DOCEtaxel: taxotere
# anthracyclines
DOXOrubicin: adriamycin; DAUNOrubicin; IDArubicin; epiRUBicin
# vinca alkaloids
vinCRIStine: oncovin; vinBLAStine; vinorelbine
#
metFORMIN: glucophage; pioglitazone: actos; rosiglitazone; repaglinide: prandin; nateglinide; acarbose; glucagon: glucagen; diazoxide
levothyroxine: synthroid, levoxyl, levothroid, thyroxine; liothyronine: cytomel; thyroid: armour thyroid; desmopressin: ddavp; octreotide: sandostatin; cosyntropin: cortrosyn
calcitonin: miacalcin, calcitonin salmon; cinacalcet: sensipar; denosumab; raloxifene: evista; estradiol; conjugated estrogens: premarin, estrogens conjugated; ethinyl estradiol
progesterone; medroxyPROGESTERone: provera; megestrol: megace; norethindrone; levonorgestrel; etonogestrel; testosterone
oxytocin: pitocin; miSOPROStol: cytotec; miFEPRIStone; methylergonovine: methergine; carboprost: hemabate; dinoprostone: cervidil; poractant alfa: curosurf; beractant: survanta; calfactant
metoclopramide: reglan; aprepitant; fosaprepitant; droNABinol: marinol; meclizine: antivert; dimenhyDRINATE: dramamine; trimethobenzamide: tigan
docusate: colace, dss; senna: sennosides, sennoside, senokot; bisacodyl: dulcolax; polyethylene glycol: polyethylene glycol 3350, peg 3350, miralax, glycolax, macrogol
lactulose: enulose, chronulac; psyllium: metamucil; methylcellulose: citrucel; polycarbophil; glycerin: glycerol; mineral oil; sorbitol; lubiprostone; linaclotide: linzess; alvimopan: entereg
loperamide: imodium; simethicone: mylicon, simeth, gas x; sucralfate: carafate; dicyclomine: bentyl; glycopyrrolate: robinul; ursodiol: actigall
pancrelipase: creon, zenpep, pancreaze, viokace, lipase protease amylase; lactobacillus: lactobacillus acidophilus, acidophilus, culturelle, floranex, lactinex; saccharomyces boulardii: florastor
diphenhydrAMINE: benadryl; hydrOXYzine: atarax, vistaril; loratadine: claritin; cetirizine: zyrtec; levocetirizine; fexofenadine: allegra; chlorpheniramine; pheniramine; cyproheptadine; doxylamine; azelastine
montelukast: singulair; zafirlukast; theophylline; aminophylline; roflumilast; umeclidinium: incruse; cromolyn; racepinephrine: racemic epinephrine; dornase alfa: pulmozyme
guaiFENesin: robitussin; dextromethorphan; benzonatate: tessalon; acetylcysteine: mucomyst, acetadote, n acetylcysteine; pseudoephedrine: sudafed; oxymetazoline: afrin
tamsulosin: flomax; alfuzosin; finasteride: proscar; dutasteride: avodart; oxyBUTYnin: ditropan; tolterodine: detrol; solifenacin: vesicare; trospium; mirabegron: myrbetriq; bethanechol; phenazopyridine: pyridium
allopurinol: zyloprim; febuxostat: uloric; colchicine: colcrys; probenecid; rasburicase: elitek
tacrolimus: prograf; cycloSPORINE: sandimmune, restasis, ciclosporin; sirolimus: rapamune; everolimus; mycophenolate: mycophenolic acid; azaTHIOprine: imuran; leflunomide; basiliximab; antithymocyte globulin: thymoglobulin
methotrexate; cycloPHOSphamide: cytoxan; ifosfamide; mesna; cytarabine; fluorouracil: 5 fu; capecitabine: xeloda; gemcitabine; fludarabine; azaCITIDine; decitabine; PEMEtrexed
etoposide; irinotecan; bleomycin; bendamustine; busulfan: myleran, busulfex; melphalan: alkeran; temozolomide: temodar; chlorambucil; dacarbazine; mitoMYcin; mercaptopurine; hydroxyUREA: hydrea; bortezomib: velcade; lenalidomide: revlimid
imatinib: gleevec; dasatinib; erlotinib: tarceva; osimertinib; ruxolitinib: jakafi; SORAfenib; SUNItinib; abiraterone; enzalutamide; palbociclib; ibrutinib; venetoclax; tretinoin
riTUXimab: rituxan; inFLIXimab: remicade; adalimumab: humira; tocilizumab: actemra; trastuzumab; bevacizumab; pembrolizumab; nivolumab; alemtuzumab: campath, lemtrada; brentuximab vedotin; etanercept
tamoxifen; anastrozole: arimidex; letrozole: femara; exemestane; bicalutamide: casodex; leuprolide: lupron; leucovorin: folinic acid
latanoprost: xalatan; bimatoprost: lumigan; travoprost: travatan; brimonidine: alphagan; pilocarpine; tropicamide; cyclopentolate; naphazoline; olopatadine; ketotifen; fluorescein
artificial tears: artificial tear, ocular lubricant; carboxymethylcellulose; hypromellose; polyvinyl alcohol; povidone; propylene glycol
petrolatum: white petrolatum, aquaphor, vaseline; lanolin; zinc oxide: desitin; calamine; dimethicone; ammonium lactate; urea; collagenase: santyl; papain; witch hazel: tucks; carbamide peroxide: debrox; selenium sulfide
activated charcoal: charcoal, charcoal activated; fomepizole; methylene blue; pralidoxime; deferoxamine; hyaluronidase; sodium thiosulfate; barium sulfate; perflutren: definity; tuberculin: ppd, tubersol, tuberculin protein
`;
