young:
  titles: ["{hero} and the Wrong Toast", "{hero}’s Gray Blob", "What’s the Matter, {hero}?"]
  slots: { adult: Uncle Ravi, feeling: yuckiness, trouble: the mystery feeling, thought: Everything is just wrong, step: draw how it feels }
  recap:
    premise: "{hero} felt all wrong inside, and did not know its name."
    outcome: "{hero} drew the feeling, and {adult} helped find its name, which was “lonely.”"
  problem:
    scene: { room: kitchen, pose: sit, mood: frustrated }
    simple: |
      {hero} came home from school feeling all wrong.
      {adult} was there, making toast.
      “What’s the matter?” he asked.
      + But {hero} did not know.
    rich: |
      {hero} came home from school with a feeling that had no name.
      It had started at recess and had followed {them} all the way to the kitchen.
      + It was not a bump or a scrape, so there was nowhere to put a bandage.
      {adult} was there, making toast in triangles, the way {they} liked it.
      “You look like a rainy day, so what’s the matter?” he asked.
      + He bent down until his eyebrows were level with {hero}’s.
      {hero} had no idea.
  setback:
    scene: { room: kitchen, pose: sit, mood: sad }
    simple: |
      “The toast is too pointy!” cried {hero}.
      {adult} cut off the points.
      But that did not help at all.
      + So it was not the toast.
    rich: |
      Something had to be the matter, so {hero} picked the toast.
      “It’s too pointy!” {they} wailed.
      {adult} cut off all the points, but then it was too round.
      + Next the cup was too blue, and {their} socks were too socky.
      Each thing got fixed, and the feeling did not budge.
      + Now there were three cups on the table and no socks on {hero}.
      {they} pushed the plate away and slid down in {their} chair.
  low_point:
    scene: { room: kitchen, pose: think, mood: sad }
    simple: |
      A cold lump sat in {hero}’s chest.
      “{thought},” {they} thought.
      + The lump would not say its name.
    rich: |
      The feeling sat in {hero}’s chest like a lump of cold oatmeal.
      It made {their} mouth go down and {their} eyes go prickly.
      + It was not quite mad, and it was not quite sleepy.
      “{thought},” {they} thought.
      + How could anyone fix it, if no one knew what it was?
      A tear fell on the round toast.
  attempt:
    scene: { room: kitchen, pose: hold, mood: determined, prop: crayons }
    simple: |
      {hero} drew the feeling as a gray blob.
      It sat on a seesaw all by itself.
      “Oh, I’m lonely, since my pal Posy stayed home!”
      + That was its name!
    rich: |
      If {hero} could not say the feeling, maybe {they} could draw it.
      It came out as a small gray blob with droopy arms.
      The blob needed a place to sit, so {they} drew a seesaw.
      + The blob’s end went straight down into the dirt.
      The other end was for {their} friend Posy, but Posy had been out sick.
      + {hero} looked at the blob, and the blob looked back.
      “I think it’s lonely,” {they} said.
  resolution:
    scene: { room: kitchen, pose: sit, mood: calm, prop: letter }
    simple: |
      “I know what to do for that,” said {adult}.
      He pulled his chair up close.
      + The two of them made Posy a card.
      Then {hero} ate the toast, points and all.
    rich: |
      “Oh, lonely, I know that one,” said {adult}.
      He scooted his chair over until it bumped into {hero}’s.
      + It turned out that lonely did not need a different cup at all.
      Posy would be home sick for two more days, and that was a long time.
      So {hero} made a card, with a blob on each end of the seesaw.
      + Making it was hungry work.
      {they} ate the round toast, and then {they} ate all the points.
