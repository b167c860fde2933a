ages: young
best_ages: { min: 2, max: 7 }
gentle: true
structure: cumulative mix-up
tones: [funny, calm]
needs: [comfort, together]
topics: [hugs, bugs, bad days]
title: "{hero} and the Rug, the Bug, and the Hug"
refrain: I can ask for help
feat: built a giant hug
departure:
  simple: |
    Then came a great big sniffle.
    [team] They followed it to {land}.
    [else] {party} followed it to {land}.
  rich: |
    Just then a tin-can phone began to ring, and someone in it sniffled.
    + Its string ran out of the room and far, far away.
    [team] {hero} and {partners} followed the string until it ended in {land}.
    [friend] {hero} and {their} friend {friend} followed the string until it ended in {land}.
    [else] {hero} followed the string, hand over hand, until it ended in {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: worried, companion: worried }
    simple: |
      {hero} found {companion}, a big, sad {companion.kind}.
      “I need a hug, all the way around.”
      + {hero} tried with all {their} might.
      But {hero}’s arms were much too short.
    rich: |
      There at {place1} sat a big, round, droopy {companion.kind} named {companion}.
      “I bumped my {companion.part}, and my lunch was bendy,” {companion.they} said.
      “What I need is a hug, the kind that goes all the way around.”
      [team] {hero} and {partners} stretched as wide as they could, but it was not enough.
      [else] {hero} stretched {their} arms wide, but it was not enough.
      + “That’s very nice for the front of me,” said {companion}, with a sniff.
      + “But the back of me has had a bad day too.”
  - length: medium
    scene: { place: 1, pose: wave, mood: surprised, companion: worried }
    simple: |
      “Bring a hug!” called {hero} to the {crowd}.
      [team] {partners} called too, and psst, psst, it was passed on.
      [else] They passed it on, psst, psst, psst.
      + Off they went, as fast as they could.
      Back they came with a jug.
    rich: |
      Far off, {hero} could see a long line of busy {crowd}.
      [team] “Pass it on,” called {partners}, “{companion} needs a great big hug!”
      [else] “Pass it on,” {they} called, “{companion} needs a great big hug!”
      Psst, psst, psst, went the message, from one small ear to the next.
      + It got a little bit bent at each corner on the way.
      Soon they came puffing up, very pleased, with a great big jug.
      + “It’s a good jug,” said {companion}, “but it isn’t quite what I meant.”
  - length: long
    scene: { place: 2, pose: hold, mood: surprised, companion: worried }
    simple: |
      “Not a jug, a HUG!” called {hero}.
      Psst, psst, psst, it went past {place2}.
      + Glug, glug, glug, went something.
      Now they had a jug and a bath plug.
    rich: |
      “Not a jug,” said {hero}, as clearly as {they} could, “a HUG.”
      Psst, psst, psst, went the message, all the way to {place2}.
      There was a pop, a glug-glug-glug, and a shout from someone’s bath.
      Back came the {crowd}, dripping wet, and proudly holding up a plug.
      + So now there was a jug and a plug, but there still was no hug.
      + {companion} put the plug in the jug, just to be polite.
  - length: long
    scene: { place: 2, pose: stand, mood: frustrated, companion: worried, prop: letter }
    simple: |
      {hero} drew a hug on a note.
      [team] {partners} took it to them, but the ink ran.
      [else] But the ink ran, drip, drip.
      + Someone came back very, very slowly.
      Now they had a jug, a plug, and a slug.
    rich: |
      This time {hero} wrote it down, so that there could be no mistake.
      [team] {partners} took it over, but wet splashes made the ink run.
      [else] But the {crowd} were so wet that the ink ran.
      They were gone for ages, because what they were bringing could not be rushed.
      “I hear that someone needs a slug,” said the slug.
      + So now there was a jug and a plug and a slug, but no hug.
      + The slug said it would have helped, if only it had some arms.
  - length: short
    scene: { place: 3, pose: stand, mood: frustrated, companion: worried, prop: blanket }
    simple: |
      [short] “{crowd}, bring a HUG!” called {hero}.
      [else] “HUG, HUG, HUG!” called {hero}.
      [color] They brought {a favorite} rug and a bug.
      [food] They brought a rug, a bug, and {favorite}.
      [character] A bug brought a rug with {favorite} on it.
      [other] A bug brought a rug with {favorite} on it.
      [else] They brought a rug, a mug, and a bug.
      [funny] “That’s not a hug, that’s a RUG!” cried {helper}.
      [else] “No, no, not a RUG!” cried {helper}.
      + @echo
    rich: |
      [team] “Hug, hug, HUG!” called {hero} and {partners} to the {crowd} at {place3}.
      [friend] “Hug, hug, HUG!” called {hero} and {friend} to the {crowd} at {place3}.
      [else] “Hug, hug, HUG!” called {hero} to the {crowd} over at {place3}.
      They were very kind, but their small ears heard it wrong.
      Back they came with a rug, and a mug, and a rather surprised bug.
      [funny] “Don’t look at me,” said the bug, with a shrug.
      [else] {companion} looked at the heap, and {companion.their} {companion.part} drooped lower than ever.
      + It is lonely to say a thing and say it, and not be understood.
      @echo
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: worried }
    simple: |
      {hero} scratched {their} head.
      [team] So did {partners}, and so did all the {crowd}.
      [else] All the {crowd} scratched their heads too.
      + {hero} waved, and they all waved.
      They were too far to hear, but they could see!
    rich: |
      “Never mind,” said {companion}, “I’m sorry I asked,” and {hero} gave a big shrug.
      Far down the line, all of the {crowd} shrugged too.
      {hero} scratched {their} head, and they all scratched theirs, right to the end.
      + {they} stuck out {their} tongue, just to be sure, and back came forty tongues.
      Words got bent on the way, but actions came through straight.
      + “Don’t be sorry,” said {hero}, “because I’m not done asking yet.”
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: blanket }
    simple: |
      [interest] Watching had taught {hero} lots about {interest}.
      [else] Maybe {hero} could show them!
      [toy] {they} gave {favorite} a great big squeeze.
      [pet] {they} gave {favorite} a soft, warm squeeze.
      [else] {they} gave {themself} a big, warm squeeze.
      “Oh, a HUG!” cried the {crowd}, piling in.
      + It was the biggest hug in {land}.
    rich: |
      [interest] {hero} had learned about {interest} by watching, so maybe they could too.
      [else] {hero} was good at acting things out, so why not this?
      “{refrain},” {they} said, “and I don’t even need to shout.”
      {they} wrapped both arms around {themself}, gave a big squeeze, and pointed at {companion}.
      “Oh, a HUG!” cried the {crowd}, “why didn’t you say so?”
      + They joined on, one after another, around the side and around the back.
      [toy] The hug went all the way around, with {favorite} tucked inside it.
      [pet] The hug went all the way around, with {favorite} joining in.
      [color] The hug went all the way around, like a big {favorite} scarf.
      [favorite] The hug went all the way around, and {hero} liked it even more than {favorite}.
      [else] The hug went all the way around, and it met itself coming back.
  - length: long
    scene: { place: 3, pose: hold, mood: happy, companion: happy }
    simple: |
      But wait, there was one wee gap.
      “Who is just that size?” asked {hero}.
      + They all looked down.
      “So that’s why I came,” said the bug.
    rich: |
      “I hate to fuss,” said {companion}, “but I can feel one tiny draft.”
      {hero} went around to check, and found a gap the size of a pea.
      Everyone stretched and everyone strained, but nobody could close it.
      + The slug set out to help, and said it would be there by Tuesday.
      “So that’s what I’m for,” said the bug, and held out all six arms.
      + It fit exactly, and {companion} went soft all over, like warm butter.
  - length: medium
    scene: { place: 3, pose: sit, mood: calm, companion: sleepy, prop: blanket }
    simple: |
      Then {hero} rolled out the rug.
      [team] {partners} poured warm milk from the jug.
      [else] They poured warm milk from the jug.
      + Glug, glug, glug, it went.
      And they all sat as snug as the bug.
    rich: |
      When the hug was done, {hero} looked over the heap of wrong things.
      {they} rolled out the rug, and there was just enough room for all.
      [team] {partners} tipped up the jug, and warm cocoa went glug into the mug.
      [friend] {friend} tipped up the jug, and warm cocoa went glug into the mug.
      [else] Then {they} tipped up the jug, and warm cocoa went glug into the mug.
      There they sat with the mug, as snug as the bug.
      + “It’s funny,” said {companion}, “but this is just what I needed next.”
      + The bad day was still there, but it seemed to have moved a long way off.
  - length: long
    scene: { place: 3, pose: sit, mood: happy, companion: happy, prop: hat }
    simple: |
      “Now I need a nap,” said {companion}.
      Psst, psst, psst, went the {crowd}.
      + “Oh no,” said {hero}, with a grin.
      They brought {hero} a cap and a map!
    rich: |
      {companion} stretched and said, “Do you know, I think I’d like a little nap.”
      “Wait!” cried {hero}, but the message was on its way.
      Psst, psst, psst, it went, and there was a scurry of small, helpful feet.
      Back they came with a cap, and a map, and a ginger snap.
      + {companion} pulled the cap down over {companion.their} eyes and used the map as a blanket.
      + The ginger snap went to the slug, who had come such a long way.
return:
  simple: |
    [team] Hugged all around, {companion} waved them back.
    [else] Hugged all around, {companion} waved {hero} back.
  rich: |
    {companion} felt much better now, both front and back.
    + “If you ever need one, just ring,” {companion.they} said, “but speak very clearly.”
    [team] Still warm from the hug, the children followed the string all the way back.
    [else] Still warm from the hug, {hero} followed the string all the way back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    [the-dark] In bed, the dark hugged {hero} all around.
    [else] In bed, the covers hugged {hero} all around.
    + There was not one gap.
    Snug as a bug in a rug, {they} slept.
  rich: |
    [the-dark] {hero} got into bed, and the dark closed in as softly as a hug.
    [else] {hero} got into bed, and the covers closed in like a hug.
    It was the good kind, the kind that goes all the way around.
    + There was not one gap in it, not even a bug-sized one.
    “Snug,” {they} mumbled, and “rug,” and after that {they} slept.
