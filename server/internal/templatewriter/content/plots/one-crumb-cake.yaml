ages: young
best_ages: { min: 2, max: 8 }
structure: surprise party
tones: [funny, calm]
needs: [celebrate, together]
topics: [birthdays, parties, cake]
title: "{hero} and the One-Crumb Cake"
refrain: A little is a lot
feat: saved a bug’s party
departure:
  simple: |
    Then came a smell of cake.
    [team] They followed it to {land}.
    [else] {party} followed it to {land}.
  rich: |
    Just then a card slid across the floor, smelling strongly of cake.
    + It said, “Come to a party, but SHH,” and one corner had been nibbled.
    [team] {hero} and {partners} opened it up, and it unfolded into {land}.
    [friend] {hero} and {their} friend {friend} opened it up, and it unfolded into {land}.
    [else] {hero} opened it up, and it kept on unfolding until it was {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: happy, companion: happy, prop: cake }
    simple: |
      [color] {hero} saw {companion} the {companion.kind}’s huge {favorite} cake.
      [food] {hero} helped {companion} the {companion.kind} put {favorite} on a cake.
      [favorite] {companion} the {companion.kind} showed {hero} a cake shaped like {favorite}.
      [else] {companion} the {companion.kind} showed {hero} a huge cake.
      + It was as big as a bed.
      “It’s for my friend Dot, the bug.
      I’ll just have one taste.”
    rich: |
      {a companion.kind} named {companion} was icing a bed-sized cake.
      “Shh, it’s a surprise for my friend Dot,” {companion.they} told {hero}.
      “She’s a very small bug, and she has never had a party before.”
      + She had come to {companion}’s once, but got lost behind a sprinkle.
      “Now,” said {companion}, “I had better just taste one corner.”
      + {hero} said that it looked fine, but the corner had been checked already.
  - length: medium
    scene: { place: 1, pose: stand, mood: surprised, companion: happy, prop: cake }
    simple: |
      “Now it’s not even,” said {hero}.
      So {companion} ate a bit from the other side.
      + Nibble, nibble, just a little.
      [team] “Now that side is too short!” said {partners}.
      [else] Oops, now that side was too short!
    rich: |
      “Now it’s lower on the left,” said {hero}, and wished {they} had not.
      “I can fix that,” said {companion}, and took a nibble from the right.
      [team] “Now it’s lower on the right,” said {partners}, so {companion} fixed the left again.
      [else] That made it lower on the right, so {companion.they} fixed the left again.
      + Nibble, nibble, just a little, from the edges to the middle.
      When {companion.they} stopped, the cake was very even, and the size of a chair.
      + “It’s neater this way,” {companion.they} said, in a thick sort of voice.
  - length: long
    scene: { place: 2, pose: walk, mood: worried, companion: happy, prop: cake }
    simple: |
      {hero} and {companion} took the cake past {place2}.
      [team] {partners} asked ten {crowd} to help.
      [else] Ten {crowd} came to help.
      + They all liked to help.
      Lick, lick, it was as small as a hat.
    rich: |
      The party was to be at {place3}, so {hero} got the cake moving.
      [team] At {place2}, {partners} found ten kind {crowd} to carry it.
      [else] At {place2}, ten kind {crowd} came out and offered to carry it.
      They went underneath, and from there came a lot of small, wet noises.
      + Nibble, nibble, just a little, from the bottom to the middle.
      “It’s getting lighter all the time,” they called, and soon it was hat-sized.
      + They were too full to go any farther, and had to lie down.
  - length: long
    scene: { place: 2, pose: wave, mood: surprised, companion: worried, prop: hat }
    simple: |
      “Hello,” said a wee voice, and it was Dot!
      Quick, {hero} put the cake on {companion}’s head.
      + A blob slid down into {companion.their} mouth.
      “Nice hat, but big things make me dizzy,” said Dot.
    rich: |
      “Hello, what are you all doing?” said a tiny voice, and there was Dot.
      Quick as a wink, {hero} popped the cake on top of {companion}’s head.
      “Trying on hats,” {they} said, while a slice slid down into {companion}’s mouth.
      “It’s very nice,” said Dot, “but big things always make me feel dizzy.”
      + Just once, she said, she would like to see the top of something.
      + Then off she went, and it took her quite a while.
  - length: short
    scene: { place: 3, pose: hold, mood: worried, companion: worried }
    simple: |
      [interest] To stop {companion}, {hero} tried a quiz on {interest}.
      [else] To stop {companion}, {hero} hid the cake.
      [funny] But nibble, gobble, gulp, BURP went {companion}.
      [else] But nibble, gobble, gulp went {companion}.
      “Just one crumb is left!” cried {helper}.
      + @echo
    rich: |
      [team] At {place3}, {hero} and {partners} hid the cake under {a cover}.
      [friend] At {place3}, {hero} and {friend} hid the cake under {a cover}.
      [else] At {place3}, {hero} hid the cake under {a cover}.
      But {companion} kept looking in to see if it was lonely.
      When {hero} lifted the edge, there was nothing on the plate but one crumb.
      [funny] “It must have shrunk in the wash,” said a very sticky {companion}.
      [else] “Oh, I’ve eaten Dot’s whole party,” said {companion}, and {companion.their} {companion.part} drooped.
      + There was no time to bake another, and no flour left in {land}.
      @echo
  - length: medium
    scene: { place: 3, pose: think, mood: determined, companion: worried }
    simple: |
      {hero} bent down low to see the crumb.
      From there, it looked quite big.
      + It had a blob of pink on top.
      This must be how things looked to Dot!
    rich: |
      {hero} put {their} chin right down on the table and stared at the crumb.
      From there, it had cliffs and caves, and a snowy peak of icing.
      The plate went on for miles, and the spoon was a silver bridge.
      + Far, far above, {companion} was saying sorry, like distant thunder.
      This, thought {hero}, must be how the world looked to Dot every day.
      + A cake as big as a bed would have been nothing but a wall.
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: cake }
    simple: |
      [short] Then {hero} thought of how small Dot was.
      [else] So it was not too little after all!
      {hero} stuck a wee candle in the crumb.
      + “Surprise!” they all whispered.
      “A cake just my size!” cried Dot.
    rich: |
      [interest] What {hero} loved most about {interest} was the tiny things that others missed.
      [else] But {hero} was good at seeing the tiny things that others missed.
      “{refrain},” {they} said, “if you happen to be a bug.”
      {they} set the crumb on a button, with a sprinkle on top.
      When Dot came in, they all whispered, “Surprise!”
      + She went all the way around it twice, with her feelers trembling.
      “A whole cake, just my size!” she cried, “and I can see the top!”
  - length: medium
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: balloon }
    simple: |
      {hero} made the rest of the party small too.
      [team] {partners} sang a song with just one note.
      [else] They sang a song with just one note.
      + One bubble was the balloon.
      They all danced, but just with their eyes.
    rich: |
      After that, {hero} made the rest of the party small to match.
      [team] {partners} blew one bubble for a balloon, and hung up a thread for a streamer.
      [friend] {friend} blew one bubble for a balloon, and hung up a thread for a streamer.
      [else] There was one bubble for a balloon, and a thread for a streamer.
      They sang a birthday song that had only one note, which was “ping.”
      Then everybody danced, but just with their eyes, so that no one got bumped.
      + {companion} turned out to be a wild and splendid blinker.
      + Dot said that she had never been to such a rowdy party.
  - length: long
    scene: { place: 3, pose: sit, mood: calm, companion: worried }
    simple: |
      {hero} gave {companion} a nudge.
      “It was bigger, but I ate it,” said {companion}.
      + {companion.they} hung {companion.their} head.
      “All that work, just for me?” said Dot.
    rich: |
      {companion} had been looking a bit odd, so {hero} gave {companion.them} a nudge.
      “Dot, I have to tell you something,” {companion.they} said, “and I’m very sorry.
      That cake used to be as big as a bed, and I ate it.”
      + Dot looked at the crumb, and then up and up at {companion}.
      “You ate all that, just to make it my size?” she said.
      + {companion} said that it had been no trouble, which was true.
  - length: long
    scene: { place: 3, pose: sit, mood: happy, companion: sleepy, prop: cake }
    simple: |
      [team] {partners} helped Dot cut up the crumb.
      [else] Dot cut the crumb up to share.
      {hero} got a speck, and it was so sweet.
      + “Some for you, {companion}?” asked Dot.
      For once, {companion} said, “No, thanks.”
    rich: |
      [team] When Dot had made a wish, {partners} helped her slice the crumb.
      [else] Dot made a wish, and then she cut the crumb into slices for everyone.
      {hero}’s slice was so small that {they} had to be told where it was.
      It tasted of sugar and sunshine, and it lasted for one whole blink.
      + There was even some left over, for Dot to have all week.
      “None for me, thanks,” groaned {companion}, “I couldn’t eat another crumb.”
      + A moment later, {companion.they} asked if the corner needed checking.