older:
  titles: ["{hero} Is Fine", "{hero} and the Right Word", "Ten Letters for {hero}"]
  slots: { adult: Aunt Marisol, feeling: heaviness, trouble: the bad mood, thought: I don’t even know what’s wrong, step: look for the right word }
  recap:
    premise: "{hero} had felt off ever since the school show, and could not say how."
    outcome: "{hero} tried word after word with {adult}, until “let down” fit."
  problem:
    scene: { room: kitchen, pose: sit, mood: sad, prop: backpack }
    simple: |
      {hero} had felt off since the school show.
      {adult} put down her crossword.
      “How are you?” she asked.
      + “Fine,” {hero} said, for the tenth time.
    rich: |
      The school show had gone well, and {hero} had run the lights with no mistakes.
      So there was no reason to have felt like wet cardboard ever since.
      {they} dropped the program on the table and stared into the fridge.
      + Nothing in there looked like the answer either.
      “How are you doing?” asked {adult}, over her crossword.
      + It was a simple question, and {hero} had been getting it wrong for two days.
      “Fine,” said {hero}.
  setback:
    scene: { room: kitchen, pose: stand, mood: frustrated }
    simple: |
      “Are you mad or just tired?” asked {adult}.
      “I said I’m fine!” yelled {hero}.
      The fridge door slammed, and the magnets fell.
      + It did not sound very fine.
    rich: |
      “Are you tired, or hungry, or mad at someone?” asked {adult}.
      Each guess was a bit wrong, like a shoe half a size too small.
      “I said I’m fine!” snapped {hero}, and slammed the fridge.
      + Eleven magnets and a dentist’s reminder slid to the floor.
      {adult} raised her eyebrows and went back to her puzzle.
      + Only one person had asked, and {hero} had bitten her head off.
      Now {hero} had the first feeling, plus a new one on top.
  low_point:
    scene: { room: kitchen, pose: think, mood: sad }
    simple: |
      There was a dull ache in {hero}’s ribs.
      “{thought},” {they} thought.
      + It was like static that would not clear.
    rich: |
      There was a dull, flat ache behind {hero}’s ribs.
      It was like a song stuck in {their} head with none of the words.
      + {they} had only three labels, good, bad and fine, and it would not go under any of them.
      “{thought},” {they} thought.
      + It seemed like the one subject on which {they} should have been the expert.
      The fridge hummed on, quite sure of how it felt.
  attempt:
    scene: { room: kitchen, pose: think, mood: determined, prop: letter }
    simple: |
      {hero} tried it as a crossword clue.
      “I ran the lights, and no one thanked me.”
      + Mad did not fit, and neither did sad.
      The word that fit was “overlooked.”
    rich: |
      {hero} looked at the crossword and had an idea.
      “Can I give you a clue, even if I don’t know the answer?” {they} asked.
      “It’s when they thank the whole cast and the snack helpers, but not the lights.”
      + Until it was out, {they} had not known that this was the clue.
      {adult} tried “angry,” which was too hot, and “sad,” which was too plain.
      + “Invisible” was very close, and {hero} turned it over for a while.
      “Overlooked,” {hero} said, and it clicked into place.
  resolution:
    scene: { room: kitchen, pose: sit, mood: calm, prop: lantern }
    simple: |
      It still hurt, but now {hero} knew where.
      {they} said sorry for the yelling.
      + Then {they} told all about the lights.
      {adult} added {hero}’s name to the program in pen.
    rich: |
      It still hurt, but now {hero} knew where the edges were.
      {they} said sorry for snapping and picked up the magnets.
      {adult} asked how the sunset in act two was done, and that took a while.
      + It involved three sliders and counting to twelve.
      Maybe {hero} would say something to the director, and maybe not.
      + At least now there was something to say.
      {adult} opened the program and added one more name, in pen.
report:
  summaries:
    - "We read a story in which {hero} felt bad without knowing why, and it came out as snapping about something else. Once {hero} found the right word, an adult knew how to help."
    - "In today’s story, {hero} had a feeling with no name and worked out what it was from clues. Naming it did not erase it, but made it easier to share."
  questions:
    - "In the story, what did the feeling look like from outside, and what was it really?"
    - "If your feeling right now had a color and a shape, what would they be?"
    - "How many words can we think of that are a bit like “sad”?"
    - "When you don’t know what’s wrong, do you like me to guess or to wait?"
  tips:
    - "Offer a guess that {hero} can correct: “I wonder if that felt lonely, or is it something else?” A wrong guess still helps to find the word."
    - "Use exact words for your own everyday feelings, such as relieved, left out or restless, so that {hero} hears them in use."
