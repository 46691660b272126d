export const nutrition = `
# injected irons
iron sucrose: venofer; iron dextran: infed; ferric gluconate: ferrlecit, sodium ferric gluconate; ferumoxytol: feraheme; ferric carboxymaltose: injectafer
#
sodium chloride: nacl, saline; dextrose: dext, glucose, glutose; water: sw, swfi, h2o; lactated ringers: lr, lactated ringer, ringers lactate, ringers lactated, hartmanns
balanced electrolytes: electrolytes, plasma lyte, normosol, normosol r, isolyte; dialysis solution: prismasate, prismasol, dianeal, dialysate
potassium; potassium chloride: kcl; potassium phosphate: k phosphate, kphos; potassium acetate; potassium citrate; potassium bicarbonate: effer k; potassium iodide: sski
sodium bicarbonate: nahco3; sodium phosphate; sodium acetate; sodium citrate; citric acid; sodium lactate; sodium fluoride; sodium glycerophosphate; phosphorus
magnesium; magnesium sulfate: mgso4; magnesium oxide: magnesium ox, magox; magnesium hydroxide; magnesium citrate; magnesium chloride; magnesium gluconate; aluminum hydroxide: amphojel
calcium; calcium carbonate: tums, os cal, caltrate, oyster shell calcium; calcium gluconate; calcium chloride: cacl; calcium acetate: phoslo; calcium citrate
sevelamer: renagel, renvela; lanthanum: fosrenol; sodium polystyrene sulfonate: kayexalate, sodium polystyrene, sps; patiromer: veltassa; sodium zirconium cyclosilicate: lokelma
iron; ferrous sulfate: feosol, feso4, iron sulfate; ferrous gluconate; ferrous fumarate; iron polysaccharide: polysaccharide iron; zinc; zinc sulfate; selenium; copper; trace elements
multivitamin: multivitamins, multi vitamin, multiple vitamin, mvi, multivit, theragran, therapeutic multivitamin; minerals: mineral; prenatal vitamin: prenatal multivitamin, prenatal; vitamin b complex: b complex; renal vitamin: nephrocaps, nephro vite
vitamin a; thiamine: vitamin b1, thiamin; riboflavin: vitamin b2; niacin: nicotinic acid, vitamin b3; pyridoxine: vitamin b6; biotin; folic acid: folate, folvite
cyanocobalamin: vitamin b12, b12; hydroxocobalamin; ascorbic acid: vitamin c; vitamin e; phytonadione: vitamin k, vitamin k1, mephyton, aquamephyton, phytomenadione
fat emulsion: intralipid, smoflipid, lipid emulsion; amino acids: amino acid, travasol, trophamine, aminosyn, clinisol; parenteral nutrition: tpn; sucrose: sweet ease
fish oil: omega 3, omega 3 fatty acids, omega 3 acid ethyl esters, lovaza; levOCARNitine: carnitor; glutamine; coenzyme q10: ubidecarenone; glucosamine
# D vitamins
vitamin d; cholecalciferol: vitamin d3; ergocalciferol: vitamin d2, drisdol; calcitriol: rocaltrol; paricalcitol: zemplar; doxercalciferol: hectorol
`;
