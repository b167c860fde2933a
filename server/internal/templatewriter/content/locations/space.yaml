label: Space
interest: space
alternate_names: [Orbit, Quib]
keywords: [
  space, outer space, rocket, rocket ship, spaceship, space station, astronaut, astronomy, alien,
  ufo, planet, moon, star, stargazing, solar system, galaxy, milky way, universe, comet, asteroid,
  meteor, black hole, constellation, eclipse, telescope, satellite, mars, jupiter, saturn, venus,
  neptune, pluto, nasa, rover, star wars, star trek, jedi, yoda, grogu, mandalorian,
  buzz lightyear, stitch, among us, ready jet go, sci-fi, science fiction, science,
  ]
slots:
  land: Comet Cove
  place1: the moon base
  place2: the crystal crater
  place3: the star garden
  companion: Zib
  companion.kind: alien
  companion.they: he
  companion.them: him
  companion.their: his
  companion.glimpse: a round purple face
  companion.part: antenna
  companion.feet: feet
  companion.moved: bounced
  sound: boing
  crowd: moon mice
  local: moon mouse
  food: star puffs
  thing: moon rock
  things: moon rocks
  cover: sun shield
  rope: cord
  stick: flagpole
  container: helmet
  boulder: meteor
  tall: the launch tower
  treasure: star gem
  knack: push back to go forward, like a rocket
  fact: the sun is a star
