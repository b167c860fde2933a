pages:
  recall:
    scene: { pose: think, mood: sad }
    simple: |
      {hero} knew how to calm a scared pup.
      Could it work on a kid?
      {they} gave {their} chest a quick pat.
      + It was too quick to feel.
    rich: |
      {hero} had once helped to calm a neighbor’s puppy during a storm.
      “Don’t tell it to stop, just keep a hand on it,” the neighbor had said.
      + It was supposed to work on people too, even on yourself.
      {hero} gave {their} own chest two quick pats, like knocking on a door.
      It was over too soon for anyone to answer.
      + With the puppy, {they} had stayed until the shaking stopped.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} laid a warm hand on {their} heart.
      + Thump, thump, it said.
      {they} took three slow, soft breaths.
      It felt like having someone on {their} side.
    rich: |
      {hero} rested one hand over {their} heart and left it there.
      [young] Something in there was bumping about like a bird in a box.
      [else] No one else could tell how hard it was pounding.
      Bit by bit the warmth soaked through, and {their} chest began to soften.
      + {they} did not ask the {feeling} to leave or to explain itself.
      {they} took three slow breaths and felt the hand rise with each one.
      + The beat against {their} palm went from a run to a walk.
      It still hurt some, but it felt like having someone on {their} side.
  again:
    scene: { room: bedroom, pose: sit, mood: calm, prop: book }
    simple: |
      One night, {hero} read a sad book.
      {their} hand went to {their} heart.
      It stayed for three slow breaths.
      + Then it turned the page.
    rich: |
      Some nights later, {hero} came to a sad part in a book, with no warning.
      {their} throat went tight, and the words began to swim.
      + It was only a story, but nobody had told {their} throat.
      Then {they} noticed that one hand was already over {their} heart.
      + It had gone there by itself, like a friend moving to the next seat.
      {they} left it there and turned the page with the other one.
report:
  summaries:
    - "{hero} practiced hand on heart: resting a hand on the chest, feeling its warmth and taking three slow breaths."
    - "The skill was hand on heart, a quiet way for children to comfort themselves with a warm hand and three slow breaths when something hurts."
  questions:
    - "What do you notice under your hand when you rest it on your heart?"
    - "If your hand could say something kind to you, what would it be?"
  tips:
    - "Make a hand on the heart your shared sign for “I’m on your side,” at goodbyes or across a room."
    - "When {hero} is upset, put a hand on your own heart and take three breaths together before talking."
