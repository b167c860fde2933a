ages: young
best_ages: { min: 4, max: 8 }
gentle: true
structure: journey
tones: [calm, curious]
needs: [comfort]
topics: [missing someone, goodbyes]
title: "{hero} and the Bag of Sighs"
refrain: Love comes with me
feat: turned sighs into lights
departure:
  simple: |
    Then a long, sad sigh blew by.
    {party} followed it to {land}.
  rich: |
    Just then a soft, lost sigh came drifting in.
    + It circled once around the room and tugged at a sleeve.
    [team] They all followed it home to {land}.
    [friend] {hero} and {their} friend {friend} followed it home to {land}.
    [else] {hero} followed it all the way to {land}, to see whose it was.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: worried, companion: worried, prop: backpack }
    simple: |
      {hero} met {companion} the {companion.kind}, with a bag of sighs.
      “I miss my Gran,” sighed {companion}.
      Plunk, in fell one more sigh.
      + The bag was too heavy to lift.
    rich: |
      At {place1}, {hero} met {a companion.kind} named {companion}, dragging a lumpy bag.
      “It’s full of sighs,” {companion.they} said, “one for each time I miss my Gran.
      She is far away, and I miss her a lot, so it’s getting heavy.”
      + {hero} peeked in and saw them, round and gray, like a heap of cold stones.
      {companion} sighed just from talking about it, and plunk, there was one more.
      + “I have to get them all the way home,” {companion.they} said, “and it’s uphill.”
  - length: medium
    scene: { place: 1, pose: walk, mood: determined, companion: worried, prop: rope }
    simple: |
      “I will help you pull,” said {hero}.
      [team] {partners} pushed, and it went drag, bump, drag.
      [else] Drag and bump, drag and bump, they went.
      + It was slow, slow work.
      But the bag just would not get light.
    rich: |
      “I’ll help you pull,” said {hero}, and tied {a rope} to the strap.
      [team] {partners} pushed from behind, and off they went, drag and bump, drag and bump.
      [friend] {friend} pushed from behind, and off they went, drag and bump, drag and bump.
      [else] Off they went together, drag and bump, drag and bump.
      After a long, long time, they stopped to see how far they had come.
      They could still reach out and touch the place where they had started.
      + “That is farther than I got all day yesterday,” said {companion}.
      + It was nicer with company, but it was not one bit lighter.
  - length: long
    scene: { place: 2, pose: stand, mood: surprised, companion: worried, prop: backpack }
    simple: |
      At {place2}, {hero} hid the bag.
      [team] {partners} led them off, and no one looked back.
      [else] They snuck off and did not look back.
      + Then came a soft bump, bump.
      The bag had come too, like a pup.
    rich: |
      When they got to {place2}, {hero} had the idea of leaving it behind.
      [team] {partners} hid the bag under {a cover}, and they all hurried off.
      [else] They hid the bag under {a cover} and hurried off.
      Before long, there came a soft bump, bump, bump from close behind them.
      The bag had followed like a puppy, and it leaned on {companion}’s {companion.feet}.
      + “It does that,” said {companion}, “even when I’m in the bath.”
      + {companion.they} gave it a pat, since it was {companion.their} own bag after all.
  - length: long
    scene: { place: 2, pose: stand, mood: worried, companion: worried }
    simple: |
      “Just cheer up!” said {a local}.
      So {companion} put on a big, stiff grin.
      + Plunk, plunk, plunk, went the bag.
      “You can take that off,” said {hero}.
    rich: |
      A busy {local} came by and said, “Just don’t think about her!”
      So {companion} put on a wide, stiff smile and did not think about Gran.
      {companion.they} did not think about her voice, or her hugs, or her funny hat.
      Plunk, plunk, plunk, went the bag, until its seams began to creak.
      “You can take that smile off if it pinches,” said {hero}.
      + {companion} took it off at once, and said that it had been much too tight.
  - length: short
    scene: { place: 2, pose: sit, mood: sad, companion: worried, prop: backpack }
    simple: |
      [interest] {hero} tried a joke about {interest}.
      [funny] {hero} tried a silly face.
      [else] {hero} tried a happy song.
      [brave] It was a good try, but plunk, more sighs.
      [else] Plunk, plunk, {companion} just sighed some more.
      + The bag got fatter and fatter.
      [toy] So {hero} sat close, and shared {favorite}.
      [pet] So {hero} sat close, and so did {favorite}.
      [team] So {hero} and {partners} just sat close.
      [friend] So {hero} and {friend} just sat close.
      [else] So {hero} just sat close.
    rich: |
      [funny] {hero} made a silly face, but it looked like Gran’s, so plunk!
      [brave] {hero} heaved the bag up high, but down it sank.
      [else] {hero} tipped the sighs out on the ground, but they all rolled back in.
      [toy] {they} offered a cuddle with {favorite}, but {companion} just nodded and drooped.
      [pet] {they} got {favorite} to do a trick, but {companion} just nodded and drooped.
      [food] {they} offered to share some {favorite}, but {companion} was not hungry.
      [color] {they} tied {a favorite} bow on the bag, but it was just as heavy.
      [favorite] {they} drew a picture of {favorite}, but {companion} just nodded and drooped.
      [else] {they} tried a riddle and a game, but {companion} just nodded and drooped.
      + There did not seem to be any way to fix it at all.
      @echo
      [team] So {hero} and {partners} just sat down close.
      [friend] So {hero} and {friend} just sat down close.
      [else] So {hero} stopped trying, and just sat down close to {companion}.
      + For a long while, nobody said a word, and nobody had to.
  - length: medium
    scene: { place: 2, pose: hold, mood: surprised, companion: worried, prop: star }
    simple: |
      One small sigh rolled into {hero}’s lap.
      [team] {partners} felt it, and it was not cold.
      [else] It was not cold at all.
      + It was as warm as toast.
      Deep inside, there was a wee light.
    rich: |
      While they sat, one small sigh rolled out and came to rest by {hero}.
      [team] {partners} had thought it would be cold, but it was as warm as toast.
      [else] {they} had thought it would be cold, but it was as warm as toast.
      When {they} held it up close, {they} could see a spark of light inside.
      + It fluttered a little, like something that was waiting to be let out.
      “There’s something in here,” {they} said, “and I don’t think it’s all sad.”
      + {companion} had been so busy dragging them that {companion.they} had never looked.
  - length: short
    scene: { place: 2, pose: sit, mood: happy, companion: happy, prop: star }
    simple: |
      “Tell me about your Gran,” said {hero}.
      [food] “She makes the best {favorite},” said {companion}.
      [color] “She has {a favorite} hat,” said {companion}.
      [character] “She loves {favorite}, like you,” said {companion}.
      [other] “She loves {favorite}, like you,” said {companion}.
      [else] “She snores like a tuba,” said {companion}.
      + It felt good to say it out loud.
      Up, up floated the sighs, and turned into lights!
    rich: |
      [interest] {hero} loved {interest}, and telling someone about it all made {them} feel light.
      [else] {hero} knew how light it feels to tell about something you love.
      “Will you tell me about your Gran?” {they} asked.
      “She calls me Dumpling,” said {companion}, “and she snores like a tuba.”
      Up from the bag floated one sigh, and then another, glowing like little lamps.
      + They did not fly away, but bobbed along just over {companion.their} head.
      “Look what they’re made of,” said {hero}, and {companion} whispered, “{refrain}.”
  - length: medium
    scene: { place: 3, pose: walk, mood: happy, companion: happy, prop: star }
    simple: |
      “Tell me more,” said {hero}, as they went on.
      “She always burns the toast,” said {companion}.
      + Up went two more lights.
      [team] Soon {partners} could swing the bag like a sock.
      [else] Soon the bag was as light as a sock.
    rich: |
      “Tell me more,” said {hero}, and they set off toward {place3}.
      “She always burns the toast,” said {companion}, “and calls it extra brown.
      She knows all of my hiding places, and she still looks somewhere else first.”
      + Some of the things made {companion.them} laugh, and some made {companion.their} eyes wet.
      Up went more lights, until the bag flapped like a sock.
      + They were at the top of the hill before they knew it was there.
  - length: long
    scene: { place: 3, pose: hold, mood: calm, companion: sleepy, prop: backpack }
    simple: |
      One sigh stayed down in the bag.
      “I want to keep that one,” said {companion}.
      + It was for when {companion.they} felt like being sad.
      “It’s just the right size,” said {hero}.
    rich: |
      One last sigh stayed at the bottom of the bag, small and gray.
      “That one is just because I wish she were here,” said {companion}.
      “It isn’t going to float, and I don’t want it to.”
      {hero} picked it up, and it weighed about as much as a plum.
      “That’s a good size for carrying,” {they} said, and tucked it back in.
      + The bag curled up around it and gave a contented flap.
  - length: long
    scene: { place: 3, pose: sit, mood: calm, companion: happy, prop: lantern }
    simple: |
      [team] At {place3}, {partners} hung the lights by {companion}’s bed.
      [else] At {place3}, the lights hung over {companion}’s bed.
      {hero} heard a small, deep sound.
      + Oom-pah, oom-pah, it went.
      “That light is Gran’s snore!” said {companion}.
    rich: |
      Home was a snug corner of {place3}, and the lights all crowded in.
      [team] {hero} and {partners} hung them in a row over the bed.
      [else] {hero} helped to hang them in a row over the bed.
      + The whole place turned the color of honey, and smelled a bit like toast.
      Then, from the roundest light of all, came a low, slow oom-pah, oom-pah.
      “That’s her snore,” whispered {companion}, “oh, I always sleep so well to that.”
      + It was a dreadful noise, and they both thought it was lovely.
return:
  simple: |
    [team] {companion} smiled, and one light led them back.
    [else] {companion} smiled, and one light led {hero} back.
  rich: |
    {companion} gave one more sigh, a happy one, and it came out already shining.
    + “That one is about you,” {companion.they} said, “so you had better take it.”
    [team] It floated just ahead of the children and lit the whole way back.
    [else] It floated just ahead of {hero} and lit the whole way back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: lantern }
  simple: |
    The little light tucked {hero} into bed.
    + It was as warm as toast.
    [the-dark] It glowed in the dark until {they} slept.
    [else] {they} gave one happy sigh, and slept.
  rich: |
    The little light settled over {hero}’s {bed/beds} and turned itself down low.
    [the-dark] The dark made room for it, and did not seem so deep any more.
    [else] {they} thought of the people {they} loved, slowly, one at a time.
    + Very faintly, it went oom-pah, oom-pah, like someone’s Gran asleep.
    {they} gave one long sigh, the shining kind, and slept.
