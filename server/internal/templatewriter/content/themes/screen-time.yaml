young:
  titles: ["{hero} and Just One More", "{hero} Says Good Night to the Digger", "{hero} Presses the Button"]
  slots: { adult: Auntie Fola, feeling: crankiness, trouble: turning it off, thought: Nothing else is any fun, step: press the off button }
  recap:
    premise: "Each time the tablet had to go off, {hero} fell apart."
    outcome: "After the next show, {hero} turned it off all by {themself}."
    slots: { trouble: screen time ending }
  problem:
    scene: { room: living_room, pose: sit, mood: happy, prop: car }
    simple: |
      {hero} was watching the digger show.
      “Last one, then the park,” said {adult}.
      But when it ended, a new one began.
      + It did that all by itself.
    rich: |
      {hero} was watching the show about Dot the Digger.
      “When this one ends, we’ll go to the park,” said {adult}.
      {hero} said okay, and at the time {they} meant it.
      + {they} liked the park, which had a real sandbox.
      But when the song came on, a little circle began to spin.
      + It showed a picture of Dot beside a mysterious hole.
      Before {they} could blink, the next one had started.
  setback:
    scene: { room: living_room, pose: hold, mood: frustrated, prop: blanket }
    simple: |
      “Just one more!” yelled {hero}.
      {they} hid under a blanket with the tablet.
      That one ended, and {they} still wanted more.
      + The sun was getting low.
    rich: |
      “Just one more!” yelled {hero}, and pulled a blanket over the tablet and {themself}.
      {they} felt sure that one more would fill {them} up.
      But when it ended, {they} wanted the next one just as much.
      + It was like eating soup with a fork.
      “We’re using up our park time,” said {adult}, outside the blanket.
      + She was holding two coats, and the sun had slid partway down the window.
      The little circle began to spin again.
  low_point:
    scene: { room: living_room, pose: sit, mood: sad, prop: blanket }
    simple: |
      {hero}’s eyes felt dry and sticky.
      “{thought},” {they} thought.
      + {their} whole body felt like a growl.
    rich: |
      {hero}’s eyes felt sticky, and {their} whole body felt like a growl.
      {they} {were} not even laughing at the funny parts now.
      + But next to the screen, the rest of the room looked gray and slow.
      “{thought},” {they} thought.
      + Besides, it seemed rude to leave when Dot kept on asking {them} to stay.
      The air under the blanket smelled like old crackers.
  attempt:
    scene: { room: living_room, pose: wave, mood: determined, prop: car }
    simple: |
      That show would never stop on its own.
      The poor digger had no time to nap!
      “Night, night,” said {hero}, and pressed the button.
      + {they} tucked the tablet in.
    rich: |
      All at once, {hero} saw that the show did not know how to stop.
      Poor Dot had been digging all day with no nap.
      Someone would have to be the boss and put her to bed.
      + “I want to do the button myself,” {they} told {adult}.
      “Good night, Dot, I’ll finish the hole,” {they} said, and pressed the button.
      + The screen went black, and there was {their} own face, looking surprised.
      {they} tucked the tablet in under a dish towel.
  resolution:
    scene: { room: playground, pose: sit, mood: happy, prop: car }
    simple: |
      {hero} felt grumpy all the way to the park.
      Then {they} found the sand, and dug and dug.
      + There was just time for one big hole.
      “Five more minutes!” {they} begged {adult}.
    rich: |
      {hero} felt grumpy all through coats and for most of the way there.
      By then, only a little park time was left.
      But the sand was cold and damp, just right for digging.
      + {they} made {their} arm into a scoop and did all the engine noises.
      At the bottom of the hole was a real blue marble, which Dot had never found.
      + The streetlights blinked on, and {adult} said that it was time to go.
      “Just one more hole!” said {hero}.
