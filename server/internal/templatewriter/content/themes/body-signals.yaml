young:
  titles: ["{hero} and the Talking Tummy", "{hero}’s Shoulders Know", "{hero} at the Loud Party"]
  slots: { adult: Mrs. Dacosta, feeling: tightness, trouble: the loud party, thought: Something is wrong with me, step: ask for a quiet spot }
  recap:
    premise: "Loud parties tied {hero}’s tummy in knots, and one was coming."
    outcome: "At the party, {hero} felt the knot and found a quiet spot."
    role: "{their} neighbor"
  problem:
    scene: { room: living_room, pose: stand, mood: worried, prop: balloon }
    simple: |
      {hero} was at a big, loud party.
      {their} shoulders crept up, and {their} tummy had a knot.
      “Having fun?” asked {adult}, who lived there.
      + {hero} said yes, but {their} tummy said no.
    rich: |
      {hero} had been waiting all week for Zeke’s birthday party.
      It had twelve children, twelve horns and a dog who barked at balloons.
      Soon {hero}’s shoulders began to creep up toward {their} ears.
      Then {their} tummy tied itself in a small, hard knot.
      “Having fun?” asked {adult}, who was Zeke’s mom.
      + It was a party, so {they} supposed that {they} must be.
      + {hero} nodded, as well as a person can with no neck.
  setback:
    scene: { room: living_room, pose: stand, mood: frustrated, prop: balloon }
    simple: |
      {hero} tried more chips and more games.
      The knot just grew.
      Pop went a balloon, and {they} burst into tears.
      + {they} did not even know why.
    rich: |
      {hero} thought the knot might be hungry, so {they} fed it some chips.
      It got tighter, so {they} tried blowing a horn at it.
      Now {their} hands had turned into fists, all by themselves.
      + {they} squeezed into the very middle of the dancing and tried harder to have fun.
      Then a balloon went pop, and {hero} burst into tears.
      + It was not even {their} balloon.
      “What happened?” asked Zeke, but nothing had.
  low_point:
    scene: { room: living_room, pose: sit, mood: sad }
    simple: |
      {hero}’s ears rang, and {their} head felt full.
      “{thought},” {they} thought.
      + No one else was crying.
    rich: |
      {hero}’s head felt like a balloon with too much air in it.
      {their} ears rang, and even {their} shirt felt too loud.
      + Everyone else was bouncing around, as happy as popcorn.
      “{thought},” {they} thought.
      + The tears had seemed to come out of nowhere at all.
      But {their} shoulders had been up there for a long, long time.
  attempt:
    scene: { room: living_room, pose: think, mood: determined }
    simple: |
      {hero} tried a hand on each ear.
      Down came {their} shoulders!
      “My body says it’s too loud,” {they} told {adult}.
      + “Is there a quiet spot?”
    rich: |
      {hero} wondered if {their} shoulders were trying to cover {their} ears.
      To find out, {they} did the job with {their} hands instead.
      The shoulders came right down, and the knot let go a bit.
      + {they} took {their} hands away, and up went the shoulders again.
      So that was what they had been saying all this time!
      + It is hard to explain things when you are only a shoulder.
      “My body says it’s too loud, so is there a quiet spot?” {they} asked {adult}.
  resolution:
    scene: { room: kitchen, pose: sit, mood: happy, prop: cake }
    simple: |
      {hero} missed one game and helped with the candles.
      Then {they} went back for cake.
      + Soon the horns began to toot.
      At the next loud part, {they} took a break.
    rich: |
      {adult} took {hero} to the kitchen, where only the clock was talking.
      {they} missed one game, but {they} got to poke the candles into the cake.
      When {their} tummy came untied, {they} went back in and sang.
      + Later on, the horns came out again, and {their} shoulders began to climb.
      The next time {their} body spoke up, {they} heard it before any tears came.
      + “Back soon,” {they} told Zeke.
      Under the kitchen table, the dog moved over to make room.
