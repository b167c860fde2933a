ages: young
best_ages: { min: 2, max: 8 }
structure: growing trouble
tones: [funny, brave, calm]
needs: [cool_down, settle]
topics: [anger, shouting]
title: "{hero} and the Great Big Grumble"
refrain: Soft makes it small
feat: tamed a Grumble
departure:
  simple: |
    [color] Then some grumpy {favorite} fuzz rolled by.
    [else] Then some grumpy fuzz rolled by.
    [team] They chased it to {land}.
    [else] {party} chased it to {land}.
  rich: |
    [color] Just then a bit of {favorite} fuzz rolled by, muttering to itself.
    [else] Just then a bit of purple fuzz rolled by, muttering to itself.
    + Fuzz does not mutter as a rule, so this was worth a look.
    [team] {hero} and {partners} followed it around three corners and into {land}.
    [friend] {hero} and {their} friend {friend} followed it around three corners and into {land}.
    [else] {hero} followed it around three corners and right into {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried }
    simple: |
      [food] {hero} saw {companion} the {companion.kind} drop some {favorite}.
      [else] {hero} saw {companion} the {companion.kind} drop a snack.
      “No fair!” yelled {companion}, and FOOF, the fuzz grew.
      + It had two cross little eyes.
      Oh no, it was a Grumble!
    rich: |
      {a companion.kind} named {companion} had just dropped all of {companion.their} {food}.
      + {companion.they} had been saving them all day, and now they were all gritty.
      “It’s not FAIR!” {companion.they} yelled, and the bit of fuzz went FOOF.
      All at once it was as big as {hero}, with two cross little eyes.
      “Oh, bother, it’s a Grumble,” said {companion}, “and they never go away.”
      + “Mumble, grumble, humph,” said the Grumble, and sat on the {food}.
  - length: medium
    scene: { place: 1, pose: stand, mood: frustrated, companion: worried }
    simple: |
      “Get off my snack!” yelled {companion}.
      FOOF, it was as big as a bed.
      + “Mumble, grumble, humph,” it said.
      [team] Now {hero} and {partners} had fuzz all over.
      [else] Now {hero} had fuzz up {their} nose.
    rich: |
      “You get away from my snack this minute!” shouted {companion}.
      FOOF, went the Grumble, and now it was as big as a bed.
      “And stop going foof!” shouted {companion}, so of course it went FOOF again.
      + It seemed to gulp down each shout like a big, fizzy drink.
      {hero} sneezed, because there was now a good deal of fuzz about.
      + It was itchy stuff, and it made {them} feel a bit cross too.
  - length: long
    scene: { place: 2, pose: walk, mood: frustrated, companion: worried }
    simple: |
      “Let’s act like it’s not there,” said {hero}.
      [team] {partners} led the way, but it rolled along.
      [else] They went to {place2}, and it rolled along.
      + It sat on {companion}’s {companion.part}.
      “I am FINE!” yelled {companion}, and FOOF it went.
    rich: |
      “Let’s pretend that it isn’t there,” said {hero}, so they went to {place2}.
      [team] {partners} chatted about lunch, while the Grumble breathed down their necks.
      [else] They talked about the weather, while the Grumble breathed down their necks.
      + It followed so close that it kept bumping into {companion}’s {companion.part}.
      A passing {local} stopped to ask if anything was the matter.
      “Nothing at all, I am FINE!” roared {companion}, and there was another FOOF.
      + The {local} said that it could see that, and hurried home.
  - length: long
    scene: { place: 2, pose: hold, mood: determined, companion: worried, prop: box }
    simple: |
      {hero} stuffed the Grumble in a box.
      [team] {partners} shut the lid, and {companion} sat on it.
      [else] {companion} sat on the lid.
      + The box began to creak.
      Pop, out it came, as big as a bus!
    rich: |
      Next, {hero} found a box, and they stuffed the Grumble in by the handful.
      [team] {partners} poked in the last tufts, and {companion} sat on the lid.
      [friend] {friend} poked in the last tufts, and {companion} sat on the lid.
      [else] When the last tuft was poked in, {companion} sat on the lid.
      + For a count of three, it looked like a very good plan.
      The box began to bulge, and then to creak, and then to hum.
      Out burst the Grumble, as big as a bus and twice as cross.
      + If there is one thing that a Grumble can’t stand, it’s a lid.
  - length: short
    scene: { place: 3, pose: stand, mood: frustrated, companion: worried }
    simple: |
      [brave] “Stop right there!” yelled {helper}.
      [funny] “Buzz off, fuzz!” yelled {helper}.
      [else] “Go away, Grumble!” yelled {helper}.
      FOOF, it grew as big as a house!
      + It blocked out half the sky.
      “Oh,” whispered {hero}, and fip, it shrank.
    rich: |
      [brave] The Grumble rolled to {place3}, where {hero} faced it and yelled, “Stop!”
      [funny] The Grumble rolled to {place3}, where {hero} yelled, “Buzz off, you big fuzz!”
      [else] The Grumble rolled to {place3}, where {hero} yelled, “Go away!”
      [team] {partners} yelled too, and FOOF, it was as high as {tall}.
      [friend] {friend} yelled too, and FOOF, it was as high as {tall}.
      [else] FOOF, FOOF, FOOF, it swelled until it was as high as {tall}.
      + There was hardly any {land} left around the edges.
      @echo
      “Oh,” said {hero}, in the small voice that was all {they} had left.
      Fip, went the Grumble, and it shrank by about an inch.
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: worried }
    simple: |
      “DID YOU SEE THAT?” yelled {companion}.
      FOOF, it grew right back.
      + {companion} shut {companion.their} mouth tight.
      “Shh,” said {hero}, and fip, it went down.
    rich: |
      “DID YOU SEE THAT?” bellowed {companion}, and FOOF, the inch came right back.
      “Sorry,” {companion.they} mumbled, and fip, the inch went away again.
      {hero} looked at {companion}, and then {they} looked up at the Grumble.
      + Loud went foof, and soft went fip, every single time.
      All this while, they had been feeding it just what it liked best.
      + {they} put one finger to {their} lips, and everyone leaned in.
  - length: short
    scene: { place: 3, pose: breathe, mood: calm, companion: sleepy }
    simple: |
      Loud made it big, soft made it small!
      [interest character] So {hero} sang softly of {interest} and {favorite}.
      [interest other] So {hero} sang softly of {interest} and {favorite}.
      [character] So {hero} sang a soft song about {favorite}.
      [other] So {hero} sang a soft song about {favorite}.
      [interest] So {hero} sang a soft song about {interest}.
      [else] So {hero} sang a soft, slow song.
      + {companion} hummed along.
      [toy] Fip, fip, it was smaller than {favorite}!
      [pet] Fip, fip, it was smaller than {favorite}!
      [else] Fip, fip, fip, small as a pea!
    rich: |
      “{refrain},” whispered {hero}, “so I need something nice to say softly.”
      [interest] {they} could never stay cross while thinking of {interest}, so {they} whispered about that.
      [else] {they} whispered about warm socks, and slow boats, and toast.
      [color] {companion} listened, and let out a breath that went on and on.
      [favorite] When {they} ran out, {they} whispered about {favorite}, and {companion} breathed out slowly.
      [else] {companion} listened, and let out a breath that went on and on.
      + The hot, tight feeling in {companion.their} middle began to come undone.
      Fip, the Grumble was pony-sized, and fip, it was pillow-sized.
      Fip, fip, fip, it was as small as a pea, and purring.
  - length: long
    scene: { place: 3, pose: hold, mood: calm, companion: worried }
    simple: |
      {hero} held the Grumble up to {their} ear.
      At last {they} could hear what it said.
      + It had a wee, squeaky voice.
      “I was just sad about the snack,” it squeaked.
    rich: |
      {hero} picked up the Grumble and held it close to {their} ear.
      Now that it was small, its mumbling had turned into real words.
      “I was only trying to say that we really wanted that snack,” it squeaked.
      + “We waited all day, and then it fell, and nobody even said ‘poor you.’”
      “Poor you,” said {hero}, once to the Grumble and once to {companion}.
      + Both of them sniffed, and both of them said that it helped.
  - length: medium
    scene: { place: 1, pose: sit, mood: happy, companion: happy, prop: basket }
    simple: |
      [team] {hero} and {partners} found more {food}.
      [else] {hero} helped {companion} find more {food}.
      Oops, one fell!
      + The Grumble opened one eye.
      “Oh, well,” said {companion}, as soft as fuzz.
    rich: |
      [team] Back at {place1}, {hero} and {partners} piled up some fresh {food}.
      [else] Back at {place1}, {hero} helped {companion} gather a fresh pile of {food}.
      The very best one wobbled on the top, and then it fell, splat.
      The Grumble opened one eye, and {companion} took a very big breath.
      + All over {land}, the {crowd} covered their ears and waited.
      “Oh, well,” said {companion}, as softly as a sock landing on a rug.
      + The Grumble shut its eye again and did not grow by a hair.
  - length: long
    scene: { place: 1, pose: hold, mood: happy, companion: happy, prop: blanket }
    simple: |
      {hero} made the Grumble a bed in {a container}.
      [team] “It may wake up some day,” said {partners}.
      [else] “It may wake up some day,” {they} said.
      + Grumbles often do.
      “Then I will know what to sing,” said {companion}.
    rich: |
      {hero} made the Grumble a bed in {a container}, with no lid at all.
      [team] {partners} tucked a scrap of blanket under what might have been its chin.
      [else] {they} tucked a scrap of blanket under what might have been its chin.
      “It’s sure to wake up now and then,” {they} said, “because mine does.”
      + {companion} was amazed to hear that anyone else had ever had one.
      “I think I’ll call it Gerald,” said {companion}, “and I’ll keep my voice down.”
      + Gerald gave a tiny humph, but it was a cozy sort of humph.
return:
  simple: |
    [team] It purred, and the children slipped back.
    [else] The Grumble purred, and {hero} slipped back.
  rich: |
    {companion} waved goodbye and gave the quietest {sound} there has ever been.
    + You would have had to be a Grumble to hear it.
    [team] The children brushed off the fuzz and went back around all three corners.
    [else] {hero} brushed off the fuzz and went back around all three corners.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    In bed, {hero} hummed the soft song.
    + It got softer, and softer, and softer.
    [the-dark] Fip, fip, the dark felt small, and {they} slept.
    [else] Fip, fip, the day shrank, and {they} slept.
  rich: |
    In bed, {hero} tried the softest whisper of all, just to see.
    [the-dark] Fip, went the dark, and it shrank to the size of one snug room.
    [else] Fip, went the whole big, busy day, and it shrank to the size of a pillow.
    + Somewhere far off, a very small Grumble had begun to snore.
    Fip, fip, went the last thought of all, and {they} {were} asleep.
