ages: young
best_ages: { min: 5, max: 8 }
structure: opposite day
tones: [funny, curious]
needs: [switch]
topics: [opposites, tidying]
title: "{hero} and the Backward Day"
refrain: Try it a new way
feat: fixed a backward day
departure:
  simple: |
    Then a backward slide popped up.
    [team] They slid up to {land}.
    [else] {party} slid up to {land}.
  rich: |
    Just then a slide appeared, marked DO NOT COME.
    + Under that, in smaller letters, it said WE DO NOT NEED HELP.
    [team] {hero} and {partners} sat on the bottom and slid up to {land}.
    [friend] {hero} and {their} friend {friend} slid right up it to {land}.
    [else] {hero} sat on the bottom and slid all the way up to {land}.
pages:
  - length: short
    scene: { place: 1, pose: wave, mood: surprised, companion: worried, prop: blocks }
    simple: |
      {hero} found {companion} the {companion.kind} under some toys.
      “It’s Backward Day,” groaned {companion}.
      “When I say stop, the {crowd} go!”
      + Some had socks on their heads.
    rich: |
      “Goodbye, goodbye!” called a crowd of {crowd} as {hero} arrived.
      + They wore socks on their heads, and they were throwing toys all over {place1}.
      In a great mess of toys sat a worn-out {companion.kind} named {companion}.
      “It’s time to pack up for our picnic, and they won’t,” {companion.they} said.
      “They woke up upside down, and now they do everything backward.”
      + “Leave it to me,” said {hero}, who thought it sounded easy.
  - length: medium
    scene: { place: 1, pose: stand, mood: surprised, companion: worried }
    simple: |
      “Sit down,” said {hero}, and they jumped up.
      [team] “Hush,” said {partners}, and they sang.
      [else] “Hush,” said {hero}, and they sang.
      + They sang the end of the song first.
      “Oh, no,” said {companion}, and they yelled, “Oh, yes!”
    rich: |
      “Would you all please sit down?” asked {hero}, and they all jumped up.
      “Would you please be quiet?” {they} asked, and they burst into song.
      + They began with the last word and sang their way to the first.
      [team] When {partners} said to slow down, they zoomed around like bees.
      [friend] When {friend} said to slow down, they zoomed around like bees.
      [else] When {they} told them to slow down, they zoomed around like bees.
      “Oh, no,” groaned {companion}, and every one of them cheered, “Oh, yes!”
      + It was hard to be cross with them, but {companion} was doing {companion.their} best.
  - length: long
    scene: { place: 2, pose: walk, mood: surprised, companion: worried }
    simple: |
      “Come here,” called {hero}.
      [team] {partners} saw them all go off to {place2}.
      [else] Off they all went to {place2}.
      + They took the toys with them.
      Now there were two big messes.
    rich: |
      “Come here, all of you, and we’ll talk it over,” called {hero}.
      At once they scooped up half of the toys and left for {place2}.
      + They went bottom first, so there was a good deal of bumping.
      [team] By the time {hero} and {partners} caught up, there were blocks in every crack.
      [else] By the time {hero} caught up, there were blocks in every puddle and crack.
      “We used to have one mess,” said {companion}, “and now we have a pair.”
      + A toy duck sailed by and landed neatly on {companion.their} {companion.part}.
  - length: long
    scene: { place: 2, pose: hold, mood: frustrated, companion: worried, prop: basket }
    simple: |
      {hero} held out some {food}.
      “Yuck!” they said, and ate them all.
      + They rubbed their full tummies.
      “That was so bad, and no thank you!”
    rich: |
      {hero} tried a treat next, and held out a basket of {food}.
      “Yuck, how horrid, we can’t stand those!” they cried, and ate every one.
      + The smallest one licked the basket and said it was the worst part.
      “No thank you very much,” they added, with their best manners.
      Then they put the basket on upside down and went back to their game.
      + {hero} frowned, because there seemed to be a rule hiding in all this.
  - length: short
    scene: { place: 3, pose: think, mood: surprised, companion: worried, prop: box }
    simple: |
      [calm] “Toys IN the box, please,” said {helper}.
      [else] “Toys IN the box!” said {helper}.
      [toy] Boing, OUT flew the toys, and {favorite}!
      [pet] OUT flew the toys, chased by {favorite}!
      [color] Boing, boing, OUT flew ten {favorite} balls!
      [food] Boing, splat, OUT flew toys and {favorite}!
      [favorite] Boing, OUT flew a puzzle of {favorite}!
      [funny] Boing, bonk, the toys flew OUT, onto {companion}!
      [else] Boing, bop, bonk, the toys flew OUT!
      + The mess was bigger than ever.
      [interest] “My book on {interest} stays OUT,” said {hero}, but IN it went.
      [else] “That ball stays OUT,” said {hero}, but IN it went.
    rich: |
      [funny] At {place3}, {hero} said, “Toys in,” and they landed on {companion}.
      [calm] At {place3}, {hero} gently said, “Toys in,” and out came more.
      [else] At {place3}, {hero} called, “Toys in the box,” and out flew more toys.
      + The louder {they} said it, the farther the toys flew.
      @echo
      [interest] “Fine,” {they} huffed, opening a book about {interest}, “don’t sit with me.”
      [else] “Fine,” {they} huffed, “then don’t come and sit here next to me.”
      There was a zip, and a scuffle, and then a hush.
      All of the {crowd} were sitting in a row, ready to listen.
  - length: medium
    scene: { place: 3, pose: think, mood: happy, companion: happy }
    simple: |
      {hero} had a little test for them.
      [team] “Do not pat {companion},” said {partners}.
      [else] “Do not pat {companion},” said {hero}.
      Pat, pat, pat, they all went.
      + {companion} liked that test a lot.
    rich: |
      {hero} looked at the neat little row, and the row looked back.
      Could it be as simple as that, or was it only luck?
      “Whatever you do,” {they} said slowly, “do not give {companion} a pat.”
      Pat, pat, pat, went every one of them, as gently as could be.
      + “Don’t do it a bit more to the left,” said {companion}, catching on.
      + It was the first rest that {companion.they} had had all day.
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: box }
    simple: |
      [short] That gave {hero} an idea!
      [else] Now {hero} knew just what to say.
      “Do NOT pick up those toys!”
      + “And do not be quick!”
      Plink, plonk, plunk, in they all went.
    rich: |
      “{refrain},” thought {hero}, putting on a stern face.
      “You must never, ever pick up those toys and put them in the box.”
      [team] “And don’t you dare be quick about it,” added {partners}.
      [friend] “And don’t you dare be quick about it,” added {friend}.
      [else] “And don’t you dare be quick about it,” {they} added.
      Plink, plonk, plunk, the mess was gone before {companion} could say {sound}.
      + They even lined up the blocks by size, just to be naughty.
      “What a dreadful job you have done,” said {hero}, and they glowed with pride.
  - length: long
    scene: { place: 3, pose: think, mood: calm, companion: happy, prop: ball }
    simple: |
      One last {local} still held a ball.
      “I am not sad to stop,” it sniffed.
      + {hero} knew what that meant.
      “We will never play again,” said {hero} with a wink.
    rich: |
      Just one {local} hung back, with a red ball held tight.
      “I am not sad that the game is over,” it said, with a sniff.
      + “I was having no fun at all, and I don’t want one more turn.”
      {hero} knew enough Backward by now to tell what that meant.
      “We will never play with it again,” {they} promised, “and not tomorrow, either.”
      + The little one sighed a happy sigh and tucked the ball into the box.
  - length: long
    scene: { place: 1, pose: walk, mood: happy, companion: happy }
    simple: |
      “Do not line up,” said {hero}, so they did.
      [team] “Do not follow us,” said {partners}.
      [else] “Do not follow me,” {they} said.
      + Off they went, bottoms first.
      It was the best line in {land}.
    rich: |
      “Now, do not wash up,” said {hero}, and they scrubbed until they shone.
      [team] “Do not get in line,” said {partners}, “and please do not follow us.”
      [else] “Do not get in line, and please, please do not follow me.”
      Off they all went to {place1}, in the straightest line ever seen.
      + They still went bottom first, but nobody can fix it all in one day.
      {companion} {companion.moved} along at the back, which they all agreed was the front.
      + {companion.they} had put a sock on {companion.their} head, just to see how it felt.
  - length: medium
    scene: { place: 1, pose: sit, mood: happy, companion: happy, prop: cake }
    simple: |
      Now there was time for a picnic.
      [team] {partners} cut the cake, which came first.
      [else] The cake came first, of course.
      + It was upside-down cake.
      “No, thank you, {hero}!” they cheered, with hugs.
    rich: |
      With the toys away, there was lots of time left for the picnic.
      [team] {partners} served the cake first, of course, and saved the soup for last.
      [else] They began with the cake, of course, and worked their way to the soup.
      + It was upside-down cake, so they served it the right way up.
      Then the {crowd} climbed all over {hero} in one warm, wriggly heap.
      “We don’t like you one bit,” they said, “and we won’t miss you at all.”
      + It was one of the nicest things that {they} had ever been told.
