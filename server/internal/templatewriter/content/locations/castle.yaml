label: Castles and dragons
interest: castles
alternate_names: [Cinder, Sorrel]
keywords: [
  castle, palace, kingdom, dragon, knight, princess, prince, king, queen, crown, royal, unicorn,
  pegasus, wizard, witch, magic, fairy tale, fairytale, fantasy, medieval, mythology, history,
  viking, elf, elves, dress up, disney, cinderella, rapunzel, belle, snow white, sleeping beauty,
  sofia the first, my little pony, harry potter, hogwarts, narnia, hobbit, percy jackson,
  wings of fire, how to train your dragon, toothless, zelda, dungeons and dragons, chess, barbie,
  doll, books, reading,
  ]
slots:
  land: Rose Kingdom
  place1: the castle gate
  place2: the rose garden
  place3: the great hall
  companion: Ember
  companion.kind: dragon
  companion.they: she
  companion.them: her
  companion.their: her
  companion.glimpse: a shiny red wing
  companion.part: tail
  companion.feet: claws
  companion.moved: swooped
  sound: poof
  crowd: castle mice
  local: castle mouse
  food: jam tarts
  thing: coin
  things: coins
  cover: royal flag
  rope: bell rope
  stick: flagpole
  container: goblet
  boulder: barrel
  tall: the high tower
  treasure: ruby ring
  knack: wind a rope, like a drawbridge
  fact: some castles had secret doors
