pages:
  recall:
    scene: { pose: sit, mood: frustrated }
    simple: |
      {hero} felt full of fizz.
      {they} tried to bounce it out.
      That made more fizz!
      + It would take something slow and strong.
    rich: |
      The {feeling} had filled {hero} with fizz, and it had nowhere to go.
      A bus driver had once shown {them} a seat push for long red lights.
      + It was a whole workout, the driver said, and no one had to stand up.
      {hero} tried it in a rush, with a few quick bounces.
      That was like shaking a can of soda.
      + The driver had done it so slowly that she hardly seemed to move.
  steps:
    scene: { pose: sit, mood: determined }
    simple: |
      {hero} sat and held the sides of {their} seat.
      Three times, {they} pushed for five and rested.
      + It was like pushing the whole world down.
      {their} arms felt warm and quiet.
    rich: |
      {hero} sat, and put one hand on each side of {their} seat.
      {they} pushed down for a count of five, as if to move the whole planet an inch.
      Then {they} rested and noticed {their} arms, which hummed like wires.
      + The planet had taken it well, and seemed willing to take more.
      [young] {they} pushed two more times, as strong and slow as a bear.
      [else] {they} did two more rounds, and no one could have told from looking.
      + Each push used up something that had been trying to get out another way.
      After all that work, the {feeling} had much less fizz.
  again:
    scene: { room: classroom, pose: sit, mood: happy }
    simple: |
      Days later, a school talk went on and on.
      {hero} pushed on {their} seat and rested.
      The next kid tried it, too.
      + Soon the whole row sat tall.
    rich: |
      The next assembly went on for so long that {hero} began to fizz again.
      {they} took hold of {their} seat, pushed for five and rested.
      “What are you doing?” whispered the fidgety boy on {their} left.
      “Moving the planet,” {hero} whispered back.
      + The boy thought this over, and then took hold of his own chair.
      + The speaker turned to yet another page of notes.
      By the end of the talk, half the row was helping.
report:
  summaries:
    - "{hero} practiced the chair push: pressing down on the sides of the seat for a count of five, resting and doing it three times."
    - "The skill was the chair push, a slow, strong press that uses up restless energy without leaving the seat or drawing attention."
  questions:
    - "How do your arms feel in the rest after a push?"
    - "When is it hardest to stay in your seat?"
  tips:
    - "Do three chair pushes together before homework or a meal, on a chair that does not tip or roll."
    - "When {hero} gets restless on a ride or in a waiting room, offer “three pushes” in place of “sit still.”"