older:
  titles: ["{hero} and the Last Round", "{hero} Finds the Exit", "One More Match, {hero}"]
  slots: { adult: Aunt Noreen, feeling: restlessness, trouble: logging off, thought: I can’t stop on a loss, step: pick a stopping point }
  recap:
    premise: "{hero} kept playing “one more round,” and had missed pizza night for it."
    outcome: "That night, {hero} named {their} last round out loud, lost it and logged off anyway."
  problem:
    scene: { room: bedroom, pose: sit, mood: determined }
    simple: |
      {hero} sat down to play one quick round.
      “We make pizza at six,” said {adult}.
      The pizza had been {hero}’s own idea.
      + Then, somehow, it was half past.
    rich: |
      It had been {hero}’s own idea to make pizza from scratch with {adult}.
      The dough needed an hour to rise, so {they} sat down for one quick match.
      {they} lost, and no one can stop on a loss.
      + Then {they} won, and it would be silly to stop on a win.
      After that, a prize chest was only two matches from opening.
      + Outside the window, someone turned the daylight off.
      “The dough’s ready when you are,” called {adult}.
  setback:
    scene: { room: bedroom, pose: sit, mood: frustrated }
    simple: |
      “Five more minutes!” snapped {hero}, for the third time.
      {they} rushed, and lost again.
      Out in the hall, {adult} hung up her apron.
      + The game offered one more round.
    rich: |
      “Five minutes,” {hero} called back, three times in forty minutes.
      The fourth time, {they} yelled, “I said I’m coming!”
      It came out in a voice that {they} did not much like.
      + {they} rushed the match to make up for it, and lost that one too.
      In the doorway, {adult} quietly untied her apron.
      + She had bought the expensive cheese.
      On the screen, the next match was starting in ten, nine, eight.
  low_point:
    scene: { room: bedroom, pose: think, mood: sad }
    simple: |
      {hero}’s eyes stung, and {their} neck was stiff.
      “{thought},” {they} thought.
      + It had not been fun for an hour.
    rich: |
      {hero}’s eyes were gritty, and {their} neck had set like cement.
      {they} felt wired and hollow, as if {they} had eaten a whole bag of frosting.
      + It was hard to say when it had last been fun, but it had been light out.
      “{thought},” {they} thought.
      + The good feeling was always exactly one match away.
      {their} thumb had already drifted back to the button.
  attempt:
    scene: { room: bedroom, pose: stand, mood: determined }
    simple: |
      The game was built to have no end.
      So {hero} would have to make one.
      {they} typed “pizza time” and pulled the plug.
      + Then {they} went to say sorry.
    rich: |
      {hero} had been waiting for a good place to stop, and now {they} saw the trick.
      There was no such place, because clever people had been paid to leave it out.
      If {they} wanted an ending, {they} would have to bring {their} own.
      + It was annoying to be played by a game, when it was supposed to go the other way.
      “Last one was my last one,” {they} typed to the team, so it was official.
      + {they} put the controller on the top shelf, behind the board games.
      Then {they} went to tell {adult} that {they} {were} sorry for yelling.
  resolution:
    scene: { room: kitchen, pose: hold, mood: happy, prop: pizza }
    simple: |
      For ten minutes, {hero} itched to go back.
      Then {they} got busy with the dough.
      + Next time, {they} would set the oven timer.
      {they} tossed the crust so high that it stuck.
    rich: |
      The dough had climbed out of its bowl and was heading for the sink.
      For ten minutes, {hero}’s thumbs itched and the kitchen seemed very dull.
      Then it wore off, somewhere around the sauce.
      + {adult} admitted that she had the same problem with the news, and they agreed to share the oven timer.
      It was too late for a movie afterward, so that would have to wait.
      + There was still time, however, to show off.
      {hero} tossed the first crust, which spun twice and landed on the lamp.
report:
  summaries:
    - "We read a story in which “just one more” never felt like enough. {hero} noticed that the screen was made not to end, and chose a stopping point."
    - "In today’s story, {hero} had a hard time with {trouble}. The first few minutes afterward felt grumpy and dull, and then real life got interesting again."
  questions:
    - "In the story, did “one more” ever make the hero feel finished?"
    - "What tricks do shows and games use to keep people from leaving?"
    - "How does your body feel after a little screen time? After a lot?"
    - "What is a good thing to do right after switching off?"
  tips:
    - "Agree on the ending before the screen goes on, in episodes or rounds, and let {hero} be the one to switch it off. Turning off autoplay helps."
    - "Expect a few grumpy minutes after a screen, and have the next thing ready, such as a snack, a job to do together or going outside."
