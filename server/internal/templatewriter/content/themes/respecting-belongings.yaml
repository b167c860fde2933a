young:
  titles: ["{hero} and the Tiny Fox", "{hero}’s Heavy Pocket", "{hero} and the Fox’s Way Home"]
  slots: { adult: Mrs. Eze, feeling: guilt, trouble: the toy fox, thought: It’s too late to give it back, step: give the fox back }
  recap:
    premise: "{hero} took Barnaby’s toy fox, and it was still in {their} pocket."
    outcome: "{hero} gave Barnaby his fox and said, “I took it, and I’m sorry.”"
    role: "{their} teacher"
    slots: { step: give the toy back }
  problem:
    scene: { room: classroom, pose: hold, mood: surprised, prop: box }
    simple: |
      {hero} saw a tiny fox in Barnaby’s cubby.
      {their} teacher, {adult}, was mixing paint.
      The fox fit just right in {their} hand.
      + It fit in {their} pocket, too.
    rich: |
      A boy named Barnaby had a toy fox no bigger than a grape.
      It had fuzzy ears, and {hero} had loved it since Monday.
      Now it was all alone in Barnaby’s cubby, and the teacher, {adult}, was mixing paint.
      + It seemed to be looking right at {them}.
      {hero} only meant to hold it for a second.
      + It fit {their} hand so well that it was hard to believe it was someone else’s.
      Then, somehow, it was in {their} pocket.
  setback:
    scene: { room: classroom, pose: stand, mood: worried }
    simple: |
      “My fox is gone!” cried Barnaby.
      It was in {hero}’s pocket, but {they} helped him look.
      Barnaby looked in the trash and began to sob.
      + The pocket felt very lumpy.
    rich: |
      {hero} soon found that {they} could not play with the fox.
      {they} could not even look at it, because someone might see.
      Then Barnaby cried, “Where’s Pip?”
      + {hero} pushed the fox down deeper and helped look under the rug.
      Barnaby looked in his boots, and then all through the trash.
      + He said that Pip came from his grandpa and did not like the dark.
      He sat down by the cubbies and began to sob.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      The fox felt as big as a brick.
      “{thought},” {hero} thought.
      + One small ear poked and poked.
    rich: |
      The fox in {hero}’s pocket felt as big as a brick.
      One pointy ear kept poking {them}, and {their} tummy hurt.
      + Wanting it had been a lot more fun than having it.
      “{thought},” {they} thought.
      + It was very dark in that pocket, down among the crumbs.
      {they} could hear Barnaby’s hiccups from across the room.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined }
    simple: |
      {hero} thought the fox must miss Barnaby too.
      {they} held it out in both hands.
      “I took him, and I’m sorry.”
      + “I should have asked.”
    rich: |
      {hero} thought of how {they} would feel in a strange pocket.
      {they} would want someone to take {them} straight home.
      {they} could drop the fox on the floor, but that would be one more trick.
      + Barnaby would think that it had all been his own fault.
      So {hero} picked off the lint and held Pip out in both hands.
      + {adult} came and stood close by.
      “He wasn’t lost, I took him, and I’m sorry,” {hero} said.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: blocks }
    simple: |
      Barnaby did not share the fox that day.
      The next day, {hero} built a fox den and asked first.
      + {adult} said asking was a good start.
      “He can visit till snack,” said Barnaby.
    rich: |
      Barnaby grabbed Pip and would not let {hero} near him all day.
      “Giving it back was hard, and you did it,” said {adult}.
      {hero}’s pocket felt so light that {they} kept patting it.
      + {they} still wanted a fox, so {adult} helped {them} write it on a wish list.
      Later that week, {they} built a tiny den and asked if Pip would like to see it.
      + Barnaby checked the roof carefully, and then he checked the bed.
      “He can visit until snack,” said Barnaby.
