ages: young
best_ages: { min: 2, max: 7 }
gentle: true
structure: three tries
tones: [calm, funny]
needs: [settle]
topics: [giants, sleep]
title: "{hero} and the Sleepy Giant"
refrain: One bit at a time
feat: put a giant to sleep
departure:
  simple: |
    Then something big went {sound}.
    [team] They followed the sound to {land}.
    [else] {party} followed the sound to {land}.
  rich: |
    Just then, from somewhere far away, something very big went {sound}.
    + It was the most worn-out noise that {hero} had ever heard.
    [team] {hero} took a lantern and followed it to {land}, with {partners} close behind.
    [friend] {hero} and {their} friend {friend} took a lantern and followed it to {land}.
    [else] {hero} took a lantern and followed it all the way to {land}.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: surprised, companion: worried, prop: lantern }
    simple: |
      {hero} lifted a lantern high.
      Up, up, up went {companion.glimpse}.
      + Wiggle, jiggle, went the rest.
      [dinosaurs] “I’m {companion},” said the giant, “and I can’t sleep.”
      [else] “I’m {companion},” said a giant {companion.kind}, “and I can’t sleep.”
    rich: |
      At {place1}, {hero} lifted the lantern and saw {companion.glimpse}.
      + Up went the light, and up, and up some more.
      There was a giant {companion.kind} named {companion}, wiggling from end to end.
      [night] “It’s way past my bedtime, and I can’t sleep,” {companion.they} said.
      [else] “I have been up for three days, and I can’t sleep,” {companion.they} said.
      “When my top half lies down, my bottom half wants to dance.”
      + {hero} had met that kind of wiggle before, but never in this size.
  - length: medium
    scene: { place: 1, pose: sit, mood: surprised, companion: happy }
    simple: |
      “Try to count {crowd},” said {hero}.
      [team] {partners} sent one by, then two, then three.
      [else] One hopped by, then two, then three.
      + Hop, hop, hop, they went.
      Number four was {companion}, hopping too!
    rich: |
      “Some people count sheep,” said {hero}, but there were none to be had.
      [team] So {partners} lined up some {crowd} and asked them to hop by.
      [else] So {they} lined up some {crowd} and asked them to hop by.
      + They were proud to help, and a few even said “baa.”
      “One,” counted {companion}, “two, three, oh, that does look like fun!”
      Number four was very large, and it landed with a great big {sound}.
      + “You are not meant to count yourself,” {hero} pointed out.
  - length: long
    scene: { place: 2, pose: hold, mood: surprised, companion: happy, prop: basket }
    simple: |
      [team] {partners} found a snack at {place2}.
      [else] Would a snack at {place2} help?
      {hero} gave {companion} ten {food}.
      + Munch, crunch, gulp!
      Now the giant had wiggles and hiccups.
    rich: |
      [team] {partners} thought a snack might help, so they all went to {place2}.
      [else] Maybe a small snack would help, so they all went to {place2}.
      {hero} filled a basket with {food} and said, “Just have one.”
      + {companion} had just one, which is to say, one whole basket.
      For a moment, all was still, and it seemed to have worked.
      Then came a hiccup so big that it blew the lantern out.
      + It took six more hiccups and a lot of fumbling to light it.
  - length: long
    scene: { place: 2, pose: sit, mood: calm, companion: worried, prop: book }
    simple: |
      {hero} tried the dullest tale of all.
      “Once there was {a thing}, and it sat.”
      + That was the whole tale.
      “Ooh, is it still there?” cried {companion}.
    rich: |
      When the hiccups wore off, {hero} told the dullest story in the world.
      “Once there was {a thing}, and it sat there all day.”
      + “The next day,” {they} went on, “it sat there some more.”
      {companion} gasped and leaned in close, with eyes as round as plates.
      “Does it ever get up, and is it going to be all right?”
      + It turned out to be the most thrilling story {companion.they} had ever heard.
  - length: short
    scene: { place: 3, pose: hold, mood: worried, companion: worried, prop: blanket }
    simple: |
      [funny interest] {hero} sang about {interest}, but {companion} honked along.
      [dinosaurs] {hero} tried a song, but {companion} sang along.
      [interest] {hero} sang about {interest}, but {companion} sang along.
      [funny] {hero} tried a song, but {companion} honked along.
      [else] {hero} tried a song, but {companion} sang along.
      [toy] {hero} lent {favorite} for a cuddle.
      [pet] {hero} let {favorite} snuggle up.
      [color] {helper} tried {a favorite} blanket.
      [food] {hero} tried a snack of {favorite}.
      [favorite] {hero} told a story about {favorite}.
      [dinosaurs] {helper} tried a leaf blanket.
      [else] {helper} tried a blanket.
      [toy] That calmed just one of {companion}’s {companion.feet}.
      [pet] That warmed just one of {companion}’s {companion.feet}.
      [food] That just gave {companion} hiccups.
      [character] “Wow, then what?” cried {companion}, wide awake.
      [other] “Wow, tell me more!” cried {companion}, wide awake.
      [else] It covered just one of {companion}’s {companion.feet}.
      + @echo
    rich: |
      [funny] At {place3}, {hero} tried a lullaby, but {companion} honked along.
      [calm] At {place3}, {hero} hummed a lullaby, but {companion} hummed it louder.
      [else] At {place3}, {hero} tried a lullaby, but {companion} sang along.
      + {companion.they} did not know the words, so {companion.they} made up for it with noise.
      + Three {crowd} fell out of bed, a whole mile away.
      [team] {partners} tried a blanket, and it covered just one of {companion.their} {companion.feet}.
      [friend] {friend} tried a blanket, and it covered just one of {companion.their} {companion.feet}.
      [else] Next came a blanket, which covered just one of {companion.their} {companion.feet}.
      [toy] {hero} lent {favorite}, but a giant needs a much bigger cuddle.
      [pet] {hero} let {favorite} snuggle up, which warmed about an inch of giant.
      [food] {hero} offered {favorite}, and then there were hiccups as well as wiggles.
      [color] {hero} counted {favorite} sheep, but {companion} wanted to know all their names.
      [favorite] {hero} told a tale about {favorite}, but it was far too exciting.
      [else] There was just too much giant to put to bed all at once.
      @echo
  - length: long
    scene: { place: 3, pose: sit, mood: sad, companion: worried }
    simple: |
      “I am too big for sleep,” said {companion}.
      “It can’t get all the way around me.”
      + A big tear went plop.
      [team] {hero} and {partners} sat close by.
      [else] {hero} sat close and had a think.
    rich: |
      “I think I am just too big for sleep,” said {companion} in a small voice.
      “By the time it gets to one end of me, the other end is up.”
      + One tear rolled down, and it was enough to fill {a container}.
      {hero} did not know what to say, so {they} sat down close by.
      [team] {partners} sat down too, and the lantern made a warm, round glow.
      [else] The lantern made a warm, round glow around the two of them.
      + All over {land}, tired {crowd} held pillows over their heads.
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: worried, prop: blanket }
    simple: |
      Then {hero} heard a tiny snore.
      [team] “It’s one of {companion}’s {companion.feet}!” said {partners}.
      [else] It came from one of {companion}’s {companion.feet}.
      + All the rest went wiggle, jiggle.
      Just that one bit was fast asleep!
    rich: |
      Then {hero} heard a tiny snore, and it came from under the blanket.
      + {they} lifted one corner, as slowly as {they} could, and peeked.
      Most of {companion} was still going wiggle, jiggle, bump, and {sound}.
      But the one small bit that had been tucked in was fast asleep.
      “Nobody wake it,” whispered {hero}, who was starting to smile.
      + One bit was not very much, but it was a place to start.
  - length: short
    scene: { place: 3, pose: sit, mood: calm, companion: sleepy, prop: lantern }
    simple: |
      [interest dinosaurs] {hero} knew {interest}, and {hero} knew bedtime.
      [else] Maybe a giant had to sleep bit by bit.
      [team] “Good night, {companion.feet},” said {hero} and {partners}.
      [friend] “Good night, {companion.feet},” said {hero} and {friend}.
      [else] “Good night, {companion.feet},” said {hero}.
      [dinosaurs] “Good night, tail and long, long neck.”
      [else] “Good night, {companion.part}, and good night, eyes.”
      + Each bit grew soft and still.
    rich: |
      [interest] {hero} knew a lot about {interest}, but {they} had not learned it all at once.
      [else] {hero} knew that even a giant is made of lots of small parts.
      “{refrain},” {they} said, “that’s how we will get you to sleep.”
      “Good night, {companion.feet},” {they} whispered, and the {companion.feet} stopped dancing.
      [team] “Good night, {companion.part},” whispered {partners}, and down it drooped.
      [friend] “Good night, {companion.part},” whispered {friend}, and down it drooped.
      [else] “Good night, {companion.part},” {they} whispered next, and down it drooped.
      + It was a long way around a giant, and {hero} did not skip a thing.
      Last of all came two big eyes, which were half shut already.
  - length: long
    scene: { place: 3, pose: think, mood: happy, companion: sleepy }
    simple: |
      But one last wiggle was still up.
      {hero} found it on {companion}’s back.
      + It was a very small one.
      “Good night to you, too,” {they} said.
    rich: |
      But one last wiggle was still awake, and it did not want to be caught.
      It ran up {companion}’s side, over the top, and down the other side.
      + It hid for a while in a spot that was very ticklish.
      {hero} waited until it came by, and laid one warm hand on it.
      “I did not forget you,” {they} said, “so good night, little wiggle.”
      + That was all it had been waiting for, and it lay right down.
  - length: medium
    scene: { place: 3, pose: breathe, mood: sleepy, companion: sleepy, prop: lantern }
    simple: |
      [team] “Hush,” said {partners} to {place3}.
      [else] Hush went {place3}.
      Hush went all of {land}.
      + Even the lantern grew dim.
      “Thank you, {hero},” said a slow, slow voice.
    rich: |
      A hush spread over {place3}, and then over all of {land}.
      The {crowd} curled up in a heap against {companion}’s warm side.
      + Up they went when {companion.they} breathed in, and down when {companion.they} breathed out.
      {hero} turned the lantern low, until it was just a crumb of gold.
      “Thank you,” mumbled {companion}, “from every last bit of me.”
      + The words were so slow and heavy that they barely made it out.
return:
  simple: |
    [night] {companion} gave one enormous yawn.
    [team] One giant, sleepy yawn blew them all back.
    [else] One giant, sleepy yawn blew {hero} softly back.
  rich: |
    Then, sound asleep at last, {companion} gave one enormous yawn.
    + It was as warm as a bath, and it smelled of {food}.
    [team] It lifted the children like feathers and blew them softly back.
    [else] It lifted {hero} like a feather and blew {them} softly back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    It blew {hero} softly home to bed.
    + The covers were warm, and the night was still.
    [the-dark] “Good night, toes, and good night, dark,” whispered {hero}.
    [else] “Good night, toes,” whispered {hero}.
  rich: |
    {hero} landed in bed, and the covers came floating down on top.
    [the-dark] “Good night, dark,” {they} whispered, for it was only one more sleepy giant.
    [else] “Good night, toes,” {they} whispered, and then, “Good night, knees.”
    + One bit at a time, everything grew warm and heavy.
    {they} meant to say good night to it all, but sleep got there first.
