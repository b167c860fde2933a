pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} felt all scrunched up.
      {they} thought of how cats stretch.
      {they} flung up one arm, too fast.
      + Cats take their time.
    rich: |
      {hero} had curled up around the {feeling} like a leaf around a bug.
      {they} thought of the cat down the street, who stretched before every new thing.
      + It did this even when the new thing was another nap.
      {they} flung both arms up and let them flop right back.
      It was over before {their} back had heard about it.
      + The cat would have been ashamed of a stretch like that.
  steps:
    scene: { pose: cheer, mood: calm }
    simple: |
      {hero} reached up and leaned to each side.
      {they} breathed out, and {their} arms floated down.
      + They fell as slow as snow.
      Now there was more room inside.
    rich: |
      [young] {hero} reached up as high as felt good, as if to pat a cloud.
      [else] {hero} reached up as high as felt good, as if just waking up.
      {they} leaned slowly to one side, and felt {their} ribs spread like a fan.
      Then {they} leaned the other way, so that side would not be left out.
      + Something between {their} shoulders gave a small, grateful click.
      As {they} breathed out, {their} arms came down as slowly as snow.
      + {they} had not noticed how small {they} had folded {themself}.
      The {feeling} was the same size, but {they} felt bigger.
  again:
    scene: { room: bedroom, pose: cheer, mood: happy }
    simple: |
      One gray day, {hero} woke up grumpy.
      {they} reached up and leaned both ways.
      Outside, a cat did the same.
      + Then both of them went to find breakfast.
    rich: |
      One gray morning soon after, {hero} woke up already in a bad mood.
      Before it could get comfortable, {they} reached for the ceiling.
      {they} leaned toward the door, and then toward the window.
      + The mood slid off a little at each end.
      On the wall outside, a cat was in the middle of the very same stretch.
      + The two of them finished together, and neither of them hurried.
      It gave {them} a slow blink, as one expert to another.
report:
  summaries:
    - "{hero} practiced reach and stretch: reaching up, leaning slowly to each side and letting the arms float down with a breath out."
    - "The skill was reach and stretch, one slow stretch that helps the body get unstuck and move on to the next thing."
  questions:
    - "What shape does your body make when you are upset, and what shape when you feel better?"
    - "Which part of the day could use a stretch in front of it?"
  tips:
    - "Put one slow stretch between activities, such as after screens and before dinner. Sitting or standing both work."
    - "Play mirrors: {hero} leads a stretch as slowly as possible, and you copy it."
