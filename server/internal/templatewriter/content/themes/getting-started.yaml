young:
  titles: ["{hero} and the Lost Floor", "{hero} Moves a Mountain", "One Sock for {hero}"]
  slots: { adult: Nana Pearl, feeling: dread, trouble: the big mess, thought: It is too much for me, step: pick up one sock }
  recap:
    premise: "{hero} had to clean {their} room, and the mess was huge."
    outcome: "{hero} picked up one sock, and then the one next to it."
  problem:
    scene: { room: bedroom, pose: stand, mood: worried, prop: blocks }
    simple: |
      {hero}’s room was one big mess.
      “Clean up, then we’ll bake,” said {their} sitter, {adult}.
      But where did a mess begin?
      + {they} could not even see the rug.
    rich: |
      It had rained for three days, and {hero} had played with everything.
      Now the blocks were in the bed, and the bed was partly on the floor.
      + There had once been a rug, with a whale on it.
      “Tidy up, and then we’ll make muffins,” said {their} sitter, {adult}.
      {hero} wanted muffins, and {they} did not even mind tidying.
      + {they} looked all around the mess for the place where it started.
      But the mess had no beginning, only a lot of middle.
  setback:
    scene: { room: bedroom, pose: sit, mood: frustrated, prop: blanket }
    simple: |
      {hero} pushed it all into one tall heap.
      The heap slid down and took the crayons too.
      Now the mess was worse.
      + {they} lay down on top of it.
    rich: |
      {hero} tried to do it all at once, with one giant armful.
      Things dripped out of the bottom as fast as {they} piled them on top.
      Then {their} elbow bumped the puzzle shelf.
      + The puzzles had been the only things that were still put away.
      Now there was all the old mess, with sprinkles.
      + “How is it going in there?” called {adult} from the hall.
      {hero} lay down and pulled a blanket over {their} head.
  low_point:
    scene: { room: bedroom, pose: sit, mood: sad, prop: blanket }
    simple: |
      {hero}’s arms felt as heavy as logs.
      “{thought},” {they} thought.
      + A block was poking {their} back.
    rich: |
      {hero}’s arms felt as heavy as two wet logs.
      {they} had been wide awake before, but now {they} could hardly move.
      + Even under the blanket, {they} could feel the mess looking at {them}.
      “{thought},” {they} thought.
      + It would take a hundred years, and by then the muffins would be stale.
      Something with corners was poking {them} in the back.
  attempt:
    scene: { room: bedroom, pose: hold, mood: determined, prop: basket }
    simple: |
      {hero} looked through a paper tube.
      Now {they} could see just one sock.
      One sock was easy!
      + Then the tube found one block.
    rich: |
      {hero} felt around and found a paper towel tube.
      {they} put it up to one eye, and almost all of the mess went away.
      In the small round hole, there was just one sock.
      + Anybody could pick up one sock.
      {they} dropped it in the basket and looked through the tube again.
      + This time it showed one block, sitting by itself and causing no trouble.
      “Block, ho!” {they} called, like the captain of a ship.
  resolution:
    scene: { room: bedroom, pose: cheer, mood: happy, prop: basket }
    simple: |
      Bit by bit, {hero} found the rug.
      {adult} helped with the last part.
      + It took a long time.
      Later, {hero} spied a warm muffin through the tube.
    rich: |
      Sock by sock and block by block, {hero} sailed across the room.
      It took a long time, and {they} had to stop once to read a book.
      Then something new showed up in the tube, and it was the rug.
      + “Whale, ho!” {they} shouted, and {adult} came to see.
      The puzzles were still mixed up, so those went in a box for another day.
      + There was just enough afternoon left for baking.
      The last thing {hero} spied through the tube was one warm muffin.
