ages: older
best_ages: { min: 9, max: 14 }
gentle: true
structure: cipher
tones: [calm, curious]
needs: [comfort, settle]
topics: [codes, letters, moving away]
title: "{hero} and the Very Odd Shopping List"
refrain: First things first
feat: cracked a secret code
departure:
  simple: |
    Then a stamp stuck to {hero}’s sleeve.
    It mailed {party} to {land}.
  rich: |
    Then a stamp drifted down from nowhere and stuck itself to {hero}’s sleeve.
    + It was first class, which was flattering.
    [team] After some brisk sorting, the whole team was delivered to {land}.
    [else] After some brisk sorting, {they} {were} delivered to {land}.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: calm, companion: worried, prop: letter }
    simple: |
      {hero} met {companion}, a gloomy {companion.kind}.
      “My pal Wren moved and sent only this.”
      It said: Mops, Ink, Soap, Socks, Yarn, Oats, Umbrella.
      + “Not that I care,” said {companion}.
    rich: |
      At {place1}, {hero} found {a companion.kind} named {companion}.
      {companion.they} claimed to be perfectly fine.
      “My best friend Wren moved away, and after six weeks I get one letter.”
      It said, in a neat column: Mops, Ink, Soap, Socks, Yarn, Oats, Umbrella.
      “Wren never could say a thing straight out, but a shopping list?”
      + The paper had been folded and unfolded until it was as soft as cloth.
      [funny] {companion} was so fine that {companion.they} had been facing a wall since Tuesday.
      [else] {companion}’s {companion.part} drooped, and {hero} asked to borrow the page.
  - length: medium
    scene: { place: 2, pose: walk, mood: calm, companion: worried, prop: letter }
    simple: |
      {hero} asked what Wren was like.
      “Shy, smart, and good at puzzles,” said {companion}.
      [team] {partners} made a note of that.
      [else]
      + “We did one each day, right here.”
    rich: |
      {hero} asked what Wren was like, and {companion} led the way to {place2}.
      “We did the word puzzle here each morning, and hardly spoke at all.
      Wren once hid a birthday card so well that I found it in March.”
      There were two worn spots there, side by side.
      {companion} still kept to the left one.
      [team] {partners} took care not to sit in the other.
      [else]
      + “It was very good not speaking,” {companion} added.
      + “I have tried it with other people, and it’s just quiet.”
  - length: long
    scene: { place: 2, pose: think, mood: determined, companion: worried, prop: lantern }
    simple: |
      {hero} checked the page for secret ink.
      [team] {partners} held it up to a lamp.
      [else]
      All that showed up was jam.
      + “That is Wren’s jam,” sighed {companion}.
    rich: |
      A puzzle fan might well use secret ink.
      {hero} held the page up to a warm lamp.
      Slowly, in one corner, a faint brown shape began to show.
      [team] {partners} thought it might be an island, or perhaps a key.
      [else]
      They studied it from all sides for a quarter of an hour.
      “It’s jam,” said {companion} at last, in a wobbly voice.
      + “Wren always did write at breakfast.”
      + It is possible to miss someone so much that even their jam is hard to look at.
  - length: short
    scene: { place: 3, pose: hold, mood: sad, companion: worried, prop: basket }
    simple: |
      {hero} went out and bought it all.
      [team] {partners} piled it up, but {companion} sighed.
      [friend] {friend} piled it up, but {companion} sighed.
      [funny] Now {companion} was sad, with mops.
      [else] The pile just made {companion} sigh.
      + {hero} went back to the page.
      What if it was a code?
    rich: |
      Perhaps the things would add up to something.
      {hero} went to {place3} and bought all seven.
      [team] {partners} stacked them up in every way they would stack.
      [friend] {their} friend {friend}, who came by the next mail, helped stack them.
      [else] {they} stacked them up in every way they would stack.
      It made a heap with socks on, and {companion} looked sadder than before.
      + “So that’s what I am now,” {companion.they} said, “someone who runs errands.”
      @echo
      “{refrain},” said {hero}, and went back to the top of the page.
  - length: medium
    scene: { place: 3, pose: sit, mood: calm, companion: worried }
    simple: |
      “I think Wren forgot me,” said {companion}.
      {hero} had no fix, so {they} just stayed.
      [team] {partners} stayed too.
      [else]
      + It helped more than the mops had.
    rich: |
      “I expect Wren has a new friend by now,” said {companion}, “with a better {companion.part}.”
      {hero} could think of several cheerful things to say, and said none of them.
      [team] {partners} moved in a bit closer and did not say them either.
      [friend] {friend} moved in a bit closer and did not say them either.
      [else] {they} just moved a bit closer and stayed there for a while.
      “You’re not bad at not speaking,” {companion} said in the end.
      + It was clearly the highest praise {companion.they} had.
      + The sad feeling did not leave, but it shifted over and made some room.
  - length: long
    scene: { place: 3, pose: think, mood: surprised, companion: worried, prop: letter }
    simple: |
      “Wren can’t stand oats,” said {companion}.
      {hero} sat up fast at that.
      Then why put them on the list?
      + And why give each word a big first letter?
    rich: |
      “The silly part is that Wren can’t stand oats,” said {companion}.
      “And who needs socks, when they have never worn so much as one?”
      {hero} frowned, because that meant the things had not been picked for what they were.
      [team] {partners} spotted a smudge where “Oranges” had been tried and erased.
      [else] Under “Oats” was a smudge, where “Oranges” had been tried and erased.
      + So oranges would have done the job, but bread or cheese would not.
      + What did oats and oranges have that the others lacked?
  - length: long
    scene: { place: 1, pose: think, mood: determined, companion: worried, prop: book }
    simple: |
      {companion} wanted to sort the list.
      “Stop, the order might count!” said {hero}.
      [team] {partners} saved the page just in time.
      [else]
      + Wren had used a ruler, after all.
    rich: |
      {companion} offered to cut up the list and sort it from A to Z.
      “Wait,” said {hero}, “because I think the order is the whole point.”
      Real lists wander all over the page, with things squeezed in at the sides.
      This one had been lined up with a ruler, but only down the left edge.
      [team] {partners} laid {a stick} along it, and it was perfectly straight.
      [else]
      + Somebody had spent a whole breakfast on these seven words.
      + Nobody takes that much trouble over soap.
  - length: short
    scene: { place: 1, pose: hold, mood: happy, companion: happy, prop: letter }
    simple: |
      [interest] {hero} knew a trick from learning about {interest}.
      [else] {hero} read just the first letters.
      The first letters spelled MISS YOU.
      {companion} wrote back: Mud, Eggs, Tape, Oil, Oars.
      + You can work that one out.
    rich: |
      [interest] To keep facts about {interest} in order, {hero} sometimes learned just their first letters.
      [else] {hero} had been reading across the page, but what about down?
      So {they} covered the rest of each word, and the list said MISS YOU.
      {companion} read it four times, and got something in {companion.their} eye.
      + “Six weeks,” {companion.they} said thickly, “and that’s the mushiest thing Wren ever wrote.”
      Wren was just as far away as before.
      But it felt like a shorter sort of far.
      The reply went out that day: Mud, Eggs, Tape, Oil, Oars.
  - length: medium
    scene: { place: 2, pose: sit, mood: happy, companion: happy, prop: letter }
    simple: |
      Wren wrote back by the next mail.
      {hero} read it out: Soup, Oats, Oil, Nuts.
      [team] {partners} got it first, and grinned.
      [else]
      + {companion} went to make up the spare bed.
    rich: |
      The mail in {land} is very quick when it wants to be.
      Within the hour, {hero} was holding a new list: Soup, Olives, Oil, Nuts.
      [team] {partners} worked it out first, but let {companion} get there alone.
      [friend] {friend} worked it out first, but let {companion} get there alone.
      [else] {they} worked it out first, but let {companion} get there alone.
      “Soon!” cried {companion}, with {a sound} that shook {things} off the shelves.
      + It did not say how soon, which was just like Wren.
      + Still, it was a good word to have around the place.
  - length: long
    scene: { place: 2, pose: wave, mood: calm, companion: happy, prop: umbrella }
    simple: |
      {companion} had no words for a goodbye.
      So {hero} got a note: Pens, Apples, Lamps.
      + It was the best list {they} had ever had.
    rich: |
      At goodbyes, {companion} turned out to be no better than Wren.
      There was some coughing, and then a scrap of paper was pushed at {hero}.
      It said Pens, Apples, Lamps, and it had been lined up with a ruler.
      [team] {partners} got the same list, and the umbrella as well.
      [else]
      “It’s only a few things I need,” said {companion}, looking the other way.
      + {hero} said that {they} would see what {they} could do.
      + Then they both did a little more not speaking.
