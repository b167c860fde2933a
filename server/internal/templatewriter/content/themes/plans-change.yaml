young:
  titles: ["{hero} and the Bus That Didn’t Come", "But It’s Farm Day!", "{hero} Milks a Glove"]
  slots: { adult: Mr. Kaplan, feeling: disappointment, trouble: the farm trip, thought: The whole day is ruined, step: make a new plan }
  recap:
    premise: "{hero} had waited weeks for the farm trip, and it was called off."
    outcome: "{hero} made a farm out of chairs, and the class came to visit."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: stand, mood: surprised, prop: hat }
    simple: |
      It was farm day, and {hero} had {their} boots on.
      “The bus broke down,” said {their} teacher, {adult}.
      “We can’t go today.”
      + But the chart said farm!
    rich: |
      It was farm day, and {hero} had been wearing {their} boots since before breakfast.
      {they} {were} going to milk a cow, and had been practicing on a sock.
      + There was a cow sticker on the calendar, so it was a sure thing.
      Then {their} teacher, {adult}, hung up the phone.
      “I have sad news, which is that our bus broke down,” he said.
      “We can’t go to the farm today.”
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: backpack }
    simple: |
      “But it’s farm day!” yelled {hero}.
      {they} sat by the door and would not move.
      No bus came.
      + {they} missed story time, too.
    rich: |
      “But it’s on the calendar!” said {hero}, pointing to the sticker.
      When that did not work, {they} sat down by the door with {their} lunch.
      If {they} stayed ready hard enough, a bus would have to come.
      + A mail truck went by, and then a man with a small dog.
      The rest of the class had a story, and {they} missed it.
      Now {they} had no farm and no story, either.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} felt like a popped balloon.
      “{thought},” {they} thought.
      + {their} boots were much too clean.
    rich: |
      {hero} felt like a balloon on the day after a party.
      {their} arms were floppy, and {their} eyes were hot.
      {they} had known just how today would go, and now it could do anything.
      + That was the part that made {their} tummy feel tippy.
      “{thought},” {they} thought.
      + Somewhere a cow was looking down the road, wondering where {they} {were}.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined }
    simple: |
      Then {hero} saw a rubber glove.
      It looked like part of a cow!
      “Can we make a farm here?” {they} asked.
      + {adult} filled it with water.
    rich: |
      {hero} asked {themself} which part {they} had wanted most, and it was the milking.
      Then {they} saw a rubber glove hanging by the sink.
      It looked a great deal like the bottom of a cow.
      “Could we fill that up and do farm day here?” {they} asked.
      + {adult} looked at the glove for a moment and began to smile.
      {adult} wrote the new plan on the board, so that {hero} could see what came next.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: hat }
    simple: |
      {adult} filled the glove with water.
      It was no real cow, but {hero} milked it.
      + The whole class said, “Moo.”
      It squirted right on {their} boots!
    rich: |
      They made the cow from a table, with paper spots and a jump rope tail.
      It was not as good as a real one, and {hero} said so.
      {adult} agreed, and he moved the sticker to a day in May.
      + “That’s the plan, and if it changes, I’ll tell you,” he said.
      Then he poked a hole in the glove, and {hero} took hold and squeezed.
      It was a good thing {they} had worn boots.
older:
  titles: ["{hero} and the Color-Coded Saturday", "Plan B, in Pencil", "{hero} and the Closed Coaster"]
  slots: { adult: Uncle Dmitri, feeling: frustration, trouble: the canceled trip, thought: It’s this plan or nothing, step: save the best part }
  recap:
    premise: "{hero} had planned a theme park trip for weeks, and it was canceled."
    outcome: "{hero} had most wanted to scream in the wind, so {they} took a kite up the hill."
    slots: { step: save the best part of the plan }
  problem:
    scene: { room: kitchen, pose: hold, mood: surprised, prop: map }
    simple: |
      {hero} had planned the theme park trip for weeks.
      Then {adult} looked up from his phone.
      “It’s closed for high winds,” he said.
      + The bags were by the door.
    rich: |
      {hero} had planned Saturday at the theme park down to the minute.
      There was a chart, in four colors, with a slot for feeling sick.
      {adult} was driving, and {hero}’s cousin Bea was on her way over.
      + Having it all laid out had gotten {them} through a very long month.
      At ten past eight, {adult} looked up from his phone.
      “They’ve closed for the day because of the wind,” he said.
  setback:
    scene: { room: kitchen, pose: sit, mood: frustrated, prop: map }
    simple: |
      {hero} checked the site nine times.
      {they} said no to a film and no to lunch.
      Soon it was noon.
      + Half the day was gone.
    rich: |
      {hero} reloaded the park’s page nine times, in case it changed its mind.
      {adult} offered a movie, then the pool, then lunch anywhere at all.
      “No, no and no,” said {hero}, and he went to wait in the next room.
      + Enjoying something else would have felt like letting the wind off the hook.
      Bea came, took one look and sat down on the stairs.
      The wind had taken the park, and now the morning was going too.
  low_point:
    scene: { room: kitchen, pose: think, mood: sad }
    simple: |
      {hero} felt like a train with no track.
      “{thought},” {they} thought.
      + The blank day made {them} itch.
    rich: |
      {hero}’s skin felt a size too small, and {their} fingers would not keep still.
      According to the chart, {they} should be upside down right now.
      + Other people seemed able to swap one day for another, like socks.
      “{thought},” {they} thought.
      It was not just the rides, but having ten hours with no shape to them.
      + Outside, someone’s trash can rolled by, having a better day than {they} {were}.
  attempt:
    scene: { room: kitchen, pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} circled the best parts of the plan.
      Most of all, {they} had wanted to scream.
      “Can we take a kite up the hill?”
      + {adult} got his keys.
    rich: |
      {hero} went down the chart and circled what {they} had really been after.
      It came to three things: screaming, fries and Bea.
      None of them, strictly speaking, had been closed.
      {they} turned the chart over and made a short new one, in pencil.
      + It had only two lines, but it was a relief to have lines.
      “Do we still have that big kite?” {they} called to {adult}.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: kite }
    simple: |
      It was no coaster, and {hero} still minded.
      But the kite pulled so hard that they screamed.
      + The fry shop was shut, so they got tacos.
      The old plan blew off down the hill.
    rich: |
      It was no roller coaster, and {hero} still minded about that.
      But on the open field, the kite pulled so hard that it took all three of them.
      There was a good deal of screaming, much of it from {adult}.
      The fry place turned out to be shut, and the others looked at {hero}.
      + {they} shut {their} eyes for a moment.
      Then {they} got out the pencil and wrote, “tacos.”
report:
  summaries:
    - "We read a story in which {hero} was let down about {trouble}. After trying to wait the change out, {hero} made a new plan around the part that mattered most."
    - "In today’s story, a day did not go as {hero} expected. The new plan was not as good as the old one, and it was still worth having."
  questions:
    - "Which part of the old plan did {hero} manage to keep in the story?"
    - "When a plan changes, is it worse to miss the thing or not to know what comes next?"
    - "How would you like me to tell you when a plan has to change?"
    - "Can you remember a changed plan that turned into a good story?"
  tips:
    - "When a plan falls through, name the letdown and pause before offering something else. Then tell {hero} what is staying the same."
    - "Before an outing, choose a backup together, and write or draw both plans where {hero} can see them."
