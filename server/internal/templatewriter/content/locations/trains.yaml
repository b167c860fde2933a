label: Trains and vehicles
interest: things that go
alternate_names: [Toot, Piston]
keywords: [
  train, steam engine, locomotive, railroad, railway, subway, tram, thomas the tank engine,
  thomas and friends, chuggington, mighty express, brio, vehicle, things that go, car, race car,
  hot wheels, lightning mcqueen, formula 1, nascar, go kart, truck, monster truck, monster jam,
  fire truck, fire engine, firefighter, garbage truck, dump truck, tow truck, police car,
  ambulance, bus, digger, excavator, bulldozer, cement mixer, airplane, plane, jet, helicopter,
  motorcycle, dirt bike, engine, wheels, paw patrol, blaze, blippi, super wings,
  ]
slots:
  land: Whistle Town
  place1: the station
  place2: the tall bridge
  place3: the engine shed
  companion: Chuff
  companion.kind: steam engine
  companion.they: he
  companion.them: him
  companion.their: his
  companion.glimpse: a shiny blue funnel
  companion.part: whistle
  companion.feet: wheels
  companion.moved: chugged
  sound: toot
  crowd: little trucks
  local: little truck
  food: hot rolls
  thing: bolt
  things: bolts
  cover: tarp
  rope: tow rope
  stick: rail
  container: coal bucket
  boulder: oil drum
  tall: the clock tower
  treasure: gold ticket
  knack: start slow, like a long train
  fact: trains use sand to grip the rails
