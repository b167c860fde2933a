young:
  titles: ["{hero} and the Slippery Words", "{hero} Builds a Word", "{hero}’s Way to Read"]
  slots: { adult: Mrs. Nwosu, feeling: sadness, trouble: the word page, thought: My brain is too slow, step: try it with blocks }
  recap:
    premise: "Reading took {hero} much longer than it took the other kids."
    outcome: "{hero} built a word with letter blocks, and then read it."
    role: "{their} teacher"
    slots: { trouble: reading time, step: try it a different way }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: book }
    simple: |
      “Read your three words,” said the teacher, {adult}.
      “Done!” said all the kids near {hero}.
      {they} {were} still on word one.
      + The sounds kept sliding off.
    rich: |
      “Sound out your three words,” said {hero}’s teacher, {adult}.
      {hero} knew the first sound, and after a while {they} got the second.
      But by the time {they} reached the third, the first had slipped away.
      + It was like trying to carry three wet bars of soap.
      “Done!” said the girl on one side.
      + She said it the same way every day, like a toaster popping.
      “Done!” said the boy on the other.
  setback:
    scene: { room: classroom, pose: sit, mood: sad, prop: book }
    simple: |
      “Done!” said {hero}, but it was not true.
      “What’s the first one?” asked a boy named Linus.
      {hero} had to guess, and the guess was wrong.
      + {they} put {their} head down.
    rich: |
      {hero} was tired of being last, so {they} said, “Done!” too.
      It felt nice for about as long as a blink.
      “Wasn’t the first one funny?” asked Linus, the boy beside {them}.
      + There was no picture on the page to give a hint.
      “Yes, I like pancakes,” {hero} guessed.
      + Linus looked at the page and then at {hero}.
      “It doesn’t say pancakes,” said Linus.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s eyes felt hot and tired.
      “{thought},” {they} thought.
      + {they} had worked the hardest of all.
    rich: |
      {hero}’s eyes felt hot, and {their} head felt stuffed with wool.
      {they} had worked harder than anyone at the table, and had no words to show.
      + It was not fair, because {they} could build a crane that really lifted things.
      “{thought},” {they} thought.
      + Maybe everyone else had been told a secret.
      The letters just lay there, flat and no help.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: blocks }
    simple: |
      “Can I hold the sounds?” asked {hero}.
      {they} took one letter block for each.
      Click, click, click, the blocks made “pig”!
      + This time, no sound slid off.
    rich: |
      When {hero} built things, the parts never slipped away, because {they} could hold them.
      “I’m not really done, so can I try with blocks?” {they} asked {adult}.
      {they} took a red block for P, a blue for I and a green for G.
      + Each sound stayed right where {they} put it.
      {they} pushed the blocks closer and closer, saying each one.
      + The sounds bumped together like train cars.
      “Pig!” {they} shouted.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: blocks }
    simple: |
      {hero} was still the last one done.
      “We’ll work your way each day,” said {adult}.
      + {hero} got a tub just for word blocks.
      The whole page said, “Pig in wig.”
    rich: |
      “Now I know how to teach you better,” said {adult}.
      “We’ll work on it each day, just you and me and the blocks.”
      {hero} was still the last one done, by quite a lot.
      + But when {they} said “Done,” it was true.
      {they} lined up all three words and read them straight across.
      + Linus had been right about it being funny.
      “Pig in wig,” {hero} read, and laughed until {they} got the hiccups.
