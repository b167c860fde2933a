pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} knew that thoughts can be wrong.
      “But this one feels true,” {they} said.
      That was no proof.
      + A good sleuth would look for clues.
    rich: |
      {hero} had once been certain that someone took {their} hat, until it turned up in {their} sleeve.
      Since then, {they} had known that a thought can be loud and still be wrong.
      {they} gave this one a quick look.
      “It feels true, so it is,” {they} decided, and felt worse.
      + That was the shortest investigation in history.
      + A real detective would have asked at least one question.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {hero} thought, “{thought}.”
      But was that true for sure?
      + {they} looked at all the clues.
      No, it was a guess, not a fact.
    rich: |
      {hero} said the thought to {themself}, nice and plain: “{thought}.”
      Then {they} asked, like a detective, “What do I know for sure?”
      {they} felt awful about {trouble}, and {adult} was near, and those were facts.
      The part about how it would all turn out was only a guess.
      + The {feeling} had slipped it in with the facts, wearing a false mustache.
      “This is hard, and I don’t know yet how it ends,” {they} thought.
      + It was less dramatic than the first version.
      [young] That one fit the clues, and it did not pinch so much.
      [else] That one fit the evidence, and it left {them} something to do.
  again:
    scene: { room: classroom, pose: hold, mood: surprised, prop: letter }
    simple: |
      One day, {hero} was called to the office.
      “I’m in trouble,” {they} thought, then checked.
      It was only {their} lost hat!
      + Case closed.
    rich: |
      The next week, a note came asking {hero} to stop by the office.
      “I’m in huge trouble,” {they} thought at once.
      But all {they} knew for sure was that there was a note.
      + It was yellow, it had six words on it, and one of them was “please.”
      + That was not much of a case, so {they} left it open.
      At the front desk, {their} lost water bottle was waiting.
report:
  summaries:
    - "{hero} practiced how to check the facts: say the thought, ask “What do I know for sure?” and build a new thought that fits."
    - "The skill was “Check the facts,” which treats an upsetting thought as a guess and sorts what is known from what is only feared."
  questions:
    - "Have you ever been sure of something that turned out not to be true?"
    - "Think of something on your mind. Which part is a fact, and which part is a guess?"
  tips:
    - "Acknowledge the feeling first, then make two lists with {hero}: “know for sure” and “guessing.”"
    - "Play “fact or guess?” with everyday sentences, such as “It is cloudy” and “The whole day will be ruined.”"
