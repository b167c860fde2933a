pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} tried to think of a maybe.
      “Maybe it’s all awful,” {they} said.
      That was the same old guess!
      + {they} needed some new ones.
    rich: |
      A science teacher had once passed {hero}’s class a sealed box that rattled.
      It stayed shut until there were three different guesses.
      + The first guess had been marbles, and the answer had been macaroni.
      {hero} tried that now, in a hurry.
      “Maybe it’s bad, or maybe it’s really bad,” {they} thought.
      + Even {they} could tell that this would not have been accepted.
      That was just the same guess in a bigger hat.
  steps:
    scene: { pose: think, mood: calm }
    simple: |
      {hero}’s first guess was, “{thought}.”
      But maybe that guess was wrong.
      Maybe there was more to find out.
      + That last maybe felt a lot lighter.
    rich: |
      {hero} noticed {their} first guess, which was “{thought}.”
      It had grabbed the only chair, so {they} pulled up two more.
      “Maybe that’s just the {feeling} talking, and not the truth.
      Or maybe there is a part of this that I don’t know yet.”
      + {they} looked along the row and gave each of them a fair hearing.
      + The first guess seemed much less sure of itself with company.
      [young] The last maybe fit best, and it made {them} want to find out.
      [else] The last one fit best, and it left {them} somewhere to go.
  again:
    scene: { room: playground, pose: wave, mood: happy }
    simple: |
      One day, a boy did not wave back.
      “Maybe he can’t see me,” {hero} thought.
      It turned out he had lost his glasses!
      + They were on top of his hat.
    rich: |
      A few days later, {hero} waved to a boy from class, and got no wave back.
      “He’s mad at me,” said the first guess.
      But maybe he was lost in thought, or maybe the sun was in his eyes.
      + With three answers to choose from, it seemed simplest to ask.
      + {hero} went closer and said hello.
      “Oh, it’s you,” said the boy, “and have you seen my glasses?”
report:
  summaries:
    - "{hero} practiced asking “What else could be true?”: noticing a first guess, adding two more that start with “maybe” and choosing the one that fits."
    - "The skill was “What else could be true?” Two extra maybes loosen the grip of a first, worst guess and make it easier to ask."
  questions:
    - "If someone did not say hello back, what are three reasons there could be?"
    - "When was your first guess about something different from what had really happened?"
  tips:
    - "When someone is grumpy in a show or a shop, take turns offering maybes, including a silly one."
    - "Hear out {hero}’s first guess before asking for two more. Sometimes the first one is right, and then it needs your help."
