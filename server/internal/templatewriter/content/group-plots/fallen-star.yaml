ages: young
best_ages: { min: 2, max: 7 }
gentle: true
structure: stacking
tones: [calm, brave]
needs: [switch, comfort]
topics: [stars, falling]
title: "The Star Who Fell Out of Bed"
refrain: One, and then one more
feat: put a star to bed
join_in: Everyone stacks fist on fist, higher and higher, saying “One, and then one more.”
departure:
  simple: |
    Then, plink, a baby star fell from the sky.
    They followed its sparks to {land}.
  rich: |
    Just then, a speck of light dropped out of the sky and went plink.
    + A moment later, a very small voice said, “Ow.”
    {hero} went to look for it, and the trail of sparkles led to {land}.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: worried, companion: worried, prop: star }
    simple: |
      {team} picked up the star.
      + It was as warm as a bun.
      {team} fetched {companion} the {companion.kind}.
      “My bed is way up there!” cried the star.
    rich: |
      {a companion.kind} named {companion} pointed to a glow at {place1}.
      {team} lifted out a baby star and dusted off its points.
      + It was as warm as a bun, and about the same size.
      “I rolled over and fell out of bed,” it sniffed, “and I can’t get back.”
      {team} looked up and found the small, dark gap where it belonged.
      + That gap was a very long way above even {tall}.
  - length: medium
    scene: { place: 1, pose: cheer, mood: surprised, companion: worried, prop: balloon }
    simple: |
      {team} tied it to a balloon.
      Up it went, but stars are pointy.
      + Pop, and down it came!
      {team} caught it in a hat.
    rich: |
      {team} blew up a red balloon and tied the star to the string.
      Up it went, and it was so pleased that it gave the balloon a hug.
      + “Don’t!” they all called, but it was too late.
      Now, a star has five points, and all of them are pointy.
      There was a bang, and {team} caught it in a woolly hat.
      + “It was such a nice balloon,” said the star, from inside.
  - length: long
    scene: { place: 2, pose: think, mood: surprised, companion: happy, prop: star }
    simple: |
      {team} made a seesaw.
      The star sat on one end.
      + {companion} sat down on the other.
      Wheee, it flew, but it flew sideways!
    rich: |
      At {place2}, {team} made a seesaw out of {a stick}.
      The star sat on one end, and {companion} jumped on the other.
      + It was a very good jump, and it ended in a loud {sound}.
      The star flew fast and far, but it did all its flying sideways.
      {team} found it in a heap of {food}, looking sticky.
      + “Is this the sky?” it asked, and they had to tell it no.
  - length: short
    scene: { place: 2, pose: hold, mood: worried, companion: worried, prop: blocks }
    simple: |
      [interest] {team} piled up books about {interest}.
      [else] {team} stacked boxes up to the sky.
      [funny] {team} put a sofa on top.
      [else] {team} put a stool on top.
      + It was the best tower ever.
      But the star could not hop so high.
    rich: |
      [interest] {team} built a tower of boxes and big books about {interest}.
      [else] {team} built a tower of boxes, baskets, and tubs.
      [funny] {team} added a sofa, a tuba, and a large cheese.
      [else] {team} added stools and chairs until it touched the sky.
      + It went straight up, as smooth and steep as a wall.
      “Now just hop to the top,” they said, and the star did its best hop.
      Its best hop was about as high as one small box.
      + It tried two more, and they were not quite as good as the first.
  - length: long
    scene: { place: 2, pose: sit, mood: sad, companion: worried, prop: star }
    simple: |
      The star’s light grew dim.
      “I will never get home,” it said.
      + Way up high, its bed looked so far.
      {team} held it close and hummed.
    rich: |
      The star sat down, and its light sank to a dull little glow.
      “The sky is too big,” it said, “and my hops are too small.”
      + High above, the other stars were calling its name.
      {team} cupped it in warm hands to keep off the draft.
      {team} hummed the one about twinkling, which it had not heard.
      + “Is that about me?” it asked, and it glowed a tiny bit more.
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: happy, prop: box }
    simple: |
      The star hopped on a box to sulk.
      It hopped from there to {companion}’s back.
      + It did not even think about it.
      “Look how high you got!” said {team}.
    rich: |
      The star hopped up on a spare box, to have a good sulk.
      That was too hard, so it hopped from there onto {companion}.
      + That was too tickly, so it hopped once more, to the top of {companion.their} head.
      “Look how high you are,” said {team}, “with only small hops!”
      {team} gazed at the tall, tall tower and began to smile.
      + They had all the right things, but in the wrong shape.
  - length: short
    scene: { place: 3, pose: hold, mood: determined, companion: happy, prop: blocks }
    simple: |
      “Let’s make little stairs,” said {team}.
      “{refrain},” said {team}, stacking.
      + Hop went the star, and hop again.
      “{refrain},” sang the star, and hopped up.
    rich: |
      “We don’t need a bigger hop,” said {team}, “we need stairs!”
      They took the tower down and gave each thing a new place.
      “{refrain},” said {team}, making each step one box higher.
      + Hop went the star, and had a rest, and then it went hop again.
      “{refrain},” they all sang, until it hopped right into the sky.
      + Not one of those hops had been any bigger than the first.
  - length: long
    scene: { place: 3, pose: think, mood: surprised, companion: happy, prop: hat }
    simple: |
      But its bed was still one hop away.
      + And there were no more things to stack!
      {team} sent up one last, soft hat.
      “{refrain},” it squeaked, and in it went.
    rich: |
      But its own bed was one hop higher, and they had run out of things.
      {team} looked under {companion}, and there was nothing left at all.
      + Every pot and pail in {land} was already part of the stairs.
      Then {team} thought of the woolly hat, and sent it up.
      “{refrain},” squeaked the star, and it tumbled in.
      + It kept the hat, which is why that star looks a bit fuzzy.
  - length: medium
    scene: { place: 3, pose: wave, mood: happy, companion: happy, prop: star }
    simple: |
      The moon tucked it in, good and tight.
      {team} blew it a kiss.
      + It shone and shone and shone.
      The other stars peeked at the stairs.
    rich: |
      The moon tucked the star in, extra tight on the side it fell from.
      {team} blew a kiss, which took a while to get there.
      + {team} waved until a tiny point waved back.
      Then there was a lot of whispering, all across the sky.
      The other stars had seen the stairs, and they had never had stairs.
      + One of them put out a toe and tried the top step.
  - length: long
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: star }
    simple: |
      Plink, plink, plink, down they all hopped!
      {team} gave each one a hug.
      + “Now, back to bed,” said the moon.
      {team} counted them all up again.
    rich: |
      Plink, plink, plink, down came a hundred stars in their pajamas.
      Each one said that it needed a drink of water.
      + A few said that they had fallen too, only slowly, and by the stairs.
      {team} gave out a hundred sips, until the moon said, “Bed.”
      {team} counted them all back up, and not one was missing.
      + {companion} promised to put a gate on the top step.
return:
  simple: |
    Snug in bed, the star lit their way back.
  rich: |
    Safe in its bed, the baby star shone as hard as it could.
    + It made a thin silver path, just wide enough for a line of children.
    {hero} followed the light back, and it winked when they got there.
