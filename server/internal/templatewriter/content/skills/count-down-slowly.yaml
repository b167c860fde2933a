pages:
  recall:
    scene: { pose: think, mood: frustrated }
    simple: |
      {hero} had heard that counting helps.
      {they} zoomed down like a rocket.
      That felt like blasting off!
      + Each number needed more room.
    rich: |
      The school librarian always counted backward when the printer jammed.
      {hero} had seen her do it, and she came out the other end quite calm.
      + It had looked like the easiest thing in the world.
      So {they} rattled off the numbers in a single breath.
      That was how rockets did it, and {they} felt ready to blast off.
      + The librarian had left a lot more space in between.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} held {their} hands still and counted down.
      Five, four, three, two, one, a breath for each.
      + It was like a slow ride downstairs.
      At one, the {feeling} was smaller.
    rich: |
      {hero} paused, and let both hands lie still.
      [young] {they} counted slowly back from five, like an elevator stopping at each floor.
      [else] {they} counted slowly back from ten, like an elevator stopping at each floor.
      At every number the doors slid open, and {they} took one whole breath.
      + The top floors were crowded, and hot, and full of the {feeling}.
      Some of the {feeling} got off at four, and more at two.
      + {they} did not rush the doors, even near the bottom.
      The rest rode down to one, but now there was room to move.
  again:
    scene: { room: living_room, pose: breathe, mood: calm }
    simple: |
      That week, {hero}’s puzzle fell apart.
      {they} counted down, nice and slow.
      At one, {they} picked up a corner piece.
      + It was a good place to start.
    rich: |
      That weekend, {hero}’s elbow swept half a puzzle off the table.
      It was the sky half, which had taken two days.
      {they} felt {themself} shoot straight up to the top floor.
      + From up there, throwing the other half looked like a fine idea.
      So {they} rode back down, one number and one breath at a time.
      + It was a long trip, and {they} stopped at every floor.
      At the bottom, {they} saw that one big chunk of sky had held together.
report:
  summaries:
    - "{hero} practiced the slow countdown: pausing with still hands and counting backward, one breath for each number."
    - "The skill was a slow countdown from five or ten, with a breath on every number, which gives a big feeling time to shrink before anything is said or done."
  questions:
    - "How is a slow countdown different from a rocket countdown?"
    - "Which number would you start from for a small feeling, and which for a huge one?"
  tips:
    - "Let {hero} hear you count down slowly when something annoys you. Keep this kind of counting separate from warnings."
    - "Count down from five together on your fingers, folding one finger with each full breath."
