pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      A color hunt might help, {hero} thought.
      {they} looked for all the colors at once.
      It made a big blur.
      + One color would be plenty.
    rich: |
      On a long, dull ride, {hero} had once learned to hunt for colors.
      It had made a whole hour go quiet inside {their} head.
      + Perhaps it could manage one minute now.
      {their} eyes jumped from red to green to brown and back to red.
      It all smeared together, with the {feeling} on top.
      + The rule, {they} remembered, was one color only.
  steps:
    scene: { pose: think, mood: calm }
    simple: |
      {hero} looked around for five blue things.
      {they} found a sock, cap, dot, cup and pen.
      + The last one took some hunting.
      Now {their} head felt calmer.
    rich: |
      {hero} picked blue, and looked slowly around for five blue things.
      A sock and a pen cap were easy, and {they} named them in {their} head.
      Then came a stripe, and after that a scrap of old tape.
      + It was odd how blue things stepped forward once they were wanted.
      The fifth was one stitch on {their} own cuff.
      [young] {their} mind had been so busy sniffing about that it forgot to bark.
      [else] {their} mind, like a dog given a job, had stopped barking for a while.
      + It had been half a minute since {they} last thought about {trouble}.
      When {they} turned back to the {feeling}, it was not quite so loud.
  again:
    scene: { room: clinic, pose: sit, mood: calm }
    simple: |
      Days later, {hero} had a long wait.
      {they} went hunting for yellow.
      Number five was a baby’s duck.
      + The baby waved it at {them}.
    rich: |
      Some days later, {hero} was stuck in a waiting room, getting more jumpy by the minute.
      This time {they} chose orange, to make it hard.
      There was a poster, a cup, a fish and a man’s left shoelace.
      + His right shoelace, for some reason, was white.
      + {hero} searched for so long that the jumpiness wandered off.
      Then the nurse came out to get {them}, wearing bright orange glasses.
report:
  summaries:
    - "{hero} practiced the color hunt: choosing one color, then slowly finding and naming five things in that color."
    - "The skill was a color hunt, which gives a busy mind one simple job, finding five things of a single color, while a strong feeling settles."
  questions:
    - "Which color would you hunt for in this room? Can you find five?"
    - "What happened to the noisy thoughts in the story during the hunt?"
  tips:
    - "In a checkout line or on a ride, let {hero} pick a color and find five things together, slowly and with no winner."
    - "When a feeling is building, offer a small choice, “Blue or green?”, and hunt first. Talk about the problem afterward."
