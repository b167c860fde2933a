pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} wished the {feeling} would shrink.
      “Who cares?” {they} tried.
      But {they} did care.
      + It was okay to care.
    rich: |
      From the top of a Ferris wheel, {hero} had once covered a whole bus with {their} thumb.
      {they} wondered if that could be done with the {feeling}.
      “It’s no big deal,” {they} told {themself} quickly.
      But it was a big deal, and saying so had not moved {them} an inch.
      + The bus, after all, had stayed exactly as big as ever.
      + It was {hero} who had gone up.
  steps:
    scene: { pose: think, mood: calm, prop: kite }
    simple: |
      {hero} pictured looking down like a bird.
      From up high, {they} could see next week.
      + This might still matter, but not only this.
      Next week had good things in it, too.
    rich: |
      [young] {hero} pictured rising like a bird, until {they} could see the whole town.
      [else] {hero} pictured the map zooming out, until it held the whole town.
      Down there was one small person, feeling awful about {trouble}.
      “How big will this feel next week?” {they} asked {themself}.
      It might still matter a lot, but it would have seven other days around it.
      + Those days would have breakfasts in them, and weather, and probably a joke or two.
      One thing would still be good, and that was the people who cared.
      + {they} kept an eye on those people the whole way down.
      When {they} landed, the {feeling} no longer filled the frame.
  again:
    scene: { room: kitchen, pose: think, mood: happy }
    simple: |
      One day, {hero} got jam on {their} shirt.
      {they} looked down from the sky.
      From there, {they} could not find the spot.
      + So {they} finished {their} toast.
    rich: |
      One morning soon after, {hero} dripped jam on {their} best shirt, with no time to change.
      Up close, it looked like the end of the world.
      {they} went up as high as the roof, and then as high as next week.
      + From there, {they} could make out the school, the river and most of the weekend.
      + {they} searched carefully in every direction.
      {they} could not find the jam at all, so {they} came down and finished the toast.
report:
  summaries:
    - "{hero} practiced how to zoom out: picture the moment from high above, ask how big it will feel next week and name something that will still be good."
    - "The skill was “Zoom out.” It does not say that a problem is unimportant; it shows the rest of life around it."
  questions:
    - "What felt huge a while ago and feels smaller now?"
    - "If you looked down on your whole week, which good things would you see?"
  tips:
    - "Zoom out from your home on a map together, and talk about what else is in the picture on a hard day."
    - "Once {hero} feels heard, ask “What will still be good next week?” Some things stay big for a long time, and it is fine to say so."
