young:
  titles: ["{hero} and the Borrowed Answer", "{hero} Counts the Ducks", "{hero}’s Very Own Six"]
  slots: { adult: Mr. Bellamy, feeling: worry, trouble: the counting page, thought: Mine will just be wrong, step: try the first one }
  recap:
    premise: "Counting was hard, so {hero} had been copying from a friend."
    outcome: "{hero} counted the first row alone, and got help with the rest."
    role: "{their} teacher"
    slots: { trouble: the copying, step: try one without peeking }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: crayons }
    simple: |
      “Count the ducks,” said {hero}’s teacher, {adult}.
      The ducks were all in a jumble.
      At the next desk, Enid was done.
      + Enid’s page was very easy to see.
    rich: |
      “Count the ducks in each pond,” said {hero}’s teacher, {adult}.
      The ducks were not in a row, but swimming all over the place.
      {hero} got seven, and then five, and then nine.
      + It was hard to know which ducks {they} had already met.
      In the next chair, Enid was writing neat, fat numbers.
      + Enid’s papers always came back with a smiley face.
      Her page was right there, with nothing on top of it.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised, prop: letter }
    simple: |
      {hero} copied every mark on Enid’s page.
      {they} even copied the part at the top.
      “Why does yours say Enid?” asked Enid.
      + {adult} was coming down the row.
    rich: |
      {hero} let {their} eyes slide over, and copied the first number.
      It was so quick that {they} copied all the rest.
      To be safe, {they} copied the letters at the top as well.
      + It was the neatest paper {they} had ever made.
      “Why does yours say Enid?” asked Enid.
      + She was not mad yet, only puzzled.
      {adult} was one table away, and coming closer.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero} felt like {they} had on the wrong coat.
      “{thought},” {they} thought.
      + {they} still could not count those ducks.
    rich: |
      {hero} felt all wrong, as if {they} had put on someone else’s coat.
      The page was full, but {they} felt empty.
      + If it got a smiley face, the face would really be smiling at Enid.
      {they} thought about doing it over, all by {themself}.
      “{thought},” {they} thought.
      + The ducks were just as jumbled up as before.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: crayons }
    simple: |
      “I copied, so can I start over?” asked {hero}.
      {they} gave each duck a hat as {they} counted.
      Now no duck got two turns.
      + There were six hats!
    rich: |
      “These are Enid’s numbers, because I keep losing my ducks,” {hero} told {adult}.
      The teacher thanked {hero} for saying so and got out a fresh page.
      {hero} wished there were some way to tell the counted ducks apart.
      + The trouble was that they were all dressed alike.
      So each time {they} counted a duck, {they} drew a hat on it.
      + A duck with a hat could not sneak back into line.
      When every duck had a hat, {they} {were} at six.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: hat }
    simple: |
      {hero} did just three rows, but with no copying.
      {they} put {their} own name on top.
      + {adult} drew a smiley in a hat.
      “Can I use your hat trick?” asked Enid.
    rich: |
      {hero} only got through three ponds, and one was off by a duck.
      “Now I can see how you think, and that’s what I wanted,” said {adult}.
      {hero} wrote {their} own name at the top, big and a bit uphill.
      + It came back with a smiley face, and the face had a hat on.
      Enid leaned over to look at the last pond, which had twelve ducks.
      + It turned out that she had been stuck on that one for ages.
      “Will you teach me the hat way?” she asked.
