ages: young
best_ages: { min: 2, max: 8 }
gentle: true
structure: rescue
tones: [brave, calm]
needs: [courage]
topics: [heights, being stuck]
title: "{hero} and the Long Way Down"
refrain: Brave can be wobbly
feat: helped a scared friend down
departure:
  simple: |
    Then a small voice called, “I’m stuck!”
    [team] They followed it to {land}.
    [else] {party} followed it to {land}.
  rich: |
    Just then a paper plane landed nearby, with one shaky word on it: “Stuck.”
    + It had clearly been folded by someone who was not looking.
    [team] They all grabbed crayons and followed it to {land}.
    [friend] {hero} and {their} friend {friend} took crayons along to {land}.
    [else] {hero} grabbed {their} crayons to write back, but it flew {them} to {land}.
pages:
  - length: short
    scene: { place: 1, pose: wave, mood: surprised, companion: worried }
    simple: |
      {companion} the {companion.kind} was high on a tall ramp.
      “Down is too far, {hero}!”
      + {companion.they} held on tight.
      [music] Wibble, wobble, went {companion}’s wings.
      [castle] Wibble, wobble, went {companion}’s wings.
      [else] Wibble, wobble, went {companion}’s {companion.feet}.
    rich: |
      High on a long, curly ramp sat {a companion.kind}.
      “My name is {companion},” {companion.they} called, “and I live here now.”
      + {companion.they} had only come up for the view, and there was far too much of it.
      [music] {hero} asked why {companion.they} did not just flap {companion.their} wings and fly down.
      [castle] {hero} asked why {companion.they} did not just flap {companion.their} wings and fly down.
      [ocean] {hero} asked why {companion.they} did not just flip {companion.their} tail and swim down.
      [else] {hero} asked why {companion.they} did not just come down the same way.
      “Because down is much longer than up,” said {companion}, “and I’ve got the wobbles.”
      + Even from the ground, {hero} could hear {companion.their} {companion.feet} going wibble, wobble.
  - length: medium
    scene: { place: 1, pose: hold, mood: determined, companion: worried, prop: blanket }
    simple: |
      {hero} held out {a cover}.
      [team] “Jump, and we will catch you!” called {partners}.
      [else] “Jump, and I will catch you!”
      + From the top, it looked like a stamp.
      “No, thank you,” said {companion}.
    rich: |
      [team] {hero} and {partners} stretched out {a cover} and held it by the corners.
      [friend] {hero} and {friend} stretched out {a cover} and held it by the corners.
      [else] {hero} and some {crowd} held {a cover} by the corners.
      “You could drop into this,” {they} called, “it’s quite soft in the middle!”
      {companion} opened one eye, and from up there it looked like a postage stamp.
      “No, thank you,” {companion.they} said, “but please could you send up my pillow?”
      + {companion.they} would also be needing a lamp, and somewhere to put {companion.their} mail.
      + It was starting to sound as if {companion.they} really meant to stay.
  - length: long
    scene: { place: 2, pose: hold, mood: surprised, companion: worried, prop: basket }
    simple: |
      {hero} got some {food} from {place2}.
      [team] “Come down and get them!” called {partners}.
      [else] “Come down and get them!” {they} called.
      + {companion} sniffed and sniffed.
      But {companion} just fished them up with a string.
    rich: |
      {hero} hurried to {place2} and came back with a basket of {food}.
      [team] {partners} set it at the foot of the ramp and fanned the smell upward.
      [else] {they} set it at the foot of the ramp and fanned the smell upward.
      There was a long sniff from above, and then a busy sort of silence.
      Down came a hook on a string, and up went the basket.
      + “That was kind,” called {companion}, “and I like lunch at about noon.”
      + {hero} could see that {they} would have to think of something else.
  - length: long
    scene: { place: 1, pose: walk, mood: worried, companion: worried }
    simple: |
      So {hero} went up, round and round.
      [team] {partners} came too, and oh my, it was high!
      [else] Oh my, it was high!
      + The {crowd} looked like dots.
      Now {they} had the wobbles too.
    rich: |
      So up the ramp went {hero}, round and round and round.
      [team] {partners} came too, and going up was easy.
      [else] It was easy, with only the next bit to look at.
      Then {they} got to the top, turned around, and saw the whole way down.
      + The {crowd} were dots, and {place2} was the size of a plate.
      “Oh,” said {hero}, as a wobble began in {their} middle and spread.
      + “I know,” said {companion}, and moved over to make room.
  - length: short
    scene: { place: 1, pose: sit, mood: worried, companion: worried }
    simple: |
      [short brave] {hero} went up and said, “Just zoom down!”
      [short] {hero} went up and said, “Just don’t look.”
      [funny] Up on the ramp, {hero} said, “Shoo, wobbles!”
      [else] {hero} joined {companion}, and said, “Just don’t look.”
      But {companion} just shook like jelly.
      + The whole ramp shook along.
      “Let’s go bit by bit,” said {helper}.
    rich: |
      [brave] Up at the top, {hero} boomed, “There’s no need to be scared.”
      [funny] Up at the top, {hero} said sternly, “Now, wobbles, it’s time you went home.”
      [else] Up at the top, {hero} said, “Just don’t look down.”
      Then they looked down, and shook like bowls of jelly.
      “I’ll go when the wobbles stop,” said {companion}, but they didn’t.
      [toy] {hero} held the rail with one hand, and {favorite} with the other.
      [pet] Even {favorite}, who had come up with {hero}, lay flat and would not look.
      [color] {hero} held the {favorite} rail, and wished very hard for the ground.
      [food] {hero} promised there would be {favorite} at the bottom, but it was no use.
      [favorite] {hero} tried to think about {favorite}, but could think only about down.
      [else] {hero} held on to the rail and wished very hard for the ground.
      + The whole way down was just too much to look at all at once.
      @echo
  - length: medium
    scene: { place: 1, pose: think, mood: surprised, companion: worried, prop: crayons }
    simple: |
      A crayon fell from {hero}’s pocket.
      It rolled a bit, and left a red line.
      + “What did it draw?” asked {companion}.
      {companion} slid down one inch to see.
    rich: |
      All that shaking jiggled a red crayon out of {hero}’s pocket.
      It rolled a little way down the ramp, leaving a squiggle behind it.
      “Is that a worm or a noodle?” asked {companion}, and shuffled over to see.
      + {companion.they} decided that it was a worm who was dressed as a noodle.
      {companion.they} was still wobbling all over, but {companion.they} had come down a whole foot.
      + {hero} kept very quiet about that, and felt for the other crayons.
  - length: short
    scene: { place: 1, pose: hold, mood: determined, companion: happy, prop: crayons }
    simple: |
      [interest] A bit lower, {hero} drew a picture about {interest}.
      [else] So {hero} drew a cat a little way down.
      [color] {companion} crept down, so {hero} drew {favorite} stars.
      [favorite] {companion} crept down, so {hero} drew {favorite} next.
      [else] {companion} crept down to see, so {hero} drew more.
      + Each one was just a bit lower.
      Wibble by wobble, they got to the ground!
    rich: |
      “{refrain},” said {hero}, “so let’s just take the wobbles with us.”
      [interest] A little way down, {they} drew a picture all about {interest}.
      [else] {they} took a crayon and drew a shaky cat on the ramp.
      [team] {partners} drew the next picture a little lower, and {companion} crept down to look.
      [friend] {friend} drew the next picture a little lower, and {companion} crept down to look.
      [else] The next picture was a little lower, and {companion} crept down to look.
      Wibble, wobble, picture by picture, they went round and round the curly ramp.
      + Each one was only a little way off, and anyone can go a little way.
      “Where’s the next one?” asked {companion}, but there was no more ramp, only ground.
  - length: medium
    scene: { place: 1, pose: cheer, mood: happy, companion: happy }
    simple: |
      {companion} gave the ground a big pat.
      “I wobbled the whole way!” {companion.they} told {hero}.
      + “So did I,” said {hero}.
      [team] {partners} led a wibble-wobble dance.
      [else] They did a wibble-wobble dance.
    rich: |
      {companion} patted the ground and said how much {companion.they} had missed it.
      “But how can I be down,” {companion.they} asked, “when I never stopped being scared?”
      “I didn’t stop either,” said {hero}, holding out a shaky hand.
      [team] {partners} had so much wobble left over that it turned into a dance.
      [else] They had so much wobble left over that they made it into a dance.
      + It went wibble to the left, wobble to the right, and {sound} in the middle.
      + It is still danced in {land}, mostly before trying something new.
  - length: long
    scene: { place: 3, pose: sit, mood: happy, companion: happy, prop: crayons }
    simple: |
      From {place3}, {hero} could see all the art.
      The lines were wiggly from top to toe.
      + The {crowd} came to look.
      “What fine wiggles!” said {a local}.
    rich: |
      From {place3}, they could see the whole ramp, bright with pictures.
      Every line that {hero} had drawn was as crinkly as a noodle.
      The {crowd} came from all around and said that it was great art.
      + They liked the ones near the top best, where the shaking had been worst.
      “How do you get such lovely wiggles?” they asked, “we can only do straight.”
      + {hero} told them that you have to start from somewhere very high.
  - length: long
    scene: { place: 1, pose: wave, mood: surprised, companion: happy, prop: hat }
    simple: |
      “Oh no, I left my hat up there,” said {companion}.
      {hero} got set to go back up.
      + But {companion} got there first.
      “I’ll go,” said {companion}, “I know the way down.”
    rich: |
      Then {companion} felt the top of {companion.their} head and said, “Oh, dear.”
      Far, far up, at the very tip of the ramp, sat one small hat.
      {hero} took a deep breath and got ready to go up again.
      “No, I’ll get it,” said {companion}, “I want to see the pictures anyway.”
      + Up {companion.they} went, wibble, and down {companion.they} came, wobble, hat and all.
      + {companion.they} only shut {companion.their} eyes once, and that was for a sneeze.
return:
  simple: |
    [team] {companion} cheered, and waved them all back.
    [else] {companion} cheered, and waved {hero} back.
  rich: |
    {hero} had just one stub of crayon left.
    + {companion} held the paper plane steady, so that it would not miss the goodbye.
    [team] {they} drew a wobbly door, and all of the children went back through it.
    [else] {they} drew a wobbly door, waved to {companion}, and went back through it.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    {hero} slid down, down, down into bed.
    + There was not one wobble left.
    [the-dark] Blink by blink, {they} crept through the dark to sleep.
    [else] Blink by blink, {they} crept down to sleep.
  rich: |
    [the-dark] In bed, {hero} thought the dark looked like a long way to morning.
    [else] In bed, {hero} thought sleep still looked like a long way down.
    So {they} thought of one nice picture, and then of one a little lower.
    + There was a cat, and a boat, and a moon with a nightcap on.
    Picture by picture, with hardly a wobble, {they} went all the way down to sleep.
