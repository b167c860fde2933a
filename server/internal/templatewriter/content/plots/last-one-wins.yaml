ages: young
best_ages: { min: 4, max: 8 }
structure: contest
tones: [calm, funny, curious]
needs: [celebrate, settle]
topics: [races, winning]
title: "{hero} and the Snail Cup"
refrain: Slow is still going
feat: helped win the Snail Cup
departure:
  simple: |
    Then a big snail bus pulled up.
    [team] They rode it to {land}.
    [else] {party} rode it to {land}.
  rich: |
    Just then a very large snail pulled up, wearing a bus driver’s cap.
    + “All aboard,” it said, which took about a minute.
    [team] {hero} and {partners} got on, and by and by they came to {land}.
    [friend] {hero} and {their} friend {friend} rode it slowly to {land}.
    [else] {hero} got on, and by and by and by, {they} came to {land}.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: happy, companion: worried, prop: trophy }
    simple: |
      In the Snail Cup, the SLOWEST racer won.
      {companion} the {companion.kind} zoomed up to {hero}.
      + {companion.they} could not keep still.
      “Help, I can’t go slow!”
    rich: |
      It was the day of the Snail Cup, where last place wins.
      + The only rule was that you had to keep going.
      {hero} had just reached {place1} when {a companion.kind} named {companion} zoomed up.
      “Every year I try to come last, and every year I’m first,” {companion.they} said.
      “My {companion.feet} get all fizzy, and then off they go with me on top.”
      + {companion.they} had gone around {hero} three times just while saying so.
  - length: medium
    scene: { place: 1, pose: wave, mood: surprised, companion: worried }
    simple: |
      “Let’s practice,” said {hero}.
      [team] “Ready, set,” said {partners}, and zip, zap, zoom!
      [else] “Ready, set,” {they} said, and zip, zap, zoom!
      + The dust flew up.
      “Was that slow?” asked {companion}, who was back.
    rich: |
      “Let’s practice,” said {hero}, “so get ready, and get set.”
      [team] Zip, zap, zoom, went {companion}, and left {partners} in a cloud of dust.
      [else] Zip, zap, zoom, there was nothing left but a cloud of dust.
      {hero} had just opened {their} mouth to say “go” when someone tapped {them}.
      “How was that?” asked {companion}, who had been twice around {land}.
      + “I stopped for lunch on the way, to use up some time.”
      + {hero} said that there was still a bit of work to do.
  - length: long
    scene: { place: 1, pose: sit, mood: calm, companion: worried }
    simple: |
      {hero} asked the snail for a tip.
      “Well,” said the snail, and had a rest.
      + {companion} did ten laps.
      “Find something worth slowing for,” it said at last.
    rich: |
      The snail had won nine years in a row, so {hero} asked for its secret.
      “Well,” said the snail, and it gazed for a while at {a thing}.
      + {companion} used the time to do forty laps and learn to juggle.
      “I never try to be slow,” it said at last, “I just keep seeing things.”
      [team] “What things?” asked {partners}, and {companion} said it was all just blurs.
      [else] “What things?” asked {companion}, who had only ever seen blurs.
      + But the snail had noticed another {thing}, and there was no more to be had.
  - length: long
    scene: { place: 2, pose: hold, mood: surprised, companion: worried, prop: rope }
    simple: |
      {hero} tied {companion} to {a boulder}.
      [team] {partners} made the knot good and tight.
      [else] That should slow {companion.them} down!
      + Zip, zap, bump, bump, bump!
      It was the best ride that {boulder} ever had.
    rich: |
      [team] {partners} found {a rope}, and {hero} tied {companion} to {a boulder}.
      [else] At {place2}, {hero} found {a rope} and tied {companion} to {a boulder}.
      It had sat in one spot for a hundred years, so it knew about slow.
      {companion} gave one small fidget, and zip, zap, bumpety-bump, off they both went.
      + They passed two {crowd}, a picnic, and their own echo.
      It was the fastest {boulder} that anyone had ever seen.
      + When {hero} untied it, it looked as if it would like another turn.
  - length: short
    scene: { place: 2, pose: walk, mood: worried, companion: worried }
    simple: |
      The race began, and {hero} held {companion} tight.
      [funny] “Think like pudding!” cried {helper}.
      [calm] “Easy now, easy,” said {helper}.
      [else] “Slow down, slow down!” cried {helper}.
      But zip, zoom, {companion} was nearly FIRST!
      + @echo
    rich: |
      The flag came down, and the racers began to creep.
      [team] {hero} and {partners} held on to {companion} and leaned back hard.
      [friend] {hero} and {friend} held on to {companion} and leaned back hard.
      [else] {hero} held on to {companion} and leaned back as hard as {they} could.
      [funny] “Think like a pudding!” {they} cried, but {companion} thought like a very fast pudding.
      [calm] “Easy does it,” {they} said, but the harder {companion} tried, the more {companion.they} fizzed.
      [else] “Slow down!” {they} cried, but the harder {companion} tried, the more {companion.they} fizzed.
      Zip, zap, zoom, and there was the finish line already!
      + It was only as far off as the length of a rug.
      @echo
  - length: medium
    scene: { place: 3, pose: think, mood: surprised, companion: happy, prop: flower }
    simple: |
      Then {hero} said, “Oh, look at that!”
      [team] “It’s a wee blue bud,” said {partners}.
      [else] It was a wee blue bud.
      + {companion} had never seen one up close.
      For one whole blink, {companion} forgot to zoom.
    rich: |
      Right then, {hero} spotted a tiny blue flower at the edge of {place3}.
      “Oh, look,” {they} said, without even meaning to, and {companion} looked.
      “So that’s what they are,” {companion.they} said, “I thought they were stripes.”
      + Everything looks like stripes if you go past it fast enough.
      For as long as {companion.they} was looking, {companion.their} {companion.feet} forgot to fizz.
      + It lasted for only a breath, but {hero} saw it happen.
  - length: short
    scene: { place: 3, pose: walk, mood: calm, companion: happy }
    simple: |
      [interest toy] {hero} told a tale of {interest} and {favorite}.
      [interest character] {hero} told a tale of {interest} and {favorite}.
      [interest other] {hero} told a tale of {interest} and {favorite}.
      [toy] So {hero} began a long tale about {favorite}.
      [character] So {hero} began a long tale about {favorite}.
      [other] So {hero} began a long tale about {favorite}.
      [interest] So {hero} began a long tale about {interest}.
      [else] So {hero} began a long, long tale.
      {companion} went slow, slow, slower, to hear it all.
      + {companion.they} did not want to miss the end.
      [pet] Even {favorite} crept past, and {companion} came last!
      [else] The snails crept past, and {companion} came last!
    rich: |
      So {hero} let go, and began to tell a story.
      [interest favorite] It had {interest} in it, and {favorite}, and a mystery to be solved.
      [interest] It was all about {interest}, and it had a mystery in the middle.
      [favorite] It was all about {favorite}, and it had a mystery in the middle.
      [else] It was about a lost teapot, and it had a mystery in the middle.
      “The story stops at the finish line,” {they} warned.
      {companion} slowed down to hear a bit more, and then slowed down again.
      + The fizz had gone out of {companion.them}, like soda left in a cup.
      One by one the others crept by, and last of all came {companion}.
  - length: long
    scene: { place: 3, pose: sit, mood: calm, companion: sleepy }
    simple: |
      “When does the race end?” asked {companion}.
      “It just did,” said {hero}.
      + The line was right behind them.
      Even the snail had come in first.
    rich: |
      “Tell me when we’re getting near the end,” said {companion}, dreamily.
      “We went over it a while ago,” said {hero}, and pointed behind them.
      The lamps had been lit, and the judge had fallen asleep in a chair.
      The snail had been back so long that it had put on its one slipper.
      + “I have never been beaten by so much,” it said, with deep respect.
      + “You must tell me all that you saw, and don’t rush.”
  - length: medium
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: trophy }
    simple: |
      [team] {partners} led a slow, slow cheer.
      [else] The crowd gave a slow, slow cheer.
      “Hip,” they said, and then, “hip.”
      + {hero} waited and waited.
      “Hooray for {companion} and {hero}!”
    rich: |
      All of the {crowd} gathered around to give the winner three slow cheers.
      “Hip,” they said, and they had a little rest, and then they said, “hip.”
      [team] {hero} and {partners} had time to share a plate of {food} before the “hooray.”
      [else] {hero} had time for a plate of {food} before they got to “hooray.”
      Then came the clapping, which went clap, and a good while later, clap.
      + {companion} did not fidget once, not even with {companion.their} {companion.part}.
      + {companion.they} had never known that a good thing could last so long.
  - length: long
    scene: { place: 3, pose: hold, mood: happy, companion: sleepy, prop: trophy }
    simple: |
      The prize was a big gold cup.
      {hero} saw two slow, sleepy faces in it.
      + They looked for a long, long time.
      “What a lot I used to zoom past,” said {companion}.
    rich: |
      The prize was a gold cup, with LAST written on it in curly letters.
      {hero} held it up, and they saw their own faces, all stretched and shiny.
      “Who is that fine-looking {companion.kind}?” asked {companion}, leaning in close.
      {companion.they} had never held still in front of a mirror long enough to find out.
      + “That’s the slowest one in all of {land},” said {hero}.
      + {companion} smiled, and it took a lovely long time to reach both ends.
