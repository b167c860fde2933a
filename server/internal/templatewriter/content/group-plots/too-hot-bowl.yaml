ages: young
best_ages: { min: 2, max: 6 }
structure: mistaken purpose
tones: [funny, calm]
needs: [cool_down, settle]
topics: [soup, bath]
title: "The Too-Hot Bowl"
refrain: Nice and slow
feat: cooled a giant bowl
join_in: Everyone cups a pretend bowl, says “Nice and slow,” and blows one long, soft breath.
departure:
  simple: |
    Then a puff of steam curled by.
    They followed it to {land}.
  rich: |
    Just then, a curl of steam drifted by and tickled every nose.
    + It bent itself into a finger and said, without words, “This way.”
    {hero} sniffed along behind it, all the way to {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried }
    simple: |
      {team} found a huge bowl of soup.
      {team} met {companion}, a grumpy {companion.kind}.
      + Puff, puff, puff went the steam.
      “It’s too hot!” wailed {companion}.
    rich: |
      At {place1}, {team} found a steaming bowl as big as a pond.
      Next to it, {team} found {a companion.kind} named {companion}, in a huff.
      + {companion.they} had gone red in the face, and was steaming a bit as well.
      “It’s too hot,” {companion.they} wailed, “and I want it now, now, now!”
      They had never seen so much soup, but they said that they would help.
      + Something small and yellow bobbed by, which they took to be corn.
  - length: medium
    scene: { place: 1, pose: hold, mood: surprised, companion: worried, prop: ice_cream }
    simple: |
      {team} dropped in some ice.
      “Eek,” said the ice, and was gone.
      + It did not help one bit.
      “Still too hot!” said {companion}.
    rich: |
      {team} came with one ice cube and dropped it in from the side.
      “Eek,” said the ice cube, and that was the last they saw of it.
      + They tried a snowball next, and it did not even get to say eek.
      {team} held a hand well above the steam, to check.
      “Still too hot,” howled {companion}, “and now it’s been a whole minute!”
      + A minute is a very long time, when it is the one you are in.
  - length: long
    scene: { place: 1, pose: wave, mood: determined, companion: worried, prop: hat }
    simple: |
      {team} flapped a big hat.
      {team} flapped {a cover}.
      + Flip, flap, flip, flap!
      Now the bowl was hot, and so were they.
    rich: |
      {team} flapped at the steam with a big, floppy hat.
      {team} flapped with {a cover}, and the {crowd} flapped whatever they had.
      + It looked as if they were all trying to take off.
      They flapped until their arms felt like cooked noodles.
      Now the bowl was too hot, and so was everybody else.
      + The steam just stepped to one side and waited for them to finish.
  - length: short
    scene: { place: 1, pose: cheer, mood: surprised, companion: worried }
    simple: |
      {team} blew hard and fast.
      [funny] Splosh, a wave hit {companion} on the bottom!
      [else] Splosh, it spilled, and it was still hot!
      + Drip, drip, it ran down the side.
      {team} mopped it all up.
    rich: |
      “Soup needs blowing,” said {team}, and gave a huge, hard huff.
      They all joined in, as fast as they could, huff, huff, huff!
      + Their cheeks puffed out like plums, and their eyes went round.
      [funny] A wave rose up and slopped all over {companion}’s best hat.
      [else] A wave rose up, ran across the bowl, and slopped over the side.
      {team} mopped up the puddle, but the rest was as hot as ever.
      + All that huffing had only made it grumpy.
  - length: long
    scene: { place: 1, pose: sit, mood: worried, companion: worried }
    simple: |
      {companion} yelled, “Cool down, you bad bowl!”
      The bowl just said, “Blup.”
      + {companion} yelled some more, and it blupped some more.
      “Waiting is hard,” said {team}.
    rich: |
      “Cool down this minute, you bad bowl!” shouted {companion}.
      “Blup,” said the bowl, which is all that it knew how to say.
      + “Don’t you blup at me,” said {companion}, and it blupped again.
      {team} waited close by until the shouting was all used up.
      “We don’t like to wait, either,” said {team}.
      + {companion} nodded, and drooped from {companion.their} head to {companion.their} {companion.feet}.
  - length: medium
    scene: { place: 1, pose: think, mood: surprised, companion: sleepy }
    simple: |
      {companion} let out a long, long sigh.
      {team} saw the steam bend.
      + One small puff sailed off.
      That sigh did more than all the huffs!
    rich: |
      Worn out, {companion} leaned on the rim and gave a long, long sigh.
      It slid over the top and did not make a single wave.
      + It went on for so long that {a local} had time to sit down.
      {team} saw it pick up a puff of steam and carry it off.
      “Do that again,” said {team}, “because that one worked!”
      + But one sigh was not enough for so much bowl.
  - length: short
    scene: { place: 1, pose: breathe, mood: calm, companion: happy }
    simple: |
      “{refrain},” said {team}, and blew softly.
      [interest] {team} blew steam pictures of {interest}.
      [else] {team} blew the steam into rings.
      + In came the air, and out it went.
      “{refrain},” they all said, and the soup cooled.
    rich: |
      “{refrain},” said {team}, and let out one long, soft breath.
      [interest] {team} blew so gently that the steam made pictures of {interest}.
      [else] {team} blew so gently that the steam rolled off in rings.
      + In through the nose came the air, and out it went like a ribbon.
      “{refrain},” said everyone, all the way around the rim.
      At last the bowl was just right, and {companion} had cooled down too.
      + Even their own shoulders felt as soft as warm bread.
  - length: long
    scene: { place: 1, pose: hold, mood: happy, companion: happy, prop: basket }
    simple: |
      {team} brought a big spoon.
      {team} brought some bread to dip.
      + “How kind,” said {companion}, with a puzzled look.
      But {companion} went and got a towel.
    rich: |
      {team} dragged over a spoon as long as a canoe.
      {team} brought a loaf of bread, for dipping.
      + “How kind,” said {companion}, “but whatever are those for?”
      Then {companion} went away and came back with a fluffy towel.
      “That is a very big napkin,” the children said to each other.
      + Still, it was a lot of soup, and some people are messy.
  - length: long
    scene: { place: 1, pose: think, mood: surprised, companion: happy }
    simple: |
      {team} saw a lump float by.
      Was it a bit of corn?
      + Was it a bit of cheese?
      {team} gave it a poke, and it squeaked!
    rich: |
      Now that the steam was gone, {team} could see into the bowl.
      A yellow lump was floating there, and it seemed to be smiling.
      + Corn does not smile, as a rule, and nor does cheese.
      {team} gave it a poke with the spoon, and it went squeak.
      “What sort of soup has a squeak in it?” they whispered.
      + Come to think of it, what sort of soup smells like soap?
  - length: medium
    scene: { place: 1, pose: stand, mood: surprised, companion: happy, prop: hat }
    simple: |
      “Time for your soup,” said {team}.
      “What soup?” said {companion}.
      + {companion.they} looked left, and {companion.they} looked right.
      Then {companion.they} put on a frilly cap.
    rich: |
      “Your soup is ready,” said {team}, with a deep bow.
      “Soup?” said {companion}, looking all around, “I don’t see any soup.”
      + The children looked at the bowl, and then at one another.
      {companion.they} put on a frilly cap and climbed up onto the rim.
      {team} had just enough time to say, “Oh, no.”
      + The {crowd}, who had seen this before, put up their umbrellas.
return:
  simple: |
    “It’s not soup, it’s my bath!” said {companion}, and splashed them back.
  rich: |
    “What a perfect bath!” cried {companion}, and jumped right in.
    + Up flew the water, and up flew one yellow rubber duck.
    The splash was so big that it washed {hero} all the way back.
