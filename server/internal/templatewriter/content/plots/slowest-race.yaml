ages: older
best_ages: { min: 9, max: 14 }
structure: race
tones: [funny, calm]
needs: [switch, together]
topics: [races, rivals, being stubborn]
title: "{hero} and the Slowest Race in History"
refrain: Try it another way
feat: ended the world’s slowest race
departure:
  simple: |
    Then a whistle blew.
    [team] They chased it to {land}.
    [else] {party} chased it to {land}.
  rich: |
    Then a whistle blew, and a white line ran across the floor.
    + It looked official, as white lines do.
    [friend] It led to {land}, and {hero}’s friend {friend} had followed it too.
    [else] It led to {land}, where someone was calling for a referee.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: sleepy, prop: trophy }
    simple: |
      {hero} had to judge a race: LAST cart wins.
      So {companion} the {companion.kind} would not move.
      Nor would Dot, in the other cart.
      + They had been there for three days.
    rich: |
      {hero} was handed a whistle and put in charge of a very odd race.
      It had just one rule, and that was the trouble.
      The prize went to the owner of the last cart to finish.
      {companion}, a proud {companion.kind} with a red cart, had not moved for three days.
      Nor had Dot, {a local} with a blue cart and a long book.
      + The last referee had gone to get a sandwich and never come back.
      [funny] “I’m setting a blistering pace,” said {companion}, from under a cobweb.
      [else] “Nobody goes home until it’s over,” said {companion}, “and I never give in.”
  - length: medium
    scene: { place: 1, pose: sit, mood: calm, companion: sleepy, prop: bell }
    simple: |
      The fans told {hero} they were stuck too.
      One fan still called the race.
      “Still neck and neck,” he said each hour.
      + His soup had been on since Monday.
    rich: |
      The {crowd} told {hero} it was rude to leave before the end.
      So they had been living in the stands.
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
      If I stop now, I’ll have wasted them.
      So I plan to stay for a fourth.”
      + {hero} could feel that there was a hole in this somewhere.
      + It was annoying how much it sounded like things {they} had said {themself}.
  - length: long
    scene: { place: 2, pose: hold, mood: determined, companion: worried, prop: basket }
    simple: |
      {hero} put snacks past the finish line.
      [team] {partners} fanned the smell down the track.
      [else]
      The racers just drooled.
      + The fans ate the snacks.
    rich: |
      Bait seemed worth a try.
      {hero} laid out a feast just past the finish line.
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
      {hero} yelled “Go,” then {helper} yelled it louder.
      [funny] A snail went by, showing off.
      [else] Both carts stayed put.
      + {hero} read the rule one more time.
      But the rule was about carts, not drivers!
    rich: |
      {hero} shouted “Go,” and when that failed, {they} shouted it louder.
      [team] {partners} joined in for the third try, and the tenth, and the twentieth.
      [friend] {friend} joined in for the third try, and the tenth, and the twentieth.
      [else] {they} did it twenty times, in case the twentieth was the one.
      “You keep doing a thing that doesn’t work,” said Dot.
      “You’ll fit right in here.”
      + It was true, and it is never nice to be told so by someone in a parked cart.
      @echo
      “{refrain},” {hero} said to {themself}, and put the whistle away.
  - length: medium
    scene: { place: 2, pose: sit, mood: calm, companion: worried }
    simple: |
      “I used to be fast,” {companion} told {hero}.
      “Me too, and I miss it,” said Dot.
      [team] {partners} saw them both eye the track.
      [else]
      + They just could not be the first to quit.
    rich: |
      Instead of shouting, {hero} tried asking what they would rather be doing.
      “Going fast,” said {companion} at once, “with everything rattling.”
      “We used to race to {place3} every morning,” said Dot.
      “And I used to win.”
      “You did not,” said {companion}, and for a moment they both looked happy.
      [team] {partners} caught {hero}’s eye, because this seemed important.
      [else]
      + So they did not need to be made to move.
      + They needed a way to move that did not count as giving in.
  - length: long
    scene: { place: 2, pose: think, mood: determined, prop: book }
    simple: |
      {hero} read the rule very slowly.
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
      [interest] {hero} daydreamed about {interest}, and an idea came.
      [else] Then {hero} thought of a switch.
      “Swap carts, then go fast, so your OWN comes last!”
      Off they zoomed, and it was a tie.
      + Both of them claimed it was the plan.
    rich: |
      [interest] {hero} took a break to think about {interest}, and came back with fresh eyes.
      [else] {hero} could not change the rule or the racers, which left only one thing.
      “Swap carts,” {they} said, and waited for that to sink in.
      Only the owner counted, so by driving Dot’s cart fast, {companion} would leave {companion.their} own last.
      Dot worked it out at the same moment.
      Her book was still in the air when they left.
      + The {sound} could be heard from the top of {tall}.
      Nine seconds later it was a tie, and both were laughing.
  - length: medium
    scene: { place: 3, pose: hold, mood: happy, companion: happy, prop: trophy }
    simple: |
      {hero} split the prize in two.
      [team] {partners} woke the fans to tell them.
      [else] Most fans had blinked and missed it.
      “Your cart is not bad,” {companion} told Dot.
      + From {companion}, that was a hug.
    rich: |
      {hero} ruled that the prize would be split.
      Nobody asked to see that in writing.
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
      {hero} asked who made up this race.
      “Me, so it would last,” said {companion}.
      “Just ask for a rematch,” said Dot.
      + That had not crossed {companion}’s mind.
    rich: |
      While the stands emptied, {hero} asked who had dreamed up such a race.
      “I did,” mumbled {companion}, “because our old ones were always over so soon.”
      Dot looked at her oldest rival for quite a long time.
      “You could have just asked for a rematch,” she said.
      + {companion} had honestly not thought of that.
      + They set it for noon the next day, and both planned to get there first.
return:
  simple: |
    [food] Paid in {favorite}, {hero} raced back.
    [color] {hero} raced back with {a favorite} flag.
    [favorite] {hero} raced back, with time left for {favorite}.
    [else] The trip back had no stops.
  rich: |
    [food] {hero} retired, and was paid for the day’s work in {favorite}.
    [color] {hero} retired, and was allowed to keep the {favorite} flag.
    [favorite] {hero} retired, and was given a cart with a picture of {favorite} on the side.
    [else] {hero} hung up the whistle and retired with a perfect record.
    + It is best to leave these jobs while people still like you.
    The white line rolled itself up like a tape measure, all the way back.
bedtime:
  scene: { room: bedroom, pose: sleep, mood: sleepy, prop: blanket }
  simple: |
    In bed, {hero} tried to fall asleep last.
    + [the-dark] The dark sat still too, and kept {them} company.
    [else] {they} lay as still as a parked cart.
    {they} lost in no time at all.
  rich: |
    In bed, {hero} tried it another way, and raced to be the last one asleep.
    [the-dark] The dark parked alongside, and turned out to be quite restful company.
    [else] {they} lay as still as a parked cart, feeling sure of the prize.
    + One long breath went by, and then a longer one.
    {they} lost in under five minutes, and never even asked for a rematch.
