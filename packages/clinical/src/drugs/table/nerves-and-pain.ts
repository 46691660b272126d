export const nervesAndPain = `
# morphine-like opioids
morphine: roxanol, duramorph, msir, astramorph, infumorph; codeine; HYDROmorphone: dilaudid; HYDROcodone; oxyCODONE: roxicodone, oxy ir
oxyMORphone: opana; buprenorphine: subutex, buprenex, butrans, belbuca; nalbuphine: nubain; butorphanol: stadol; levorphanol; opium: opium tincture; diamorphine: heroin; dihydrocodeine
# fentanyl-like opioids
fentaNYL: sublimaze, actiq; SUFentanil: sufenta; remifentanil: ultiva; ALfentanil; meperidine: demerol, pethidine
# methadone-like opioids
methadone: dolophine, methadose; propoxyphene: darvon
# tramadol-like opioids
traMADol: ultram; tapentadol: nucynta
# opioid antagonists
naloxone: narcan; naltrexone: revia; methylnaltrexone: relistor; naloxegol: movantik
# NSAIDs, salicylates
aspirin: asa, acetylsalicylic acid, bayer, bufferin; salsalate; diflunisal
# salicylates
mesalamine: asacol, pentasa, lialda, rowasa, canasa, mesalazine; balsalazide; bismuth subsalicylate: pepto bismol; salicylic acid: salicyclic acid; methyl salicylate
# NSAIDs
ibuprofen: motrin, advil, caldolor, neoprofen; naproxen: naprosyn, aleve, anaprox; ketorolac: toradol, acular; diclofenac: voltaren; indomethacin: indocin
meloxicam: mobic; celecoxib: celebrex; etodolac; nabumetone: relafen; sulindac; piroxicam; ketoprofen; flurbiprofen; oxaprozin; mefenamic acid
# benzodiazepines
LORazepam: ativan; diazePAM: valium, diastat; midazolam: versed; ALPRAZolam: xanax; clonazePAM: klonopin; temazepam: restoril
chlordiazePOXIDE: librium; oxazepam: serax; cloBAZam: onfi; clorazepate; triazolam; remimazolam
# barbiturates
PHENobarbital: phenobarb, luminal; PENTobarbital: nembutal; butalbital; primidone: mysoline; methohexital: brevital
# hydantoins
phenytoin: dilantin; fosphenytoin: cerebyx
# carbamazepine-like anticonvulsants
carBAMazepine: tegretol; OXcarbazepine: trileptal; eslicarbazepine: aptiom
# valproates
valproic acid: valproate, depakene, depacon; divalproex: depakote
# gabapentinoids
gabapentin: neurontin; pregabalin: lyrica
# SSRIs
sertraline: zoloft; FLUoxetine: prozac; PARoxetine: paxil; citalopram: celexa; escitalopram: lexapro; fluvoxaMINE: luvox
# SNRIs
venlafaxine: effexor; desvenlafaxine: pristiq; DULoxetine: cymbalta; milnacipran
# tricyclics
amitriptyline: elavil; nortriptyline: pamelor; imipramine: tofranil; desipramine; doxepin: sinequan; clomiPRAMINE
# phenothiazines
prochlorperazine: compazine; promethazine: phenergan; chlorproMAZINE: thorazine; fluPHENAZine: prolixin; perphenazine; thioridazine; trifluoperazine
# butyrophenones
haloperidol: haldol; droPERidol: inapsine
# triptans
SUMAtriptan: imitrex; rizatriptan: maxalt; ZOLMitriptan: zomig; eletriptan
# amphetamines
amphetamine; dextroamphetamine: dexedrine; lisdexamfetamine: vyvanse
# amide anesthetics
lidocaine: xylocaine, lignocaine; BUPivacaine: marcaine, sensorcaine; ROPivacaine: naropin; mepivacaine; prilocaine
# ester anesthetics
benzocaine: hurricaine; tetracaine; procaine: novocain, novocaine; chloroprocaine: nesacaine; proparacaine; cocaine
# neuromuscular blockers
succinylcholine: anectine, quelicin, suxamethonium; rocuronium: zemuron; vecuronium: norcuron; cisatracurium: nimbex; atracurium; pancuronium
#
acetaminophen: tylenol, apap, paracetamol, mapap, panadol, feverall; caffeine: caff, cafcit; capsaicin; menthol; camphor; phenol; pramoxine; dibucaine
propofol: diprivan; etomidate: amidate; ketamine: ketalar; dexmedeTOMIDine: precedex; sevoflurane; isoflurane; desflurane
sugammadex: bridion; neostigmine: bloxiverz; pyRIDostigmine: mestinon; PHYSostigmine; flumazenil: romazicon; dantrolene: dantrium, ryanodex
levETIRAcetam: keppra; brivaracetam: briviact; lacosamide: vimpat; lamoTRIgine: lamictal; topiramate: topamax; zonisamide: zonegran; ethosuximide; perampanel; tiaGABine
traZODone: desyrel; mirtazapine: remeron; buPROPion: wellbutrin; busPIRone: buspar; vortioxetine; vilazodone; phenelzine; lithium
QUEtiapine: seroquel; OLANZapine: zyprexa; risperiDONE: risperdal; ARIPiprazole: abilify; ziprasidone: geodon; cloZAPine: clozaril; lurasidone: latuda; paliperidone
zolpidem: ambien; eszopiclone: lunesta; zopiclone; zaleplon; ramelteon: rozerem; melatonin; suvorexant; chloral hydrate
donepezil: aricept; memantine: namenda; rivastigmine: exelon; galantamine; carbidopa; levodopa; entacapone: comtan; pramipexole: mirapex; rOPINIRole: requip
amantadine; selegiline; rasagiline; benztropine: cogentin; trihexyphenidyl; bromocriptine; cabergoline; riluzole; dihydroergotamine
baclofen: lioresal; cyclobenzaprine: flexeril; methocarbamol: robaxin; tiZANidine: zanaflex; carisoprodol: soma; metaxalone: skelaxin; orphenadrine
methylphenidate: ritalin; modafinil: provigil; armodafinil; atomoxetine; nicotine: nicoderm, nicoderm cq, nicorette, habitrol; varenicline: chantix; disulfiram; acamprosate
`;
