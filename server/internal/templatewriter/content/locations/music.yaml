label: Music and art
interest: music and art
alternate_names: [Banjo, Tempo]
keywords: [
  music, musical, instrument, singing, song, choir, band, orchestra, concert, karaoke, piano,
  guitar, ukulele, drum, violin, cello, flute, clarinet, trumpet, saxophone, dance, dancing,
  ballet, ballerina, tap dance, hip hop, k-pop, kpop, taylor swift, art, artist, painting,
  drawing, sketching, coloring, crafts, clay, pottery, play-doh, slime, origami, sewing, fashion,
  rainbow, glitter, photography, comics, anime, manga, theater, drama, acting, circus, encanto,
  trolls, cocomelon, the wiggles, sesame street, gabby's dollhouse, toucan,
  ]
slots:
  land: Tune Town
  place1: the bandstand
  place2: the paint shop
  place3: the big stage
  companion: Jazz
  companion.kind: toucan
  companion.they: he
  companion.them: him
  companion.their: his
  companion.glimpse: a big bright beak
  companion.part: wing
  companion.feet: feet
  companion.moved: fluttered
  sound: squawk
  crowd: songbirds
  local: songbird
  food: cherries
  thing: bead
  things: beads
  cover: canvas
  rope: ribbon
  stick: long brush
  container: paint pot
  boulder: bass drum
  tall: the stage roof
  treasure: silver bell
  knack: count to four and push on the beat
  fact: short strings play high notes