older:
  titles: ["{hero} and the Borrowed Poem", "{hero} and Dryer Six", "{hero} and the Word Gossamer"]
  slots: { adult: Mrs. Castellano, feeling: guilt, trouble: the copied poem, thought: My own words aren’t good enough, step: write one true line }
  recap:
    premise: "{hero} had handed in a poem from a website as {their} own."
    outcome: "{hero} owned up, and began a new poem with one plain, true line."
    role: "{their} teacher"
    slots: { step: own up and start over }
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: letter }
    simple: |
      {hero} had to write a poem.
      “Due at the bell,” said {their} teacher, {adult}.
      {they} had crossed out every line.
      + A website could write one in two seconds.
    rich: |
      The task was a poem about a place that mattered to you.
      {hero} had picked the laundromat, where {they} spent every Sunday.
      So far, {they} had rhymed “dryer” with “fire” and deleted it.
      + Everyone else seemed to have picked the ocean.
      “Send them in by the bell,” said {their} teacher, {adult}.
      + {hero} had a quiz next period, and had been up late.
      In another tab was a site that would write a poem in two seconds.
  setback:
    scene: { room: classroom, pose: sit, mood: surprised, prop: letter }
    simple: |
      {hero} pasted in a poem from a website.
      “Wow, what does gossamer mean?” asked {their} friend Luz.
      {they} had no idea.
      + {their} name was right on top.
    rich: |
      {hero} told {themself} it was just to get ideas, then pasted in the whole thing.
      {they} changed two words and typed {their} name on top.
      “Whoa, you wrote that?” said {their} friend Luz, leaning over.
      + She said that it should go in the school magazine, and that she would tell them herself.
      “What does gossamer mean?” she asked.
      + It was in there twice.
      “It’s a kind of soap,” said {hero}.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      The praise sat in {hero}’s gut like a rock.
      “{thought},” {they} thought.
      + The poem was smooth, and no one was in it.
    rich: |
      The praise sat in {hero}’s stomach like a swallowed ice cube.
      It was like opening a birthday card addressed to someone else.
      + The poem was smooth and shiny, and it had clearly never been to a laundromat.
      “{thought},” {they} thought.
      + If this one got an A, the next would have to come from the same place.
      The Send button waited in the corner of the screen.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined, prop: book }
    simple: |
      {hero} wiped it and listed things only {they} knew.
      “At the laundromat, dryer six eats dimes.”
      Then {they} told {adult} and asked for more time.
      + {they} told Luz the truth too.
    rich: |
      “I didn’t write it,” {hero} told Luz, and deleted it.
      {they} asked {themself} what {they} knew that no website could.
      “Dryer six steals quarters, and we forgive it, because it runs hot,” {they} typed.
      + It did not rhyme, but {they} could smell the place.
      {they} took that one line up to {adult}.
      + It seemed better to say the whole thing than to carry it around.
      “I got stuck and almost sent a copied one, so can I have a day?”
  resolution:
    scene: { room: classroom, pose: hold, mood: happy, prop: letter }
    simple: |
      {hero} lost a few points for being late.
      The poem was short, bumpy and all {theirs}.
      + It did not even rhyme.
      “I know that dryer,” {adult} wrote on it.
    rich: |
      {adult} gave {them} the day, minus the usual points for lateness.
      She said that getting stuck was a reason to come and find her.
      {hero}’s poem took two hours and had a lump in the middle.
      + Luz liked the other one better at first, but this was the one she kept quoting.
      It came back with a B and some notes about commas.
      + At the very bottom, taped to the page, was a quarter.
      Next to the grade, {adult} had written, “I know dryer six.”
report:
  summaries:
    - "We read a story in which {hero} got stuck and copied, and the finished page did not feel good. {hero} told the teacher and started over with an idea of {their} own."
    - "In today’s made-up story about {trouble}, {hero} found that imperfect work of {their} own was worth more than perfect work from somewhere else."
  questions:
    - "In the story, why did copying look like a good idea at first?"
    - "What could the teacher see in the hero’s own work that the copy didn’t show?"
    - "What is the difference between getting help and copying?"
    - "What is something you made that isn’t perfect but feels like yours?"
  tips:
    - "Ask {hero} “Show me how you got that” more often than “Did you get it right?”"
    - "When homework stalls, let it go back unfinished with a note that says where {hero} got stuck. That tells the teacher more than a corrected page does."
