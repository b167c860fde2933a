young:
  titles: ["{hero} and the Torn Picture", "The Road Made of Tape", "{hero} Has Two Doors"]
  slots: { adult: Ms. Halloran, feeling: sadness, trouble: the two homes, thought: It must be because of me, step: ask the big question }
  recap:
    premise: "{hero}’s parents did not live in the same home anymore."
    outcome: "“Did I cause it?” asked {hero}, and {adult} said, “Not one bit.”"
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: hold, mood: worried, prop: crayons }
    simple: |
      {hero}’s parents lived in two homes now.
      “Draw where you live,” said {their} teacher, {adult}.
      But there was just one page.
      + Which home should {they} pick?
    rich: |
      {hero}’s parents had gotten a divorce, so now they lived in two homes.
      One had a blue door, and one had an elevator.
      + There was a toothbrush in each, but {their} toy rabbit was always in the wrong one.
      “Today we’ll draw where we live,” said {their} teacher, {adult}.
      Each child got one piece of paper.
      {hero} looked at it and did not know which home to leave out.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: crayons }
    simple: |
      {hero} drew them all in one house, like before.
      But that was not true now.
      {they} rubbed until the page tore in two.
      + {their} lip shook.
    rich: |
      {hero} drew the old way instead, with both parents in one house.
      {they} made their hands touch and pressed hard, to make it stick.
      + Maybe if it was a good enough picture, they would see it and change their minds.
      But it was not true, and it made {their} tummy hurt to look at it.
      {they} rubbed and rubbed with the eraser.
      The paper tore right down the middle.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} felt torn in two, as well.
      “{thought},” {they} thought.
      + {they} had been loud a lot last year.
    rich: |
      {hero} felt a bit like the paper, with a rip down the middle.
      At the blue door {they} missed one parent, and in the elevator, the other.
      Once {they} had spilled some juice, and after that there had been a big fight.
      “{thought},” {they} thought.
      + It was not so, but {they} had never said it out loud for anyone to check.
      + {they} had been extra careful with juice ever since.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: crayons }
    simple: |
      {hero} asked {adult}, “Was it my fault?”
      “No, it’s a grown-up choice, and never your fault.”
      So {hero} drew one home on each half.
      + {adult} went to get the tape.
    rich: |
      {hero} took the two halves to {adult} and asked, “Did I make the divorce?”
      “No, that is a grown-up thing, and children never cause it,” said {adult}.
      “You can’t fix it, and you don’t have to, and you can love them both.”
      {hero} looked down and saw that {they} had two pieces of paper now.
      + That happened to be exactly how many {they} needed.
      {they} drew a home on each and asked for some tape.
  resolution:
    scene: { room: classroom, pose: hold, mood: calm, prop: bunny }
    simple: |
      “It’s not your fault,” said both parents, too.
      {hero} still wished for one home.
      + But the tape made a good road.
      But {they} drew {themself} in each one, waving.
    rich: |
      {adult} called both homes, and each parent told {hero}, “It was never you.”
      They did not move back together, and {hero} still wished that they would.
      + Switching days were still hard, though now the rabbit had its own pocket in the bag.
      The picture went up on the wall, with a long strip of tape for a road.
      “Which one is you?” asked a boy, looking at the two windows.
      “Both,” said {hero}, and showed him how the elevator worked.
older:
  titles: ["{hero} Quits the Mail Route", "Not the Messenger", "{hero} and the Band Fee"]
  slots: { adult: Mr. Acker, feeling: stress, trouble: being in the middle, thought: I have to keep them both happy, step: stop carrying messages }
  recap:
    premise: "Since the divorce, {hero}’s parents had been sending their messages through {them}."
    outcome: "With {adult} to help, {hero} asked {their} parents to talk to each other instead."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: backpack }
    simple: |
      Since the divorce, {hero} took notes from home to home.
      “Tell your other parent,” each one said.
      Now they were fighting over {adult}’s band fee.
      + Each home said it was the other’s turn.
    rich: |
      Since the divorce, {hero} had two keys, two beds and one overworked backpack.
      {they} had also somehow become the mail service.
      “Tell them it’s their turn to pay for band,” said one parent.
      “Tell them I paid for the shoes,” said the other.
      + {hero} sanded the edges off each message before delivering it.
      Now {adult}, the band teacher, was asking about the form again.
  setback:
    scene: { room: classroom, pose: stand, mood: sad }
    simple: |
      “I’m quitting band,” said {hero}.
      That would be one less fight.
      But {they} loved band.
      + It was the one thing that had not changed.
    rich: |
      {hero} had worked out a way to end the argument for good.
      “I think I’m going to quit, since I’m not that into it,” {they} said.
      {adult} raised his eyebrows and said to think it over while he stacked chairs.
      + He had seen {hero} stay late every Thursday for two years.
      {hero} put the drumsticks back in the bin.
      Band was the one place that had stayed at the same address.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} felt like the rope in a tug-of-war.
      “{thought},” {they} thought.
      + {they} {were} so tired.
    rich: |
      {hero}’s stomach had the knot that it got on every switching day.
      {they} knew what not to mention in each car.
      + Having fun in one home felt like stealing it from the other.
      “{thought},” {they} thought.
      + It was a full-time job, and {they} could not remember applying.
      No one had asked in a while whether {they} {were} happy.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} wrote one note for both homes.
      “I love you, but please talk to each other.”
      “This was never your job,” said {adult}.
      + “I’ll call them both today.”
    rich: |
      {hero} decided that {they} had been about to quit the wrong thing.
      {they} wrote one last message and made two copies, word for word.
      “I love you both, and I can’t carry messages anymore.”
      {they} showed it to {adult} and asked if it was too harsh.
      “It’s fair, and none of this is your fault or your job,” said {adult}.
      + “I’ll call them both today, and the fee is for the adults to sort out.”
  resolution:
    scene: { room: classroom, pose: hold, mood: happy, prop: drum }
    simple: |
      {hero}’s parents tried, and at times they slipped.
      At the show, they sat far apart.
      + But they had both come.
      {hero} drummed loud enough for both.
    rich: |
      After {adult} called, one parent said sorry, and the other went quiet first.
      They switched to email, and they still slipped now and then.
      “The post office is closed,” {hero} would say, and mostly that worked.
      + The fee got paid, and {they} never found out by whom.
      At the winter concert, {their} parents sat eleven rows apart.
      {hero} counted off, and played loud enough to reach them both.
report:
  summaries:
    - "We read a story in which {hero} lived in two homes after a divorce. The family in it is made up. A teacher made clear that children do not cause a divorce and do not have to fix it."
    - "In today’s story, {hero} told an adult what was hard about {trouble}. The made-up parents stayed apart, and {hero} was free to love them both."
  questions:
    - "In the story, what did {hero} think was {their} job or fault? Whose was it really?"
    - "What do you think is hardest about going between two homes? Is anything good about it?"
    - "What helps a place feel like home to you?"
    - "Is there anything about our family that you have wondered but not asked?"
  tips:
    - "If your family has two homes, send messages from adult to adult, and let {hero} enjoy time in the other home without having to report on it."
    - "Children in a separating family need to hear more than once that they did not cause it and cannot undo it. A calendar they can see makes switching days easier."
