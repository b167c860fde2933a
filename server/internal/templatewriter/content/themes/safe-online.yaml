young:
  titles: ["{hero} and the Video That Came Next", "{hero} Flips It Over", "{hero} Tells About the Tablet"]
  slots: { adult: Grandpa Abe, feeling: worry, trouble: the strange video, thought: I will be in big trouble, step: show a grown-up }
  recap:
    premise: "A yucky video popped up, and {hero} hid the tablet."
    outcome: "{hero} showed the video, and {adult} blocked it and was not mad."
    slots: { step: show what was on the screen }
  problem:
    scene: { room: living_room, pose: sit, mood: surprised, prop: bunny }
    simple: |
      {hero} was watching a bunny show.
      {their} sitter, {adult}, was making soup.
      Then a yucky video said, “Don’t tell.”
      + It said, “Don’t tell.”
    rich: |
      {hero} was watching a bunny show while {their} sitter, {adult}, made soup.
      When it ended, a shiny picture popped up, and {they} tapped it.
      The new video had the same bunny, but something was wrong with it.
      + The voice was too low, and the music sounded like a stomachache.
      It was not being nice to the other bunnies.
      + {hero} did not like it, but it was hard to look away.
      “Keep watching, and don’t tell,” it said.
  setback:
    scene: { room: living_room, pose: sit, mood: worried, prop: blanket }
    simple: |
      {hero} tapped and tapped, but more came.
      {they} hid the tablet under a pillow.
      “All okay?” called {adult}.
      + The pillow kept on talking.
    rich: |
      {hero} tapped all over the screen to make it go away.
      That only made it louder and opened two more.
      So {they} stuffed the tablet under a cushion and leaned on it.
      + {they} could still hear it down there, mumbling.
      “Everything all right in there?” called {adult}.
      + He was only on the other side of the door, clinking a spoon.
      {hero} did not know what to call back.
  low_point:
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      {hero} had an uh-oh feeling inside.
      “{thought},” {they} thought.
      + {they} had been the one to tap.
    rich: |
      {hero} had an uh-oh feeling, like a cold worm in {their} tummy.
      Even with {their} eyes shut, {they} could still see that bunny.
      + It was {their} own finger that had tapped the picture.
      “{thought},” {they} thought.
      + Maybe there would be no more shows, ever again.
      The room felt bigger and darker than before.
  attempt:
    scene: { room: kitchen, pose: hold, mood: determined }
    simple: |
      A good show would never say, “Don’t tell.”
      So {hero} gave {adult} the tablet.
      “It was yucky, and it said not to tell.”
      + “It gave me an uh-oh.”
    rich: |
      {hero} thought about the real bunny, who never once said, “Don’t tell.”
      Only a thing that was up to no good would say that.
      So telling must be just the thing to do.
      + {they} carried the tablet face down, like a plate with a bug under it.
      “I tapped something, and it gave me an uh-oh,” {they} told {adult}.
      + Then {they} added the most important part.
      “It said not to tell you, so I’m telling you.”
  resolution:
    scene: { room: kitchen, pose: sit, mood: calm, prop: bunny }
    simple: |
      “I’m glad you told, and it’s not your fault.”
      {adult} blocked the video and hugged {hero}.
      + No more would pop up now.
      Then they both made bunnies from napkins.
    rich: |
      “You are not in trouble, and you did just right,” said {adult}.
      He said that some people make bad copies of good shows, and that is not a child’s fault.
      He turned it off and fixed it so that nothing would play by itself.
      + It took him two pairs of glasses.
      {hero} thought of the video again at supper, and told him that too.
      + It got a little smaller each time {they} said it.
      {adult} folded a napkin into a good bunny, and it hopped over to try the soup.
