young:
  titles: ["{hero} and the Four-Headed Dragon", "Who Gets the Green?", "{hero} Paints the Tail"]
  slots: { adult: Ms. Petrov, feeling: frustration, trouble: the dragon picture, thought: It only works if I do it, step: ask for each kid’s idea }
  recap:
    premise: "{hero} took over the team’s dragon picture, and the rest quit."
    outcome: "{hero} asked the team for ideas, and the dragon got three heads."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: hold, mood: determined, prop: paintbrush }
    simple: |
      “Paint one dragon as a team,” said {adult}.
      {hero} knew just how it should look.
      So did Ana, Ben and Kit.
      + There was one pot of green.
    rich: |
      {hero}’s teacher, {adult}, rolled out paper as long as a couch.
      “Your table gets to paint one dragon, all together,” she said.
      {hero} could see it already, green and fierce, with a beautiful head.
      + It would be the kind of dragon that people stopped in the hall to look at.
      The trouble was that Ana, Ben and Kit could all see it too.
      And there was just one pot of green.
  setback:
    scene: { room: classroom, pose: hold, mood: frustrated, prop: paintbrush }
    simple: |
      Each kid painted a head, so {hero} took the paint.
      “I’ll do it, and you watch!”
      The others put down their brushes.
      + The dragon had no body at all.
    rich: |
      They all started at once, and they all started with the head.
      “No, no, that’s wrong!” cried {hero}, hugging the green pot.
      “I’ll do the painting, and you can do the watching.”
      One by one, the others put their brushes down.
      + Ben lay on the floor, to show how little fun he was having.
      Now there were four heads, no body and a great deal of white paper.
  low_point:
    scene: { room: classroom, pose: think, mood: sad, prop: paintbrush }
    simple: |
      {hero}’s arm was tired, and {their} chest was tight.
      “{thought},” {they} thought.
      + But it was not working.
    rich: |
      {hero}’s arm was tired from holding the pot so tightly.
      The far end of the paper looked about a mile away.
      + At the next table, a whole purple whale was nearly finished.
      “{thought},” {they} thought.
      + But if that was so, why did the dragon look so gloomy?
      {they} had all of the green now, and none of the fun.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: paintbrush }
    simple: |
      Maybe four heads were fine, {hero} thought.
      {they} poured the paint into four cups.
      “What else does it need?” {they} asked.
      + “Skates,” said Kit.
    rich: |
      {hero} looked at the four heads, and the four heads looked back.
      Nobody had ever said that a dragon could have only one.
      “Let’s keep them all, and what else should it have?” {they} asked.
      Ana wanted wings, Ben wanted fire, and Kit wanted roller skates.
      + {hero} did not want roller skates, and had to swallow twice.
      {hero} poured the green into four cups and passed them around.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: paintbrush }
    simple: |
      It was not the dragon {hero} had planned.
      It had wings, fire and pink skates.
      + {they} painted the long, long tail.
      It took all four kids to carry it.
    rich: |
      The dragon did not look one bit like the one in {hero}’s mind.
      One head was asleep, and the fire had come out rather like a carrot.
      But {they} got to do the tail, and the skates made it look fast.
      + They ran out of green halfway down, so the back end was blue.
      When it was dry, each of them took a corner.
      It went down the hall with four heads on top and four underneath.
older:
  titles: ["{hero} and the Spaghetti Bridge", "Three People, One Bridge", "{hero} Lets Go of the Glue"]
  slots: { adult: Dr. Mensah, feeling: stress, trouble: the bridge project, thought: I have to do it all myself, step: split up the jobs }
  recap:
    premise: "{hero} had taken over the group’s bridge project, and it was too much for one."
    outcome: "{hero} asked who wanted which part, and all three of them got to work."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: box }
    simple: |
      {hero}’s group had to build a pasta bridge.
      “One bridge, one grade,” said {adult}.
      Jonah just drew, and Mei ate a noodle.
      + {hero} cared a lot about that grade.
    rich: |
      The task was to build a bridge out of dry pasta and glue.
      “One bridge, one grade, three people,” said {adult}, the science teacher.
      {hero} had been in groups before and knew how that tended to go.
      + It usually ended with {them} at the kitchen table at ten at night.
      Jonah was drawing in the margin of the handout.
      Mei was slowly eating one of the building supplies.
  setback:
    scene: { room: classroom, pose: hold, mood: frustrated }
    simple: |
      “Just let me do it,” said {hero}.
      But two hands could not hold three parts.
      The bridge snapped in half.
      + The other two had stopped looking.
    rich: |
      “It’s fine, I’ll just do it,” said {hero}, and pulled the box over.
      When Jonah started to say something, {they} said, “In a minute.”
      + That minute lasted for most of two class periods.
      Then came a step that called for holding three pieces and the glue.
      {they} tried using {their} chin, and the whole span snapped.
      The other two looked on like people at a bus stop.
  low_point:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      {hero}’s head ached, and {their} hands were all glue.
      “{thought},” {they} thought.
      + There was one day left.
    rich: |
      A headache had started up right behind {hero}’s eyes.
      Two of {their} fingers were glued to each other.
      + The test was tomorrow, and the bridge was now two short piers.
      “{thought},” {they} thought.
      {they} {were} mad at the others for not helping, and scared that they might try.
      + It was hard to see what either of them could do about that.
  attempt:
    scene: { room: classroom, pose: think, mood: determined }
    simple: |
      “I took over,” {hero} said.
      “Which job does each of you want?”
      Jonah held up his sketch of a bridge.
      + Mei had the steadiest hands.
    rich: |
      {hero} took a real look at Jonah’s margin and saw that it was full of bridges.
      “I kind of took over,” {they} said, and no one rushed to deny it.
      “There’s planning, cutting and gluing, so which do you want?”
      Jonah said that he had been trying to bring up triangles since Monday.
      + Mei, it turned out, built model planes and had hands like a surgeon.
      {hero} slid the glue across to Mei and took the cutting.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: book }
    simple: |
      {hero} let the others do it their way.
      The bridge held five books and came in third.
      + Then it blew apart.
      All three of them cheered.
    rich: |
      One joint was not how {hero} would have done it, and {they} left it alone.
      + That was easily the hardest part of the whole project.
      On test day, the bridge held five books, which was good for third place.
      The sixth book sent pasta as far as the fish tank.
      All three of them yelled as if they had won.
      Mei picked a piece out of Jonah’s hood and had to be talked out of eating it.
report:
  summaries:
    - "We read a story in which {hero} cared so much about {trouble} that {they} tried to do it alone. Things went better once everyone had a real part."
    - "In today’s story, {hero} made room for other people’s ideas. The result was not what {they} had pictured, and it belonged to the whole group."
  questions:
    - "How do you think the others in the story felt while they were only watching?"
    - "What did the group make that {hero} could not have made alone?"
    - "In a group, do you tend to take charge or hang back? What would it be like to swap?"
    - "What can you say when you do not love someone’s idea?"
  tips:
    - "Cook or build something together, and let each person choose a job. Resist redoing anyone’s part, and say aloud that you are resisting."
    - "After group work, ask {hero} “What was someone else’s good idea?” as well as “What did you do?”"
