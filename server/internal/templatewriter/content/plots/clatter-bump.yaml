ages: young
best_ages: { min: 3, max: 8 }
structure: mystery
tones: [curious, brave, funny]
needs: [courage, settle]
topics: [mysteries, noises]
title: "{hero} and the Clatter-Bump"
refrain: I can take a peek
feat: caught a Clatter-Bump
departure:
  simple: |
    Then something went clatter-bump, clatter-bump.
    [team] They tracked it to {land}.
    [else] {party} tracked it to {land}.
  rich: |
    Just then something went clatter-bump, behind a door that was not there before.
    + The door was small and round, and it stood open a crack.
    [team] {hero} and {partners} gave it a push and came out in {land}.
    [friend] {hero} and {their} friend {friend} gave it a push and came out in {land}.
    [else] {hero} gave it a push and came out in {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried }
    simple: |
      {companion} the {companion.kind} rushed up to {hero}.
      “A Clatter-Bump is after me!
      I don’t dare look!”
      + It stayed just out of sight.
    rich: |
      {a companion.kind} named {companion} rushed up and nearly bumped into {hero}.
      Clatter-bump, clatter-bump, went something a long way behind, just out of sight.
      “That Clatter-Bump has followed me since lunch!” cried {companion}.
      + “I was only skipping rope, and all at once, there it was.”
      {hero} asked what a Clatter-Bump looked like, and how big it was.
      “I don’t know,” said {companion}, “because I have been much too busy not looking.”
  - length: medium
    scene: { place: 1, pose: think, mood: worried, companion: worried }
    simple: |
      “I bet it has ten feet,” said {companion}.
      [team] “I bet it has ten big boots,” said {partners}.
      [else] “I bet it has ten big boots!”
      + What if it never wiped them?
      The more {hero} heard, the bigger it seemed.
    rich: |
      “I expect it has ten feet,” said {companion}, “with a boot on every one.
      I expect it is as big as {tall}, and it never says please.”
      + {companion.they} was almost sure that it licked the icing off other people’s cake.
      With each new guess, the Clatter-Bump in {hero}’s head grew a size.
      Soon it was so large that there was no room left for thinking.
      + That was a lot of creature to make out of one small noise.
  - length: long
    scene: { place: 2, pose: walk, mood: determined, companion: worried }
    simple: |
      “Let’s sneak off,” said {hero}.
      [team] {partners} led the way, oh so slowly.
      [else] They crept past {place2}, oh so slowly.
      + No one made a peep.
      Clat-ter-bump, it crept slowly too.
    rich: |
      “Let’s sneak away while it isn’t looking,” said {hero} in a whisper.
      [team] {partners} led the way past {place2}, as slowly as cold honey.
      [else] They crept past {place2} as slowly as cold honey off a spoon.
      + {companion} held {companion.their} breath until {companion.their} eyes began to cross.
      Clat, went the thing behind them, and then ter, and at last, bump.
      It was sneaking too, and it was every bit as good at it.
      + {hero} thought that was odd, and tucked the thought away for later.
  - length: long
    scene: { place: 2, pose: hold, mood: surprised, companion: worried, prop: hat }
    simple: |
      [team] {hero} and {partners} hid {companion} in a big hat.
      [else] {hero} hid {companion} under a big hat.
      “I am just a lamp,” said {companion}.
      + It was a very good hat.
      But the noise went after the lamp.
    rich: |
      Next {hero} found a big floppy hat and pulled it down over {companion}.
      [team] {partners} added {a cover} for a cape, and the costume was done.
      [friend] {friend} added {a cover} for a cape, and the costume was done.
      [else] With {a cover} for a cape, the costume was done.
      “There is no {companion.kind} here,” called {companion}, “only a lamp, out for a stroll.”
      + Two {crowd} said good day to the lamp as it went by.
      But clatter-bump, clatter-bump, the noise went strolling right along with it.
      + Whatever it was, it seemed to be just as fond of lamps.
  - length: short
    scene: { place: 3, pose: think, mood: worried, companion: worried }
    simple: |
      [brave] “Shoo!” roared {hero}, but on it came.
      [funny] “No one’s home!” called {hero}, but on it came.
      [else] {hero} and {companion} raced off, but it raced too.
      + Clatter-bump, clatter-bump, clatter-bump!
      [interest] They hid behind a big book on {interest}.
      [else] They stopped to catch their breath.
      “When {companion} stops, it stops!” said {helper}.
    rich: |
      [brave] “Shoo!” roared {hero} as they raced to {place3}, but the noise raced too.
      [funny] “Nobody’s home!” called {hero} as they raced to {place3}, but the noise raced too.
      [else] {hero} and {companion} raced to {place3}, but the noise raced right after them.
      @echo
      [interest] To cheer everyone up, {hero} began to talk about {interest}.
      [else] To cheer everyone up, {hero} began to tell a riddle.
      {companion} did not want to miss a word, so {companion.they} held quite still.
      [team] “Listen,” whispered {partners}, “the Clatter-Bump has stopped too!”
      [friend] “Listen,” whispered {friend}, “the Clatter-Bump has stopped too!”
      [else] And for the first time since lunch, the Clatter-Bump held still too.
      + It was so quiet that they could hear each other blink.
  - length: medium
    scene: { place: 3, pose: think, mood: determined, companion: worried }
    simple: |
      “Hop once,” said {hero}, and it went bump.
      “Hop twice,” {they} said, and it went bump-bump.
      + Now that was a clue!
      It did just what {companion} did.
    rich: |
      “Hmm,” said {hero}, “would you please give one small hop for me?”
      {companion} hopped once, and somewhere behind them, something went bump.
      {companion.they} hopped twice and did a twirl, and it went bump-bump-clatter.
      + “Oh no,” moaned {companion}, “it has even learned my best dance.”
      But {hero} was thinking hard, because it never, ever made the first move.
      + What kind of creature would always wait so nicely for its turn?
  - length: long
    scene: { place: 3, pose: hold, mood: determined, companion: worried, prop: rope }
    simple: |
      {hero} saw a thin line on the ground.
      [team] {partners} saw it go around a bend.
      [else] It went all the way around a bend.
      + {hero}’s heart went pit-a-pat.
      What was at the other end?
    rich: |
      That was when {hero} saw something long and thin lying on the ground.
      It started near {companion}, and it ran off around a bend.
      + Whatever had been making all that noise was waiting at the other end.
      {hero}’s heart was doing a small clatter-bump of its own.
      [team] {partners} came up close, so that no one would have to go first.
      [else] But by now {they} wanted to know, a bit more than {they} wanted to hide.
      + “Tell me when it’s over,” said {companion}, with both eyes shut.
  - length: short
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: rope }
    simple: |
      [toy] {hero} hugged {favorite} and took a peek.
      [pet] {hero} kept {favorite} close and took a peek.
      [character] {hero} felt as brave as {favorite}, and peeked.
      [other] {hero} thought of {favorite}, felt brave, and peeked.
      [else] So {hero} took one small, brave peek.
      [color] It was just {a favorite} can, tied to {companion}!
      [food] It was just a pot of {favorite}, tied to {companion}!
      [else] It was just {a container}, tied to {companion}!
      “That noise was me?” laughed {companion}.
      + It was not scary one bit.
    rich: |
      [toy] {hero} gave {favorite} a squeeze, which made {them} feel one size braver.
      [pet] {hero} kept {favorite} close, which made {them} feel one size braver.
      [color] {hero} had {their} {favorite} socks on, which made {them} feel one size braver.
      [food] {hero} had a quick bite of {favorite}, and felt one size braver.
      [favorite] {hero} thought of {favorite}, which made {them} feel one size braver.
      [else] {hero} took a deep breath, which made {them} feel one size braver.
      “{refrain},” {they} said, and {they} looked with one eye, then both.
      There sat the great and terrible Clatter-Bump, and it was {a container}.
      It was caught in a jump rope, and the rope was caught on {companion}’s {companion.part}.
      + It did not have a single boot, or even a foot to put one on.
      “Do you mean I have been running away from me?” asked {companion}.
  - length: long
    scene: { place: 3, pose: sit, mood: happy, companion: happy }
    simple: |
      {hero} tipped it up, and out rolled {a local}.
      “That was the best ride ever,” it said.
      + It was still a bit dizzy.
      “Can we do the lamp part again?”
    rich: |
      Something squeaked inside, so {hero} tipped the {container} on its side.
      Out rolled one very dizzy {local}, who had climbed in for a nap.
      + It wobbled in a small circle and sat down on its own lunch.
      “That was the best ride of my whole life,” it said.
      “The slow bit was dull, but could we do the lamp part again?”
      + {companion} laughed so hard that {companion.they} had to lean on {tall}.
  - length: medium
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: drum }
    simple: |
      {hero} gave the Clatter-Bump a tap.
      [team] {partners} tapped too, and it made a fine drum.
      [else] It made a very fine drum.
      + Clatter-bump, clatter-bump, boom!
      Now {companion} followed it, for a change.
    rich: |
      {hero} worked the knot loose and gave the Clatter-Bump a friendly tap.
      Now that they knew what it was, it made a very fine drum.
      + It was just the same noise as before, but it sounded like a party.
      [team] {partners} kept the beat, and off they all went to {place1}.
      [else] Off they all went to {place1}, with the drum out in front.
      This time it was {companion} who followed the Clatter-Bump, dancing all the way.
      + “I still think it would look nice in boots,” {companion.they} said.
return:
  simple: |
    [short team] They undid the knot, and laughed their way back.
    [short] {hero} undid the knot, and laughed all the way back.
    [team] The children drummed their way back.
    [else] {hero} drummed all the way back.
  rich: |
    {companion} promised that next time, {companion.they} would look first and run later.
    + Behind them, very softly, something went clatter-bump, and no one jumped.
    [team] Then the children found the little door and slipped back through it.
    [else] Then {hero} found the little door and slipped back through it.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    [the-dark] In the dark, {hero} heard a bump, and peeked.
    [else] In bed, {hero} heard a soft bump, bump.
    + Was it one more Clatter-Bump?
    [the-dark] It was just the curtain, so {they} slept.
    [else] It was just {their} own {heart/hearts}, going to sleep.
  rich: |
    In bed, {hero} heard something go bump, bump, very softly in the dark.
    This time {they} did not wait and wonder, but listened to find out.
    + It had no boots and no clatter, and it was in no hurry at all.
    It was only {their} own {heart/hearts}, slowing down for sleep.