older:
  titles: ["{hero} and the Friendly Stranger", "{hero} Takes a Screenshot", "{hero} Adds It Up"]
  slots: { adult: Uncle Marek, feeling: worry, trouble: the strange messages, thought: It’s my fault for chatting, step: show an adult the chat }
  recap:
    premise: "A stranger in a game kept asking where {hero} went to school."
    outcome: "{hero} showed every message, and {adult} reported the stranger and said it was not {hero}’s fault."
    slots: { step: show the whole chat }
  problem:
    scene: { room: living_room, pose: sit, mood: worried }
    simple: |
      A player named Comet gave {hero} gifts online.
      Now Comet asked, “What school do you go to?”
      {adult} was in the next room.
      + “Don’t tell anyone we talk,” Comet added.
    rich: |
      For three weeks, {hero} had teamed up in a game with a player called Comet.
      Comet claimed to be the same age, liked the same things and gave {them} rare gear.
      + Comet’s microphone was always broken, but that could happen to anyone.
      Tonight, while {adult} fixed a lamp in the next room, a private message came.
      “What school do you go to, and can you send a photo?”
      + Another one arrived before {they} had finished reading the first.
      “Let’s use a different app, and keep it just between us.”
  setback:
    scene: { room: living_room, pose: sit, mood: worried }
    simple: |
      “Maybe later,” {hero} typed, to be nice.
      “After all I gave you?” wrote Comet.
      Five more messages came in fast.
      + They did not sound like a kid.
    rich: |
      {hero} did not want to be rude, so {they} typed, “Ha ha, maybe later.”
      “After all the stuff I gave you?” wrote Comet.
      {hero} said sorry, though {they} {were} not sure what for.
      + That seemed to make the messages come faster.
      “If you tell, they’ll just take your game away,” Comet wrote.
      + It was exactly what {hero} had been afraid of, which was odd.
      The three dots were already bouncing again.
  low_point:
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      The back of {hero}’s neck went cold.
      “{thought},” {they} thought.
      + {they} had said yes to the gifts.
    rich: |
      The back of {hero}’s neck prickled, and {their} fingers had gone cold.
      {they} had sat through all the safety talks, and had rolled {their} eyes.
      + In the talks, the stranger was never funny, and never remembered your birthday.
      “{thought},” {they} thought.
      + {they} had accepted the gifts, and had already mentioned the name of {their} town.
      The screen lit up again.
  attempt:
    scene: { room: living_room, pose: hold, mood: determined }
    simple: |
      No real friend had to be a secret.
      {hero} saved the chat and did not write back.
      “This feels wrong,” {they} told {adult}.
      + “I need you to read all of it.”
    rich: |
      {hero} tried to picture a real friend saying, “Don’t tell anyone you know me.”
      It did not work for a single one of them.
      If Comet was that worried about an adult, then an adult had to see every word.
      + {they} did not owe a reply, not for all the rare armor in the world.
      {they} took screenshots and brought them straight to {adult}.
      + {they} left in the parts where {they} had answered.
      “This feels wrong, and I need you to read all of it,” {they} said.
  resolution:
    scene: { room: living_room, pose: sit, mood: calm }
    simple: |
      “This is not your fault,” said {adult}.
      He helped {hero} block and report Comet.
      + {they} felt shaky, but {they} kept the game.
      That weekend, {adult} asked to learn it too.
    rich: |
      “None of this is your fault, and you’re not in trouble,” said {adult}.
      He said that people who do this practice at it, and fool adults too.
      The two of them reported Comet, blocked the name and shut off chat from strangers.
      + The shaky feeling lasted a few days, and so did missing a friend who had never been real.
      {hero} got to keep the game, but was now short one teammate.
      + {they} doubted that anyone else would want the job.
      On Saturday, {adult} picked up the spare controller and asked, “How do I jump?”
report:
  summaries:
    - "We read a story in which something on a screen felt wrong to {hero} and asked to be kept secret. {hero} showed a trusted adult, who helped and did not blame."
    - "In today’s made-up story about {trouble}, {hero} was afraid of getting in trouble for telling. Telling turned out to be what made it stop."
  questions:
    - "In the story, what were the clues that something was not right?"
    - "Why might someone on a screen say “Don’t tell”?"
    - "Which adults could you go to if something online felt strange?"
    - "Is there anything that would make you nervous about showing me?"
  tips:
    - "Promise {hero} ahead of time: “If you show me something that worries you, you won’t be in trouble for showing me.” Fear of losing the device keeps many children quiet."
    - "Watch or play alongside {hero} now and then, and check the autoplay and chat settings together. If a stranger makes contact, save the messages and report the account."
