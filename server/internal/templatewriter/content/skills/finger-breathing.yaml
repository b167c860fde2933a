pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      The nurse had taught {hero} finger breaths.
      Zip, zip, zip, {they} did them fast.
      It only tickled.
      + The {feeling} had not moved.
    rich: |
      The school nurse had once shown {hero} a thing to do with one hand.
      “You can’t leave it at home by mistake,” the nurse had said.
      + At the time, {they} had not expected ever to need it.
      {they} ran a fingertip over the whole hand in about two seconds.
      It tickled, and the {feeling} stayed just where it was.
      + The nurse, {they} now recalled, had taken nearly a minute.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} traced {their} spread fingers like hills.
      {they} breathed in going up, out going down.
      + The middle hill was the tallest.
      After all five, {they} felt more steady.
    rich: |
      [young] {hero} spread one hand wide, until it looked like five pointy hills.
      [else] {hero} spread one hand in {their} lap, a small private mountain range.
      {they} traced up the thumb as {they} breathed in, and down it as {they} breathed out.
      The next finger was steeper, so the breath had to last longer.
      + On top of the tallest, {they} thought about {trouble} and nearly lost {their} place.
      Up and down {they} went, until all five had been crossed.
      + There was a scratch on the last one that {they} had never noticed.
      From the far side, the {feeling} looked a little way off.
  again:
    scene: { room: playground, pose: sit, mood: happy }
    simple: |
      That week, {hero} met a small, sad boy.
      “Hold out your hand,” {they} said.
      The two of them climbed five hills.
      + Then the boy did his other hand.
    rich: |
      Later that week, {hero} found a smaller boy hiccuping with tears by the fence.
      He had lost a mitten and could hardly get the words out.
      + A teacher had already gone off to look for it.
      “That hand is free, then,” said {hero}, and showed him where to start.
      Up and down they went, until the hiccups were far apart.
      + He examined his fingers as though they were brand new.
      Then he pulled off the other mitten and did that hand too.
report:
  summaries:
    - "{hero} practiced five-finger breathing: tracing up each finger while breathing in, and down it while breathing out."
    - "The skill was five-finger breathing, in which tracing slowly around one hand gives five calm breaths that nobody else needs to notice."
  questions:
    - "Will you trace my hand and tell me when to breathe in and out?"
    - "Where could you trace your fingers without anyone noticing?"
  tips:
    - "Trace each other’s hands, one slow breath to a finger, before leaving home in the morning."
    - "Draw around {hero}’s hand on paper and put it up somewhere handy, to trace whenever things speed up."
