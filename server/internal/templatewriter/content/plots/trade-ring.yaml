ages: older
structure: trade chain
tones: [curious, funny]
needs: [together, courage]
topics: [markets, trading, sharing]
title: "{hero} and the Market That Stood Still"
refrain: I can go first
departure:
  simple: |
    Then a coin rolled by, and led the way to {land}.
  rich: |
    Then an odd little coin rolled across the floor and turned a corner that wasn’t there.
    + It seemed to know just where it was going.
    Around that corner, as it turned out, was market day in {land}.
pages:
  - length: short
    scene: { place: 1, pose: hold, mood: calm, companion: worried, prop: rope }
    simple: |
      {companion}, a trader {companion.kind}, hired {hero} to get a drum.
      “Swap this rope for it, but don’t pay first.
      No one in this town pays first.”
      + That was why no one had sold a thing.
    rich: |
      Nothing had been sold there for a year, said {a companion.kind} named {companion}, who blamed everyone else.
      “I’m the best trader in town, and all I want is a drum.”
      {companion} gave {hero} one good {rope} to swap for it, and some advice.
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
      [else]
      + No one had ever called {companion} back.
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
      One stall had no light, and one had a lamp to spare.
      [team] {partners} found a cook with no pot.
      [else]
      + They were just a few feet apart.
    rich: |
      On the way through {place2}, {hero} began to notice how people were getting by.
      A barber was cutting hair in the dark, next door to a shop full of lamps.
      A cook was making soup in a boot, across from a stack of brand-new pots.
      [team] {partners} tried the soup, to be polite, and could taste the laces.
      [else]
      Each of them gave the same proud nod, the nod of someone who is nobody’s fool.
      + The barber’s customers were easy to spot.
      + There was plenty of everything in {land}, and all of it was in the wrong place.
  - length: short
    scene: { place: 2, pose: walk, mood: frustrated, prop: drum }
    simple: |
      The drum’s owner wanted a lamp, not a rope.
      [team] {partners} found a lamp, but its owner wanted rope first.
      [friend] {hero}’s friend {friend}, out shopping, found a lamp that cost one rope.
      [else] The lamp’s owner wanted rope, but wanted it first.
      [funny] “You first,” said {hero}, and so did he, for an hour.
      [else] “You first,” said {hero}, and got nowhere.
      + @echo
    rich: |
      The drum belonged to a baker, who had no use for {a rope} but longed for a lamp.
      [team] {partners} found a tailor with a spare lamp, and all he wanted was {a rope}.
      [friend] {hero}’s friend {friend}, who had followed the same coin, found a tailor who would swap one.
      [else] {hero} found a tailor with a spare lamp, and all he wanted was {a rope}.
      “You first,” said {hero}, just as {they} had been taught.
      “No, you first,” said the tailor, and an hour later they were both still saying it.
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
      “I gave out a snack once, and got no thanks,” said {companion}.
      [team] {partners} waited, but that was it.
      [else]
      + It had spread from there.
    rich: |
      Over a break at {place3}, {hero} asked how the town had got like this.
      “I once gave someone a bag of {food}, and got nothing back,” said {companion}.
      “I felt so silly that I made the next one pay first, and then he did the same.”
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
      A ring has no front, so no one was first.
      + They could all wait like that for years.
    rich: |
      {hero} drew the whole mess on the ground, with an arrow for each want.
      The rope pointed to the tailor, the lamp to the baker, and the drum to {companion}.
      [team] {partners} stepped back and pointed out that it made a perfect ring.
      [else] Seen from a little way off, it made a perfect ring.
      Everyone in it was waiting politely for the one in front, and a ring has no front.
      + Nobody was being greedy, exactly.
      + They were all just scared of being the only one who tried.
  - length: short
    scene: { place: 1, pose: cheer, mood: happy, companion: happy, prop: drum }
    simple: |
      [interest] Someone had once shared {interest} with {hero}, for free.
      [else] {hero} saw that someone had to take a chance.
      “{refrain},” {they} said, and gave up the rope.
      That won the lamp, which won {companion} the drum.
      + Soon the whole town was trading.
    rich: |
      [interest] {hero} only knew about {interest} because someone had once shared it, asking for nothing.
      [else] {hero} worked out the worst that could happen, and it was one lost {rope}.
      “{refrain},” {they} said, and put the {rope} into the tailor’s hands.
      For five long seconds, {they} had nothing at all and felt like a fool.
      Then the tailor blushed and held out the lamp, and the baker came running with the drum.
      + It was like pulling the one stick that has been holding up a whole river.
      “That’s the worst trading I ever saw,” said {companion}, drumming happily.
  - length: long
    scene: { place: 2, pose: stand, mood: happy, companion: happy, prop: basket }
    simple: |
      Swaps broke out all over the market.
      One {local} took a gift from {hero} and ran off.
      [team] {partners} just shrugged.
      [else]
      + Nine out of ten was still not bad.
    rich: |
      By noon, swaps were breaking out all over {place2}.
      The barber got a lamp, took one look at his work, and offered refunds.
      {hero} went first ten more times, and nine of them worked.
      The tenth was {a local} who took a spoon and was never seen again.
      [team] {partners} agreed that it had not been much of a spoon.
      [else]
      + “You see, they got you!” cried {companion}, waiting for the world to end.
      + It stung for about a minute, and the world kept going.
  - length: medium
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: box }
    simple: |
      {companion} pushed a bag of {food} at {hero}.
      “What do you want for it?” asked {hero}.
      “Not a thing,” said {companion}, “and it feels so odd.”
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
    [favorite] {hero} went back, with a plan to share {favorite}.
    [else] The coin rolled back, and showed the way home.
  rich: |
    [favorite] {hero} would still not have swapped {favorite} for anything, but there are limits.
    [else] {hero} left with empty hands, and the feeling of having made a profit.
    + Behind {them}, the drumming went on, with more joy than skill.
    The little coin was waiting at the corner, and it led the way back.
