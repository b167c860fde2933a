pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} tried to take deep breaths.
      In, in, in {they} went.
      {they} had left out the out!
      + The out was the part that helped.
    rich: |
      People always said to take a deep breath, so {hero} took several.
      {they} piled them up, one on top of the next, and felt like a tight balloon.
      + If anything, the {feeling} had been pumped up too.
      Then {they} thought of what the music teacher told all the flute players.
      + It came up at least twice in every lesson.
      “Anyone can breathe in, but the song is in the way out.”
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} breathed in for three, out for six.
      {they} blew through a pretend straw, three times.
      + Each breath was a long, thin string.
      {their} heart slowed down a bit.
    rich: |
      {hero} breathed in through {their} nose while {they} counted to three.
      {they} made {their} lips small, as if around a straw, and breathed out for six.
      The air left in one long thread, like a scarf coming undone.
      + It ran out at five the first time, so {they} spent it more carefully.
      [young] {they} did it three times, and each thread pulled a bit of the {feeling} loose.
      [else] {they} did it three times, without a sound, and felt the {feeling} lose a few stitches.
      + Nothing about {trouble} had changed, of course.
      {their} heart had taken the hint and slowed down.
  again:
    scene: { room: playground, pose: breathe, mood: determined, prop: ball }
    simple: |
      Next week, {hero} had the last throw.
      {they} let one long breath out first.
      The ball flew, nice and smooth.
      + It hit the rim and rolled.
    rich: |
      The next week in gym, the last throw of the game fell to {hero}.
      Both teams were shouting advice, and none of it matched.
      + The ball felt about twice its usual size.
      {they} took in three counts of air and let out six.
      By the end of the breath, the shouting seemed to come from another room.
      + {their} arms remembered what they were for.
      {they} lifted the ball and let it fly.
report:
  summaries:
    - "{hero} practiced the long breath out: in through the nose for three, then out for six as if through a straw."
    - "The skill was the long breath out. Making the breath out about twice as long as the breath in helps a racing heart slow down."
  questions:
    - "Which should be longer, the breath in or the breath out? Can you show me?"
    - "When does your heart go fast, and could a long breath out fit in there?"
  tips:
    - "Use a straw to blow a cotton ball across the table as slowly as you can, then try the same breath without the straw."
    - "When {hero} is wound up, sit nearby and take three long, audible breaths out yourself. Children often fall into step."
