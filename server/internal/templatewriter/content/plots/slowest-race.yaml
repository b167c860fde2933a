ages: older
structure: race
tones: [funny, calm]
needs: [switch, together]
topics: [races, rivals, being stubborn]
title: "{hero} and the Slowest Race in History"
refrain: Try it another way
departure:
  simple: |
    [friend] A whistle called {hero} and {their} friend {friend} to {land}.
    [else] Then a whistle blew, and there was {land}.
  rich: |
    Then a whistle blew, and the floor grew a white line that ran off through the wall.
    + It looked official, as white lines do.
    [friend] It led to {land}, where {hero} found {their} friend {friend} following it from the other side.
    [else] It led all the way to {land}, where someone was calling for a new referee.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: sleepy, prop: trophy }
    simple: |
      {hero} had to judge a race where the last cart won.
      {companion} the {companion.kind} would not move an inch.
      Nor would Dot, who had the other cart.
      + They had been there for three days.
    rich: |
      {hero} was handed a whistle and put in charge of a very odd race.
      It had just one rule: the prize goes to the owner of the last cart over the line.
      {companion}, a proud {companion.kind} with a red cart, had not moved for three days.
      Nor had Dot, {a local} with a blue cart and a long book.
      + The last referee had gone to get a sandwich and never come back.
      [funny] “I’m setting a blistering pace,” said {companion}, from under a cobweb.
      [else] “Nobody goes home until it’s over,” said {companion}, “and I never give in.”
  - length: medium
    scene: { place: 1, pose: sit, mood: calm, companion: sleepy, prop: bell }
    simple: |
      The fans told {hero} they could not leave.
      One of them still called the race out loud.
      “And it’s neck and neck,” he said, once an hour.
      + His soup had been on since Monday.
    rich: |
      The {crowd} in the stands told {hero} that it was bad manners to leave before the end.
      Some had started a school, and one was growing beans.
      [team] {partners} went to cheer up the announcer, who had run out of things to say.
      [else] The announcer had run out of things to say on the first morning.
      “And it’s still neck and neck,” he croaked, “as they go into the start.”
      + There had been a thrill on day two, when Dot turned a page.
      + People were still talking about it.
  - length: long
    scene: { place: 1, pose: think, mood: calm, companion: worried, prop: trophy }
    simple: |
      {hero} asked to see the prize.
      It was one old jar of {food}.
      “I don’t even want it,” said {companion}.
      + “I just don’t want Dot to have it.”
    rich: |
      {hero} asked to see the prize, thinking that it must be quite something.
      It was a small jar of {food}, and the lid was dented.
      [team] {partners} checked behind it, in case there was more.
      [else]
      “Oh, I don’t want it,” said {companion}, “but I’ve been here three days.
      If I stop now, I’ll have wasted them, so I plan to stay for a fourth.”
      + {hero} could feel that there was a hole in this somewhere.
      + It was annoying how much it sounded like things {they} had said {themself}.
  - length: long
    scene: { place: 2, pose: hold, mood: determined, companion: worried, prop: basket }
    simple: |
      {hero} set out hot snacks past the finish line.
      [team] {partners} fanned the smell down the track.
      [else]
      Both racers drooled, but both stayed put.
      + The fans ate the snacks.
    rich: |
      Bait seemed worth a try, so {hero} laid out a feast just past the finish line.
      [team] {partners} flapped {a cover} to send the smell up the track.
      [friend] {friend} flapped {a cover} to send the smell up the track.
      [else] {they} flapped {a cover} to send the smell up the track.
      {companion}’s {companion.part} quivered, and Dot read the same line six times.
      Then each of them glanced at the other and backed up an inch.
      + It was the first movement in days, and it was the wrong way.
      + The announcer had to be given a glass of water.
  - length: short
    scene: { place: 1, pose: stand, mood: frustrated, companion: sleepy, prop: bell }
    simple: |
      [team] {hero} begged them to go, and {partners} begged louder.
      [friend] {hero} begged them to go, and {friend} begged louder.
      [else] {hero} begged them to go, then begged louder.
      [funny] A snail went by, showing off.
      [else] Both carts stayed right where they were.
      + @echo
      “{refrain},” {hero} told {themself}.
    rich: |
      {hero} blew the whistle and shouted “Go,” and when that failed, {they} did it louder.
      [team] {partners} joined in for the third try, and the tenth, and the twentieth.
      [friend] {friend} joined in for the third try, and the tenth, and the twentieth.
      [else] {they} did it twenty times, in case the twentieth was the one.
      “You keep doing the same thing and it keeps not working,” said Dot, “so you’ll fit right in.”
      @echo
      + It was true, and it is never nice to be told so by someone in a parked cart.
      “{refrain},” {hero} said to {themself}, and put the whistle away.
  - length: medium
    scene: { place: 2, pose: sit, mood: calm, companion: worried }
    simple: |
      “I used to be fast,” {companion} told {hero}.
      “So did I,” said Dot, “and I miss it.”
      [team] {partners} saw them both eye the track.
      [else]
      + They just could not be the first to quit.
    rich: |
      Instead of shouting, {hero} tried asking what they would rather be doing.
      “Going fast,” said {companion} at once, “with everything rattling.”
      “We used to race to {place3} every morning,” said Dot, “and I used to win.”
      “You did not,” said {companion}, and for a moment they both looked happy.
      [team] {partners} caught {hero}’s eye, because this seemed important.
      [else]
      + So they did not need to be made to move.
      + They needed a way to move that did not count as giving in.
  - length: long
    scene: { place: 2, pose: think, mood: determined, prop: book }
    simple: |
      {hero} read the rule one word at a time.
      It said a lot about carts.
      [team] {partners} saw that it said nothing about drivers.
      [else] It did not say a thing about drivers.
      + That was odd, for a race.
    rich: |
      The rule was carved on {a boulder}, and {hero} went to read it in person.
      Everyone knew what it said, which is why no one had looked in years.
      [team] {partners} read it aloud, slowly, leaning on each word in turn.
      [else] {they} read it aloud, slowly, leaning on each word in turn.
      It cared a great deal about who owned the cart that came last.
      On the subject of who had to drive it, the rule had nothing to say.
      + {hero} felt a grin coming on, and tried to keep it official.
  - length: short
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: trophy }
    simple: |
      [interest] When stuck on {interest}, {hero} liked to switch things around.
      [else] Then {hero} thought of a switch.
      “Swap carts, then win, so your own cart comes last!”
      They shot off so fast that it was a tie.
      + Three days of racing took nine seconds.
    rich: |
      [interest] Whenever {hero} got stuck with {interest}, it helped to change one thing and look again.
      [else] {hero} could not change the rule or the racers, which left only one thing.
      “Swap carts,” {they} said, and waited for that to sink in.
      If {companion} got Dot’s cart over the line first, then {companion.their} own would come last.
      Dot worked it out at the same moment, and her book was still in the air when they left.
      + The {sound} could be heard from the top of {tall}.
      Nine seconds later it ended in a tie, and both of them were laughing too hard to argue.
  - length: medium
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: trophy }
    simple: |
      {hero} split the prize in two.
      [team] {partners} woke the fans to tell them.
      [else] Most of the fans had blinked and missed it.
      “Your cart is not bad,” {companion} told Dot.
      + From {companion}, that was a hug.
    rich: |
      {hero} ruled that the prize would be split, and nobody asked to see it in writing.
      Most of the fans had missed the finish, having chosen that moment to blink.
      [team] {partners} acted it out for them, twice, in slow motion.
      [friend] {friend} acted it out for them, twice, in slow motion.
      [else] The announcer told them all about it, with tears of joy on his face.
      “Your cart pulls to the left,” {companion} told Dot, “and I never knew that.”
      + “It always has,” said Dot, “and I still used to beat you.”
      + It was the friendliest talk they had had all year.
  - length: long
    scene: { place: 2, pose: wave, mood: calm, companion: sleepy, prop: trophy }
    simple: |
      {hero} asked who had made up such a race.
      “I did,” said {companion}, “to have more time with Dot.”
      “You could just ask me to lunch,” said Dot.
      + That had not crossed {companion}’s mind.
    rich: |
      While the stands emptied, {hero} asked who had dreamed up such a race.
      “I did,” mumbled {companion}, “because our old ones were always over so soon.”
      Dot looked at her oldest rival for quite a long time.
      “You could have just asked me to lunch,” she said.
      + {companion} had honestly not thought of that.
      + They fixed it for noon the next day, and both planned to get there first.
return:
  simple: |
    [favorite] {hero} raced back, with {favorite} in mind as the prize.
    [else] The trip back was quick, with no stops.
  rich: |
    [favorite] {hero} hung up the whistle, thinking that {favorite} would have made a far better prize.
    [else] {hero} hung up the whistle and retired with a perfect record.
    + It is best to leave these jobs while people still like you.
    The white line rolled itself up like a tape measure, all the way back.
