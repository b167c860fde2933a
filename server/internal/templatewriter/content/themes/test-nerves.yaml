young:
  titles: ["{hero} and the Hiding Letters", "{hero} Finds a Letter", "{hero} at the Little Table"]
  slots: { adult: Ms. Tanaka, feeling: nervousness, trouble: the letter test, thought: All my letters are gone, step: find one easy letter }
  recap:
    premise: "{hero} knew {their} letters, but they flew away at test time."
    outcome: "At the next test, {hero} found one easy letter, and then more."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: letter }
    simple: |
      It was {hero}’s turn for the letter test.
      “Tell me the ones you know,” said {their} teacher, {adult}.
      {adult} had a pen and some cards.
      + The pen went click.
    rich: |
      {hero} knew lots of letters, and could spot them on any cereal box.
      But today the children were being called to the little table, one by one.
      “Just tell me the ones you know,” said {their} teacher, {adult}.
      + She was using her extra-nice voice, which made it seem important.
      She laid out the cards and picked up a clipboard.
      + {hero} could see {their} own name on it, above a row of empty boxes.
      The pen went click.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: letter }
    simple: |
      All at once, the letters looked like sticks.
      “Seven?” said {hero}, very fast.
      The pen made a small mark.
      + Now all the cards looked like noodles.
    rich: |
      {hero} had seen the first letter lots of times, but now it was just sticks.
      {they} wanted it to be over, so {they} said the first thing that came.
      “Seven,” {they} said, and that was not even a letter.
      + {they} knew it was not a letter while {they} {were} still saying it.
      The pen made a small mark in a box.
      + What did the mark say, and who was going to see it?
      Now all of the cards looked like spilled noodles.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero}’s mouth was as dry as a cracker.
      “{thought},” {they} thought.
      + {they} had known them at breakfast.
    rich: |
      {hero}’s mouth felt as dry as a cracker.
      {they} looked inside {their} head, and it was like a room with the lights off.
      + The letters had all been in there at breakfast.
      “{thought},” {they} thought.
      + Maybe they had fallen out when {they} took off {their} hat.
      {their} hands held on tight to the sides of the chair.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: letter }
    simple: |
      Maybe the letters were just hiding.
      “Can I pick the first one?” asked {hero}.
      {they} found the one that starts {their} name.
      + Then round old O peeked out too.
    rich: |
      Maybe the letters were not gone, {hero} thought, but only hiding.
      In hide-and-seek, you start with the one whose feet stick out.
      “Can I pick which one goes first?” {they} asked, and {adult} said yes.
      + {adult} even put down the pen.
      There in the corner was the letter that starts {their} own name.
      + {they} would have known that one anywhere.
      “Found you,” {they} said, and then {they} saw O right next to it.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: star }
    simple: |
      {hero} found lots of letters, but not all.
      “Now I know which to teach,” said {adult}.
      + That was all the chart was for.
      At snack, {hero} found a B in a pretzel.
    rich: |
      One by one, most of the letters came out for {hero}.
      Q stayed hidden, and B and D would not say who was who.
      {adult} turned the clipboard around so that {they} could see.
      + The marks were only dots, and not one of them looked cross.
      “These marks just tell me what to teach you next,” she said.
      + Then it was someone else’s turn at the little table.
      At snack, {hero} held up a pretzel and shouted, “Hey, it’s a B!”
older:
  titles: ["{hero} and Question One", "{hero} Starts in the Middle", "Forty Minutes for {hero}"]
  slots: { adult: Mr. Haddad, feeling: panic, trouble: the math test, thought: I’m going to fail the whole thing, step: find one easy question }
  recap:
    premise: "{hero} studied hard for math tests, and then went blank on the first line."
    outcome: "At the next test, {hero} began with the easiest question, and the rest came back slowly."
    role: "{their} teacher"
    slots: { step: start with an easy question }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: letter }
    simple: |
      {hero} had studied all week for the math test.
      “You may start,” said {their} teacher, {adult}.
      {they} read the first line and went blank.
      + Last night, {they} had known it cold.
    rich: |
      {hero} had studied for the math test four nights in a row.
      Last night, {they} had even explained slope to a friend on the phone.
      “You have forty minutes,” said {their} teacher, {adult}.
      + Twenty-six papers flipped over with a sound like pigeons taking off.
      Question one was about a man who was filling a pool.
      + {hero} knew each of the words, but they no longer seemed to know each other.
      Where all that math had been, there was a clean white wall.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: letter }
    simple: |
      {hero} wrote, erased and wrote again.
      The eraser rubbed a hole in the page.
      Ten minutes were gone, with nothing done.
      + Someone was on the back side by now.
    rich: |
      {hero} refused to move on until question one gave in.
      {they} wrote, erased, wrote and erased until there was a hole in the page.
      Then {they} checked the clock and worked out how much time was lost.
      + It was the only math {they} had managed so far.
      Twelve minutes were gone, and the man’s pool was still empty.
      + All around, pencils were scratching away like mice in a wall.
      Two rows over, someone turned to page two.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero}’s palms were wet and cold.
      “{thought},” {they} thought.
      + The numbers swam on the page.
    rich: |
      {hero}’s palms were so damp that the pencil kept sliding.
      {their} heart thudded, and the numbers swam a little with each thud.
      + It seemed unfair that {their} body was ready to outrun a bear but not to divide.
      “{thought},” {they} thought.
      + From there it was a short hop to failing the year and living in a tent.
      {they} could see the desk through the hole in the page.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined, prop: letter }
    simple: |
      No rule said {hero} had to go in order.
      {they} hunted for an easy one and found six.
      Doing six brought back how to do four.
      + Soon the pencil was moving.
    rich: |
      It dawned on {hero} that the test did not say to go in order.
      {they} left the man at his pool and went shopping for something easy.
      Number six was only a graph, and {they} could read a graph.
      + {they} wrote the answer down, and the white wall had a crack in it.
      Doing six brought back the rule for four, and four was a cousin of nine.
      + It had all been there the whole time, stuck behind one door.
      {they} slid a sleeve over the hole and kept going.
  resolution:
    scene: { room: classroom, pose: stand, mood: calm, prop: letter }
    simple: |
      {hero} did all but two.
      “I froze at first,” {they} told {adult}.
      + The teacher said it had happened to him too.
      The test came back with tape on the hole.
    rich: |
      When time was up, {hero} had done all but two.
      “I knew it, but I froze at the start,” {they} told {adult}.
      The teacher said that he had once blanked on his own address at a driving test.
      + He also said that next time {hero} could raise a hand and tell him.
      The grade was not {hero}’s best, and it was a long way from {their} worst.
      + At lunch, without being invited, the answer to question one strolled into {their} head.
      The test came back with a small bandage stuck over the hole.
report:
  summaries:
    - "We read a story in which {hero}’s mind went blank during {trouble}. Forcing an answer made it worse, and starting with one easy item brought much of the rest back."
    - "In today’s story, nerves hid what {hero} knew during {trouble}. {hero} found a different place to begin, and finished without needing a perfect score."
  questions:
    - "In the story, were the answers really gone? Where were they?"
    - "What does your body do just before a test?"
    - "What could you do first if you got stuck on the first question?"
    - "What do you think a teacher uses a test for?"
  tips:
    - "On the morning of a test, keep the send-off light and skip the last-minute quiz. Tell {hero} one nice thing that will happen afterward, whatever the score."
    - "After a test, ask “What did you do when you got stuck?” before you ask about the result."