older:
  titles: ["{hero} and the Deep Blue", "{hero} Was Going to Ask", "{hero} and the Empty Slot"]
  slots: { adult: Mr. Oyelaran, feeling: guilt, trouble: the borrowed marker, thought: She’ll think I’m a thief, step: hand it back in person }
  recap:
    premise: "{hero} had used up Ilse’s best marker without asking, and then hidden it."
    outcome: "{hero} gave the marker back to Ilse, told her the truth and offered to replace it."
    role: "{their} teacher"
    slots: { step: own up in person }
  problem:
    scene: { room: classroom, pose: sit, mood: calm, prop: crayons }
    simple: |
      {hero}’s art needed a good blue.
      A classmate, Ilse, had left her markers out.
      The art teacher, {adult}, was at the sink.
      + Ilse would say yes, {hero} thought, so why ask?
    rich: |
      The school’s markers had all been drying out for years.
      But a classmate, Ilse, had her own set, the kind that real artists use.
      Today she had left it on the table while she went to a lesson.
      + There were twenty-four of them, in order, like a rainbow with a zipper.
      {hero} had a whole sky to fill, and the art teacher, {adult}, was at the sink.
      + It was not taking, {they} reasoned, if Ilse would probably have said yes.
      {hero} slid out the deep blue.
  setback:
    scene: { room: classroom, pose: hold, mood: worried, prop: crayons }
    simple: |
      {hero} used up all of Ilse’s blue.
      Ilse came back, so {hero} hid it.
      “I saved all summer for these,” said Ilse.
      + She stared at the empty slot.
    rich: |
      It went on like silk, so {hero} did the sky and then added a lake.
      Near the far shore, the marker squeaked and ran dry.
      The door opened, and {they} shoved it up {their} sleeve.
      + It was not a plan so much as a twitch.
      Ilse saw the empty slot at once and began to search the floor.
      + She told the table that she had walked dogs all summer to buy that set.
      “I need that one for my contest piece,” she said.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      The marker felt hot on {hero}’s arm.
      “{thought},” {they} thought.
      + The big blue sky was right there.
    rich: |
      The marker lay along {hero}’s arm like a splint.
      {their} face felt stiff, and {they} had forgotten how to sit normally.
      + An hour ago it had been borrowing, and {they} could not find the moment when it changed.
      “{thought},” {they} thought.
      + {they} remembered how it felt when someone went through {their} own bag, just for a pencil.
      On the table lay the bluest sky in the history of the school.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: crayons }
    simple: |
      {hero} put the marker in Ilse’s hand.
      “I took it and used it up, and I’m sorry.”
      “I’ll get you a new one by Friday.”
      + {they} did not add a “but.”
    rich: |
      {hero} could let it roll under the table and be found.
      That would give Ilse back a marker, but it would not give her any blue.
      {hero} shook it out of {their} sleeve and handed it over.
      + “I thought you wouldn’t mind” was right there, but that had been hers to decide.
      “I took it without asking and used it up, and I’m sorry,” {they} said.
      + Then {they} turned the barrel over and copied the color number onto {their} hand.
      “When is the contest, and where do they sell these?”
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: paintbrush }
    simple: |
      “I would have said no,” said Ilse.
      {hero} did chores to pay for a new one.
      + {adult} helped find the right blue.
      Weeks later {hero} asked, and Ilse lent the green.
    rich: |
      “I would have said no, actually,” said Ilse, and she zipped the case.
      {adult} tracked down the marker, which cost a shocking seven dollars.
      {hero} earned it by scrubbing a neighbor’s trash cans, and had it there by Friday.
      + Ilse tested it on her thumb and nodded, but she kept the case in her lap after that.
      Three weeks later {hero} had a lawn to color, and this time {they} asked.
      + Ilse looked at {hero}, and then at the size of the field.
      “Edges only,” said Ilse, and rolled the green across.
report:
  summaries:
    - "We read a story in which {hero} took something tempting without asking, then saw what it meant to its owner. {hero} gave it back in person and made amends."
    - "In today’s made-up story about {trouble}, having the thing felt much worse than wanting it. {hero} owned up, waited for trust to return and asked first the next time."
  questions:
    - "In the story, how did the hero feel once the thing was hidden away?"
    - "Why do you think the hero handed it back instead of leaving it to be found?"
    - "Which of your things would you want people to ask about first?"
    - "What can you do when you really want something that isn’t yours?"
  tips:
    - "Ask before you borrow or move {hero}’s things, and sometimes let the answer be no."
    - "If something comes home that belongs elsewhere, skip the labels and calmly plan its return together. A wish list gives the wanting somewhere to go."
