export const heartAndBlood = `
# ACE inhibitors
lisinopril: prinivil, zestril; enalapril: vasotec; enalaprilat; captopril: capoten; ramipril: altace; benazepril: lotensin
quinapril: accupril; fosinopril; perindopril; trandolapril; moexipril
# angiotensin receptor blockers
losartan: cozaar; valsartan: diovan; irbesartan: avapro; candesartan: atacand; olmesartan: benicar; telmisartan: micardis
# beta blockers
metoprolol; atenolol: tenormin; carvedilol: coreg; labetalol: trandate, normodyne; propranolol: inderal; esmolol: brevibloc
bisoprolol: zebeta; nadolol: corgard; nebivolol: bystolic; sotalol: betapace; timolol: timoptic; betaxolol; acebutolol; pindolol; levobunolol
# dihydropyridines
amLODIPine: norvasc; NIFEdipine: procardia, adalat; niCARdipine: cardene; niMODipine: nimotop, nymalize; clevidipine: cleviprex; felodipine: plendil; isradipine
# statins
atorvastatin: lipitor; simvastatin: zocor; pravastatin: pravachol; rosuvastatin: crestor; lovastatin: mevacor; pitavastatin: livalo; fluvastatin
# fibrates
fenofibrate: tricor; gemfibrozil: lopid
# loop diuretics
furosemide: lasix, frusemide; bumetanide: bumex; torsemide: demadex
# thiazides
hydroCHLOROthiazide: hctz, microzide, hydrodiuril; chlorothiazide: diuril; chlorthalidone; metOLazone: zaroxolyn; indapamide
# carbonic anhydrase inhibitors
acetaZOLAMIDE: diamox; methazolAMIDE; dorzolamide: trusopt; brinzolamide: azopt
# nitrates
nitroglycerin: ntg, nitroglycerine, glyceryl trinitrate, nitro bid, nitro dur, tridil; isosorbide mononitrate: monoket; isosorbide dinitrate: isordil
# heparins
heparin: ufh, unfractionated heparin; enoxaparin: lovenox; dalteparin: fragmin; tinzaparin
# pentasaccharides
fondaparinux: arixtra
# coumarins
warfarin: coumadin, jantoven
# factor Xa inhibitors
apixaban: eliquis; rivaroxaban: xarelto; edoxaban: savaysa
# thrombin inhibitors
dabigatran: pradaxa; argatroban; bivalirudin: angiomax; lepirudin
# thienopyridines
clopidogrel: plavix; prasugrel: effient; ticlopidine
# thrombolytics
alteplase: activase, cathflo, tpa; tenecteplase: tnkase; reteplase
# erythropoietins
epoetin alfa: epoetin, epogen, procrit, retacrit, erythropoietin; darbepoetin alfa: darbepoetin, aranesp
# filgrastims
filgrastim: neupogen, zarxio, granix; pegfilgrastim: neulasta
#
dilTIAZem: cardizem; verapamil: calan, isoptin; amiodarone: cordarone, pacerone, nexterone; dronedarone: multaq; digoxin: lanoxin, digitek
adenosine: adenocard; dofetilide: tikosyn; ibutilide: corvert; flecainide: tambocor; propafenone: rythmol; procainamide; quiNIDine; mexiletine; disopyramide
hydrALAZINE: apresoline; minoxidil; nitroprusside: nipride, nitropress; cloNIDine: catapres; guanFACINE; methyldopa: aldomet; fenoldopam
doxazosin: cardura; terazosin: hytrin; prazosin: minipress; phentolamine; phenoxybenzamine; sacubitril; aliskiren; ranolazine: ranexa; ivabradine: corlanor
spironolactone: aldactone; eplerenone: inspra; triamterene; aMILoride; ethacrynic acid: edecrin, ethacrynate; mannitol: osmitrol; tolvaptan: samsca
EPINEPHrine: adrenalin, adrenaline, epipen, epi; norepinephrine: levophed, noradrenaline; phenylephrine: neo synephrine; ePHEDrine
DOPamine; DOBUTamine: dobutrex; milrinone: primacor; isoproterenol: isuprel; vasopressin: vasostrict, pitressin; midodrine: proamatine; droxidopa; nesiritide
ezetimibe: zetia; cholestyramine: questran; colestipol; colesevelam: welchol; regadenoson: lexiscan
sildenafil: revatio, viagra; tadalafil: cialis, adcirca; epoprostenol: flolan, veletri; treprostinil: remodulin; bosentan; ambrisentan; macitentan; riociguat; alprostadil
ticagrelor: brilinta; cangrelor: kengreal; dipyridamole: persantine; cilostazol: pletal; pentoxifylline; eptifibatide: integrilin; tirofiban: aggrastat; abciximab; anagrelide
protamine; tranexamic acid: cyklokapron, txa; aminocaproic acid: amicar; idarucizumab: praxbind; thrombin; prothrombin complex: kcentra
factor viia: novoseven; factor viii: antihemophilic factor; factor ix; albumin: albuminar, albutein, flexbumin, buminate; hetastarch: hespan; dextran
digoxin immune fab: digifab, digibind; eltrombopag; romiplostim
`;
