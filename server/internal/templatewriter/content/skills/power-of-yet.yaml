pages:
  recall:
    scene: { pose: think, mood: frustrated }
    simple: |
      {hero} had learned the word “yet.”
      {hero} mumbled it very fast.
      But “I can’t” was much louder.
      + The small word needed its turn.
    rich: |
      One of {hero}’s teachers kept a three-letter word taped above the door.
      She pointed at it whenever someone said “I can’t.”
      + She had pointed so often that the tape was coming loose.
      {hero} tried it now, but mumbled it so fast that it fell off the end.
      All {they} heard was the “can’t,” the same as before.
      + It would only work if {they} said it like {they} meant it.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      “I can’t do this,” {hero} thought.
      Then {they} said, “I can’t do this yet.”
      + It was like a door left open.
      Next, {they} could try to {step}.
    rich: |
      “I can’t handle this,” {hero} heard {themself} think, and it shut like a door.
      {they} went back and said it again, with one more word on the end.
      “I can’t handle this yet.”
      [young] The word was only small, but it stuck in the door like a toe.
      [else] It was only three letters, but it was enough to wedge the door open.
      + It did not promise that things would be easy, or that the {feeling} would go.
      + It just meant that today was not the final answer.
      Through the gap {they} could see one thing to try, which was to {step}.
  again:
    scene: { room: playground, pose: hold, mood: happy, prop: rope }
    simple: |
      “I can’t tie knots,” a small girl said.
      “Yet,” said {hero}.
      The girl frowned and tried one more loop.
      + It very nearly held.
    rich: |
      Days later, {hero} passed a little girl who was fighting with her shoelace.
      “I can’t do it,” she told the shoe.
      “You dropped a word,” said {hero}, and handed her the “yet.”
      + She repeated the whole sentence suspiciously, to see what it did.
      + Then she stuck out her tongue and started over.
      The girl’s next bow had one huge ear and one tiny one, and it held.
report:
  summaries:
    - "{hero} practiced the power of yet: catching an “I can’t,” adding “yet” and choosing one thing to try next."
    - "The skill was the power of yet. That one word turns “I can’t” from a verdict into something still being learned."
  questions:
    - "What can you do now that you could not do a year ago?"
    - "What is one thing you can’t do yet, and what could you try first?"
  tips:
    - "When you hear “I can’t,” agree that it is hard before you offer the “yet,” then ask for one next thing to try."
    - "Keep a “not yet” list for everyone at home, adults included, and let {hero} cross things off."
