pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      Even big trucks get stuck, {hero} thought.
      {they} gave a loud, stuck sigh.
      But no one knew what it meant.
      + It would take words.
    rich: |
      {hero} had once seen a huge truck stuck in the mud, and a small one pull it out.
      The driver had just rolled down his window and asked.
      + He had not looked ashamed, only muddy.
      {hero} tried a shortcut, and let out a long, loud sigh.
      But a sigh can mean anything, so no one brought a rope.
      + {they} would have to say which wheel was stuck.
  steps:
    scene: { pose: wave, mood: determined }
    simple: |
      {hero} did not know what to do first.
      {they} asked {adult}, “Can you help with {trouble}?”
      + It was like tossing out a rope.
      “Yes, let’s look at it,” said {adult}.
    rich: |
      {hero} felt around for the hard part, as if hunting for the end of the tape.
      It was not the whole thing, just knowing how to start.
      {they} chose {adult}, who was near and did not rush people.
      “I’m stuck on what to do first, so can you help me?” {they} asked.
      + It came out croaky, but it came out.
      [young] “Of course, and what is one little thing you could try?” asked {adult}.
      [else] “Sure, and what’s the smallest thing that might work?” asked {adult}.
      + It was a much easier question than the one {they} had been asking {themself}.
      With two of them picking at it, a corner began to lift.
  again:
    scene: { room: classroom, pose: wave, mood: happy, prop: book }
    simple: |
      Next week, {hero} got stuck in math.
      “Can you help with this part?” {they} asked.
      Three more hands went up.
      + They were all stuck there!
    rich: |
      The next week, {hero} got bogged down halfway through a math problem.
      {they} put a finger on the very line where it stopped making sense.
      “I’m fine up to here, but can you help with this part?”
      + It had taken {them} one minute to ask, instead of twenty.
      The teacher looked, and asked who else was stuck there.
      + For a moment, the room held perfectly still.
      Slowly, all around {them}, eleven hands went up.
report:
  summaries:
    - "{hero} practiced how to ask for help: work out which part is hard, choose someone and say, “I am stuck on this part. Can you help me?”"
    - "The skill was to ask for help in words, and about one particular part, so that a helper knows where to begin."
  questions:
    - "Who is easy to ask for help at school, and what makes it easy?"
    - "How do you feel when someone asks you for help?"
  tips:
    - "When {hero} is stuck, ask “Which part?” and help with that part only."
    - "Ask {hero} for real help with something this week, so that asking looks like a thing capable people do."