return:
  simple: |
    [food] {hero} was mailed back, packed with {favorite}.
    [color] {hero} was mailed back with {a favorite} stamp.
    [favorite] {hero} was mailed back with a stamp of {favorite}.
    [else] The last mail went straight back.
  rich: |
    [food] {hero} caught the last mail, in a parcel packed with {favorite}.
    [color] {hero} caught the last mail, in a smart {favorite} envelope.
    [favorite] {hero} caught the last mail, under a new stamp with a picture of {favorite}.
    [else] {hero} caught the last mail, marked THIS WAY UP and HANDLE WITH CARE.
    + The trip was smooth, apart from the slot.
    The stamp peeled off, and there was the room, back where it belonged.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: letter }
  simple: |
    In bed, {hero} made one last list.
    + [the-dark] The dark was easy to read, once you knew how.
    [else] It was a slow one, with a yawn in it.
    It went Rice, Eggs, Soap, Tea, and {they} slept.
  rich: |
    In bed, {hero} made one last shopping list, slowly, with {their} eyes shut.
    [the-dark] The dark had only ever been trying to say something simple, like Wren.
    [else] It began with socks, and went on to lemons, eggs, and more eggs.
    + It was hard to keep the column straight, with the pillow so soft.
    [the-dark] Rice, Eggs, Soap, Tea, it said, and so {they} did.
    [else] It only needed a P, but by then {they} {were} already there.
