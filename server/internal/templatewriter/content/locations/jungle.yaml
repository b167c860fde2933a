label: Jungle
interest: wild animals
alternate_names: [Kiwi, Papaya]
keywords: [
  jungle, rainforest, safari, zoo, animals, wild animals, wildlife, explorer, monkey, gorilla,
  chimpanzee, orangutan, lemur, sloth, lion, tiger, leopard, jaguar, cheetah, panther, big cats,
  elephant, giraffe, zebra, hippo, rhino, panda, red panda, koala, capybara, meerkat, crocodile,
  alligator, snake, chameleon, gecko, tree frog, parrot, flamingo, lion king, simba, jungle book,
  curious george, wild kratts, madagascar, tarzan, dora the explorer, go diego go,
  ]
slots:
  land: Green Jungle
  place1: the waterfall
  place2: the rope bridge
  place3: the stone steps
  companion: Mango
  companion.kind: monkey
  companion.they: he
  companion.them: him
  companion.their: his
  companion.glimpse: a long curly tail
  companion.part: tail
  companion.feet: feet
  companion.moved: scampered
  sound: whoop
  crowd: tree frogs
  local: tree frog
  food: ripe figs
  thing: nut
  things: nuts
  cover: palm leaf
  rope: vine
  stick: bamboo pole
  container: coconut shell
  boulder: boulder
  tall: the tallest tree
  treasure: jade bead
  knack: lean in and shove, like an elephant
  fact: no two tigers have the same stripes
