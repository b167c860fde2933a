pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} had a calm spot in {their} mind.
      {they} peeked in and rushed back out.
      It was too quick to help.
      + {they} had not heard a thing.
    rich: |
      In art class, {hero} had once been asked to paint the calmest place {they} could think of.
      “Now you know the way, you can go back any time,” the teacher had said.
      + {they} had painted a pond, and used up most of the green.
      {they} tried it now, but only glanced in from the edge.
      It stayed as flat as paper, and the {feeling} showed right through.
      + To get there properly, {they} would need the sounds as well.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} looked down and pictured a calm place.
      {they} saw a pond and heard small waves.
      + A duck slid by.
      One slow breath brought {them} back, calmer.
    rich: |
      {hero} looked down and pictured a calm place, a pond with a wooden dock.
      {they} saw the sun lying on the water in wobbly coins.
      {they} heard small waves pat the posts, and the reeds brush past each other.
      + The boards were warm, and smelled like summer.
      [young] A duck slid by, and it did not need {them} to do a thing.
      [else] No one there was watching {them} or waiting for an answer.
      + {they} stayed until the last ripple reached the bank.
      Then {they} took one slow breath and came back.
      The {feeling} had waited, but {they} had brought some of the pond along.
  again:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      One day, lunch was much too loud.
      {hero} went to the pond for a bit.
      It had a new frog.
      + {they} came back in time for dessert.
    rich: |
      A few days later, the lunchroom was so loud that the trays buzzed.
      {hero} rested {their} chin on one hand and slipped off to the pond.
      It was evening there, and someone had tied up a red boat.
      + {they} had not planned the boat, but {they} decided it could stay.
      “Where did you go just now?” asked the boy across the table.
      + He had been waving a carrot in front of {their} face.
      “Not far,” said {hero}, and opened {their} milk.
report:
  summaries:
    - "{hero} practiced “My calm place”: picturing somewhere peaceful, noticing its sights and sounds, and coming back with one slow breath."
    - "The skill was “My calm place,” a short visit in the imagination to somewhere peaceful, followed by a return to the problem with a steadier mind."
  questions:
    - "The calm place in the story was a pond. Where is yours, and what can you hear there?"
    - "What would you like to bring back with you from your calm place?"
  tips:
    - "Invite {hero} to draw a calm place, real or made up, and tell you about it. Describe yours too."
    - "At bedtime, ask for a tour of {hero}’s calm place, with one new detail each night."
