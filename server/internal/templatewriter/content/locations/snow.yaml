label: Snow and ice
interest: snow and ice
alternate_names: [Flurry, Nib]
keywords: [
  snow, snowy, snowman, build a snowman, snowflake, snowball, snow day, snow fort, winter,
  blizzard, ice, icicle, iceberg, glacier, igloo, arctic, antarctica, north pole, south pole,
  northern lights, penguin, polar bear, arctic fox, snow leopard, snowy owl, seal, walrus, puffin,
  reindeer, husky, mammoth, yeti, sled, sledding, skiing, snowboarding, ice skating,
  figure skating, hockey, ice hockey, frozen, elsa, olaf, happy feet, pingu, ice age, santa,
  christmas, weather,
  ]
slots:
  land: Frost Point
  place1: the snowy hill
  place2: the frozen pond
  place3: the ice cave
  companion: Pip
  companion.kind: penguin
  companion.they: she
  companion.them: her
  companion.their: her
  companion.glimpse: a bright orange beak
  companion.part: flipper
  companion.feet: feet
  companion.moved: waddled
  sound: honk
  crowd: seal pups
  local: seal pup
  food: snow cones
  thing: ice cube
  things: ice cubes
  cover: wool quilt
  rope: long scarf
  stick: ski pole
  container: bucket
  boulder: snowball
  tall: the ice peak
  treasure: blue crystal
  knack: slide it along, like a sled
  fact: penguins huddle to stay warm
