young:
  titles: ["{hero} and the Blue Puddle", "{hero} Says It Was Me", "{hero} and the Innocent Cat"]
  slots: { adult: Aunt Winnie, feeling: guilt, trouble: the spilled paint, thought: She won’t like me anymore, step: say who did it }
  recap:
    premise: "{hero} spilled paint on the rug, and blamed the cat."
    outcome: "“It was me,” said {hero}, and {they} helped {adult} scrub."
  problem:
    scene: { room: living_room, pose: sit, mood: surprised, prop: paintbrush }
    simple: |
      “Paint stays on the table,” said {adult}.
      {hero} moved it to the rug for just a bit.
      Glug, the blue paint spilled.
      + It made a puddle as big as a pie.
    rich: |
      “Paint stays on the table,” said {adult}, and she went to fold the wash.
      But {hero} wanted to paint the cat, and the cat was on the rug.
      {they} only meant to paint a picture of him, from closer up.
      + His name was Mr. Pickles, and he was good at holding still.
      {hero} set the jar down very carefully, and then forgot about {their} elbow.
      + The jar said glug.
      A blue puddle spread out over the white rug.
  setback:
    scene: { room: living_room, pose: stand, mood: worried, prop: cat }
    simple: |
      “The cat did it!” said {hero}.
      So the cat was shut in the hall.
      It cried, and one paw poked under the door.
      + It was a very clean paw.
    rich: |
      {hero} put a pillow on the puddle, and then there was a blue pillow.
      “What happened here?” asked {adult}.
      “The cat did it,” said {hero}, before {they} had even planned to.
      + The cat had been asleep the entire time.
      So the cat was carried to the hall, and the door was shut.
      + He could not understand it, and he said so over and over.
      One paw came feeling under the door, as clean as snow.
  low_point:
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      Each meow made {hero}’s tummy hurt.
      “{thought},” {they} thought.
      + {they} hid {their} blue elbow.
    rich: |
      Each meow went right into {hero}’s tummy and stayed there.
      {they} {were} not in trouble, but it felt just like being in trouble.
      + {they} kept {their} blue elbow pressed tight against {their} side.
      {they} peeked up at {adult} and thought about telling.
      “{thought},” {they} thought.
      + {adult} loved that rug, and always made people take off their shoes.
      The paw patted the floor, looking for a friend.
  attempt:
    scene: { room: living_room, pose: stand, mood: determined, prop: cat }
    simple: |
      A cat could not speak up for itself.
      So {hero} held up {their} blue elbow.
      “It was me, and I want to help scrub.”
      + Then {they} opened the door.
    rich: |
      A cat cannot say, “It wasn’t me,” so someone had to say it for him.
      The words were hard to start, so {hero} let {their} elbow go first.
      {they} held it up high, where {adult} could see the blue.
      + That did about half of the job.
      “It was me, I took the paint off the table,” {they} said.
      + “The cat was only being a cat.”
      “Can I let him in and then help scrub?”
  resolution:
    scene: { room: living_room, pose: sit, mood: calm, prop: cat }
    simple: |
      “I’m sad for the rug, but I love you,” said {adult}.
      {hero} scrubbed, and a pale spot stayed.
      + It looked like a small pond.
      The cat curled up right on it.
    rich: |
      “I’m sad about the rug, and I’m proud of you,” said {adult}.
      The paints went up on the shelf for the rest of the day.
      {hero} scrubbed until the bubbles turned blue, but a pale spot stayed.
      + It looked a bit like a pond, far away.
      {they} told the cat {they} {were} sorry, and the cat thought it over.
      + He washed one foot, and then he washed the other.
      Then he lay down right on the spot and began to purr.
