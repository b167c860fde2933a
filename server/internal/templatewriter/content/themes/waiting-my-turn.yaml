young:
  titles: ["{hero} and the Long, Long Line", "{hero} Is Next", "The Red Trike and {hero}"]
  slots: { adult: Miss Juno, feeling: grumpiness, trouble: the long wait, thought: My turn will never come, step: find a waiting job }
  recap:
    premise: "There was always a long line for the red trike {hero} loved."
    outcome: "Next time, {hero} counted laps for the others until {their} turn came."
    role: "{their} teacher"
  problem:
    scene: { room: playground, pose: stand, mood: frustrated, prop: bike }
    simple: |
      {hero} wanted the red trike with the bell.
      “Three kids are first,” said {their} teacher, {adult}.
      Each kid got five whole laps.
      + They were very slow laps.
    rich: |
      The playground had four trikes, but only the red one had a bell.
      {hero} had been thinking about that bell since breakfast.
      + It made a fat, round ring that you could hear from the sandbox.
      “Five laps each, and you’re after Pia,” said {their} teacher, {adult}.
      Pia was the slowest rider in the whole school.
      + Sometimes she stopped completely, just to look at an ant.
      “Is it my turn now?” asked {hero}, and it was not.
  setback:
    scene: { room: playground, pose: hold, mood: frustrated, prop: bell }
    simple: |
      {hero} grabbed the trike as it went by.
      The rider, Pia, lost count of the laps.
      “Now I have to start over,” said Pia.
      + The wait had just grown longer.
    rich: |
      {hero} asked six more times, but that did not speed things up.
      So when the trike came by, {they} grabbed the handle and held on.
      + Pia held on too, and the bell gave a sad little clunk.
      “You made me lose count,” said Pia.
      Pia looked at her fingers for a long time.
      + She had been on lap four, or possibly lap two.
      “I’ll have to start again at one,” she said.
  low_point:
    scene: { room: playground, pose: sit, mood: sad }
    simple: |
      {hero} felt full of jumping beans.
      “{thought},” {they} thought.
      + Even the clouds were going too slowly.
    rich: |
      {hero} felt as if {they} had swallowed a whole can of jumping beans.
      {their} arms itched on the inside, where no one can scratch.
      + The harder {they} stared at the trike, the slower it seemed to go.
      “{thought},” {they} thought.
      + {they} would be a grown-up with a briefcase, still waiting in this line.
      Far away, the bell rang for someone else.
  attempt:
    scene: { room: playground, pose: wave, mood: determined, prop: flower }
    simple: |
      {hero} needed a job to do.
      “I’ll be the gas station!” {they} said.
      {they} filled the tank and counted each lap.
      + Gas cost one leaf.
    rich: |
      {hero} saw that waiting was worst when there was nothing else in it.
      Then {they} spotted a jump rope that looked a lot like a hose.
      “I’m the gas station, and I’ll count your laps,” {they} called.
      + The trike pulled up, and its driver asked for the strawberry kind.
      Each time Pia came around, {hero} filled the tank and called the number.
      + There were also tires to check and a pretend window to wash.
      It was such a busy job that lap five came as a surprise.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: bike }
    simple: |
      At last it was {hero}’s turn.
      There was just time for three laps.
      + {adult} saved the rest for next time.
      {hero} rang the bell all the way around!
    rich: |
      At last Pia climbed off, and the red trike was {hero}’s.
      There was only time for three laps before the class went in.
      + That did not feel quite fair, and {they} said so.
      {adult} wrote “two more laps” on her hand, to save them for next time.
      {hero} rang the bell all the way around the first bend.
      + It sounded even better from up close.
      At the gas station, Pia was waiting with the hose.
