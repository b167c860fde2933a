ages: older
best_ages: { min: 9, max: 13 }
structure: trade chain
tones: [curious, funny]
needs: [together, courage]
topics: [markets, trading, sharing]
title: "{hero} and the Market That Stood Still"
refrain: It can start with me
feat: restarted a whole market
departure:
  simple: |
    Then an odd coin rolled by.
    [team] They chased it to {land}.
    [else] {party} chased it to {land}.
  rich: |
    Then an odd little coin rolled around a corner that wasn’t there.
    + It seemed to know just where it was going.
    Around that corner, as it turned out, was market day in {land}.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: calm, companion: worried, prop: rope }
    simple: |
      {companion} the {companion.kind} sent {hero} to market.
      “Swap this rope for a drum, but never go first.”
      No one there ever went first.
      + That was why no one had sold a thing.
    rich: |
      Nothing had been sold there for a whole year.
      {a companion.kind} named {companion} said it was everyone else’s fault.
      “I’m the best trader in town, and all I want is a drum.”
      {companion} gave {hero} a coil of rope to swap for it, and some advice.
      “Never hand yours over first, because that’s how they get you.”
      + All around, traders sat with their goods held tight, watching each other.
      [funny] {companion} had never once been cheated, or had a customer.
      [else] {hero} wondered how a trade could ever start that way, but took the job.
  - length: medium
    scene: { place: 1, pose: stand, mood: calm, companion: happy, prop: drum }
    simple: |
      {companion} showed {hero} how to make a deal.
      “You sneer, and then you leave.”
      [team] {partners} tried out a sneer.
      [else] No one had ever called {companion} back.
    rich: |
      First, {companion} insisted on showing {hero} how an expert does it.
      “You look at the thing you want as if it smells, and then you leave.”
      {companion} sneered at a stall, {companion.moved} off, and waited to be called back.
      [team] {partners} timed the wait, and gave up after ten minutes.
      [else]
      The owner of the stall just stared at the ground, looking hurt.
      + “I’ve got him right where I want him,” said {companion}.
      + It appeared that {companion.they} had had him there since last spring.
  - length: long
    scene: { place: 2, pose: think, mood: surprised, prop: lantern }
    simple: |
      {hero} saw odd things all over town.
      A lamp shop sat by a dark stall.
      [team] {partners} found a cook with no pot.
      [else]
      + They were just a few feet apart.
    rich: |
      At {place2}, {hero} began to notice how people were getting by.
      A barber was cutting hair in the dark, next to a lamp shop.
      A cook was making soup in a boot, across from a stack of brand-new pots.
      [team] {partners} tried the soup, to be polite, and could taste the laces.
      [else]
      Each of them gave the same proud nod.
      It was the nod of someone who is nobody’s fool.
      + The barber’s customers were easy to spot.
      + There was plenty of everything in {land}, and all of it was in the wrong place.
  - length: short
    scene: { place: 2, pose: walk, mood: frustrated, prop: drum }
    simple: |
      [short] {hero} found a baker with a spare drum.
      [else] At last {hero} found a baker’s drum.
      [funny] “You first,” said {helper}, for a whole hour.
      [else] “You first,” said {helper}.
      “No, YOU first,” said the baker.
      + @echo
    rich: |
      The drum belonged to a baker, who had no use for rope.
      What she longed for was a lamp.
      [team] {partners} found a tailor who would swap a lamp for the rope.
      [friend] {hero}’s friend {friend} came by, and found a tailor who’d swap one for rope.
      [else] {hero} found a tailor who would swap a lamp for the rope.
      “You first,” said {hero}, just as {they} had been taught.
      “No, you first,” said the tailor, and so it went for an hour.
      + It was a perfect deal, and it sat there between them like a cold dinner.
      @echo
  - length: medium
    scene: { place: 2, pose: stand, mood: frustrated, companion: worried, prop: bell }
    simple: |
      {hero} said, “Let’s both let go on three.”
      [team] {partners} did the count.
      [else]
      On three, not one thing moved.
      + {hero} had not let go either.
    rich: |
      {hero} suggested that they could both let go on the count of three.
      [team] {partners} did the counting, nice and loud, so there could be no mistake.
      [friend] {friend} did the counting, nice and loud, so there could be no mistake.
      [else] {companion} came over to do the counting, for a small fee.
      On three, the tailor did not let go, which was annoying.
      What was worse was that {hero} had not let go either.
      + “I knew it,” they both said, at exactly the same time.
      + It was the only thing they had managed to do together all day.
  - length: long
    scene: { place: 3, pose: sit, mood: calm, companion: worried, prop: basket }
    simple: |
      {hero} asked how all this had started.
      “I shared and got nothing,” said {companion}.
      [team] {partners} waited, but that was it.
      [else]
      + It had spread from there.
    rich: |
      At {place3}, {hero} asked how the town had gotten like this.
      “I once gave someone a bag of {food}, and got nothing back,” said {companion}.
      “I felt so silly that I made the next one pay first.
      Then he did the same to someone else.”
      [team] {partners} waited for the rest of the story, but that was all of it.
      [else]
      It had spread through the market in a week, like a cold.
      + “It wasn’t losing the snack that I minded,” {companion} added.
      + “It was being left there, smiling.”
  - length: medium
    scene: { place: 3, pose: think, mood: determined, prop: map }
    simple: |
      {hero} drew who needed what, with arrows.
      [team] {partners} saw that the arrows made a ring.
      [else] The arrows made a ring.
      And a ring has no front.
      + They could all wait like that for years.
    rich: |
      {hero} drew the whole mess on the ground, with an arrow for each want.
      The rope pointed to the tailor, and the lamp to the baker.
      The drum pointed all the way back to {companion}.
      [team] {partners} stepped back and pointed out that it made a perfect ring.
      [else] Seen from a little way off, it made a perfect ring.
      Everyone was waiting for the one in front.
      The trouble is that a ring has no front.
      + Nobody was being greedy, exactly.
      + They were all just scared of being the only one who tried.
  - length: short
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: drum }
    simple: |
      [interest] {hero} threw in a free fact about {interest}.
      [else] {hero} saw that someone had to start.
      Then {they} let go of the rope, first.
      The baker blushed, and held out the drum!
      + Soon the whole town was trading.
    rich: |
      [interest] {hero} had made a friend once by going first, with a chat about {interest}.
      [else] {hero} worked out the worst that could happen, and it was one lost rope.
      “{refrain},” {they} said, and put the rope into the tailor’s hands.
      For five long seconds, {they} had nothing at all and felt like a fool.
      Then the tailor blushed and held out the lamp.
      Two minutes later, the baker came running with the drum.
      + It was like pulling the one stick that has been holding up a whole river.
      “That’s the worst trading I ever saw,” said {companion}, drumming happily.
  - length: long
    scene: { place: 2, pose: stand, mood: happy, companion: happy, prop: basket }
    simple: |
      Swaps broke out all over the market.
      One {local} took {hero}’s gift and left.
      [team] {partners} just shrugged.
      [else] Nine out of ten was still not bad.
    rich: |
      By noon, swaps were breaking out all over {place2}.
      The barber got a lamp, took one look at his work, and offered refunds.
      {hero} went first ten more times, and nine of them worked.
      The tenth was {a local} who took a spoon and was never seen again.
      [team] {partners} agreed that it had not been much of a spoon.
      [else]
      + “You see, they got you!” cried {companion}, waiting for the world to end.
      + It stung for about a minute, and the world kept going.
  - length: long
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: box }
    simple: |
      {companion} handed {hero} some {food}.
      “What do you want for it?” asked {hero}.
      “Nothing, and it feels odd,” said {companion}.
      + {hero} made sure to say thanks.
    rich: |
      At closing time, {companion} sidled up and pushed a bag of {food} at {hero}.
      “What’s the price?” asked {hero}, who knew the town by now.
      “There isn’t one, so please be quick, because I feel faint.”
      [team] {partners} joined in the thank-you, so that it would be a big one.
      [else] {they} said thank you, loudly and right away.
      + {companion} let out a breath that {companion.they} might have been holding all year.
      + “I drove a hard bargain there,” {companion.they} said, beaming.
return:
  simple: |
    [food] {hero} went back with free {favorite}.
    [color] {hero} went back in free {favorite} socks.
    [favorite] {hero} went back with a free sketch of {favorite}.
    [else] {companion} drummed, and the coin led the way back.
  rich: |
    [food] On the way out, {hero} traded one bad joke for a helping of {favorite}.
    [color] On the way out, {hero} traded one bad joke for a pair of {favorite} socks.
    [favorite] {hero} was glad that nobody had asked to swap for {favorite}.
    [else] {hero} left with empty hands, and the feeling of having made a profit.
    + Behind {them}, the drumming went on, with more joy than skill.
    The little coin was waiting at the corner, and it led the way back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    [the-dark] “You first,” the dark seemed to tell {hero}.
    [else] “You first,” sleep seemed to tell {hero}.
    + Someone had to start.
    {they} shut {their} eyes, and got a dream.
  rich: |
    [the-dark] In bed, {hero} eyed the dark, and waited for it to relax first.
    [else] In bed, {hero} waited for sleep to go first, while sleep waited for {them}.
    It could have gone on all night, but {they} knew how this worked now.
    + The worst that could happen was a bit of a rest.
    {they} handed over the day, and after five long seconds, got a dream for it.
