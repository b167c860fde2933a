label: Farm
interest: farm animals
alternate_names: [Daisy, Buttercup]
keywords: [
  farm, farmer, farm animals, barn, ranch, tractor, combine harvester, john deere, hay,
  baby animals, baby pigs, baby goats, baby chicks, cow, calf, pig, piglet, sheep, lamb, goat,
  horse, pony, horseback riding, donkey, llama, alpaca, chicken, chick, hen, rooster, duck,
  duckling, goose, dog, puppy, cat, kitten, kitty, hamster, guinea pig, veterinarian, cowboy,
  cowgirl, rodeo, gardening, pumpkin, orchard, baking, cooking, old macdonald, peppa pig, bluey,
  shaun the sheep, charlotte's web, stardew valley, hello kitty,
  ]
slots:
  land: Sunny Farm
  place1: the red barn
  place2: the duck pond
  place3: the orchard
  companion: Clover
  companion.kind: cow
  companion.they: she
  companion.them: her
  companion.their: her
  companion.glimpse: a big soft nose
  companion.part: tail
  companion.feet: hooves
  companion.moved: plodded
  sound: moo
  crowd: ducklings
  local: duckling
  food: apples
  thing: seed
  things: seeds
  cover: feed sack
  rope: rope
  stick: fence pole
  container: milk pail
  boulder: pumpkin
  tall: the barn roof
  treasure: brass bell
  knack: pull slow and steady, like a tractor
  fact: cows know their friends by sight
