ages: young
best_ages: { min: 2, max: 6 }
structure: hide-and-seek
tones: [funny, curious]
needs: [switch, comfort]
topics: [hiding, games]
title: "{hero} and the Giggling Hill"
refrain: Ready, here I come
feat: made a hill giggle
departure:
  simple: |
    Then a giggle floated by.
    [team] They followed it to {land}.
    [else] {party} followed it to {land}.
  rich: |
    {hero} shut {their} eyes for a moment and counted slowly to ten.
    + Somewhere around seven, the air began to smell of {food}.
    [team] When {they} looked again, the children were all in {land}.
    [friend] When {they} looked again, {they} and {their} friend {friend} were in {land}.
    [else] When {they} looked again, {they} {were} right in the middle of {land}.
pages:
  - length: short
    scene: { place: 1, pose: wave, mood: happy, companion: happy, prop: bell }
    simple: |
      {hero} met {companion}, a giggly {companion.kind}.
      + Any joke at all set {companion.them} off.
      [short] “Bet you can’t find me!” said {companion}.
      [else] Ding, went the supper bell.
      [short] Hee, hee, hee, and {companion} was gone.
      [else] “No, more play!” said {companion}, and hid.
    rich: |
      At {place1}, {hero} played tag with a giggly {companion.kind} named {companion}.
      {companion} laughed at every joke, and the sillier it was, the louder {companion.they} laughed.
      + Once, {companion.they} had laughed for a week at the word “noodle.”
      Then ding, ding, went the bell for supper.
      “The fun can’t stop if no one can find me!” said {companion}, and hid.
      + The bell rang once more, but there was no one there to hear it.
  - length: medium
    scene: { place: 1, pose: stand, mood: happy, companion: happy }
    simple: |
      {companion} hid behind one small {thing}.
      [team] “We can see you,” said {hero} and {partners}.
      [else] “I can see you,” said {hero}.
      + Quite a lot stuck out.
      “That one did not count,” said {companion}, and zoomed off.
    rich: |
      The first hiding place that {companion} picked was behind one small {thing}.
      + A good deal of {companion.kind} stuck out on each side, and on top.
      “I can see you,” said {hero}, “in fact, I can see all of you.”
      “No, you can’t,” said {companion}, “because I have my eyes shut.”
      Then {companion.they} said that it was only a warm-up, and {companion.moved} away.
      + The {thing} stayed where it was, looking a bit surprised.
  - length: long
    scene: { place: 2, pose: think, mood: happy, companion: happy }
    simple: |
      At {place2}, {hero} saw {companion.glimpse}.
      [team] “Is that you?” asked {partners}.
      [else] “Is that you?” {they} asked.
      “No, I am a tree,” it said, and snuck off.
      + Trees do not often go {sound}.
    rich: |
      At {place2}, {hero} spotted {companion.glimpse} with {a container} on top.
      [team] “Excuse me,” said {partners}, “have you seen {a companion.kind} go by?”
      [else] “Excuse me,” {they} said, “have you seen {a companion.kind} go by?”
      “No,” said a voice, “I am a tree, and trees don’t see much.”
      + {hero} asked if trees could talk, and there was a long pause.
      Then the tree said, “Oops,” and hurried off with a loud {sound}.
      + It was getting better at this, and supper was getting cold.
  - length: long
    scene: { place: 2, pose: hold, mood: surprised, prop: rope }
    simple: |
      {hero} tugged on something long and wiggly.
      It was just {a rope}.
      + So {they} kept on looking.
      [team] {partners} found a lump, but it was {a boulder}.
      [else] A big, round lump was just {a boulder}.
    rich: |
      After that, {hero} found all sorts of things that were not {companion}.
      {they} tugged on something long and wiggly, but it was just {a rope}.
      [team] {partners} tickled something big and round, but it was just {a boulder}.
      [friend] {friend} tickled something big and round, but it was just {a boulder}.
      [else] {they} tickled something big and round, but it was just {a boulder}.
      + It took the tickling very well, and did not so much as smile.
      {hero} even found {a local} who had been hiding since last spring.
      + “Did I win?” it asked, and {hero} said yes, by quite a lot.
  - length: short
    scene: { place: 3, pose: think, mood: worried }
    simple: |
      [team] {hero} looked high, while {partners} looked low.
      [else] {hero} looked high, and {helper} looked low.
      [toy] {hero} even looked behind {favorite}.
      [pet] {hero} even let {favorite} sniff around.
      [food] {hero} even set out some {favorite}.
      [color] {hero} even peeked in {a favorite} boot.
      [brave] {hero} even tried the darkest spots.
      [else] Was {companion} here, or there, or where?
      [funny] There was just a lumpy, bumpy hill.
      [else] There was just a big, still hill.
      + @echo
    rich: |
      [team] At {place3}, {hero} looked high while {partners} looked low.
      [friend] At {place3}, {hero} looked high while {friend} looked low.
      [else] At {place3}, {hero} looked high and low and in between.
      [toy] {they} even looked behind {favorite}, though it did not seem likely.
      [pet] {they} let {favorite} sniff all around, but even that was no use.
      [food] {they} set out some {favorite} as bait, but no one came.
      [color] {they} waved {a favorite} flag and called, but no one came.
      [favorite] {they} drew {favorite} on a sign that said COME AND SEE, but no one came.
      [else] “Come out, come out, it’s time to eat!” {they} called, but no one came.
      + There was no {sound} to be heard, not even a small one.
      [funny] There was nothing there but a lumpy hill, shaped a bit like a potato.
      [curious] There was nothing there but a lumpy hill that was not on any map.
      [else] There was nothing there but a big, lumpy, quiet hill.
      + It is hard to be the one who wants to stop.
      @echo
  - length: long
    scene: { place: 3, pose: sit, mood: sad, prop: bell }
    simple: |
      {hero} sat down by the hill.
      It was nice and warm, for a hill.
      + It went up and down a bit, too.
      “I miss that giggle,” {they} said.
    rich: |
      {hero} sat down and leaned against the hill to have a rest.
      It was nice and warm, for a hill, and it rose and fell a little.
      + Deep down inside it, something rumbled like a tummy that had missed its supper.
      “{land} is much too quiet with no {companion} in it,” {they} said.
      “What I miss most of all is that great big, silly giggle.”
      + The hill gave a small sniff, which hills do not often do.
  - length: medium
    scene: { place: 3, pose: think, mood: determined }
    simple: |
      If eyes did not work, maybe ears would.
      “Noodle,” said {hero}, and the hill shook.
      + It shook just a tiny bit.
      [team] “Noodle poodle,” said {partners}, and it squeaked.
      [else] “Noodle poodle,” {they} said, and it squeaked.
    rich: |
      If looking did not work, thought {hero}, then maybe listening would.
      “Noodle,” {they} said, to no one at all, and the hill gave a twitch.
      [team] “Noodle poodle,” said {partners}, and it squeaked like a pinched balloon.
      [else] “Noodle poodle,” {they} said, and it squeaked like a pinched balloon.
      + A few {things} came loose and went rattling down the side.
      It was trying so very hard to be a serious hill.
      + One really good joke would do it, and {hero} knew just the kind.
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy }
    simple: |
      [short] But {hero} knew {companion} could not hide a giggle!
      [else]
      [interest character] {hero} sang a silly song about {interest} and {favorite}.
      [interest other] {hero} sang a silly song about {interest} and {favorite}.
      [character] {hero} sang a silly song about {favorite}.
      [other] {hero} sang a silly song about {favorite}.
      [interest] {hero} sang a silly song about {interest}.
      [else] {hero} sang, “I keep jelly in my sock!”
      Hee, hee, HA, that hill was {companion}!
      + [short] No hill ever laughed like that.
      [else] “I don’t want to stop,” said {companion}.
      [short]
      [else] “Now YOU go and seek your supper,” said {hero}.
    rich: |
      [interest] {hero} knew that a giggle can’t hide, and made up a song about {interest}.
      [else] {hero} knew one thing that {companion} could never hide, and that was a giggle.
      [interest] “Twinkle, twinkle, little sock,” {they} sang, “I love {interest} round the clock!”
      [else] “Twinkle, twinkle, little sock,” {they} sang, “I keep pickles in my clock!”
      The hill wobbled and snorted, and out burst {companion}, helpless with laughter.
      “But if I come to supper, the fun will be over,” {companion.they} said.
      + It is hard to look sad while giggling, but {companion.they} managed it.
      “Then it’s your turn to seek your supper,” said {hero}, “so shout, ‘{refrain}!’”
  - length: long
    scene: { place: 2, pose: walk, mood: happy, companion: happy }
    simple: |
      {companion} had never been the seeker.
      “Use your nose,” said {hero}.
      + Was it up high, or down low?
      [team] “Warm, warmer, hot!” called {partners}.
      [else] Sniff, sniff, they went, past {place2}.
    rich: |
      {companion} had never been the seeker before, and {companion.they} took it very seriously.
      {companion.they} counted to ten, leaving out only the six and the eight.
      “Cold,” said {hero} as they passed {place2}, “but getting warmer.”
      + {companion} looked under the {boulder}, in case supper was very flat.
      Then a good smell came curling by, and they followed it, sniff, sniff, sniff.
      + “Warmer,” called {hero}, “warmer, hot, oh, you’re nearly toast!”
  - length: medium
    scene: { place: 1, pose: sit, mood: happy, companion: happy, prop: basket }
    simple: |
      At {place1} sat a heap of {food}.
      “Found you!” said {companion}, and dug in.
      + The food had not hidden well at all.
      “Now I am hiding them, {hero}, in my tummy!”
    rich: |
      There at {place1}, in plain sight, was a plate of {food}.
      “Found you!” cried {companion}, who thought they were not very good at hiding.
      + So {companion.they} showed them a much better place, one bite at a time.
      [team] There was plenty for {hero} and {partners}, and a joke with every bite.
      [else] There was plenty for {hero} too, and a joke with every bite.
      “No one told me there was more fun after the fun,” said {companion}.
      + {companion.they} was already looking forward to finding {companion.their} bath.
return:
  simple: |
    [short team] “Found you!” they cried, and giggled their way back.
    [short] “Found you!” cried {hero}, and giggled all the way back.
    [team] {companion} ate up, and the children went back.
    [else] {companion} ate up, and {hero} went back.
  rich: |
    {companion} found every bite, and said that supper was a very good game.
    + “Noodle,” whispered {hero}, by way of saying goodbye.
    [team] Then the children counted down from ten, and at one they were back.
    [else] Then {hero} counted down from ten, and at one {they} {were} back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    Under the covers, {hero} made {a small hill/small hills}.
    + [the-dark] The dark was a good place to hide.
    [else] There was one last, tiny giggle.
    [the-dark] Safe in the dark, the {hill/hills} fell asleep.
    [else] Then the {hill/hills} yawned, and fell asleep.
  rich: |
    In bed, {hero} pulled up the covers and made {a lumpy hill/lumpy hills}.
    [the-dark] The dark, it turned out, was a very snug place to hide.
    [else] It was the best hiding place yet, and by far the warmest.
    + There was one small giggle, and then a long, slow yawn.
    Sleep counted softly to ten, and found {them} on the very first try.
