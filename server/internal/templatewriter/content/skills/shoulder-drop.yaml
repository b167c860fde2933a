pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      Turtles tuck in to rest, {hero} thought.
      {they} gave one quick shrug.
      {their} neck was still stiff.
      + A turtle would not rush like that.
    rich: |
      {hero} had once spent a whole rainy recess watching the school turtle.
      When things got to be too much, it tucked in, waited and came back out.
      + It never seemed embarrassed about needing to.
      {they} tried it with one quick jerk of a shrug.
      {their} neck stayed as stiff as a post.
      + No turtle had ever done anything at that speed.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} lifted {their} shoulders like a turtle.
      {they} held for three, then let them drop.
      + Out came {their} head, nice and slow.
      A long breath took some tightness away.
    rich: |
      {hero} lifted {their} shoulders slowly, all the way up toward {their} ears.
      [young] {they} stayed snug in that shell for one, two, three.
      [else] {they} held them there for three, like a turtle that was not taking calls.
      Then {they} breathed out and let them drop.
      Both sank a good inch lower than before.
      + That inch must have been where {they} had been keeping the {feeling}.
      + {their} neck felt longer, and even {their} teeth had let go of each other.
      It was still a hard moment, but {they} had {their} head out and could look around.
  again:
    scene: { room: living_room, pose: sit, mood: calm, prop: book }
    simple: |
      One night, {hero} had a hard page to read.
      {their} shoulders crept up.
      {they} tucked in, then let them fall.
      + Slow and steady, {they} read on.
    rich: |
      A few evenings later, {hero} was bent over a tricky page of homework.
      {they} caught sight of someone in the window who had no neck at all.
      + It took a second to work out who it was.
      {they} pulled {their} shoulders the rest of the way up, counted three and let them fall.
      + The page had not gotten easier, but it was farther from {their} nose.
      The person in the window grew a neck and picked up the pencil.
report:
  summaries:
    - "{hero} practiced turtle shoulders: lifting the shoulders toward the ears, holding for three and letting them drop with a breath out."
    - "The skill was turtle shoulders, a slow tuck and drop that releases the tension children often carry in the neck without noticing."
  questions:
    - "Where are your shoulders right now? Can they go any lower?"
    - "What makes you want to tuck into your shell, and what helps you come out?"
  tips:
    - "Do one slow turtle together when the backpack comes off after school."
    - "Let {hero} catch you with your shoulders up and coach you through the tuck, the count and the drop."