return:
  simple: |
    [short food] {companion} won, and shared {favorite} before {hero} left.
    [food] {hero} shared some {favorite}, then rode back.
    [short color] {companion} won {a favorite} cup, and {hero} rode back.
    [color] The {favorite} snail bus took {hero} back.
    [short team] {companion} won the cup, and they all rode back.
    [short] {companion} won the cup, and {hero} rode back.
    [team] The snail bus took the children back.
    [else] The snail bus took {hero} slowly back.
  rich: |
    “Last at last!” said {companion}, and waved goodbye as slowly as a cloud.
    + For all anyone knows, {companion.they} may be finishing that wave right now.
    [team] The snail drove the children back, and there was plenty to see.
    [else] The snail drove {hero} back, and there was plenty to see on the way.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: star }
  simple: |
    [the-dark] The dark felt slow and soft to {hero} now.
    [else] In bed, {hero} had one last slow race.
    + Even the shadows had stopped to rest.
    {their} eyes closed slow, slower, slowest of all.
  rich: |
    In bed, {hero} held a race to see which eye could close last.
    [the-dark] The dark crept by like a big, gentle snail, in no hurry at all.
    [else] The left one drooped a little, and the right one drooped a little more.
    + Even the moon went by at a crawl, so as not to come first.
    It was a tie, but {they} {were} too fast asleep to know.