return:
  simple: |
    [team] “Hello!” waved {companion}, as they all slid back.
    [else] “Hello!” waved {companion}, as {hero} slid back.
  rich: |
    [food] “Hello,” they called, and told {hero} not to enjoy a plate of {favorite}.
    [color] “Hello,” they called, and gave {hero} {a favorite} sock to wear as a hat.
    [favorite] “Hello,” they called, and gave {hero} an upside-down picture of {favorite}.
    [else] When it was time to go, everyone waved and called, “Hello, hello!”
    + “Don’t come again soon,” said {companion}, with a very large wink.
    [team] The children got on the slide and whooshed back.
    [else] {hero} sat on the top of the slide and whooshed all the way back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    [the-dark] In bed, {hero} whispered, “Dark, do NOT be cozy.”
    [else] In bed, {hero} whispered, “Eyes, do NOT close.”
    + Backward Day was not quite over.
    [the-dark] And so, of course, it was, all night long.
    [else] And so, of course, they did.
  rich: |
    {hero} lay in bed, with just a few minutes of Backward Day left.
    [the-dark] “Do not be soft, dark,” {they} whispered, “and do not keep {me/us} cozy.”
    [else] “Do not get heavy, eyes,” {they} whispered, “and whatever you do, don’t close.”
    + “Good morning,” {they} added, in the middle of a long, slow yawn.
    And after that, {they} did not stay awake at all.
