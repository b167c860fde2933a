ages: young
best_ages: { min: 2, max: 7 }
gentle: true
structure: build
tones: [brave, curious]
needs: [cool_down, celebrate]
topics: [building, mistakes]
title: "{hero} and the Tumble-Down Tower"
refrain: Stop, breathe, look again
feat: saved a kite
departure:
  simple: |
    Then a kite string floated by.
    [team] They followed it to {land}.
    [else] {party} followed it to {land}.
  rich: |
    Just then a block came bouncing in, with HELP written on one side.
    + On the other side, in wobbly letters, it said PLEASE.
    [team] {hero} and {partners} picked it up, and it tugged them off to {land}.
    [friend] {hero} and {their} friend {friend} rolled it home to {land}.
    [else] {hero} picked it up, and it tugged {them} all the way to {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: determined, companion: worried, prop: kite }
    simple: |
      [music] {companion} the {companion.kind} had a sore wing and a stuck kite.
      [castle] {companion} the {companion.kind} had a sore wing and a stuck kite.
      [else] {hero} met {companion} the {companion.kind}, whose kite was stuck.
      [color] It was {favorite}, and it hung so high!
      [food] It had {favorite} on it, and hung so high!
      [character] It had {favorite} on it, and hung so high!
      [other] It had {favorite} on it, and hung so high!
      [else] Flip, flap, it hung so high!
      + {companion} could not get it loose.
      “Let’s build a tower!” said {hero}.
    rich: |
      {a companion.kind} named {companion} was staring up at {tall}.
      At the very top, flip-flap, hung {companion.their} brand-new red kite.
      [music] “My wings can’t go that high,” {companion.they} said.
      [castle] “My wings can’t go that high,” {companion.they} said.
      [ocean] “It’s too tangled for fins, and I only had it a minute,” {companion.they} said.
      [else] “I only got to fly it for one minute,” {companion.they} said.
      + “And for half of that minute, it was on the ground.”
      {hero} spotted some big blocks and said, “Let’s build a tower.”
      + It would only have to be about a hundred blocks high.
  - length: medium
    scene: { place: 1, pose: hold, mood: surprised, companion: worried, prop: blocks }
    simple: |
      {hero} made a quick, thin stack.
      [team] {partners} put one more on, and flop!
      [else] Tip, top, tippy-top, flop!
      + It made just a small heap.
      {companion} went a bit pink.
    rich: |
      {hero} began with a quick, thin tower, just one block wide.
      [team] {partners} passed up more, tip, top, tippy-top, until it was over their heads.
      [else] Up it went, tip, top, tippy-top, until it was over {their} head.
      Then {a local} strolled by and looked at it a bit too hard.
      + That was all it took, for it was a very shy tower.
      Down it came in a small heap, and {companion} turned a little bit pink.
      + “I am not upset,” {companion.they} said, “I am just warm.”
  - length: long
    scene: { place: 2, pose: hold, mood: determined, companion: happy, prop: rope }
    simple: |
      {hero} went to {place2} for more stuff.
      [team] {partners} found {a stick} and {a boulder}.
      [else] There was {a stick}, and {a boulder}.
      + Oof, what a heavy load!
      Rumble, rumble, they rolled it all back.
    rich: |
      “We need bigger stuff,” said {hero}, so they went hunting at {place2}.
      [team] {partners} found {a stick}, {a cover}, and a fine, fat {boulder}.
      [else] They found {a stick}, {a cover}, and a fine, fat {boulder}.
      The {boulder} would not budge, no matter how nicely {companion} asked it.
      + {companion.they} even tried asking in a deep voice, and then in a hat.
      “I know, we have to {knack},” said {hero}, and off it rolled.
      + It was such a good start that {companion} began to hum.
  - length: long
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: blocks }
    simple: |
      “Put the round bit at the bottom,” said {companion}.
      {hero} was not so sure.
      + Wibble, wobble, went the stack.
      Tip, top, tippy-top, roll and FLOP!
    rich: |
      {companion} wanted the {boulder} at the bottom, since it was the biggest.
      {hero} was not so sure about round things going at the bottom.
      + Up went the blocks, tip, top, tippy-top, and for a moment they stood.
      Then the bottom of the tower decided to go for a little roll.
      Down came the rest in a middle-sized heap, and {companion} turned bright red.
      + A thin curl of steam rose from the tip of {companion.their} {companion.part}.
  - length: short
    scene: { place: 1, pose: stand, mood: frustrated, companion: worried, prop: blocks }
    simple: |
      [short] {helper} stacked blocks, tip, top, tippy-top.
      [else] {helper} built again, high, higher, highest.
      [interest] {hero} added one last book, about {interest}.
      [else] {hero} added just one more.
      [funny] Wibble, wobble, CRASH, bonk, ow!
      [calm] Wibble, wobble, down it all came.
      [else] Wibble, wobble, CRASH!
      + @echo
    rich: |
      [team] {hero} and {partners} built a tower so high that it tickled the kite’s tail.
      [friend] {hero} and {friend} built a tower so high that it tickled the kite’s tail.
      [else] {hero} built a tower so high that it tickled the kite’s tail.
      It needed just one more block, and that was one block too many, CRASH!
      + The blocks went on falling for a good deal longer than seemed polite.
      [funny] “I quit, and I never liked up anyway!” roared {companion}, puffing like a kettle.
      [calm] “It’s all spoiled,” said {companion}, and flopped down with a hot, cross huff.
      [else] “It’s spoiled, spoiled, SPOILED!” roared {companion}, with a furious {sound}.
      [toy] {hero} felt hot all over, and squeezed {favorite} hard.
      [pet] {hero} felt hot all over, and growled so that {favorite} stared.
      [color] {hero} glared at the {favorite} block that had done it.
      [favorite] {hero} was too cross to be cheered up even by {favorite}.
      [else] {hero} felt hot all over, like a pot about to bubble up.
      @echo
  - length: medium
    scene: { place: 1, pose: hold, mood: frustrated, companion: worried, prop: blocks }
    simple: |
      {hero} picked up a block to throw.
      {they} felt so mad, but {they} stopped.
      + It had not meant to fall.
      {they} set it down with a small click.
    rich: |
      {hero} grabbed the nearest block, meaning to throw it as far as {they} could.
      {they} squeezed it hard, until the corners poked into {their} hand.
      It was cool and smooth, and it had not meant to fall down.
      + It had only done what blocks do when they run out of tower.
      So {they} held on for one more moment, and set it down with a click.
      + That was harder than building the whole tower had been.
  - length: long
    scene: { place: 3, pose: walk, mood: calm, companion: worried }
    simple: |
      {hero} took {companion} off to {place3}.
      [team] {partners} huffed and puffed along too.
      [else] They huffed and puffed the whole way.
      + Each huff was a bit less huffy.
      From there, the mess looked quite small.
    rich: |
      “Come away for a bit,” said {hero}, and they went off to {place3}.
      {companion} huffed and puffed and said some very rude things about blocks.
      + {companion.they} called them square, and said that they had no manners.
      But each huff came out a little less huffy than the one before.
      By the time they turned around, {companion.they} was almost {companion.their} own color again.
      + From so far off, the whole mess looked small enough to sweep up.
  - length: short
    scene: { place: 1, pose: think, mood: happy, companion: happy, prop: blocks }
    simple: |
      [short toy] {hero} felt mad, but hugged {favorite} and looked again.
      [short pet] {hero} felt mad, but patted {favorite} and looked again.
      [toy] {hero} gave {favorite} a hug, and looked again.
      [pet] {hero} gave {favorite} a pat, and looked again.
      [short] {hero} felt mad, but breathed, and looked again.
      [else] {hero} took one more breath, and looked again.
      The blocks lay in heaps: low, high, higher.
      + It was not just a mess.
      [short] “A ramp!” said {hero}, and got the kite.
      [else] “That’s a ramp, right to the kite!” said {hero}.
    rich: |
      [interest] {hero} had made lots of mistakes while learning about {interest}, and some were useful.
      [else] {hero} had made lots of mistakes before, and some had turned out useful.
      “{refrain},” {they} said, and {they} did all three, in that order.
      The blocks lay in a low heap, a middle heap, and a high heap.
      + With {their} head tipped to one side, it hardly looked like a mess at all.
      “That’s not a broken tower,” {they} said, “that’s most of a ramp!”
      [team] {partners} added a plank or two, and it ran right up to the kite.
      [else] One good push, and it ran right up to the kite.
  - length: medium
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: kite }
    simple: |
      Up went {companion}, with {hero} close by.
      Tip, top, tippy-top, and no flop!
      + Not one block slipped.
      [team] {partners} gave a cheer as the kite came free.
      [else] The kite came free with a flap.
    rich: |
      Up went {companion}, a little at a time, with {hero} close beside {companion.them}.
      [team] {partners} called out, “Tip, top, tippy-top,” and waited for the crash.
      [else] Tip, top, tippy-top, they went, and they waited for the crash.
      It never came, because a thing that has fallen down is very steady.
      + It has done all of its falling, and can get on with other jobs.
      {hero} gave the string one small twitch, and the kite flapped free.
      + They could see the whole of {land} from there, shining below.
  - length: long
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: kite }
    simple: |
      [team] {partners} called the {crowd} to see.
      [else] The {crowd} all came to see.
      “How did you make it?” they asked.
      + They wanted one just like it.
      “First,” said {hero}, “you need a good crash.”
    rich: |
      Soon all of the {crowd} had come to slide down from the top.
      They said that it was the finest thing ever built in {land}.
      + One of them had brought a pencil, and wanted to copy the plans.
      “How did you ever think of such a clever shape?” they asked.
      “Well,” said {hero}, “first you need three really good crashes.”
      + “The roaring was my part,” said {companion}, looking proud.
return:
  simple: |
    [team] {companion} cheered, and the kite flew them back.
    [else] {companion} cheered, and the kite flew {hero} back.
  rich: |
    Before long {companion} had the kite in the air, well away from anything tall.
    + It looped the loop twice, just to show that it could.
    [team] The children caught hold of its tail, and it flew them gently back.
    [else] {hero} caught hold of its tail, and it flew {them} gently back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    Tip, top, flop went {hero}, into bed.
    + [the-dark] The dark was just the room, when {they} looked again.
    [else] The pillow made a soft heap to land on.
    [the-dark] Safe in the dark, {they} tumbled off to sleep.
    [else] This time, the only fall was falling asleep.
  rich: |
    Tip, top, tippy-top, {hero} toppled over into bed.
    [the-dark] {they} looked again at the dark, and it was only the room, resting.
    [else] {they} lay in a low, soft heap, with no wish at all to be built up again.
    + Far away, a red kite was folding up its tail for the night.
    Of all the falls that day, falling asleep was the best.