older:
  titles: ["{hero} and the Dry Beans", "{hero}’s Day to Water", "{hero} Adds a Line"]
  slots: { adult: Dr. Mbeki, feeling: guilt, trouble: the dead plants, thought: They’ll never count on me again, step: say it was my day }
  recap:
    premise: "{hero} had let the team’s plants die, and had let Desmond take the blame."
    outcome: "{hero} told the team, “It was my day to water,” and Desmond got his place back."
    role: "{their} teacher"
    slots: { step: own up to the team }
  problem:
    scene: { room: classroom, pose: stand, mood: surprised, prop: flower }
    simple: |
      {hero}’s team had grown beans for a month.
      Now all the plants were dead.
      “Who forgot to water?” asked {their} science teacher, {adult}.
      + It had been {hero}’s day.
    rich: |
      {hero}’s team had been growing beans for the science fair for a month.
      After the long weekend, all twelve plants lay flat, like cooked noodles.
      “Who was meant to water on Friday?” asked the science teacher, {adult}.
      + The watering chart was taped to the wall, in four colors of ink.
      {hero} had traded with a teammate, Desmond, and then had forgotten all about it.
      + {they} had remembered on Sunday night, in the shower, and had hoped that beans were tough.
      Desmond was at the dentist until ten.
  setback:
    scene: { room: classroom, pose: stand, mood: worried, prop: letter }
    simple: |
      “The chart says Desmond,” said {hero}.
      But the two of them had swapped days.
      “He’s off the team,” said {their} partner Carmen.
      + Desmond was not there to speak up.
    rich: |
      “Well, the chart says Desmond,” said {hero}, which was true.
      {they} added that the heat had been on very high, which was also true.
      It was amazing what you could build out of true things.
      + {they} had hoped that the blame would just drift off and land on nobody.
      “That’s it, he’s off the team,” said Carmen, who had named each plant.
      + She said that she should have known, because Desmond lost everything.
      She uncapped a marker and reached for his name on the poster.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s mouth was as dry as the dirt.
      “{thought},” {they} thought.
      + {they} had always been the careful one.
    rich: |
      {hero}’s mouth had gone as dry as the dirt in the cups.
      {they} could not find a single safe place to look.
      + {they} had always been the reliable one, the person teachers sent to the office with things.
      {they} pictured the team’s faces if the truth came out.
      “{thought},” {they} thought.
      + Forgetting had been an accident, but this part was not.
      The clock said a quarter to ten.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined, prop: flower }
    simple: |
      “Stop, it was my day, and I forgot,” said {hero}.
      “I let you blame Desmond, and I’m sorry.”
      Then {they} saw one green stem.
      + “What if we test which ones come back?”
    rich: |
      “Stop, we traded, and it was my day,” said {hero}.
      Three good excuses came up {their} throat, and {they} swallowed them all.
      “I forgot, and then I let you think it was Desmond, which is worse.”
      + Nobody said that it was okay, because it was not yet.
      {hero} bent over the tray and saw that a few stems were still green.
      + All of those were in the cups with the darker soil.
      “We could test which ones come back, and I’ll do every watering,” {they} said.
  resolution:
    scene: { room: classroom, pose: hold, mood: calm, prop: flower }
    simple: |
      The team was mad for two days.
      {hero} told Desmond too, and watered each day.
      + {adult} said that good labs report their slips.
      On day five, one bean stood up.
    rich: |
      Carmen did not speak to {hero} until Thursday.
      Desmond, when {hero} told him, said “Not cool” through a numb lip.
      {adult} had the team write it all up under “Sources of Error.”
      + She said that every honest lab report in the world has that section.
      {hero} came in early each day, and eight of the plants stayed dead.
      + {they} had set two alarms, and had written “beans” on {their} hand as well.
      On the sixth morning, Carmen grabbed {their} sleeve and said, “Look, Gerald the bean is standing up.”
report:
  summaries:
    - "We read a story in which {hero} made an ordinary mistake and let someone else take the blame. Then {hero} spoke up and helped with the repair."
    - "In today’s made-up story about {trouble}, saying “It was me” was the hardest part. Not everything could be fixed, but {hero} was still cared for and trusted to help."
  questions:
    - "In the story, which felt worse to the hero, the mistake or the blaming?"
    - "What was the hero afraid would happen? What really happened?"
    - "Have you ever been blamed for something you didn’t do?"
    - "What could a person do to help after saying “It was me”?"
  tips:
    - "When something goes wrong, try “What do we need to fix this?” before “Who did it?” and give {hero} a real part in the repair."
    - "Own a small mistake of yours out loud, with no “but” after it: “I forgot. That’s on me, and here is what I’ll do.”"
