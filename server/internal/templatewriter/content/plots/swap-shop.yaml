ages: young
best_ages: { min: 4, max: 8 }
structure: swap
tones: [curious, funny]
needs: [together, courage]
topics: [sharing, trading]
title: "{hero} and the Swap Shop"
refrain: I have what I need
feat: won back a lost teddy
departure:
  simple: |
    Then a bell went ting-a-ling.
    {party} followed it to {land}.
  rich: |
    Just then a shop bell jingled, and a voice called, “Swip, swap, who’ll stop?”
    + There had never been a shop there before, not even a small one.
    [team] {hero} and {partners} ducked under its striped awning and came out in {land}.
    [friend] {hero} and {their} friend {friend} followed the voice to {land}.
    [else] {hero} ducked under its striped awning and came out in {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: worried, companion: worried, prop: teddy }
    simple: |
      {companion} the {companion.kind} took {hero} to a shop.
      {a local} had {companion}’s teddy!
      + “Swip, swap,” it sniffed.
      [short] “I will swap it for something NEW.”
      [else] “I’ll swap it for something we can share.”
    rich: |
      {hero} found {a companion.kind} named {companion} gazing at a shelf.
      “That’s my teddy,” {companion.they} said, “and I swapped him for a sandwich by mistake.”
      + {companion.they} would have swapped back, but something had happened to the sandwich.
      The shop belonged to a grumpy {local}, who sat there all alone.
      “Bring me something you can give and still keep,” it said.
      + Then it sat back, for no one had ever solved that one.
  - length: medium
    scene: { place: 1, pose: hold, mood: worried, companion: worried }
    simple: |
      [team] {partners} found {a thing}, and {hero} gave it.
      [else] {hero} gave it {a thing}.
      “We can’t share that!”
      + {hero} looked at {their} empty hand.
      “Swip, swap, NOPE!” said the {local}.
    rich: |
      [team] {partners} found the best {thing} in sight, and {hero} gave it a polish.
      [else] {hero} picked up the best {thing} in sight and polished it on {their} sleeve.
      The {local} took it, sniffed it, and put it behind its back.
      “Now I have it,” it said, “so tell me, do you have it too?”
      {hero} looked at {their} empty hand and had to say no.
      + {they} checked the other hand, just in case, but it was the same.
      “Then swip, swap, nope,” said the {local}, and handed it back.
  - length: long
    scene: { place: 2, pose: hold, mood: determined, companion: happy, prop: hat }
    simple: |
      At {place2}, {hero} swapped the {thing} for a hat.
      [team] {partners} swapped the hat for a drum.
      [else] {they} swapped the hat for a drum.
      + Swip, swap, swip, swap!
      {they} swapped the drum for {a treasure}.
    rich: |
      “Maybe we need something grander,” said {hero}, so they went to {place2}.
      There {they} swapped the {thing} for a sock, and the sock for a hat.
      [team] {partners} swapped the hat for a drum, and the drum for a goose.
      [friend] {friend} swapped the hat for a drum, and the drum for a goose.
      [else] {they} swapped the hat for a drum, and the drum for a goose.
      + {companion} nearly swapped the goose for a sandwich, but was stopped in time.
      The goose swapped itself for {a treasure}, and went home pleased.
      + It was the finest thing in all of {land}, and it shone.
  - length: long
    scene: { place: 1, pose: hold, mood: sad, companion: worried, prop: star }
    simple: |
      {hero} took the {treasure} to the shop.
      “I have ten of those,” said the {local}.
      + They were all thick with dust.
      “Swip, swap, NOPE, try again!”
    rich: |
      {hero} carried the {treasure} back to the shop and set it down with care.
      The {local} pulled out a drawer that was full of them, all dusty.
      “I have ten,” it said, “and not one has ever asked about my day.”
      + It owned a great many things, and they were all very quiet.
      For a moment it looked less grumpy, and more like something else.
      + Then it banged the drawer shut and said, “So, swip, swap, no thank you.”
  - length: short
    scene: { place: 1, pose: hold, mood: worried, companion: worried, prop: cookie }
    simple: |
      [food] {hero} tried a plate of {favorite}.
      [color] {hero} tried {a favorite} cookie.
      [character] {hero} tried a sticker of {favorite}.
      [other] {hero} tried a sticker of {favorite}.
      [short friend] {hero} tried a cookie, and {friend} tried a sock.
      [short team] {hero} tried a cookie, then {partners} tried a sock.
      [short] {hero} tried a cookie, and then a sock.
      [else] {hero} tried a cookie.
      [short funny] “Old, old, old, so swip, swap, NOPE!”
      [short] “That’s not new, so swip, swap, NOPE!”
      [character] But two can’t share one sticker.
      [other] But two can’t share one sticker.
      [funny] Crunch, burp, there was none left to share!
      [else] Crunch, gulp, there was none left to share!
      [toy] {hero} held {favorite} tight, and thought hard.
      [pet] {hero} gave {favorite} a pat, and thought hard.
      [friend] {hero} and {friend} had nothing else to try.
      [team] “What else can we try?” asked {partners}.
      [else] What else was there to try?
      + @echo
    rich: |
      [team] {hero} and {partners} tried a cookie, and kept hold of the edge.
      [friend] {hero} and {friend} tried a cookie, and kept hold of the edge.
      [else] {hero} tried a cookie, and kept a tight hold on the edge of it.
      [funny] Crunch, burp, went the {local}, leaving nothing to keep.
      [else] Crunch, went the {local}, leaving nothing to keep.
      [toy] {hero} looked at {favorite}, but some things are not for swapping.
      [pet] {hero} looked at {favorite}, but some friends are not for swapping.
      [food] {hero} tried {favorite} next, and that went down even faster.
      [color] {hero} tried {a favorite} button, but then {they} did not have it any more.
      [favorite] {hero} tried a drawing of {favorite}, but then {they} did not have it any more.
      [else] {hero} turned out {their} pockets, and there was not so much as a button.
      + Up on the shelf, the teddy had slumped over to one side.
      + How could anyone give a thing away and have it too?
      @echo
  - length: medium
    scene: { place: 3, pose: sit, mood: surprised, companion: sleepy }
    simple: |
      They sat at {place3}, and {companion} yawned.
      [team] Then {hero} and {partners} yawned too.
      [else] Then {hero} yawned too.
      + “I gave you that,” said {companion}.
      They could share a yawn, so what else could they share?
    rich: |
      They went off to think, and {companion} gave a great big yawn.
      [team] A moment later, {hero} and {partners} could not help yawning too.
      [else] A moment later, {hero} found that {they} {were} yawning too.
      “Sorry, I gave you that,” said {companion}, who was still not done with it.
      {hero} sat up straight, for here was a thing that was given and kept.
      + Nobody would swap a teddy for a yawn, of course, but it was close.
      + What else did {they} carry around that did not need a pocket?
  - length: short
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: teddy }
    simple: |
      [short interest] {hero} made up a new story about {interest}.
      [interest] {hero} shared a story about {interest}.
      [else] So {hero} made up a brand-new story.
      + The {local} clapped and clapped.
      [short] “Now THAT is new!” cried the {local}.
      [else] “Now we BOTH have it!” said {hero}.
      Swip, swap, YES, down came the teddy.
    rich: |
      “{refrain},” said {hero}, “and I had it all along!”
      [interest] {they} told the {local} {their} very best story about {interest}.
      [else] {they} told the {local} the very best story {they} knew.
      It gasped at the middle, and at the end it fell off its stool.
      + No one had ever stayed at the shop long enough to get to an end.
      “Now you have that story,” said {hero}, “and look, I still have it too.”
      “Swip, swap, YES!” cried the {local}, and it lifted down the teddy.
  - length: long
    scene: { place: 1, pose: sit, mood: happy, companion: happy }
    simple: |
      “I have one too,” said the {local}, shyly.
      Its story was about a lost sock.
      + It had never had someone to tell.
      {hero} clapped, and asked to hear it twice.
    rich: |
      The {local} fiddled with a bit of string and cleared its throat.
      “I have one of those too,” it said, “but it has never been used.”
      It was about a sock at sea, and it was quite good.
      + There was a storm in it, and a part with a very rude gull.
      {hero} clapped, and the {local} checked that it still had the story.
      + It did, and in fact the story seemed to have grown a little.
  - length: medium
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: bell }
    simple: |
      Soon all the {crowd} came to swap.
      [team] {partners} swapped a joke for a song.
      [else] They swapped jokes for songs, and songs for jigs.
      + Swip, swap, don’t stop!
      {hero} gave lots away and still had it all.
    rich: |
      Soon there was a line of {crowd} at the door.
      They swapped jokes for songs, and songs for dances, and dances for bird calls.
      [team] {hero} and {partners} gave away the same riddle nine times.
      [else] {hero} gave away the same riddle nine times, and it never wore out.
      + {companion} gave a loud {sound} to anyone who would stand still.
      Everyone went home with more than they had brought, and nobody had less.
      + The shop had never been so noisy, and its owner had never been so glad.
  - length: long
    scene: { place: 1, pose: wave, mood: happy, companion: happy, prop: teddy }
    simple: |
      Then {companion} saw a big, fat sandwich.
      {companion.they} looked at it, and then at the teddy.
      + {companion.their} tummy went {sound}.
      “Swap a joke for it!” said {hero}, just in time.
    rich: |
      At closing time, the {local} unwrapped a big, fat sandwich for its supper.
      {companion} looked at the sandwich, and then {companion.they} looked at the teddy.
      + The teddy looked back, as if to say, “We have talked about this.”
      “Try a joke instead!” cried {hero}, and only just in time.
      It was not a very good joke, but it was worth half a sandwich.
      + They ate it side by side, with the teddy safe in the middle.
return:
  simple: |
    [team] {companion} hugged {companion.their} teddy, and they went back.
    [else] {companion} hugged {companion.their} teddy, and {hero} went back.
  rich: |
    {companion} hugged that teddy until its ears stood straight up.
    + The {local} called out, “Come again, and bring more of those!”
    [team] Then the bell jingled, and the children were back, with all their stories.
    [else] Then the bell jingled, and {hero} was back, with the story safe inside.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: teddy }
  simple: |
    In bed, {hero} had one last swap to make.
    + Far off, {companion} and the teddy were snoring.
    [the-dark] Swip, swap, the dark gave {them} a dream.
    [else] Swip, swap, a yawn for a dream.
  rich: |
    In bed, {hero} told the story once more, very softly, to the night.
    [the-dark] The dark listened well, for no one had ever told it one before.
    [else] The night listened all the way to the end, and never once butted in.
    + Then it looked through its shelves for something just as good.
    Swip, swap, it gave {them} a dream, and {they} kept it until morning.
