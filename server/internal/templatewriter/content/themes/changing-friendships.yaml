young:
  titles: ["{hero} and the Worm Log", "Worm Days", "{hero} Asks for a Turn"]
  slots: { adult: Mr. Lindo, feeling: sadness, trouble: Otis’s new friend, thought: Otis is all done with me, step: ask Otis for a day }
  recap:
    premise: "{hero}’s best friend, Otis, now played with someone new."
    outcome: "{hero} asked Otis, and they picked Fridays to dig for worms."
    role: "{their} teacher"
    slots: { trouble: missing Otis, step: ask for one day to play }
  problem:
    scene: { room: playground, pose: stand, mood: sad }
    simple: |
      {hero} and Otis always looked for worms.
      But now Otis played ball with Rosa.
      “No Otis today?” asked their teacher, {adult}.
      + It was the third day in a row.
    rich: |
      Every recess, {hero} and Otis went to the big log to check on the worms.
      It took two people, one to tip the log and one to say hello.
      + They had named eleven worms so far, and most of them were called Steve.
      But this week Otis had found out about kickball, and about Rosa.
      “Just you today?” asked their teacher, {adult}.
      {hero} could hear Otis laughing from all the way across the yard.
  setback:
    scene: { room: playground, pose: stand, mood: frustrated, prop: ball }
    simple: |
      “Pick me or Rosa!” said {hero}.
      “But I like you both,” said Otis.
      He went back to the game.
      + He did not look happy now.
    rich: |
      When the ball rolled by, {hero} grabbed it and waited for Otis to come.
      “You can only have one friend, so pick,” {they} said.
      “But I like you, and I like Rosa too,” said Otis.
      “Then you can’t see the worms ever again.”
      + {hero} had not known that {they} {were} going to say that.
      Otis took the ball and went slowly back to the game.
  low_point:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero}’s chest felt as heavy as the log.
      “{thought},” {they} thought.
      + {they} missed Otis so much.
    rich: |
      {hero} sat by the log, and {their} chest felt just as heavy.
      There were two dents in the dirt where they always sat.
      + A leaf had already fallen into Otis’s.
      “{thought},” {they} thought.
      + Maybe a friend was like a juice box, and one day you got to the bottom.
      It was odd to miss someone who was right over there.
  attempt:
    scene: { room: playground, pose: wave, mood: determined }
    simple: |
      {hero} thought worms could have their own day.
      “I miss you, Otis, so can we have a worm day?”
      “Friday!” said Otis.
      + He had missed the worms, too.
    rich: |
      {hero} thought of the class job chart, where each thing had its own day.
      {they} waited by the fence until Otis was done with his turn.
      “You don’t have to pick, I just miss you,” {they} said.
      “Could one day be worm day?”
      + Otis let out a big breath, as if he had been carrying something.
      “Friday, and tell the worms I’m coming,” said Otis.
  resolution:
    scene: { room: playground, pose: sit, mood: happy }
    simple: |
      The other days were still a bit sad.
      Then a girl named Wren helped {hero} tip the log.
      + She knew a lot about bugs.
      On Friday, Otis came, too.
    rich: |
      One day was not the same as all the days, and Wednesday felt long.
      On Thursday, {hero} tried to tip the log alone, and it would not go.
      “Is there anything good under there?” asked a girl named Wren.
      + She was not Otis, but she knew how to make a pill bug roll up.
      On Friday, Otis came, just as he had said he would.
      With three of them pushing, the log rolled all the way over.
older:
  titles: ["{hero} and Season Four", "The Saved Episode", "{hero} Presses Play"]
  slots: { adult: Coach Imani, feeling: sadness, trouble: drifting from Noor, thought: I’ve been replaced, step: be honest with Noor }
  recap:
    premise: "{hero}’s best friend, Noor, now spent all her time with the drama club."
    outcome: "{hero} told Noor, “I miss you,” and the two found one day a week that still worked."
    slots: { step: say the honest thing }
  problem:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero} and Noor had been best friends for years.
      Now Noor was always with the drama club.
      {adult}, on bus duty, saw {hero} wait alone.
      + There had not even been a fight.
    rich: |
      For six years, {hero} and Noor had watched the same bad space show each week.
      Then Noor joined the drama club and met Cass, and got busy.
      There had been no fight, so there was nothing to make up.
      + {hero} had been saving the last episode of season four since September.
      Now {they} waited in the bus line, where {adult} was on duty.
      Noor came out of the doors with Cass, talking in a new voice.
  setback:
    scene: { room: playground, pose: stand, mood: frustrated }
    simple: |
      “You’re so fake around them,” said {hero}.
      “I’m not, I’m just happy,” said Noor.
      She turned away.
      + {hero} had meant to say something else.
    rich: |
      {hero} tried an old joke of theirs, and Noor took a second too long to get it.
      “You’re so fake now,” {hero} said.
      + It was not at all what {they} had been meaning to say.
      “I’m not fake, I just like some new things,” said Noor.
      She moved off down the fence and stood with her arms crossed.
      The bus was late, so there was plenty of time to feel it.
  low_point:
    scene: { room: playground, pose: think, mood: sad }
    simple: |
      {hero} had an ache behind {their} ribs.
      “{thought},” {they} thought.
      + Six years felt like nothing now.
    rich: |
      The ache sat right behind {hero}’s ribs, where it had been for weeks.
      {they} knew Noor’s locker code, her worst fear and her middle name.
      + What were you supposed to do with all that, once nobody needed it?
      “{thought},” {they} thought.
      + There were a thousand songs about breakups, and not one about this.
      {they} had stayed in the same place and still somehow got lost.
  attempt:
    scene: { room: playground, pose: stand, mood: determined }
    simple: |
      {hero} went and said the true thing.
      “You’re not fake, I just miss you.”
      “I miss you too, but I love the club.”
      + Both of those were real.
    rich: |
      {hero} could not get last year back, but {they} could fix the last five minutes.
      “You’re not fake,” {they} said, when Cass had gone.
      “I miss you, and it came out wrong.”
      “I miss you too, but I don’t think I can do every week now,” said Noor.
      + It hurt, though less than all the guessing had.
      “Then let’s just finish season four,” said {hero}.
  resolution:
    scene: { room: classroom, pose: wave, mood: calm }
    simple: |
      It did not go back to how it was.
      {hero} tried chess club and met Gus.
      + Some days {they} still felt sad.
      In the hall, Noor still did the secret wave.
    rich: |
      They watched it one Sunday, and it was awful, and they loved it.
      Things did not go back to how they had been.
      {hero} tried the chess club, mostly to fill the time, and kept on going.
      + Some weeks {they} hardly thought about it, and some weeks {they} did.
      In spring, {hero} went to Noor’s play with a boy from chess.
      During the bows Noor spotted {hero}, and gave the space captain’s salute.
report:
  summaries:
    - "We read a story in which {hero}’s closest friend began spending time with someone new. {hero} said “I miss you,” and the friendship changed shape without ending."
    - "In today’s story, {hero} felt sad about {trouble}. Things did not go back to how they were, and {hero} made room for other people too."
  questions:
    - "What did {hero} say first in the story, and what did {they} really mean?"
    - "Can someone make a new friend and still care about an old one?"
    - "How have your friendships changed since last year?"
    - "What is something you like doing that a new person might like too?"
  tips:
    - "Treat a fading friendship as a real loss. Listen without criticizing the other child, since the two may be close again later."
    - "Help {hero} plan one thing with an old friend and one with someone new, and keep both small."
