label: Forest
interest: the woods
alternate_names: [Hazel, Maple]
keywords: [
  forest, woods, woodland, nature, outdoors, tree, tree house, camping, hiking, scouts, fox, wolf,
  wolves, bear, teddy bear, deer, moose, owl, bird, squirrel, chipmunk, raccoon, hedgehog, beaver,
  badger, rabbit, bunny, mouse, mice, frog, bug, insect, butterfly, ladybug, beetle, bee, snail,
  worm, spider, mushroom, acorn, flower, fairy, gnome, gruffalo, winnie the pooh, peter rabbit,
  daniel tiger, warrior cats, calico critters, animal crossing, pokemon, pokémon, pikachu,
  ]
slots:
  land: Acorn Wood
  place1: the clearing
  place2: the creek bridge
  place3: the old oak
  companion: Rusty
  companion.kind: fox
  companion.they: she
  companion.them: her
  companion.their: her
  companion.glimpse: a bushy red tail
  companion.part: tail
  companion.feet: paws
  companion.moved: trotted
  sound: yip
  crowd: chipmunks
  local: chipmunk
  food: blackberries
  thing: acorn
  things: acorns
  cover: moss mat
  rope: vine
  stick: branch
  container: old nest
  boulder: log
  tall: the tallest pine
  treasure: silver feather
  knack: rock it loose, bit by bit, like a beaver
  fact: owls can fly with almost no sound