older:
  titles: ["{hero} and the Blank Page", "{hero}’s Worst First Line", "Due Friday, {hero}"]
  slots: { adult: Mr. Osei, feeling: dread, trouble: the big essay, thought: It’s too late to even start, step: write one bad sentence }
  recap:
    premise: "{hero}’s big essay was due in days, and {they} had not written a word."
    outcome: "{hero} wrote one bad sentence, and by dinner it had a page behind it."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: book }
    simple: |
      {hero} had been given three weeks to write a paper.
      Now just two days were left.
      “How’s it going?” asked {adult}, who ran study hall.
      + So far, it had a name and a date.
    rich: |
      The essay on a great invention had been assigned three weeks ago.
      {hero} had picked the bicycle and had thought about it every day, with dread.
      Now it was due in two days, and it consisted of {their} name.
      + It needed five pages, four sources and something called a thesis.
      “How’s it coming?” asked {adult}, who ran the homework room.
      + He had asked the same thing last week, and the week before.
      “Almost there,” said {hero}, tilting the screen away.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: backpack }
    simple: |
      First {hero} had to pick a font.
      Then {they} had to clean out {their} bag.
      Half the hour was gone.
      + The page was still blank.
    rich: |
      {hero} would begin as soon as {they} had the right font.
      After that, it was clear that no one could write with such a messy backpack.
      {they} sorted every pen by color and tested each one.
      + At the very bottom, {they} found the assignment sheet and a fossilized orange.
      The plan was to start at four, but then it was 4:02, which was no good.
      + The next respectable time to begin would be half past.
      The cursor blinked on the empty page.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      A weight sat on {hero}’s chest.
      “{thought},” {they} thought.
      + Not doing it was hard work.
    rich: |
      The essay sat on {hero}’s chest like a sleeping dog.
      It had been there through every show and every game for three weeks.
      + Not writing it was easily the most tiring thing {they} had ever done.
      “{thought},” {they} thought.
      + After so much time, the first line would have to be brilliant to explain the wait.
      Just looking at the screen made {their} eyelids heavy.
  attempt:
    scene: { room: classroom, pose: sit, mood: determined, prop: bike }
    simple: |
      {hero} tried to write the worst first line.
      “Bikes have wheels, which is nice.”
      + It took ten seconds.
      It was so bad that {they} had to fix it.
    rich: |
      A good first line was out of reach, so {hero} aimed for the worst one.
      “Bikes have wheels, which is nice,” {they} typed.
      It was terrible, and it had taken six seconds.
      + But the page was not blank anymore, and a bad line begs to be fixed.
      {they} opened a book and found that the first bikes had no pedals.
      + People had just scooted along in top hats, hoping for the best.
      That was too strange to leave out, so {they} typed it in.
  resolution:
    scene: { room: classroom, pose: hold, mood: calm, prop: letter }
    simple: |
      By five, {hero} had one rough page.
      {they} told {adult} how much was left.
      + {adult} helped split it up.
      The bad line was the last thing {hero} cut.
    rich: |
      By five o’clock, {hero} had one lumpy page.
      “I wasn’t almost there,” {they} admitted.
      “I had a hunch,” said {adult}, who helped split the rest over two days.
      + They were not enjoyable days, but the weight was gone from {their} chest.
      The essay went in on Friday, half a page short and on time.
      + Just before printing, {they} spotted something at the very top.
      {they} deleted “which is nice,” a little sadly, and hit Print.
report:
  summaries:
    - "We read a story in which {trouble} looked so large that {hero} could not begin. {hero} found a way to make the first step tiny, and the next steps followed."
    - "In today’s story, {hero} was stuck in front of {trouble}, although {they} wanted it done. Starting turned out to be the hardest part."
  questions:
    - "In the story, what was the very first thing that the hero got done?"
    - "Which job feels too big to you right now?"
    - "What would be a first step so small that it is almost silly?"
    - "How does a job feel before you start it, and how does it feel five minutes in?"
  tips:
    - "Swap a big instruction for one first move, such as “Find the socks” or “Open the file,” and stay with {hero} for the first two minutes."
    - "Do a job of your own in the same room while {hero} begins. Quiet company often helps more than reminders."
