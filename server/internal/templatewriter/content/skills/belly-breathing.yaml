pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      Belly breaths had helped {hero} before.
      {they} tried one big, fast gulp.
      It got stuck way up top.
      + Fast was not going to work.
    rich: |
      [young] {hero} had once learned to rock a toy to sleep on {their} belly, just by breathing.
      [else] A coach had once told {hero} that the best breaths go below the ribs.
      It seemed like too small a thing to help with {trouble}.
      + Still, it was the only idea {they} had.
      {they} grabbed one huge, fast gulp of air.
      It got as far as {their} collar and stuck there.
      + {they} had left out the main part, which was going slowly.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} put a hand on {their} belly.
      Three slow breaths rocked it like a boat.
      + Up it went, and down it sank.
      The {feeling} got a bit smaller.
    rich: |
      {hero} rested one hand on {their} belly, where no one would notice it.
      {they} breathed in slowly through {their} nose, and the hand rose like a boat.
      {they} breathed out slowly, and the boat slid down the wave.
      + The first wave was choppy, and so was most of the second.
      [young] {they} sailed it over three waves, each smoother than the last.
      [else] By the third breath, the water had mostly evened out.
      + Somewhere along the way, {their} jaw had come unstuck.
      The {feeling} was still there, but now there was room to think beside it.
  again:
    scene: { room: bedroom, pose: breathe, mood: calm }
    simple: |
      One night, wind woke {hero} up.
      {their} hand found {their} belly.
      Up, down, up, down went the boat.
      + Soon {they} {were} yawning.
    rich: |
      A few nights later, the wind banged a gate and woke {hero} up.
      {their} heart was racing before {their} eyes were even open.
      + The clock showed an hour that {they} had hardly ever seen.
      One hand found its own way to {their} belly and rode up, then down.
      + Outside, the gate went on banging as loudly as ever.
      {they} meant to count three waves, but only got to two.
report:
  summaries:
    - "{hero} practiced belly breathing: resting a hand on the belly and taking three slow breaths that make it rise and sink."
    - "The skill was belly breathing, in which slow, low breaths lift a hand like a boat on a wave and help the body settle."
  questions:
    - "Can you show me how your hand rides up and down when you breathe?"
    - "When in your day would three slow belly breaths help most?"
  tips:
    - "At bedtime, put a small toy or a book on {hero}’s belly and watch it rise and sink three times."
    - "Take three belly breaths together at a calm moment each day, so that they are easy to find in a hard one."
