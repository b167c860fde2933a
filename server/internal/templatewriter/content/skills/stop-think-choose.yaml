pages:
  recall:
    scene: { pose: think, mood: frustrated }
    simple: |
      Stop, think, choose, {hero} had learned.
      But {they} zoomed right past the stop.
      The {feeling} was still driving.
      + The red light had to come first.
    rich: |
      There was a paper traffic light on the wall of {hero}’s first classroom.
      Red was for stop, yellow was for think, and green was for choose.
      + {they} had stared at it through an entire year of circle time.
      {they} ran through it now so fast that all three lit up at once.
      The {feeling} still had hold of the wheel.
      + A red light only works if somebody actually stops at it.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {hero} stopped, took a breath and thought.
      {they} could stay stuck, or {step}.
      + It was like a fork in the road.
      {they} chose the second way, safe and kind.
    rich: |
      {hero} stopped everything, hands and mouth included, and took one breath.
      In that small gap, {they} thought of two things {they} could do.
      {they} could let the {feeling} steer, and end up wherever it went.
      + {they} had just had a sample of its driving.
      Or {they} could take the wheel and {step}.
      [young] {they} chose the second road, because it was safe and kind, even if it was bumpy.
      [else] The second road was steeper, but it was safe and kind, so {they} chose it.
      + It felt different, going somewhere on purpose.
  again:
    scene: { room: classroom, pose: stand, mood: calm }
    simple: |
      One day, a boy cut in line.
      {hero} stopped and thought, shove or speak?
      “The end is back there,” {they} said.
      + “Oops,” said the boy.
    rich: |
      Later that week, a tall boy slid into the lunch line right in front of {hero}.
      {hero}’s elbow was already on its way when the light turned red.
      One breath later, {they} had two choices, the elbow or some words.
      + The elbow made a strong case, but it did not get picked.
      “The line starts back there,” {they} said, in an everyday voice.
      + The boy turned around and seemed amazed to find eleven people behind him.
      “Oh,” said the boy, and went.
report:
  summaries:
    - "{hero} practiced stop, think, choose: taking one breath, thinking of two things to do and picking the one that is safe and kind."
    - "The skill was stop, think, choose, a short pause between a feeling and an action that leaves time to decide."
  questions:
    - "Which is hardest for you: stopping, thinking or choosing?"
    - "What does your body do just before you need a red light?"
  tips:
    - "Praise the pause itself: “I saw you stop before you answered.”"
    - "In a calm moment, describe a small problem and ask {hero} for two things a person could do, and which is safe and kind."