older:
  titles: ["{hero} and the Tuesday Stomach", "{hero} Reads the Log", "{hero} at 10:40"]
  slots: { adult: Nurse Kowalski, feeling: tightness, trouble: the stomachaches, thought: They’ll think I’m making it up, step: look for a pattern }
  recap:
    premise: "{hero} kept getting stomachaches, though the doctor had found nothing wrong."
    outcome: "With {adult}, {hero} worked out that the aches came on the most stressful days."
  problem:
    scene: { room: clinic, pose: sit, mood: worried }
    simple: |
      {hero}’s stomach hurt again.
      {adult} had checked it three times this month.
      “No fever, and your doctor found nothing,” she said.
      + But the ache was real.
    rich: |
      For the fourth time that month, {hero} was on the cot in the health room.
      It was the same stomachache, a slow twist just under the ribs.
      “No fever, and your doctor says all is well,” said {adult}.
      + She wrote the visit in her log and handed over the usual two crackers.
      {hero} had already given up milk, then eggs, then the school tacos.
      + The tacos had been a real sacrifice.
      The ache had not seemed to notice.
  setback:
    scene: { room: clinic, pose: stand, mood: frustrated, prop: backpack }
    simple: |
      “Forget it, I’m fine,” said {hero}.
      {they} got as far as the door.
      The ache came back twice as hard.
      + Down the hall, the band was warming up.
    rich: |
      “Forget it, it’s nothing,” said {hero}, and grabbed {their} bag.
      {they} would just ignore it, the way you ignore a car alarm.
      {they} got as far as the door and pulled it open.
      + From down the hall came the sound of the band warming up.
      The twist came back so hard that {they} had to stop.
      + {their} hands had gone cold, and {their} back teeth were clamped together.
      {they} let the door swing shut again.
  low_point:
    scene: { room: clinic, pose: sit, mood: sad }
    simple: |
      {hero}’s jaw was tight, and {their} hands were cold.
      “{thought},” {they} thought.
      + {they} almost wished for a fever.
    rich: |
      The paper on the cot crackled as {hero} curled over the ache.
      It felt as though someone were wringing out a towel in there.
      + {they} almost wished for a fever, since a fever came with a number.
      “{thought},” {they} thought.
      + It was like living with a roommate who banged on the pipes and never said why.
      The crackers sat on {their} knee, no help at all.
  attempt:
    scene: { room: clinic, pose: think, mood: determined, prop: book }
    simple: |
      {hero} asked {adult} for the times of each visit.
      Each one was a Tuesday, just before band.
      That was the day each kid played alone.
      + “Oh,” said {hero}.
    rich: |
      {hero} had kept asking what {they} ate, but had never asked when it hurt.
      “Could you read me the times from your log?” {they} asked {adult}.
      All four visits were on a Tuesday, at about 10:40.
      + No food on earth could tell time that well.
      Tuesday at 10:45 was band, when each trumpet took a solo.
      + A month ago, {they} had cracked a high note and had laughed along with everyone else.
      “I thought I didn’t mind that, but my stomach does,” {they} said.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: drum }
    simple: |
      “Nerves can really hurt,” said {adult}.
      She helped {hero} ask to play with a partner.
      + The ache did not leave, but it shrank.
      Next Tuesday, {hero} stayed for all of band.
    rich: |
      “Nerves can make a real ache, and I still want to hear when it hurts,” said {adult}.
      She went along while {hero} talked to the band teacher.
      For a while, {they} would get to play first and skip the waiting.
      + It had never occurred to the teacher that the waiting was the worst part.
      The next Tuesday, the twist showed up right on time, but smaller.
      + “I know, I know,” {hero} told it, and picked up the trumpet.
      At lunch, {they} got back in line for the tacos.
report:
  summaries:
    - "We read a story in which {hero}’s body noticed a feeling before {hero} did. Pushing on made the signals louder, and getting curious about them showed what would help."
    - "In today’s story about {trouble}, {hero} played detective with a tight stomach and other body clues, then told an adult what they seemed to mean."
  questions:
    - "In the story, what was the first clue that the hero’s body gave?"
    - "What do your stomach, hands or shoulders do when something is too much?"
    - "How does your body feel when you are comfortable and happy?"
    - "Is there a time of the week when your body feels tightest?"
  tips:
    - "Say what you see without deciding what it means: “Your shoulders are way up. What do you think they’re telling you?”"
    - "Treat aches as real, and ask {hero} when and where they come. Check with your child’s doctor about any that are strong or keep returning."
