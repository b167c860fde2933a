pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} knew a breath with four sides.
      {they} raced through it.
      It came out more like a squiggle.
      + It needed a shape to follow.
    rich: |
      [young] A firefighter had once come to school and shown {hero}’s class a breath with four sides.
      [else] {hero} had read that some pilots use a four-sided breath in a storm.
      {they} tried it now, counting as fast as {they} could.
      The corners all ran together, and it came out as a squiggle.
      + Halfway around, {they} had gone back to thinking about {trouble}.
      + Apparently the counting was not just for show.
      What {they} needed was a shape to follow.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} drew a square on one knee.
      {they} breathed in, held, breathed out and rested.
      + Each side took a slow count of four.
      Two slow squares made the {feeling} smaller.
    rich: |
      With one fingertip, {hero} drew a square on {their} knee.
      Up one side {they} breathed in for four, then held it across the top.
      Down the far side {they} let it out for four, then rested along the bottom.
      + At every corner the {feeling} wanted to cut across, and {they} kept to the edge.
      [young] Around {they} went again, like a slow bus circling the block.
      [else] {they} went around again, like walking the block before going in.
      + The second square had much straighter sides than the first.
      {their} heart was still quick, but {their} thoughts came one at a time.
  again:
    scene: { room: clinic, pose: breathe, mood: calm }
    simple: |
      Days later, {hero} had to see the dentist.
      The wall was all square tiles!
      {they} picked one and breathed around it.
      + There were lots left for next time.
    rich: |
      Some days later, {hero} was waiting at the dentist’s, where something kept whirring.
      {they} tipped {their} head back and nearly laughed.
      The whole ceiling was made of squares, dozens and dozens of them.
      + It was as if someone had known that {they} would be coming.
      {they} chose one with a spot on it and started up the side.
      + In, hold, out and rest went all the way around the spot.
      {they} had done four tiles when {their} name was called.
report:
  summaries:
    - "{hero} practiced box breathing: in for four, hold for four, out for four and rest for four, following the sides of a square."
    - "The skill was box breathing, which sends the breath around a square, four slow counts to a side, so that racing thoughts have something steady to follow."
  questions:
    - "What does your breath do on each side of the square?"
    - "Where at school is there a square that you could breathe around?"
  tips:
    - "Choose a window or a picture frame at home and breathe around it twice together. If four counts feel long, use three."
    - "While you wait somewhere, trace a slow square on the table and let {hero} call out “in, hold, out, rest.”"
