label: Ocean
interest: the sea
alternate_names: [Finn, Tully]
keywords: [
  ocean, sea, under the sea, underwater, sea creatures, sea animals, marine biology, beach,
  seashell, whale, orca, narwhal, dolphin, shark, baby shark, megalodon, fish, fishing, octopus,
  squid, jellyfish, starfish, seahorse, stingray, turtle, crab, lobster, otter, axolotl, coral,
  aquarium, mermaid, ariel, moana, nemo, dory, octonauts, spongebob, bubble guppies, pirate, boat,
  ship, sailing, submarine, titanic, swimming, surfing, snorkeling, scuba, diving,
  ]
slots:
  land: Bubble Bay
  place1: the coral garden
  place2: the kelp forest
  place3: the sunken ship
  companion: Bo
  companion.kind: whale
  companion.they: he
  companion.them: him
  companion.their: his
  companion.glimpse: a wide blue tail
  companion.part: tail
  companion.feet: fins
  companion.moved: glided
  sound: whoosh
  crowd: crabs
  local: crab
  food: kelp cakes
  thing: shell
  things: shells
  cover: old sail
  rope: kelp rope
  stick: oar
  container: clamshell
  boulder: sea rock
  tall: the ship’s mast
  treasure: pink pearl
  knack: wait for the wave, then push
  fact: whales hear songs from far away