return:
  simple: |
    [team] One bug hug later, the children went back.
    [else] One bug hug later, {hero} went back.
  rich: |
    [food] Dot hugged {hero}’s finger, and promised a speck of {favorite} next time.
    [color] Dot hugged {hero}’s finger, and left a tiny {favorite} party hat on it.
    [favorite] Dot hugged {hero}’s finger, and drew {favorite} on the world’s smallest thank-you card.
    [else] Dot said thank you with a hug that went almost around one finger.
    + It was the smallest hug ever given, and it stayed warm for hours.
    [team] Then the party card folded up again, and the children were back.
    [else] Then the party card folded itself up again, and {hero} was back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: star }
  simple: |
    [the-dark] From bed, {hero} saw one crumb of a star.
    [else] In bed, {hero} had one crumb of day left.
    + It was very, very small.
    [the-dark] It was just enough light to fall asleep by.
    [else] It was just enough for a yawn, and sleep.
  rich: |
    [the-dark] From bed, {hero} could see one star, a mere crumb of light in the dark.
    [else] By the time {hero} got into bed, there was only a crumb of the day left.
    It was much too small for a game, or a story, or even a worry.
    + Far away, a full and happy bug was tucking herself under a petal.
    But it was just the right size to fall asleep with, and so {they} did.
