young:
  titles: ["{hero} and the Whisper That Grew", "Did Lenny Eat a Bug?", "{hero} Chases a Whisper"]
  slots: { adult: Ms. Thibault, feeling: worry, trouble: the bug story, thought: It’s too late to stop it, step: ask Lenny what is true }
  recap:
    premise: "{hero} passed on a tale about Lenny, and now no one sat with Lenny."
    outcome: "{hero} told the kids, “It’s not true,” and sat down by Lenny."
    role: "{their} teacher"
    slots: { step: take the story back }
  problem:
    scene: { room: classroom, pose: sit, mood: surprised }
    simple: |
      “Lenny ate a bug,” a girl told {hero}.
      Their teacher, {adult}, did not hear.
      It was such big news!
      + It was hard to keep it in.
    rich: |
      {hero}’s teacher, {adult}, was hunting for a book when the whisper came.
      “Lenny ate a bug at lunch,” said Sadie, right into {their} ear.
      She had not seen it, but she knew someone who nearly had.
      It was the biggest news {hero} had ever been given.
      + It felt warm and wiggly, like holding the class hamster.
      {they} wanted to see someone’s eyes go round, just as {theirs} had.
  setback:
    scene: { room: classroom, pose: sit, mood: worried }
    simple: |
      {hero} told just one friend.
      Soon it was ten bugs and a worm.
      No one would sit by Lenny.
      + He did not know why.
    rich: |
      {hero} told just one person, and that person told just one person.
      By the time it got around the rug, it was ten bugs and a worm.
      + Some people had heard that he kept more in his socks.
      When Lenny came and sat down, the children on both sides scooted away.
      “Eww,” said someone, and Lenny looked behind him to see what was eww.
      Then he saw that it was him.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      The news was not fun in {hero}’s tummy now.
      “{thought},” {they} thought.
      + Lenny sat very still.
    rich: |
      The warm, wiggly feeling in {hero}’s tummy had gone cold.
      There was a ring of bare rug all the way around Lenny.
      + He was doing up the strap of his shoe, over and over.
      “{thought},” {hero} thought.
      The whisper had blown all over, like the fluff off a dandelion.
      + How could anybody go and pick all of that back up?
  attempt:
    scene: { room: classroom, pose: sit, mood: determined }
    simple: |
      {hero} sat by Lenny and asked about lunch.
      “It was a raisin,” said Lenny.
      “I told it wrong, and I’ll fix it,” said {hero}.
      + Lenny showed {them} the box.
    rich: |
      {hero} thought of the one person nobody had asked.
      {they} moved into the empty ring and said, “What did you have for lunch?”
      “Raisins,” said Lenny, and he showed {hero} the little red box.
      + To be fair, one of them did look as if it might have had legs.
      “I said it was a bug, and I didn’t even know, and I’m sorry.”
      Then {they} sent a new whisper around, and said it out loud as well.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      The true news went slowly, so {adult} helped.
      One boy still said, “Bug.”
      + {hero} said, “Raisin,” each time.
      At snack, Lenny gave {hero} his fattest raisin.
    rich: |
      The raisin did not travel as fast as the bug had.
      {hero} had to tell six people, and {adult} had a talk with the whole class.
      One boy still said “bug” the next day, and {hero} said, “No, raisin.”
      + Little by little, the ring of bare rug filled in.
      At snack, Lenny shook his red box and held it out.
      {hero} took the most wrinkly one and ate it where everyone could see.
older:
  titles: ["{hero} and the Missing Money", "Who Actually Saw It?", "{hero} Follows It Back"]
  slots: { adult: Mr. Varga, feeling: guilt, trouble: the rumor, thought: It’s out of my hands now, step: take it back out loud }
  recap:
    premise: "{hero} had hinted that Dara stole some money, and now the whole grade believed it."
    outcome: "{hero} told each person, “I was wrong to say that,” and then told Dara too."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: surprised }
    simple: |
      Cash was gone from {adult}’s room.
      {hero} had seen Dara at the office.
      For once, {they} had news.
      + The whole table leaned in.
    rich: |
      The bake sale money had gone missing from {adult}’s room.
      That same morning, {hero} had seen Dara outside the office, crying.
      Those were two facts, and they fit together with a nice click.
      + {hero} was usually the last to hear anything, often by several days.
      At the back table, people were trading guesses.
      For once, {they} had something that would make them all lean in.
  setback:
    scene: { room: classroom, pose: sit, mood: worried }
    simple: |
      “Maybe Dara took it,” {hero} told {their} table.
      By noon, the whole grade said she had.
      Kids moved their bags when Dara sat down.
      + She saw them do it.
    rich: |
      “I’m not saying she took it,” said {hero}, and then said the rest.
      It was a great feeling, and it lasted until about noon.
      By last period, a boy was telling it back to {hero}, with police in it.
      + “It’s definitely true, because somebody saw,” said the boy.
      Dara came in, and the girl next to her moved her purse to the other side.
      Dara saw her do it.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s mouth went dry.
      “{thought},” {they} thought.
      + Dara had pulled up her hood.
    rich: |
      {hero}’s mouth had gone as dry as chalk.
      {they} went over {their} exact words, and not one of them had been a lie.
      + That turned out to be surprisingly little comfort.
      “{thought},” {they} thought.
      + It was in three group chats already, moving faster than anyone could follow.
      Two rows up, Dara pulled her sleeves down over her hands.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      {hero} went back to the same table.
      “That came from me, and it was just a guess.”
      Then {they} told {adult} how it had spread.
      + Last of all, {they} told Dara.
    rich: |
      {hero} could not catch every copy, but {they} knew where it had started.
      {they} went back to the same table and spoke just as loudly as before.
      “All I saw was a person in a hallway, and I made up the link.”
      Then {they} told {adult} how far it had spread, and told Dara that {they} {were} sorry.
      + That last one took three tries to begin.
      “Why I was there is no one’s business,” said Dara, and {hero} agreed.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      {adult} shut the talk down and found the cash.
      Dara stayed cool to {hero} for weeks.
      + That seemed fair.
      When the next story came, {they} asked, “Who saw?”
    rich: |
      {adult} put a stop to the talk, and the money turned up in the office safe.
      The truth was duller than the rumor and got about half as far.
      {hero} kept on correcting people, and Dara kept her distance for weeks.
      + {hero} never did find out why Dara had been crying, and never asked.
      Then one day a boy leaned over with a story about someone else.
      “Who saw it?” asked {hero}, and across the aisle, Dara looked up.
report:
  summaries:
    - "We read a story in which {hero} passed along something that turned out to be untrue, saw whom it hurt and worked to set it straight."
    - "In today’s story, {trouble} grew each time it was told. {hero} could not take it all back, but stopped passing it on and spoke up for the truth."
  questions:
    - "Why did it feel good at first to pass the story on?"
    - "What is the difference between something you saw and something you heard?"
    - "What could you say when someone tells you a story about a classmate?"
    - "If a story were going around about you, what would you want a friend to do?"
  tips:
    - "When news about a classmate comes home, ask with curiosity: “Who saw it?” and “Would you say it if they were here?”"
    - "Make clear that telling an adult because someone may be hurt or unsafe is never gossip."
