pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} thought of the hardest part first.
      That was like jumping onto a roof.
      It was much too high.
      + There had to be a way up.
    rich: |
      {hero} had once gotten used to a big dog, in stages.
      First came looking, then came waving, and weeks later came a pat.
      + These days the dog leaned on {them} and drooled.
      Now {they} tried to think straight to the hardest part of {trouble}.
      {their} stomach dropped, and {they} slid right back down.
      + {they} had not, after all, begun with the teeth end of the dog.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {hero} pictured a ladder of small, safe steps.
      Step one was just to lift {their} chin.
      + {they} held it up for a few breaths.
      That got easy, so {they} moved up one.
    rich: |
      {hero} pictured a ladder of safe steps, with the hardest one at the top.
      The lowest rung was a bit hard, and it was just looking up.
      {they} did that, and stayed there while the {feeling} wobbled.
      + Nobody hurried {them}, and the ladder did not tip.
      After a few breaths, that rung felt almost like the floor.
      + The top was still a long way up, but it was not today’s job.
      [young] The next rung was to {step}, and now {they} could reach it.
      [else] From here {they} could reach the next rung: {step}.
  again:
    scene: { room: playground, pose: cheer, mood: happy }
    simple: |
      At the pool, {hero} made a new ladder.
      First came chin, then nose, then ears.
      The top rung could wait.
      + {they} blew some proud bubbles.
    rich: |
      At the pool some days later, {hero} built a ladder for putting {their} head under.
      The first rung was {their} chin, and {they} kept it there until it was boring.
      Next came {their} nose, which took a good deal longer.
      + A boy nearby was doing flips, but he was on a different ladder.
      + The top rung would still be there next week.
      {hero} went home with two wet ears, very pleased with them both.
report:
  summaries:
    - "{hero} practiced the brave ladder: putting the hard thing at the top, starting on a low rung and moving up only when that one feels easier."
    - "The skill was the brave ladder, a way of getting used to something hard but safe through small challenges, one rung at a time."
  questions:
    - "What would you put at the top of your own ladder, and what at the bottom?"
    - "How do you know when you are ready for the next rung?"
  tips:
    - "Draw a ladder with four or five rungs, let {hero} choose what goes on each, and repeat a rung until it is nearly boring."
    - "Celebrate the rung that {hero} is on, and never spring the next one as a surprise."