older:
  titles: ["{hero} and the Early Page Turn", "{hero} Takes the Long Way", "Two Pages Behind: {hero}"]
  slots: { adult: Mr. Kessler, feeling: shame, trouble: the class reading, thought: Slow must mean not smart, step: ask to try listening }
  recap:
    premise: "Reading took {hero} twice as long as the rest, and {they} had been hiding it."
    outcome: "{hero} tried hearing the chapter aloud, and had plenty to say about it."
    role: "{their} teacher"
    slots: { step: ask to learn a different way }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: book }
    simple: |
      “Read six pages, then we’ll talk,” said the teacher, {adult}.
      {hero} had to work for each line.
      All around {them}, pages were turning.
      + {they} {were} still on the first one.
    rich: |
      “Read the chapter, and then we’ll talk in pairs,” said the English teacher, {adult}.
      {hero} could read, but every line had to be lifted by hand.
      Other people seemed to ride down the page on an escalator.
      + {they} loved stories, and could quote whole films after seeing them once.
      This one was about a shipwreck, and {they} really wanted to know who lived.
      + The ship had only just left the harbor.
      Then came the sound {they} hated most, of the whole room turning a page.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: book }
    simple: |
      {hero} turned the page when the rest did.
      “So what did you think?” asked {their} partner, Marit.
      “It was boring,” {they} said.
      + She gave {hero} an odd look.
    rich: |
      {hero} did what {they} always did, and turned the page when the others turned.
      {they} even added a thoughtful nod now and then.
      The act took so much care that {they} read nothing at all.
      + It was a fine performance, and it had been running since third grade.
      “Could you believe that ending?” asked {their} partner, Marit.
      + Marit’s eyes were red around the edges.
      “It was kind of boring,” said {hero}, and Marit stared.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s head ached behind the eyes.
      “{thought},” {they} thought.
      + Hiding it was such hard work.
    rich: |
      An ache had settled in behind {hero}’s eyes.
      {they} felt as tired as if it were midnight, and it was not yet ten.
      + Homework that was meant to take twenty minutes took {them} until the dishes were dry.
      “{thought},” {they} thought.
      + It had always seemed safer to look like someone who did not care.
      And {they} still did not know who lived.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined, prop: book }
    simple: |
      {hero} never forgot a thing {they} heard.
      “Print takes me a long time,” {they} told {adult}.
      “Can I listen while I read?”
      + {adult} went to get headphones.
    rich: |
      {hero} thought about how {they} never lost a word of anything {they} heard.
      If the front door stuck, maybe there was a side door.
      “I only got through one page, and that’s normal for me,” {they} told {adult}.
      + {they} had expected the sentence to weigh more.
      “Could I try hearing it while I follow along?”
      + {adult} did not sigh, or use the gentle voice that {hero} had been dreading.
      “I’m glad you told me,” said {adult}, digging out some headphones.
  resolution:
    scene: { room: classroom, pose: sit, mood: happy, prop: book }
    simple: |
      {adult} set up help with reading, too.
      It still took {hero} more time than most.
      + But {they} caught things that Marit had missed.
      At the twist, {they} gasped out loud.
    rich: |
      {adult} also set up time with a reading coach, twice a week.
      It was hard work, and print did not turn easy.
      But with the voice in {their} ears, {hero} could see the whole ship.
      + {they} noticed that the captain never once answered a question, which Marit had missed.
      {they} reached the end of the chapter a day after the rest of the class.
      + The room was perfectly silent at the time.
      “Not the cook!” {they} cried, and Marit yelled, “I know!”
report:
  summaries:
    - "We read a story in which reading took {hero} longer than it took classmates. {hero} stopped pretending to keep up and suggested a way of working that fit better."
    - "In today’s story, {hero} was last to finish {trouble} and worried about what that meant. With a different approach and a teacher’s help, {hero} got to enjoy it."
  questions:
    - "In the story, why did the hero pretend to be finished?"
    - "Do you learn best by seeing, hearing, building or some mix of them?"
    - "Which part of the school day takes the most work for you?"
    - "What do you wish your teacher knew about how you learn?"
  tips:
    - "Praise the method instead of the speed: “You found a way that works.” Keep time each week for something that {hero} does with ease."
    - "If homework often takes much longer than expected, note the minutes and share them with the teacher. Reading aloud together and audiobooks count at any age."
