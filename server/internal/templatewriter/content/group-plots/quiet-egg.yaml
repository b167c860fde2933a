ages: young
best_ages: { min: 2, max: 7 }
gentle: true
structure: loud to quiet
tones: [calm, curious]
needs: [settle, comfort, courage]
topics: [eggs, chicks]
title: "The Egg That Said No"
refrain: Ready when you are
feat: hatched a shy egg
join_in: Everyone cups a pretend egg, leans in close, and whispers “Ready when you are.”
departure:
  simple: |
    Then a note came: “Our egg won’t hatch!”
    Off they went to {land}.
  rich: |
    Just then, a card came from {land}, with a speckled egg on it.
    + The date had been crossed out and changed five times.
    “Come and see it hatch,” said the card, so {hero} went.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: egg }
    simple: |
      {companion} the {companion.kind} showed them a big egg.
      {team} knocked on the shell.
      + Tip, tap, is someone home?
      {team} said, “Come out,” but it said, “No.”
    rich: |
      At {place1}, {a companion.kind} named {companion} was keeping the egg warm.
      “I found it weeks ago,” {companion.they} said, “and it will not come out.”
      + {companion.they} had knitted it nine hats, in nine shapes, just in case.
      {team} knocked on the shell and asked if anyone was in.
      {team} put an ear to it and heard the egg say, “No.”
      + After a moment it added, “Thank you,” for it was a polite egg.
  - length: medium
    scene: { place: 1, pose: hold, mood: happy, companion: worried, prop: basket }
    simple: |
      {team} set out some {food}.
      They called, “Yum, yum, come and get some!”
      + Munch, munch, munch, went {companion}.
      “Slide it under the door,” said the egg.
    rich: |
      {team} set out a dish of {food}, right next to the shell.
      {team} said, “Mmm,” and made loud munching sounds.
      + {companion} helped with that part, and soon they needed a new dish.
      The egg leaned a little way toward the smell.
      “Could you slide it under the door?” it asked, but eggs have no doors.
      + So it said that it was not hungry, and its tummy rumbled.
  - length: long
    scene: { place: 1, pose: wave, mood: happy, companion: happy, prop: egg }
    simple: |
      {team} tried a knock-knock joke.
      “Who’s there?” said the egg.
      + “Come out and see,” they said.
      “Nice try,” said the egg.
    rich: |
      {team} had a clever plan, and said, “Knock, knock.”
      “Who’s there?” asked the egg, because you just have to.
      + They all held their breath, for it was going very well.
      “You will have to come out and see,” said {team}.
      The egg thought about this for a bit, and then it said, “Nice try.”
      + But it did rock a little, the way you do when you hold in a laugh.
  - length: short
    scene: { place: 2, pose: cheer, mood: surprised, companion: worried, prop: drum }
    simple: |
      [funny] {team} honked horns and yelled, “Come out!”
      [else] {team} banged pots and yelled, “Come out!”
      [interest] {team} shouted all about {interest}.
      [else] {team} shouted, “It’s fun out here!”
      + Crash, bang, toot, hooray!
      The egg rolled off and hid.
    rich: |
      [funny] To show it a good time, {team} led a parade of honking horns.
      [else] To show it a good time, {team} led a parade of pots and pans.
      [interest] “Come out, we have {interest} out here!” shouted {team}.
      [else] “Come out, come out, it’s fun out here!” shouted {team}.
      + The {crowd} crashed cymbals, and {companion} went {sound}.
      The egg gave a jump and rolled away as fast as an egg can.
      It did not stop until it was under a blanket at {place3}.
      + Only its round end stuck out, and that was shaking.
  - length: long
    scene: { place: 3, pose: walk, mood: worried, companion: worried, prop: blanket }
    simple: |
      {team} put all the noisy things away.
      {team} crept up to the egg.
      + Shh, shh, not a sound.
      “We did not mean to scare you,” they said.
    rich: |
      {team} put the noisy things away, one by one, without a clink.
      {team} led the way to the blanket, as softly as falling snow.
      + Even {companion} crept along, which took a lot of work.
      “We did not mean to scare you,” they said to the lump.
      “I’m not scared,” said the lump, “I am just being an egg over here.”
      + But it did not roll any farther, and that was something.
  - length: medium
    scene: { place: 3, pose: think, mood: calm, companion: worried, prop: egg }
    simple: |
      “What is it like in there?” asked {team}.
      The egg said, “It’s warm and soft and still.
      + No one tells me to hurry up.
      Is there any of that out there?”
    rich: |
      Then {team} asked something that no one had thought to ask.
      “What is it like in there, and what do you like about it?”
      + The egg was so surprised that it took a while to answer.
      “It’s warm and it’s hushed, and no one rushes me,” said the egg.
      “I would come out, if you had any of that out there.”
      + The children looked at one another, for they thought they might have some.
  - length: short
    scene: { place: 3, pose: sit, mood: calm, companion: happy, prop: egg }
    simple: |
      “Let’s be soft, and wait,” said {team}.
      “{refrain},” whispered {team}.
      + They sat in a ring and did not rush.
      “{refrain},” they all whispered, and crick, crack!
    rich: |
      “Let’s make it feel like an egg out here,” said {team}.
      They sat in a warm, round ring, with no gaps and no noise.
      “{refrain},” whispered {team}, and meant it.
      + Nothing happened for a good long time, and they let it.
      “{refrain},” they all whispered, and crick went the shell, then crack.
      + A piece the size of a crumb fell off, and an eye looked out.
  - length: medium
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: egg }
    simple: |
      Out came a foot, and then some fluff.
      {team} held very still.
      + Out came two round, black eyes.
      It was the smallest chick in the world.
    rich: |
      Out came one foot, which felt the air and went back in.
      “{refrain},” breathed {team}, and out it came again.
      + It brought the other foot with it, and then a good deal of fluff.
      There stood the smallest chick that had ever been seen in {land}.
      {team} wanted to cheer, but did it with eyebrows only.
      + {companion} cried two happy tears, and caught them so they would not splash.
  - length: long
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: hat }
    simple: |
      {team} fluffed its wee wings.
      {team} found it a wee hat.
      + It looked at each face in the ring.
      “Poor, shy thing,” said {companion}.
    rich: |
      {team} dried its wings with the corner of the blanket.
      {team} tried all nine hats on it, and the last one fit.
      + The chick went around the ring and had a good look at each face.
      “Such a shy, quiet little thing,” whispered {companion}.
      “We will all have to tiptoe from now on, for the rest of our lives.”
      + They all nodded, as gently as they knew how.
  - length: long
    scene: { place: 3, pose: think, mood: surprised, companion: happy }
    simple: |
      “Shh, it wants to speak,” said {team}.
      They all leaned in close to hear.
      + They leaned in closer still.
      The chick took a big, big breath.
    rich: |
      “Hush, I think it wants to say something,” said {team}.
      They all leaned in, so as not to miss such a tiny peep.
      + {companion} laid {companion.their} head right down next to its beak.
      The chick breathed in, until it was as round as a plum.
      Then it went on breathing in, until it was as round as a melon.
      + Far away, the {crowd} began taking their dishes off the shelves.
return:
  simple: |
    [short] Out popped a chick, and its big PEEP blew them back!
    [else] The tiny chick boomed “HELLO” and blew them back!
  rich: |
    “HELLO, I AM READY NOW!” boomed the tiny new chick.
    + It turned out that the shell had been keeping most of the noise in.
    That one hello blew {hero} all the way back, with their hair on end.
