/** Allergies to things that are no drug. They are shown, and leave the drug check complete. */
export const nonDrugAllergens = `
latex, natural rubber, rubber, adhesive, adhesives, tape, bandage, bandages, nickel, wool, perfume, fragrance, smoke, soap
pollen, pollens, grass, ragweed, tree, trees, hay fever, seasonal, environmental, dust, house dust, mite, mites, mold, mould
dander, animal, cat, cats, dog, dogs, horse, horses, feathers, bee, bees, wasp, wasps, hornet, insect, insects, venom, sting, stings
peanut, peanuts, nut, nuts, almond, almonds, cashew, cashews, hazelnut, hazelnuts, pecan, pecans, pistachio, walnut, walnuts, sesame
shellfish, seafood, shrimp, crab, lobster, clams, oysters, scallops, fish, salmon, tuna, egg, eggs, milk, cows milk, dairy, cheese, lactose
wheat, gluten, oats, corn, rice, soy, soya, soybean, soybeans, beans, peas, mustard, celery, garlic, onion, onions, mushroom, mushrooms
apple, apples, avocado, banana, bananas, berries, cherry, citrus, coconut, grape, kiwi, lemon, mango, melon, mint, orange, oranges, peach
pineapple, strawberry, strawberries, tomato, tomatoes, chocolate, vanilla, cinnamon, honey, beef, chicken, msg
nka, nkda, nkfa, no known allergy, no known allergies, no known drug allergy, no known drug allergies, none known
`;

/** Words in an allergy's text that describe the reaction or the record, and name no substance. */
export const allergyWords = new Set(
  `allergy allergies allergic intolerance intolerant sensitivity sensitive hypersensitivity reaction reactions adverse
  rash hives urticaria itching itch pruritus swelling angioedema anaphylaxis anaphylactic nausea vomiting diarrhea
  cough wheezing upset gi severe moderate mild history hx causes caused by from all any other related class family
  drug drugs medication medications medicine medicines medicinal meds agent agents antibiotic antibiotics
  antibacterial derived derivative derivatives analogue analogues analogs containing products substance disorder finding
  situation food foods`.split(/\s+/),
);
