label: Robots and building
interest: robots
alternate_names: [Widget, Cog]
keywords: [
  robot, robotics, machine, gears, gadget, invention, inventor, engineering, electronics,
  circuits, snap circuits, drone, 3d printing, building, construction, construction site, crane,
  tools, fixing things, blocks, lego, duplo, magna-tiles, magnatiles, marble run, puzzle,
  rubik's cube, math, numberblocks, computer, coding, programming, video games, gaming, minecraft,
  roblox, fortnite, mario, nintendo, playstation, xbox, transformers, rescue bots, optimus prime,
  wall-e, baymax, the wild robot, storybots, bob the builder, iron man,
  ]
slots:
  land: Gear Town
  place1: the workshop
  place2: the building site
  place3: the gear tower
  companion: Bolt
  companion.kind: robot
  companion.they: he
  companion.them: him
  companion.their: his
  companion.glimpse: a blinking red light
  companion.part: antenna
  companion.feet: wheels
  companion.moved: rolled
  sound: clank
  crowd: mini bots
  local: mini bot
  food: sugar sparks
  thing: screw
  things: screws
  cover: sheet of foil
  rope: cable
  stick: pipe
  container: tin can
  boulder: iron ball
  tall: the big crane
  treasure: golden gear
  knack: use a lever
  fact: small gears can turn big ones