older:
  titles: ["{hero} Knows the Answer", "{hero} and the Ten-Point Question", "Third in Line: {hero}"]
  slots: { adult: Mr. Lindqvist, feeling: impatience, trouble: the quiz round, thought: I’m going to miss my chance, step: write it down instead }
  recap:
    premise: "In quiz club, {hero} kept calling out answers on other people’s turns."
    outcome: "At the next round, {hero} wrote {their} answers down and lasted until {their} own turn."
    role: "{their} teacher"
    slots: { trouble: the long waits, step: write the answers down }
  problem:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: bell }
    simple: |
      In quiz club, each kid had a turn.
      “No calling out,” said the coach, {adult}.
      {hero} knew each answer, but was last.
      + The first girl was still thinking.
    rich: |
      In quiz club, the questions went down the table one person at a time.
      “No help from the team in this round,” said the coach, {adult}.
      {hero} was in the last seat and had known four answers in a row.
      + All four had been other people’s, and two had been wasted.
      Now a teammate named Noor had been asked for the capital of Peru.
      + She liked to consider a question from every side, like someone buying a melon.
      “Hmm,” she said, for the second time.
  setback:
    scene: { room: classroom, pose: sit, mood: worried, prop: bell }
    simple: |
      {hero} yelled an answer and lost ten points.
      “That was mine,” said {their} teammate Noor.
      Noor got a new one, just as easy.
      + Once more, she began to think.
    rich: |
      “Lima!” said {hero}, so loudly that it came back off the wall.
      It was correct, and it cost the team ten points.
      “I knew that, and I was about to say it,” Noor said to the table.
      + She did not sound angry, only as if this happened to her a lot.
      {adult} read her a new question, and {hero} knew that one too.
      + It was about octopuses, and {they} had practically memorized octopuses.
      Noor frowned at the ceiling and began, slowly, to think.
  low_point:
    scene: { room: classroom, pose: think, mood: frustrated }
    simple: |
      The answer felt like a held sneeze.
      “{thought},” {hero} thought.
      + The clock did not seem to move.
    rich: |
      The answer sat behind {hero}’s teeth like a sneeze.
      {their} fingers drummed, and the back of {their} neck prickled.
      + By the time the turn reached the last seat, all the good questions would be gone.
      “{thought},” {they} thought.
      + What was the use of knowing things if nobody found out that you knew them?
      The second hand on the clock seemed to be wading through glue.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: book }
    simple: |
      {hero} wrote the answer down and hid it.
      It stopped pushing to get out.
      + {they} kept a score of {their} own.
      Nine long seconds later, Noor got it right.
    rich: |
      It struck {hero} that the answer had to go somewhere, but not into the air.
      {they} wrote “three hearts” on a scrap of paper and turned it over.
      Once it was on the page, it mostly stopped shoving.
      + {they} drew two columns and started a private game against the whole table.
      Nine full seconds went by, and {they} felt each one.
      + It turned out that Noor’s lips moved slightly when she was getting close.
      “An octopus has three hearts,” said Noor.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: star }
    simple: |
      {hero}’s own question was a hard one.
      {they} needed a long time to think.
      + The whole team had to wait.
      Noor held up a hand and said, “No rush.”
    rich: |
      “Sorry about Lima,” {hero} whispered, and Noor nodded.
      The team never did win back those ten points.
      + On the scrap of paper, though, {they} had scored seven out of eight.
      When the turn reached the last seat, the question was about opera.
      {hero} had to dig for it, while the boy beside {them} squirmed and squeaked.
      + {adult} waited with the card in his hand.
      Without a word, Noor slid the boy a pencil and some paper.
report:
  summaries:
    - "We read a story in which {hero} found it very hard to wait for a turn. Jumping in did not help, so {hero} invented something to do during the wait."
    - "In today’s story, {hero} was bursting with {feeling} about {trouble}. The wait stayed just as long, but it got easier once it had a job in it."
  questions:
    - "In the story, what happened when the hero jumped in early?"
    - "Which kind of waiting is hardest for you?"
    - "What could your hands or your brain do while you wait?"
    - "How does it feel when someone gives you all the time you need?"
  tips:
    - "Give a wait an end that {hero} can see, such as a timer or “after these two people,” and keep to it. “In a minute” is much harder to wait for."
    - "Notice a wait that went well, even a short one: “You let me finish my call, and I know you had something to tell me.”"
