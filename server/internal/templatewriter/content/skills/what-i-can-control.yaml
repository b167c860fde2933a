pages:
  recall:
    scene: { pose: think, mood: frustrated }
    simple: |
      {hero} tried to fix it all in {their} head.
      {they} tried to fix other people, too.
      It was far too much to hold.
      + Some things were not {their} job.
    rich: |
      On a rained-out field day, the coach had shown {hero} a circle drawn on one palm.
      “My mood goes in here, and the sky does not,” the coach had said.
      {hero} drew a quick one now and crammed everything in.
      In went other people, and yesterday, and all of next week.
      + It was like trying to carry a couch in a teacup.
      + No wonder {they} felt so tired.
  steps:
    scene: { pose: hold, mood: calm }
    simple: |
      {hero} traced a circle on one palm.
      Outside it went things {they} could not change.
      + That left a lot more room.
      Inside went {their} part: {step}.
    rich: |
      {hero} traced a circle on {their} palm, about the size of a cookie.
      What had already happened was not up to {them}, so it stayed outside.
      So did what other people thought, and what they might do next.
      + {they} still cared about those things, but caring did not make them fit.
      Inside went one thing that was up to {them}: {step}.
      + {they} pressed it into the middle with {their} thumb.
      [young] {they} closed {their} fingers, and it was just right to carry.
      [else] It was not much, but when {they} closed {their} hand, it all fit.
  again:
    scene: { room: playground, pose: hold, mood: calm, prop: umbrella }
    simple: |
      One wet day, the bus was late.
      {hero} left the bus outside the circle.
      Inside, {they} put a song.
      + The bus came on verse three.
    rich: |
      One wet morning, the bus was late, and {hero} was glaring up the road to hurry it.
      Then {they} drew a circle on {their} damp palm.
      The bus would not go in, and neither would the rain.
      + That left surprisingly little, apart from {their} hood and the next five minutes.
      + {they} put up the one and thought about how to spend the other.
      When the bus came, {they} had raced two leaves down the gutter, twice.
report:
  summaries:
    - "{hero} practiced “What is up to me”: tracing a circle on the palm, leaving outside what cannot be controlled and putting one doable thing inside."
    - "The skill was sorting out “What is up to me” from what is not, so that effort goes to the one part a child can change."
  questions:
    - "What is something you have been carrying that is not really up to you?"
    - "What is one thing about tomorrow that goes inside your circle?"
  tips:
    - "Draw around a plate and sort a worry together, with the parts that are up to {hero} inside and the rest outside."
    - "Say it aloud when you are delayed: “The traffic isn’t up to me. What we talk about is.”"
