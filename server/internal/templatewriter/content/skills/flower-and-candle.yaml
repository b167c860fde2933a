pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} thought of a pretend candle.
      {they} gave one hard puff.
      That just blew it out.
      + The breath had to be soft.
    rich: |
      [young] {hero} knew a pretend game with a flower and a candle, from rest time at school.
      [else] {hero} remembered the flower and the candle, from way back in first grade.
      [young] It was meant for times when your insides went too fast.
      [else] {they} felt too old for it, but no one could see inside {their} head.
      {they} sniffed once and blew as if there were fifty candles on a cake.
      + All that did was make {them} slightly dizzy.
      Out went the flame, when it was only meant to flicker.
      + The trick, of course, was in how little air you could use.
  steps:
    scene: { pose: breathe, mood: calm, prop: flower }
    simple: |
      {hero} held a pretend flower and candle.
      Three times, {they} sniffed and softly blew.
      + The flame bent but stayed lit.
      The {feeling} grew a bit softer, too.
    rich: |
      {hero} pictured a flower in one hand and a lit candle in the other.
      {they} smelled the flower slowly through {their} nose, right down to the stem.
      Then {they} blew so gently that the flame only leaned.
      + It took real care, with the {feeling} pushing from behind.
      [young] {they} did it three times, and gave the flower a new color each time.
      [else] {they} did it three times, and from the outside it just looked like thinking.
      + On the last breath, the flame barely shivered.
      By then, {their} hands were nearly as steady as the flame.
  again:
    scene: { room: kitchen, pose: hold, mood: calm, prop: flower }
    simple: |
      One day, {hero} spilled a whole glass.
      {they} sniffed {their} flower and blew.
      Then {they} went for a towel.
      + The flame did not go out.
    rich: |
      A few days on, {hero} knocked a full glass of juice across the table.
      A yell came rushing up {their} throat.
      + The juice, meanwhile, was heading steadily for the edge.
      {they} smelled a flower that was not there, and blew on a flame no one could see.
      The yell came out as a long, soft “whoo.”
      + It was a lot easier to think after that.
      {they} got the towel there just ahead of the drip.
report:
  summaries:
    - "{hero} practiced flower and candle breathing: slowly smelling a pretend flower, then blowing so gently that a pretend flame only flickers."
    - "The skill was flower and candle, three slow sniffs and three soft breaths out, which slows breathing without any counting."
  questions:
    - "What kind of flower do you picture, and how softly can you blow?"
    - "How does your body feel after the third breath, compared with before the first?"
  tips:
    - "Hold up a fist as the flower and one finger as the candle, and let {hero} lead you through three breaths."
    - "Practice with a strip of tissue: smell something pleasant, then see who can keep the tissue gently moving the longest."
