label: Dinosaurs
interest: dinosaurs
alternate_names: [Moss, Juniper]
keywords: [
  dinosaur, dino, t-rex, trex, t rex, tyrannosaurus, triceratops, stegosaurus, brachiosaurus,
  brontosaurus, diplodocus, apatosaurus, velociraptor, raptor, spinosaurus, ankylosaurus,
  allosaurus, parasaurolophus, iguanodon, carnotaurus, pterodactyl, pteranodon, mosasaurus,
  sauropod, long neck, fossil, paleontology, paleontologist, prehistoric, jurassic, jurassic park,
  jurassic world, cretaceous, dino ranch, dino dana, dinosaur train, land before time,
  gigantosaurus, camp cretaceous, godzilla, volcano, lava, reptile, lizard, geology,
  rock collecting,
  ]
slots:
  land: Dinosaur Valley
  place1: the fern meadow
  place2: the warm lake
  place3: the nest cave
  companion: Fern
  companion.kind: dinosaur
  companion.they: she
  companion.them: her
  companion.their: her
  companion.glimpse: a long green neck
  companion.part: tail
  companion.feet: toes
  companion.moved: stomped
  sound: thump
  crowd: baby raptors
  local: baby raptor
  food: sweet berries
  thing: pebble
  things: pebbles
  cover: giant leaf
  rope: vine
  stick: branch
  container: eggshell
  boulder: boulder
  tall: the tallest palm
  treasure: speckled egg
  knack: push low, like a triceratops
  fact: some dinosaurs had feathers
