young:
  titles: ["{hero} and the Full Boat", "No Room on the Ship", "{hero}’s Island"]
  slots: { adult: Miss Carmen, feeling: hurt, trouble: the boat game, thought: No one wants me, step: start a new game }
  recap:
    premise: "Two kids kept saying their boat game had no room for {hero}."
    outcome: "{hero} started a lighthouse game, and someone asked to join."
    role: "{their} teacher"
    slots: { trouble: being left out }
  problem:
    scene: { room: classroom, pose: stand, mood: sad, prop: box }
    simple: |
      Rufus and Posy made a boat from a box.
      “It’s full,” Rufus told {hero}.
      The teacher, {adult}, was close by, mixing paint.
      + The boat did not look full.
    rich: |
      It was choice time, and {hero}’s teacher, {adult}, had put out a huge box.
      By the time {hero} had washed {their} hands, it was a boat.
      Rufus was the captain, and Posy was the other captain.
      + They had a paper towel tube for spotting sharks.
      “Can I come too?” asked {hero}.
      “Sorry, it’s full,” said Rufus, though a stuffed pig had a whole seat.
  setback:
    scene: { room: classroom, pose: stand, mood: frustrated, prop: box }
    simple: |
      {hero} tried to squeeze in, and the box ripped.
      “Now we have a leak!” cried Posy.
      Rufus turned the boat the other way.
      + That hurt even more.
    rich: |
      {hero} thought that if {they} could just get in, they would let {them} stay.
      {they} pulled on the side of the boat, and it tore with a long rip.
      “Now we have a leak!” cried Posy.
      + She stuffed the pig into the hole, head first.
      The two captains scooted their boat around to face the wall.
      All {hero} could see of the game now was its back.
  low_point:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero} had a lump in {their} throat.
      “{thought},” {they} thought.
      + The rug felt as big as the sea.
    rich: |
      There was a lump in {hero}’s throat, as big and round as a plum.
      The blue rug had never seemed so wide or so empty.
      + Giggles kept floating over from the boat, and each one stung.
      “{thought},” {they} thought.
      + Even the pig had been picked, and he could not do anything.
      {hero} pulled at a loose thread and tried not to blink.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: blocks }
    simple: |
      {hero} saw that this sea had no land.
      So {they} made an island out of blocks.
      “There’s room here for all!” {they} called.
      + It had a snack shop, too.
    rich: |
      {hero} looked at all that blue rug and saw that it had no land.
      {they} put down a green pillow and built a block tower on top.
      It was an island, and it sold ice cream and tape.
      + {they} still wished for the boat a little, even while {they} built.
      “This island has room for everyone,” {they} called out.
      A quiet boy named Sol looked up from the puzzles.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: blocks }
    simple: |
      {hero} did not get on the boat that day.
      But a boy named Sol came to play.
      + He was a very good crab.
      Then the leaky boat stopped by for some tape.
    rich: |
      {hero} never did get to ride in the boat that day.
      But Sol came to live on the island, and he was a very good crab.
      + {hero} had not known that he could be so funny, or so sideways.
      Just before cleanup, a leaky box came scraping across the rug.
      “Do you have any tape?” asked one of the captains.
      “That will be two shells,” said {hero}, and Sol held out a claw.
older:
  titles: ["{hero} and the Bowling Photo", "Four in the Picture", "{hero} Makes a Plan"]
  slots: { adult: Mr. Haddad, feeling: hurt, trouble: the bowling photo, thought: They like it better without me, step: ask one friend about it }
  recap:
    premise: "{hero} saw a photo of {their} friends out bowling, and no one had asked {them}."
    outcome: "{hero} asked one friend about the photo, and got a real apology."
    role: "{their} teacher"
    slots: { trouble: being left out }
  problem:
    scene: { room: classroom, pose: sit, mood: surprised }
    simple: |
      In {adult}’s class, {hero} saw a photo.
      All {their} friends had gone bowling.
      No one had asked {them}.
      + {they} had been home all day.
    rich: |
      On Monday, in {adult}’s homeroom, a strip of photos slid out of Tessa’s binder.
      It showed four of {hero}’s friends squeezed into the booth at the bowling alley.
      The date at the bottom was Saturday.
      + {hero} had spent Saturday sorting socks and wondering why it was so quiet.
      {they} counted the faces twice, as if {their} own might turn up.
      Tessa tucked the strip away a bit too fast.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      “I hate bowling,” {hero} said.
      “Oh, good,” said {their} friend Tessa.
      “We might go each week.”
      + That was not the plan at all.
    rich: |
      {hero} decided that no one would get to see how much it stung.
      “I can’t stand bowling anyway,” {they} said, with a yawn.
      + {they} added a remark about wearing other people’s shoes.
      “Oh, good, because we might make it a regular thing,” said Tessa.
      She looked so relieved that {hero} could not take it back.
      {hero} had just talked {themself} out of every Saturday to come.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} felt hollow, like a kicked can.
      “{thought},” {they} thought.
      + Each laugh seemed to prove it.
    rich: |
      There was a hollow place under {hero}’s ribs, like a missed meal.
      Behind {them}, someone said “gutter nachos,” and the others fell apart laughing.
      + It was a brand-new joke, and you had to have been there.
      “{thought},” {they} thought.
      + {they} went back through the whole month, hunting for whatever {they} had done wrong.
      {they} read the same line of {their} planner over and over.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      {hero} waited to get Tessa alone.
      “I do like bowling, and that hurt.”
      “The car had four seats,” said Tessa.
      + “I should have told you.”
    rich: |
      {hero} could not face all four of them, but {they} could face one.
      {they} caught Tessa by the pencil sharpener, where the noise gave some cover.
      “I don’t really hate bowling, and I felt left out, so what happened?”
      Tessa turned her pencil around a few times.
      “There were four seats in the car, and I didn’t know how to tell you.”
      + It was not a great reason, but it was better than the ones {they} had imagined.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: ball }
    simple: |
      It still stung, but {hero} made {their} own plan.
      {they} asked five kids to the park.
      + It needed no car.
      Two came, and one was Tessa.
    rich: |
      It still stung, and Tessa did not promise that it would never happen again.
      So {hero} made a plan of {their} own, one that did not need a car.
      {they} asked five people to the park, some old friends and some not.
      + Three were busy, or said they were, and {they} survived that too.
      Tessa came, and so did a boy from math who brought ten empty bottles.
      They set them up on the path, and {hero} got the first roll.
report:
  summaries:
    - "We read a story in which {hero} felt left out and hurt about {trouble}. The hurt was real, and {hero} went on to start something that others could join."
    - "In today’s story, the fun went on without {hero}. Not everything was fixed by the end, but {hero} found good company by making the next invitation."
  questions:
    - "What did {hero} tell {themself} about being left out in the story? Was it true?"
    - "What helps you most when a game or a plan goes on without you?"
    - "Who is someone you might enjoy but have not spent much time with?"
    - "What could you start that other people could join?"
  tips:
    - "When a child feels left out, try “That hurts, and I’m glad you told me” before explaining or fixing. If it keeps happening on purpose, let the school know."
    - "Help {hero} keep friends in more than one place, such as a club, a team or the neighborhood, so that no single group is the whole world."
